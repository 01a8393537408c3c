import { gapBetween, speedBetween } from './geo.js';
import { errorOf, meanOf } from './smoothing.js';

/** An officer who reads every windscreen makes about 0.3 m/s, and nobody walks slower than this. */
const SLOWEST_WALK_MPS = 0.2;
/** The two halves of a stay lie no further apart than drift at this speed would put them. */
const DRIFT_MPS = 0.12;
const SMALLEST_RADIUS_M = 6;
/** Fixes that stray from a stay and are back this soon never left it. */
const LONGEST_STRAY_MS = 40_000;
/** A trip from a stay is drift unless it gets this many radii away. */
const TRIP_RADII = 2;
/** A cluster that is no stay is tried again from this share of the way in, which keeps the search linear. */
const RETRY_SHARE = 1 / 16;

const radiusOf = (point) => Math.max(SMALLEST_RADIUS_M, errorOf(point));

/** The run of points from `first` that keep within their own error of their common centre. */
function clusterFrom(points, first) {
  const centre = { x: points[first].x, y: points[first].y };
  let [weight, radii, count, last] = [0, 0, 0, first];
  for (let index = first; index < points.length; index += 1) {
    const point = points[index];
    const radius = radiusOf(point);
    const gap = gapBetween(centre, point);
    if (gap > radius) {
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

/** Even the slowest walker would have crossed the cluster in the time that it lasts, and it makes no headway. */
function isStay(points, { first, last, radius }) {
  if (points[last].time - points[first].time < (2 * radius * 1000) / SLOWEST_WALK_MPS) return false;
  const middle = Math.floor((first + last) / 2);
  return speedBetween(meanOf(points, first, middle), meanOf(points, middle + 1, last)) < DRIFT_MPS;
}

/** The last steps in and the first steps out lie inside the radius, but are walking. */
function trimmed(points, stay) {
  const gapAt = (index) => gapBetween(points[index], stay.centre);
  const isStep = (index, inwards) => gapAt(index) > stay.radius / 3 && gapAt(index + inwards) < gapAt(index);
  let { first, last } = stay;
  while (first > 0 && first < last - 1 && isStep(first, 1)) first += 1;
  while (last < points.length - 1 && last > first + 1 && isStep(last, -1)) last -= 1;
  return { ...stay, first, last };
}

/** Whether the points from `first` to `last` really leave a stay: it takes two in a row to show it. */
function leaves(points, first, last, stay) {
  let away = 0;
  for (let index = first; index <= last && away < 2; index += 1) {
    const point = points[index];
    away = gapBetween(point, stay.centre) > TRIP_RADII * Math.max(stay.radius, radiusOf(point)) ? away + 1 : 0;
  }
  return away >= 2;
}

/** Where the officer stood, as `{first, last, centre}`: indexes into the points, and the place. */
export function findStays(points) {
  const stays = [];
  for (let index = 0; index < points.length;) {
    const cluster = clusterFrom(points, index);
    if (!isStay(points, cluster)) {
      index += Math.ceil((cluster.last - index + 1) * RETRY_SHARE);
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
