// A right to park is a mobile payment or a permit: {plate, state, zone, valid_from, valid_until}.
// A place is {zone}, a lot's partner zone code or null. With no place, every zone counts.
import { isNearPlate } from './nearMatch.js';
import { DAY, HOUR } from './time.js';

/** How long after its end a right is still reported, as expired. */
export const EXPIRED_FOR = { mobile_payment: 12 * HOUR, permit: 90 * DAY };

export const RIGHT_KINDS = Object.keys(EXPIRED_FOR);

const MAX_NEAR_MATCHES = 5;

const endOf = (right) => (right.valid_until ? Date.parse(right.valid_until) : Infinity);
const longestLasting = (rights) =>
  rights.reduce((best, right) => (best && endOf(best) >= endOf(right) ? best : right), null);

const isInForce = (right, time) => Date.parse(right.valid_from) <= time && time < endOf(right);
const countsIn = (right, place) => !place || !right.zone || right.zone.toUpperCase() === place.zone?.toUpperCase();
const countsForState = (right, state) => !right.state || right.state === state;
const isFor = (right, vehicle) => right.plate === vehicle.plate && countsForState(right, vehicle.state);

/** Whether a right lets this vehicle park in this place at this time. */
export const covers = (right, vehicle, place, time) =>
  isFor(right, vehicle) && countsIn(right, place) && isInForce(right, time);

function nearMatches(rights, vehicle, place, time) {
  const isNear = (right) =>
    right.plate === vehicle.plate
      ? !countsForState(right, vehicle.state)
      : countsForState(right, vehicle.state) && isNearPlate(right.plate, vehicle.plate);
  const byVehicle = new Map();
  for (const right of rights) {
    if (!isInForce(right, time) || !countsIn(right, place) || !isNear(right)) continue;
    const key = `${right.plate} ${right.state}`;
    byVehicle.set(key, longestLasting([byVehicle.get(key) ?? right, right]));
  }
  return [...byVehicle.values()]
    .slice(0, MAX_NEAR_MATCHES)
    .map(({ plate, state, valid_until }) => ({ plate, state, valid_until }));
}

/** What rights of one kind say of a vehicle. `source` is that of the deciding right, if there is one. */
export function judgeRights(rights, { kind, vehicle, place, time }) {
  const own = rights.filter((right) => isFor(right, vehicle));
  const here = own.filter((right) => countsIn(right, place));
  const active = longestLasting(here.filter((right) => isInForce(right, time)));
  const lapsed = longestLasting(
    here.filter((right) => endOf(right) <= time && time - endOf(right) <= EXPIRED_FOR[kind]),
  );
  const away = longestLasting(own.filter((right) => !countsIn(right, place) && isInForce(right, time)));
  const deciding = active ?? lapsed;
  return {
    status: active ? 'active' : lapsed ? 'expired' : 'none',
    valid_until: deciding?.valid_until ?? null,
    source: deciding?.source ?? null,
    elsewhere: away && { zone: away.zone, valid_until: away.valid_until },
    near_matches: active ? [] : nearMatches(rights, vehicle, place, time),
  };
}
