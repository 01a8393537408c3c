import { gapBetween, gapToSegment, pointBetween, speedBetween } from './geo.js';
import { errorOf } from './smoothing.js';

/**
 * A bend counts when it lies this share of the fix's error off the straight line. Drift has longer to bend a slow
 * walk than a brisk one, so the share falls with the pace.
 */
const BEND_SHARE = { slow: 0.5, fast: 0.2, atOneMps: 0.3 };
/** Douglas-Peucker is quadratic on a zigzag, which is what a patrol is. Pieces of bounded size keep it linear. */
const PIECE = 128;

/** How many times too large to be noise a point's bend, or its change of pace, is. */
function departureOf(point, from, to, bendShare) {
  const expected = pointBetween(from, to, (point.time - from.time) / (to.time - from.time));
  return Math.max(gapToSegment(point, from, to) / bendShare, gapBetween(point, expected)) / errorOf(point);
}

function keepTurns(points, first, last, kept) {
  const [from, to] = [points[first], points[last]];
  const bendShare = Math.min(BEND_SHARE.slow, Math.max(BEND_SHARE.fast, BEND_SHARE.atOneMps / speedBetween(from, to)));
  let turn = -1;
  let largest = 1;
  for (let index = first + 1; index < last; index += 1) {
    const departure = departureOf(points[index], from, to, bendShare);
    if (departure > largest) [turn, largest] = [index, departure];
  }
  if (turn < 0) {
    kept.push(to);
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
