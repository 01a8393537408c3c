import { gapBetween, gapToSegment, pointBetween } from './geo.js';
import { errorOf } from './smoothing.js';

/** A bend counts when it is this share of the fix's error off the straight line. */
const BEND_PER_ERROR = 0.6;
/** Likewise a change of pace, measured along the line. */
const LAG_PER_ERROR = 2;
/** Douglas-Peucker is quadratic on a zigzag, which is what a patrol is. Pieces of bounded size keep it linear. */
const PIECE = 128;

function offence(point, from, to) {
  const expected = pointBetween(from, to, (point.time - from.time) / (to.time - from.time));
  const worst = Math.max(gapToSegment(point, from, to) / BEND_PER_ERROR, gapBetween(point, expected) / LAG_PER_ERROR);
  return worst / errorOf(point);
}

function keepTurns(points, first, last, kept) {
  let turn = -1;
  let worst = 1;
  for (let index = first + 1; index < last; index += 1) {
    const size = offence(points[index], points[first], points[last]);
    if (size > worst) [turn, worst] = [index, size];
  }
  if (turn < 0) {
    kept.push(points[last]);
    return;
  }
  keepTurns(points, first, turn, kept);
  keepTurns(points, turn, last, kept);
}

/** Keeps the ends, the turns and the changes of pace that are too large to be noise. */
export function simplify(points) {
  const kept = points.slice(0, 1);
  for (let first = 0; first < points.length - 1; first += PIECE) {
    keepTurns(points, first, Math.min(first + PIECE, points.length - 1), kept);
  }
  return kept;
}
