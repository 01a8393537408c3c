/**
 * A ping every 25 m cuts the corners of a lot's aisles, so a ping may carry a `trail`: some of the fixes since the
 * ping before, oldest first, each as [seconds before, metres east, metres north, accuracy] of the ping itself.
 */
import { gapBetween, planeAt } from './geo.js';
import { PING_EVERY_M, PING_EVERY_MS, SILENCE_MS, WORST_ACCURACY_M } from './pings.js';

export const TRAIL_EVERY_MS = 4000;
const MAX_TRAIL_LENGTH = Math.floor(PING_EVERY_MS / TRAIL_EVERY_MS);
const MAX_OFFSET_M = 20_000;
const ROUNDING_M = 1;
const MAX_DETOUR_MPS = 2.5;

const toTenths = (value) => Math.round(value * 10) / 10 + 0;

export function writeTrail(ping, fixes) {
  const { toPoint } = planeAt(ping);
  const time = Date.parse(ping.recorded_at);
  return fixes.map((fix) => {
    const { x, y } = toPoint(fix);
    return [(time - Date.parse(fix.recorded_at)) / 1000, x, y, fix.accuracy_m].map(toTenths);
  });
}

function isStep(step) {
  if (!Array.isArray(step) || step.length !== 4 || !step.every(Number.isFinite)) return false;
  const [seconds, east, north, accuracy] = step;
  const isNear = Math.abs(east) < MAX_OFFSET_M && Math.abs(north) < MAX_OFFSET_M;
  return seconds > 0 && seconds * 1000 < SILENCE_MS && isNear && accuracy >= 0 && accuracy <= WORST_ACCURACY_M;
}

export const isTrail = (trail) =>
  Array.isArray(trail) && trail.length > 0 && trail.length <= MAX_TRAIL_LENGTH && trail.every(isStep);

/**
 * The points that a trail adds between two pings, as far as it can be believed. A fix 25 m from the last ping would
 * have been a ping itself, and a trail may lengthen the way by no more than a brisk walk could.
 */
export function readTrail(trail, previous, point) {
  if (!isTrail(trail)) return [];
  const believed = [];
  let last = previous;
  let length = 0;
  for (const [seconds, east, north, accuracy] of trail) {
    const step = { x: point.x + east, y: point.y + north, time: point.time - Math.round(seconds * 1000), accuracy };
    if (step.time <= last.time || step.time >= point.time) continue;
    if (gapBetween(previous, step) > PING_EVERY_M + ROUNDING_M) continue;
    length += gapBetween(last, step);
    believed.push(step);
    last = step;
  }
  const detour = length + gapBetween(last, point) - gapBetween(previous, point);
  return detour <= (MAX_DETOUR_MPS * (point.time - previous.time)) / 1000 ? believed : [];
}
