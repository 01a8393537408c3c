// Enough to read a plate, and a few hundred kilobytes to send over a weak signal.
const LONGEST_SIDE = 1600;
export const PHOTO_QUALITY = 0.6;

export function photoSize({ width, height }) {
  // Android reports 0 for a size that it could not read.
  if (!width || !height) return { width: LONGEST_SIDE };
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
