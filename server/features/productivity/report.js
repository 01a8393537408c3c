import { tzOffset } from '@date-fns/tz';
import { figuresOf, noTallies, TALLIES } from '#rules/tracking/figures.js';
import { HOURLY_TALLIES } from '#rules/tracking/hours.js';
import { inTurns } from '../../turns.js';

const QUARTER_HOUR_MS = 15 * 60_000;
const ROWS_A_TURN = 100;
const { compare } = new Intl.Collator('en', { numeric: true });

/** Reads a zone's wall clock as a UTC date. Asking for an offset is slow, and none changes within a quarter hour. */
function wallClockOf(timezone) {
  const offsets = new Map();
  return (time) => {
    const quarter = Math.floor(time / QUARTER_HOUR_MS);
    if (!offsets.has(quarter)) offsets.set(quarter, tzOffset(timezone, new Date(time)) * 60_000);
    return new Date(time + offsets.get(quarter));
  };
}

function addTo(groups, key, tallies) {
  if (!groups.has(key)) groups.set(key, { shifts: 0, tallies: noTallies() });
  const group = groups.get(key);
  group.shifts += 1;
  for (const name of TALLIES) group.tallies[name] += tallies[name];
}

const rowOf = ({ shifts, tallies } = { shifts: 0, tallies: noTallies() }) => ({ shifts, ...figuresOf(tallies) });

/** Rows are in order of name and never of ticket count: some places forbid quotas. */
async function namedRows(groups, idField, nameField, names) {
  const ids = [...groups.keys()].sort((a, b) => compare(names.get(a), names.get(b)) || compare(a, b));
  const rows = [];
  for await (const some of inTurns(ids, ROWS_A_TURN)) {
    rows.push(...some.map((id) => ({ [idField]: id, [nameField]: names.get(id), ...rowOf(groups.get(id)) })));
  }
  return rows;
}

/** Adds up shifts' stored figures one at a time, so that a report of any length fits in memory. */
export function startReport(timezone) {
  const wallClock = wallClockOf(timezone);
  const [all, officers, lots, days, names] = Array.from({ length: 5 }, () => new Map());
  const hours = Array.from({ length: 24 }, (_, hour) => ({
    hour,
    ...Object.fromEntries(HOURLY_TALLIES.map((name) => [name, 0])),
  }));

  return {
    add(shift) {
      names.set(shift.officer_id, shift.full_name).set(shift.lot_id, shift.lot_name);
      addTo(all, 'all', shift.tallies);
      addTo(officers, shift.officer_id, shift.tallies);
      addTo(lots, shift.lot_id, shift.tallies);
      addTo(days, wallClock(Date.parse(shift.started_at)).toISOString().slice(0, 10), shift.tallies);
      for (const part of shift.hours) {
        const hour = hours[wallClock(part.from).getUTCHours()];
        for (const name of HOURLY_TALLIES) hour[name] += part[name];
      }
    },
    finish: async () => ({
      totals: rowOf(all.get('all')),
      items: await namedRows(officers, 'officer_id', 'full_name', names),
      lots: await namedRows(lots, 'lot_id', 'name', names),
      days: [...days.keys()].sort().map((date) => ({ date, ...rowOf(days.get(date)) })),
      hours,
    }),
  };
}
