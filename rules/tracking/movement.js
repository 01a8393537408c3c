import { gapBetween, speedBetween } from './geo.js';
import { splitWhere } from './runs.js';
import { simplify } from './simplify.js';
import { errorOf, smooth } from './smoothing.js';
import { findStays } from './stays.js';

const STILL_UNDER_MPS = 0.15;
const SLOW_UNDER_MPS = 0.5;
/** Drift keeps within this many times the fixes' error. A slow walk gets somewhere. */
const DRIFT_ERRORS = 3;

/** The line through the points with each stay collapsed to one place, held from its first instant to its last. */
function cornersOf(points) {
  const trips = [];
  let departure = [];
  let next = 0;
  for (const { first, last, centre } of findStays(points)) {
    trips.push([...departure, ...points.slice(next, first), { ...points[first], ...centre }]);
    departure = [{ ...points[last], ...centre }];
    next = last + 1;
  }
  trips.push([...departure, ...points.slice(next)]);
  return trips.flatMap(simplify);
}

function paceOf(start, end) {
  const speed = speedBetween(start, end);
  if (speed < STILL_UNDER_MPS) return 'still';
  return speed < SLOW_UNDER_MPS ? 'slow' : 'brisk';
}

function getsSomewhere(run) {
  const error = run.reduce((sum, step) => sum + errorOf(step.end), 0) / run.length;
  return run.some((step) => gapBetween(run[0].start, step.end) >= DRIFT_ERRORS * error);
}

/** Turns points on a plane, with no silence among them, into straight steps: `{start, end, isMoving}`. */
export function stepsOf(points) {
  const corners = cornersOf(smooth(points));
  const steps = corners
    .slice(1)
    .map((end, index) => ({ start: corners[index], end, pace: paceOf(corners[index], end) }));
  return splitWhere(steps, (a, b) => a.pace !== b.pace).flatMap((run) => {
    const isMoving = run[0].pace === 'brisk' || (run[0].pace === 'slow' && getsSomewhere(run));
    return run.map(({ start, end }) => ({ start, end, isMoving }));
  });
}
