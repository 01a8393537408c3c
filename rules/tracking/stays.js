import { gapBetween } from './geo.js';
import { errorOf } from './smoothing.js';

/** Slower than this is standing. An officer reading every windscreen makes about 0.3 m/s. */
export const SLOWEST_WALK_MPS = 0.2;
const SMALLEST_RADIUS_M = 6;
const RADIUS_PER_ERROR = 1;
/** Fixes that stray from a stay and are back this soon never left it. */
const LONGEST_STRAY_MS = 40_000;
/** A trip from a stay is drift unless it gets this many radii away. */
const TRIP_RADII = 2;
const MOST_POINTS_TRIED = 200;

const radiusOf = (point) => Math.max(SMALLEST_RADIUS_M, RADIUS_PER_ERROR * errorOf(point));

/** The run of points from `first` that keep within their own error of their common centre. */
function clusterFrom(points, first) {
  const centre = { x: points[first].x, y: points[first].y };
  let weight = 0;
  let radii = 0;
  let count = 0;
  let last = first;
  for (let index = first; index < points.length; index += 1) {
    const point = points[index];
    const radius = radiusOf(point);
    const gap = gapBetween(centre, point);
    if (gap > Math.max(radius, count < 3 ? radii / (count || 1) : 0)) {
      if (point.time - points[last].time > LONGEST_STRAY_MS || gap > TRIP_RADII * radius) break;
      continue;
    }
    weight += 1 / radius ** 2;
    centre.x += (point.x - centre.x) / radius ** 2 / weight;
    centre.y += (point.y - centre.y) / radius ** 2 / weight;
    radii += radius;
    count += 1;
    last = index;
  }
  return { first, last, centre, radius: radii / count };
}

/** Even the slowest walker would have crossed the cluster in the time that it lasts. */
const isStay = (points, { first, last, radius }) =>
  points[last].time - points[first].time >= (2 * radius * 1000) / SLOWEST_WALK_MPS;

/** The last steps in and the first steps out lie inside the radius, but are walking. */
function trimmed(points, stay) {
  const gapAt = (index) => gapBetween(points[index], stay.centre);
  const isStep = (index, inwards) => gapAt(index) > stay.radius / 2 && gapAt(index + inwards) < gapAt(index);
  let { first, last } = stay;
  while (first > 0 && first < last - 1 && isStep(first, 1)) first += 1;
  while (last < points.length - 1 && last > first + 1 && isStep(last, -1)) last -= 1;
  return { ...stay, first, last };
}

/** Whether the points from `first` to `last` really leave a stay: one fix alone does not show it. */
function leaves(points, first, last, stay) {
  let away = 0;
  for (let index = first; index <= last && away < 2; index += 1) {
    const point = points[index];
    if (gapBetween(point, stay.centre) > TRIP_RADII * Math.max(stay.radius, radiusOf(point))) away += 1;
  }
  return away >= 2;
}

/** Where the officer stood, as `{first, last, centre}`: indexes into the points, and the place. */
export function findStays(points) {
  const stays = [];
  for (let index = 0; index < points.length;) {
    const cluster = clusterFrom(points, index);
    if (!isStay(points, cluster)) {
      index += Math.ceil(((cluster.last - index + 1) / MOST_POINTS_TRIED) * 8);
      continue;
    }
    const previous = stays.at(-1);
    if (previous && !leaves(points, previous.last + 1, cluster.last, previous)) previous.last = cluster.last;
    else stays.push(cluster);
    index = cluster.last + 1;
  }
  const [opening, closing] = [stays[0], stays.at(-1)];
  if (opening && !leaves(points, 0, opening.first, opening)) opening.first = 0;
  if (closing && !leaves(points, closing.last, points.length - 1, closing)) closing.last = points.length - 1;
  return stays.map((stay) => trimmed(points, stay));
}
