import { inTimeOrder } from '@lotwarden/rules/tracking/pings.js';
import { splitWhere } from '@lotwarden/rules/tracking/runs.js';

/** The index of the last item that starts at or before an instant, or -1. */
function indexAt(items, time) {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (items[middle].time <= time) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** The pings worth drawing, in runs that the silences separate. */
function runsOf({ pings, silences, ignored = [] }) {
  const farOff = new Set(ignored);
  const points = inTimeOrder(pings)
    .filter(({ ping }) => !ping.ignored && !farOff.has(ping.recorded_at))
    .map(({ ping: { lat, lng, mocked }, time }) => ({ lat, lng, mocked: Boolean(mocked), time }));
  const cuts = silences.map(({ from, to }) => ({ time: (Date.parse(from) + Date.parse(to)) / 2 }));
  return splitWhere(points, (a, b) => indexAt(cuts, a.time) !== indexAt(cuts, b.time));
}

function shapeRoute(route) {
  const runs = runsOf(route);
  return {
    runs: runs.map((points) => ({ time: points[0].time, points })),
    gaps: runs.slice(1).map((run, index) => [runs[index].at(-1), run[0]]),
    mocked: runs.flatMap((run) => splitWhere(run, (a, b) => a.mocked !== b.mocked)).filter(([first]) => first.mocked),
    periods: route.timeline.map(({ state, from, to }) => ({ state, time: Date.parse(from), end: Date.parse(to) })),
    violations: route.violations
      .map((violation) => ({ violation, time: Date.parse(violation.issued_at) }))
      .sort((a, b) => a.time - b.time)
      .map((entry, index) => ({ ...entry, order: index + 1 })),
  };
}

const shapes = new WeakMap();

/** A route as the map and the replay use it: instants as numbers, lines ready to draw, violations numbered. */
export function shapeOf(route) {
  if (!shapes.has(route)) shapes.set(route, shapeRoute(route));
  return shapes.get(route);
}

/**
 * Where the officer was at an instant, or null before the first ping. In a silence it is the last known place, since
 * a guessed position would be taken for a fact. `points` from `first` to `last` are the way there over `tailMs`.
 */
export function wayTo({ runs }, time, tailMs) {
  const points = runs[indexAt(runs, time)]?.points;
  if (!points) return null;
  const index = indexAt(points, time);
  const [before, after = before] = [points[index], points[index + 1]];
  const share = after === before ? 0 : (time - before.time) / (after.time - before.time);
  const position = {
    lat: before.lat + (after.lat - before.lat) * share,
    lng: before.lng + (after.lng - before.lng) * share,
  };
  return { position, points, first: indexAt(points, time - tailMs) + 1, last: index + 1 };
}

export const stateAt = ({ periods }, time) => periods[indexAt(periods, time)]?.state ?? 'no_signal';

export const hasPlace = ({ lat, lng }) => lat != null && lng != null;
