import { gapBetween, planeAt } from './geo.js';
import { isImpossibleStep, splitWhere, withoutOutliers } from './outliers.js';
import { SILENCE_MS } from './pings.js';
import { simplify } from './simplify.js';
import { smooth } from './smoothing.js';
import { findStays, SLOWEST_WALK_MPS } from './stays.js';
import { readTrail } from './trail.js';

const isSilence = (a, b) => b.time - a.time > SILENCE_MS;

function pointsOf(entries, plane) {
  const points = [];
  for (const { ping, time } of entries) {
    const { x, y } = plane.toPoint(ping);
    const point = { x, y, time, accuracy: ping.accuracy_m };
    if (points.length > 0) points.push(...readTrail(ping.trail, points.at(-1), point));
    points.push(point);
  }
  return points;
}

/** The line through the points with each stay collapsed to one place, held from its first instant to its last. */
function cornersOf(points) {
  const corners = [];
  let trip = [];
  let next = 0;
  for (const { first, last, centre } of findStays(points)) {
    corners.push(simplify([...trip, ...points.slice(next, first), { ...points[first], ...centre }]));
    trip = [{ ...points[last], ...centre }];
    next = last + 1;
  }
  corners.push(simplify([...trip, ...points.slice(next)]));
  return corners.flat();
}

function legsOf(entries) {
  const plane = planeAt(entries[0].ping);
  const corners = cornersOf(smooth(pointsOf(entries, plane)));
  const places = corners.map((corner) => plane.toPosition(corner));
  if (corners.length === 1) return [standing(entries[0].time, entries[0].time, places[0])];
  return corners.slice(1).map((corner, index) => {
    const [from, to] = [corners[index].time, corner.time];
    const metres = gapBetween(corners[index], corner);
    const isMoving = metres * 1000 >= (SLOWEST_WALK_MPS / 2) * (to - from);
    const state = isMoving ? 'moving' : 'stationary';
    return { state, from, to, start: places[index], end: places[index + 1], metres: isMoving ? metres : 0 };
  });
}

const standing = (from, to, place) => ({ state: 'stationary', from, to, start: place, end: place, metres: 0 });

/** Between two stretches nothing is known. A short wait is spent at the known place; anything else is no signal. */
function bridge(from, to, start, end) {
  const isKnown = to - from <= SILENCE_MS && !start !== !end;
  return isKnown ? standing(from, to, start ?? end) : { state: 'no_signal', from, to, start, end, metres: 0 };
}

/**
 * Turns a shift's pings (`{ping, time}`, in time order) into legs that cover every instant from `from` to `to`:
 * `{state, from, to, start, end, metres}`. `believed` holds the entries that were not far off.
 */
export function followTrack(entries, from, to) {
  const believed = splitWhere(entries, isSilence).flatMap(withoutOutliers);
  const legs = [];
  let [time, place] = [from, null];
  for (const stretch of splitWhere(believed, (a, b) => isSilence(a, b) || isImpossibleStep(a, b))) {
    const own = legsOf(stretch);
    legs.push([bridge(time, own[0].from, place, own[0].start)], own);
    [time, place] = [own.at(-1).to, own.at(-1).end];
  }
  legs.push([bridge(time, to, place, null)]);
  return { legs: legs.flat().filter((leg) => leg.to > leg.from), believed };
}
