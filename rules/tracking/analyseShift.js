import { coverLot } from './coverage.js';
import { figuresOfShift } from './figures.js';
import { byHour } from './hours.js';
import { belongsTo, inTimeOrder } from './pings.js';
import { shiftEnd } from './shiftTime.js';
import { activeSpans, describeLegs, secondsIn } from './timeline.js';
import { followTrack } from './track.js';

function timeTallies(legs, duration_s) {
  const secondsOf = (state) => secondsIn(legs.filter((leg) => leg.state === state));
  const moving_s = secondsOf('moving');
  const no_signal_s = Math.min(secondsOf('no_signal'), duration_s - moving_s);
  return { duration_s, moving_s, stationary_s: duration_s - moving_s - no_signal_s, no_signal_s };
}

function lotTallies({ in_lot_s, lot_cells, passed_cells }, { duration_s, no_signal_s }) {
  if (lot_cells === 0) return { in_lot_s: 0, mapped_s: 0, covered_s: 0 };
  return {
    in_lot_s: Math.min(Math.round(in_lot_s), duration_s - no_signal_s),
    mapped_s: duration_s,
    covered_s: Math.round((duration_s * passed_cells) / lot_cells),
  };
}

/**
 * Everything that the officer and the manager are shown of a shift. The order of the records and repeats among the
 * pings and lookups change nothing. `ignored` lists the instants of the pings that were too far off to believe.
 */
export function analyseShift({ shift, pings, lookups = [], violations = [], boundary, now, zoneOffsetMs = 0 }) {
  const [from, to] = [Date.parse(shift.started_at), shiftEnd(shift, now)];
  const belongs = belongsTo(shift, now);
  const entries = inTimeOrder(pings).filter(({ time }) => belongs(time));
  const past = entries.filter(({ time }) => time <= to);
  const { legs, believed } = followTrack(past, from, to);

  const lookupsById = new Map(lookups.map((lookup) => [lookup.id, Date.parse(lookup.looked_up_at)]));
  const lookupTimes = [...lookupsById.values()].filter(belongs);
  const timesOf = (list) => list.map((violation) => Date.parse(violation.issued_at));
  const standing = violations.filter((violation) => violation.status !== 'void');
  const active = activeSpans(legs, [...lookupTimes, ...timesOf(violations)], from, to);

  const times = timeTallies(legs, secondsIn([{ from, to }]));
  const cover = coverLot(legs, boundary);
  const tallies = {
    ...times,
    ...lotTallies(cover, times),
    distance_m: Math.round(legs.reduce((sum, leg) => sum + leg.metres, 0)),
    active_s: secondsIn(active),
    lookups: lookupTimes.length,
    issued: violations.length,
    voided: violations.length - standing.length,
    dismissed: standing.filter((violation) => violation.status === 'dismissed').length,
    pings: entries.length,
    mocked_pings: entries.filter(({ ping }) => ping.mocked).length,
  };
  const trusted = new Set(believed);
  return {
    figures: figuresOfShift(tallies, cover),
    tallies,
    hours: byHour({ from, to, legs, active, lookupTimes, violationTimes: timesOf(standing) }, zoneOffsetMs),
    ...describeLegs(legs),
    missed: cover.missed,
    ignored: past.filter((entry) => !trusted.has(entry)).map(({ ping }) => ping.recorded_at),
  };
}
