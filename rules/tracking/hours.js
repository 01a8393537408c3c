const HOUR_MS = 3_600_000;

export const HOURLY_TALLIES = ['duration_s', 'active_s', 'distance_m', 'lookups', 'violations'];

/**
 * Splits a shift at the clock's hours: `{from, ...HOURLY_TALLIES}` for each, `from` in epoch milliseconds.
 * `offsetMs` is the time zone's offset, which matters where it is not a whole number of hours.
 */
export function byHour({ from, to, legs, active, lookupTimes, violationTimes }, offsetMs) {
  const first = Math.floor((from + offsetMs) / HOUR_MS) * HOUR_MS - offsetMs;
  const hours = Array.from({ length: Math.max(1, Math.ceil((to - first) / HOUR_MS)) }, (_, index) => ({
    from: first + index * HOUR_MS,
    ...Object.fromEntries(HOURLY_TALLIES.map((name) => [name, 0])),
  }));
  const indexAt = (time) => Math.min(hours.length - 1, Math.max(0, Math.floor((time - first) / HOUR_MS)));

  function spread(name, span, amount = (span.to - span.from) / 1000) {
    for (const hour of hours.slice(indexAt(span.from), indexAt(span.to) + 1)) {
      const overlap = Math.min(span.to, hour.from + HOUR_MS) - Math.max(span.from, hour.from);
      if (overlap > 0) hour[name] += (amount * overlap) / (span.to - span.from);
    }
  }

  spread('duration_s', { from, to });
  for (const span of active) spread('active_s', span);
  for (const leg of legs) spread('distance_m', leg, leg.metres);
  for (const time of lookupTimes) hours[indexAt(time)].lookups += 1;
  for (const time of violationTimes) hours[indexAt(time)].violations += 1;
  for (const hour of hours) for (const name of HOURLY_TALLIES) hour[name] = Math.round(hour[name]);
  return hours;
}
