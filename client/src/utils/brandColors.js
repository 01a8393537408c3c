const READABLE_CONTRAST = 4.5;

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** CSS variables for an operator's #RRGGBB colour. Whenever white is too weak on it, black is strong enough. */
export function brandColors(color) {
  const carriesWhite = 1.05 / (luminance(color) + 0.05) >= READABLE_CONTRAST;
  return {
    '--color-brand': color,
    '--color-on-brand': carriesWhite ? '#fff' : '#000',
    '--color-brand-text': carriesWhite ? color : 'var(--color-text)',
  };
}
