import { normalizePlate } from '#rules/plates.js';
import { formatNumber, normalizeNumber } from '#rules/ticketNumbers.js';

/** Shorter beginnings would match a large part of all tickets, so they are taken as whole plates. */
const SHORTEST_BEGINNING = 3;
const LAST_CHARACTER = '\u{10FFFF}';

export function numberIs(where, text) {
  const number = normalizeNumber(text) ?? '';
  return where(number.startsWith('T') ? 'temp_key' : 'number', '=', number);
}

/** The numbers that these digits can stand for: with the year before them, or in any year that has tickets. */
async function numbersOf({ db }, digits) {
  const years = await db.selectFrom('ticket_counters').select('year').execute();
  return [normalizeNumber(`V${digits}`) ?? '', ...years.map(({ year }) => formatNumber(year, Number(digits)))];
}

/**
 * The ids of the violations that a manager's typing can mean: a plate or its beginning, a ticket's number, or just
 * its digits. Each has a query of its own, so that each is answered from an index.
 */
export async function matchesOf(scope, typed) {
  const text = normalizePlate(typed);
  const ids = scope.selectFrom('violations').select('id');
  const lastPlate = [...text].length < SHORTEST_BEGINNING ? text : text + LAST_CHARACTER;
  let matches = ids.where((where) => where.between('plate', text, lastPlate));
  if (normalizeNumber(text)) matches = matches.unionAll(ids.where((where) => numberIs(where, text)));
  if (/^\d{1,15}$/.test(text)) matches = matches.unionAll(ids.where('number', 'in', await numbersOf(scope, text)));
  return matches;
}
