import { coversInstantOf } from './shiftTime.js';

export const PING_EVERY_MS = 30_000;
export const PING_EVERY_M = 25;
export const WORST_ACCURACY_M = 100;
export const MAX_AHEAD_MS = 2 * 60_000;
export const SILENCE_MS = 5 * 60_000;

const isWithin = (value, least, most) => typeof value === 'number' && value >= least && value <= most;

/** Receivers with no fix yet report (0, 0), and iOS reports a negative accuracy. */
export const isUsableFix = (fix) =>
  isWithin(fix?.lat, -90, 90) &&
  isWithin(fix.lng, -180, 180) &&
  isWithin(fix.accuracy_m, 0, WORST_ACCURACY_M) &&
  !(fix.lat === 0 && fix.lng === 0);

/** Of two pings at one instant the more accurate wins. Position breaks a tie, so that arrival order never does. */
const byTimeThenMerit = (a, b) =>
  a.time - b.time || a.ping.accuracy_m - b.ping.accuracy_m || a.ping.lat - b.ping.lat || a.ping.lng - b.ping.lng;

/** The usable pings as `{ping, time}`, in time order and one for each instant. */
export function inTimeOrder(pings) {
  return pings
    .filter(isUsableFix)
    .map((ping) => ({ ping, time: Date.parse(ping.recorded_at) }))
    .filter(({ time }) => Number.isFinite(time))
    .sort(byTimeThenMerit)
    .filter(({ time }, index, sorted) => time !== sorted[index - 1]?.time);
}

/** A test of whether something stamped at an instant can have happened in the shift by `now`. */
export function belongsTo(shift, now) {
  const covers = coversInstantOf(shift);
  return (instant) => covers(instant) && instant <= now + MAX_AHEAD_MS;
}
