export const MAX_SHIFT_MS = 12 * 60 * 60 * 1000;

/** The last instant that can belong to a shift: its end, or the 12-hour limit while it has none. */
export const shiftLimit = (shift) =>
  Math.min(Date.parse(shift.started_at) + MAX_SHIFT_MS, shift.ended_at ? Date.parse(shift.ended_at) : Infinity);

export const isShiftOpen = (shift, now) => !shift.ended_at && now < shiftLimit(shift);

/** How far the shift has run by `now`. */
export function shiftEnd(shift, now) {
  if (!isShiftOpen(shift, now)) return shiftLimit(shift);
  return Math.max(now, Date.parse(shift.started_at));
}

/** A test of whether an instant lies in the shift, both ends included. */
export function coversInstantOf(shift) {
  const [start, limit] = [Date.parse(shift.started_at), shiftLimit(shift)];
  return (instant) => start <= instant && instant <= limit;
}
