import { instantOfWallClock } from '@lotwarden/rules/time.js';

/** The filters that have a field of their own. They live in the route's params, so a filtered list has an address. */
export const FIELD_FILTERS = ['status', 'lot_id', 'officer_id', 'from', 'to'];
const ALL_FILTERS = ['q', 'flag', ...FIELD_FILTERS];
const DAY = /^[12]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

export const NO_FILTERS = Object.fromEntries(ALL_FILTERS.map((name) => [name, undefined]));

export const isFiltered = (filters) => ALL_FILTERS.some((name) => filters[name]);

export const isBackwards = ({ from, to }) => DAY.test(from) && DAY.test(to) && to < from;

/** The API's query for the filters. `from` and `to` are whole days in the operator's zone. */
export function queryOf({ q, flag, status, lot_id, officer_id, from, to }, zone) {
  // A date field passes through years such as 0020 while it is typed.
  const edge = (day, which) => (zone && DAY.test(day) ? instantOfWallClock(day, zone, which) : undefined);
  return { q, flag, status, lot_id, officer_id, from: edge(from, 'start'), to: edge(to, 'end') };
}
