import { freshnessOf } from '@lotwarden/rules/tracking/freshness.js';
import { colors } from '../../theme';
import { formatDuration } from '../../utils/format';

const MINUTE_MS = 60_000;

export const FRESHNESS = {
  green: { label: 'Under 2 min', color: colors.markerGreen, ink: colors.white },
  amber: { label: '2–10 min', color: colors.markerAmber, ink: colors.text },
  grey: { label: 'Over 10 min', color: colors.markerGrey, ink: colors.white },
  none: { label: 'No location', color: colors.field, ink: colors.secondary },
};

/** The groups that the list and map can be narrowed to: the four of FRESHNESS, and `outside`. */
export const isInGroup = (officer, group, now) =>
  group === 'outside' ? officer.outside_lot : freshnessOf(officer.position, now) === group;

/** The age of a position in whole minutes, so that a marker's words change no more than once a minute. */
export function ageOf(position, now) {
  if (!position) return null;
  const minutes = Math.floor((now - Date.parse(position.recorded_at)) / MINUTE_MS);
  return minutes < 1 ? 'now' : formatDuration(minutes * 60);
}

export const seenWords = (age) => (age === 'now' ? 'Just now' : `${age} ago`);

export const warningsOf = (officer) =>
  [officer.outside_lot && 'Outside the lot', officer.position?.mocked && 'Mock location'].filter(Boolean);
