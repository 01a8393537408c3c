import { toInstant } from '#rules/time.js';
import { isShiftOpen, shiftLimit } from '#rules/tracking/shiftTime.js';

/** A stored shift as the API gives it. One that has passed 12 hours has ended, whether or not that is written yet. */
export function presentShift(row, now) {
  const { id, officer_id, lot_id, started_at, ended_at, tracking, end_reason, full_name, lot_name } = row;
  const shift = {
    id,
    officer_id,
    lot_id,
    started_at,
    ended_at,
    tracking,
    end_reason,
    full_name,
    lot_name,
  };
  if (ended_at || isShiftOpen(row, now)) return shift;
  return { ...shift, ended_at: toInstant(shiftLimit(row)), end_reason: 'time_limit' };
}
