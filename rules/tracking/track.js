import { gapBetween, planeAt } from './geo.js';
import { stepsOf } from './movement.js';
import { isImpossibleStep, withoutOutliers } from './outliers.js';
import { SILENCE_MS } from './pings.js';
import { splitWhere } from './runs.js';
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

const standing = (from, to, place) => ({ state: 'stationary', from, to, start: place, end: place, metres: 0 });

function legsOf(entries) {
  const [{ ping, time }] = entries;
  if (entries.length === 1) return [standing(time, time, { lat: ping.lat, lng: ping.lng })];
  const plane = planeAt(ping);
  return stepsOf(pointsOf(entries, plane)).map(({ start, end, isMoving }) => ({
    state: isMoving ? 'moving' : 'stationary',
    from: start.time,
    to: end.time,
    start: plane.toPosition(start),
    end: plane.toPosition(end),
    metres: isMoving ? gapBetween(start, end) : 0,
  }));
}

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
