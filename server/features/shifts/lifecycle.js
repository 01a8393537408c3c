import { toInstant } from '#rules/time.js';
import { shiftEnd, shiftLimit } from '#rules/tracking/shiftTime.js';
import * as queries from './queries.js';
import { deleteRecords } from './recordQueries.js';

const AUTOMATIC_ENDS = ['time_limit', 'next_shift'];

/** The end of a shift that is stopped at `time`, unless its 12 hours ran out first. */
function endingAt({ started_at }, time, reason) {
  const limit = shiftLimit({ started_at });
  if (time >= limit) return { ended_at: toInstant(limit), end_reason: 'time_limit' };
  return { ended_at: toInstant(Math.max(time, Date.parse(started_at))), end_reason: reason };
}

/** The officer knows best when they stopped, and anyone knows better than a timer. An end only ever moves earlier. */
function replacesEnd(shift, ending) {
  if (!shift.ended_at) return true;
  if (ending.ended_at >= shift.ended_at || shift.end_reason === 'officer') return false;
  return ending.end_reason === 'officer' || AUTOMATIC_ENDS.includes(shift.end_reason);
}

/** Ends a shift at `time` and removes what was recorded later. Safe to repeat. */
export async function closeShift(scope, id, time, reason) {
  const shift = await queries.touchShift(scope, id);
  const ending = endingAt(shift, time, reason);
  if (!replacesEnd(shift, ending)) return shift;
  await deleteRecords(scope, id, ending.ended_at);
  return queries.changeShift(scope, id, ending);
}

/**
 * Stores a shift among the officer's others, whatever order they arrive in: it ends the one before, and the one
 * after ends it. Gives nothing if another request stored this shift meanwhile.
 */
export async function placeShift(scope, shift) {
  const { officer_id, started_at } = shift;
  const now = scope.now();
  await queries.lockOfficer(scope, officer_id);
  if (await queries.findShiftAnywhere(scope, shift.id)) return undefined;
  const before = await queries.findShiftBefore(scope, officer_id, started_at);
  const after = await queries.findShiftAfter(scope, officer_id, started_at);
  if (before) await closeShift(scope, before.id, Date.parse(started_at), 'next_shift');
  const isOver = after || shiftEnd(shift, now) === shiftLimit(shift);
  const ending = isOver && endingAt(shift, after ? Date.parse(after.started_at) : now, 'next_shift');
  return queries.insertShift(scope, { ...shift, ...ending });
}
