/**
 * A shift is stored as tallies, which add up over any number of shifts. Every rate is worked out from the sums, so
 * that a short shift weighs less than a long one.
 */
export const TALLIES = [
  'duration_s',
  'distance_m',
  'moving_s',
  'stationary_s',
  'no_signal_s',
  'active_s',
  'lookups',
  'issued',
  'voided',
  'dismissed',
  'pings',
  'mocked_pings',
  'in_lot_s',
  // The seconds of shifts whose lot coverage is known, and the same weighted by that coverage.
  'mapped_s',
  'covered_s',
];

/** One ticket in the first minute is not 60 an hour. */
const SHORTEST_RATED_S = 5 * 60;
const NEED_LOCATION = ['distance_m', 'moving_s', 'stationary_s'];
const HOURLY_RATES = ['violations_per_hour', 'lookups_per_hour'];

const rounded = (value, places) => Math.round(value * 10 ** places) / 10 ** places;
const share = (part, whole) => (whole > 0 ? rounded(part / whole, 4) : null);
const perHour = (count, seconds) => (seconds > 0 ? rounded((count * 3600) / seconds, 3) : 0);

export const noTallies = () => Object.fromEntries(TALLIES.map((name) => [name, 0]));

export function figuresOf({ in_lot_s, mapped_s, covered_s, ...counted }) {
  const { duration_s, no_signal_s, lookups, issued, voided, dismissed } = counted;
  return {
    ...counted,
    violations: issued - voided,
    violations_per_hour: perHour(issued - voided, duration_s),
    lookups_per_hour: perHour(lookups, duration_s),
    void_rate: share(voided, issued),
    dismissal_rate: share(dismissed, issued - voided),
    in_lot_s: mapped_s > 0 ? in_lot_s : null,
    lot_coverage: share(covered_s, mapped_s),
    signal_coverage: share(duration_s - no_signal_s, duration_s),
  };
}

/** In a shift's first minutes, whole seconds are too coarse to hold its coverage, so that comes from the lot's cells. */
export function figuresOfShift(tallies, { passed_cells, lot_cells }) {
  const isYoung = tallies.duration_s < SHORTEST_RATED_S;
  return { ...figuresOf(tallies), ...(isYoung && { lot_coverage: share(passed_cells, lot_cells) }) };
}

/** A figure, or null when there is too little data for it to mean anything. Screens and exports show this. */
export function knownFigure(figures, name) {
  const hasNoLocation = figures.pings === 0;
  if (hasNoLocation && NEED_LOCATION.includes(name)) return null;
  if (hasNoLocation && name === 'active_s' && figures.active_s === 0) return null;
  if (HOURLY_RATES.includes(name) && figures.duration_s < SHORTEST_RATED_S) return null;
  return figures[name] ?? null;
}
