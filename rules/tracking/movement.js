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

function paceOf({ speed }) {
  if (speed < STILL_UNDER_MPS) return 'still';
  return speed < SLOW_UNDER_MPS ? 'slow' : 'brisk';
}

/** Slow steps are walking if they get somewhere, or keep up half the pace of the walk that they adjoin. */
function isWalk(run, neighbours) {
  const error = run.reduce((sum, step) => sum + errorOf(step.end), 0) / run.length;
  if (run.some((step) => gapBetween(run[0].start, step.end) >= DRIFT_ERRORS * error)) return true;
  const speed = speedBetween(run[0].start, run.at(-1).end);
  return neighbours.some((step) => step && paceOf(step) === 'brisk' && speed >= step.speed / 2);
}

/** Turns points on a plane, with no silence among them, into straight steps: `{start, end, isMoving}`. */
export function stepsOf(points) {
  const corners = cornersOf(smooth(points));
  const steps = corners
    .slice(1)
    .map((end, index) => ({ start: corners[index], end, speed: speedBetween(corners[index], end) }));
  return splitWhere(steps, (a, b) => paceOf(a) !== paceOf(b)).flatMap((run, index, runs) => {
    const pace = paceOf(run[0]);
    const isMoving =
      pace === 'brisk' || (pace === 'slow' && isWalk(run, [runs[index - 1]?.at(-1), runs[index + 1]?.[0]]));
    return run.map(({ start, end }) => ({ start, end, isMoving }));
  });
}
