import { hasRole } from '#rules/roles.js';
import { instantOfWallClock, toInstant } from '#rules/time.js';
import { invalid, notFound } from '../../http/errors.js';
import { namedShifts } from './queries.js';

const seesEveryone = (user) => hasRole(user, 'manager');
const isBareDate = (text) => !text.includes('T');

/** A shift that the user may see: their own, or any for a manager. */
export async function visibleShift(scope, id) {
  const { user } = scope;
  const shift = await namedShifts(scope).selectAll('shifts').where('shifts.id', '=', id).executeTakeFirst();
  if (!shift || !(seesEveryone(user) || shift.officer_id === user.id)) throw notFound('shift');
  return shift;
}

/** Not even a manager may add to another person's record. */
export async function ownShift(scope, id) {
  const shift = await visibleShift(scope, id);
  if (shift.officer_id !== scope.user.id) throw notFound('shift');
  return shift;
}

/** A request's filter, narrowed to what the user may see. Bare dates are whole days in the zone, both included. */
export async function allowedFilter(scope, { from, to, officer_id, lot_id }, timezone) {
  const { user } = scope;
  if (officer_id && officer_id !== user.id) {
    if (!seesEveryone(user)) throw notFound('officer');
    await scope.find('users', officer_id, 'officer');
  }
  if (lot_id) await scope.find('lots', lot_id, 'lot');
  const filter = { from, to, lot_id, officer_id: seesEveryone(user) ? officer_id : user.id };
  if (from && isBareDate(from)) filter.from = instantOfWallClock(from, timezone);
  if (to && isBareDate(to)) filter.to = toInstant(Date.parse(instantOfWallClock(to, timezone, 'end')) + 1);
  if (from && to && filter.from > filter.to) throw invalid('The period must end after it starts.');
  return filter;
}
