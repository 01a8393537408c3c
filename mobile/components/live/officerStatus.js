import { freshnessOf } from '@lotwarden/rules/tracking/freshness.js';
import { isShiftOpen } from '@lotwarden/rules/tracking/shiftTime.js';
import { colors } from '../../theme';
import { formatDuration } from '../../utils/format';

const MINUTE_MS = 60_000;

export const FRESHNESS = {
  green: { label: 'Under 2 min', color: colors.markerGreen, ink: colors.white },
  amber: { label: '2–10 min', color: colors.markerAmber, ink: colors.text },
  grey: { label: 'Over 10 min', color: colors.markerGrey, ink: colors.white },
  none: { label: 'No location', color: colors.field, ink: colors.secondary },
};

/** The age of a position in whole minutes, so that a marker's words change no more than once a minute. */
export function ageOf(position, now) {
  if (!position) return null;
  const minutes = Math.floor((now - Date.parse(position.recorded_at)) / MINUTE_MS);
  return minutes < 1 ? 'now' : formatDuration(minutes * 60);
}

const judged = new WeakMap();

/**
 * A live item as it stands at `now`, with its `freshness`, its `age` and whether it is still `open`. The answer keeps
 * its identity until one of those changes, so that a push costs only as much as the officers whom it moved.
 */
export function standingOf(item, now) {
  const last = judged.get(item);
  if (last?.now === now) return last.officer;
  const status = {
    freshness: freshnessOf(item.position, now),
    age: ageOf(item.position, now),
    open: isShiftOpen(item, now),
  };
  const isSame = last && Object.keys(status).every((name) => last.officer[name] === status[name]);
  const officer = isSame ? last.officer : { ...item, ...status };
  judged.set(item, { now, officer });
  return officer;
}

/** The groups that the list and map can be narrowed to: the four of FRESHNESS, and `outside`. */
export const isInGroup = (officer, group) => (group === 'outside' ? officer.outside_lot : officer.freshness === group);

export function countsOf(officers) {
  const counts = { green: 0, amber: 0, grey: 0, none: 0, outside: 0 };
  for (const officer of officers) {
    counts[officer.freshness] += 1;
    if (officer.outside_lot) counts.outside += 1;
  }
  return counts;
}

export const seenWords = (age) => (age === 'now' ? 'Just now' : `${age} ago`);

export const warningsOf = (officer) =>
  [officer.outside_lot && 'Outside the lot', officer.position?.mocked && 'Mock location'].filter(Boolean);
