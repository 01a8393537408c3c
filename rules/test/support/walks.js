import assert from 'node:assert/strict';
import { analyseShift } from '../../tracking/analyseShift.js';
import { planeAt } from '../../tracking/geo.js';

export const START = Date.UTC(2027, 2, 1, 14);

const plane = planeAt({ lat: 37, lng: -122 });

/** The position some metres east and north of the test lot's corner. */
export const at = (x, y) => plane.toPosition({ x, y });
export const secondsIn = (seconds, start = START) => new Date(start + seconds * 1000).toISOString();
export const fix = (seconds, x, y, accuracy_m = 5) => ({ ...at(x, y), accuracy_m, recorded_at: secondsIn(seconds) });

/** Pings 30 s apart, one for each `[east, north, accuracy?]`. */
export const pingsAlong = (points, start = START) =>
  points.map(([x, y, accuracy], index) => ({ ...fix(0, x, y, accuracy), recorded_at: secondsIn(index * 30, start) }));

export const eastwards = (count, step = 30, from = 0) => Array.from({ length: count }, (_, n) => [from + n * step, 0]);

export function rectangle(west, south, east, north) {
  const corners = [at(west, south), at(east, south), at(east, north), at(west, north), at(west, south)];
  return { type: 'Polygon', coordinates: [corners.map(({ lat, lng }) => [lng, lat])] };
}

/** Analyses a shift that ran from START for `seconds`, or else to its last ping. */
export function analyse(pings, { seconds, ...records } = {}) {
  const ended_at = seconds
    ? secondsIn(seconds)
    : pings
        .map((ping) => ping.recorded_at)
        .sort()
        .at(-1);
  return analyseShift({ shift: { started_at: secondsIn(0), ended_at }, pings, now: Date.parse(ended_at), ...records });
}

export const near = (actual, expected, margin) =>
  assert.ok(Math.abs(actual - expected) <= margin, `${actual} is not ${expected} ± ${margin}`);
