import { kinks } from '@turf/kinks';

export const MAX_BOUNDARY_POINTS = 500;

const isSamePoint = (a, b) => a[0] === b[0] && a[1] === b[1];

/** Without altitudes or a point repeated in a row (a double tap), and closed. */
function tidyRing(ring) {
  const points = [...ring, ...ring.slice(0, 1)].map(([lng, lat]) => [lng, lat]);
  return points.filter((point, index) => index === 0 || !isSamePoint(point, points[index - 1]));
}

/** A GeoJSON Polygon from rings of [lng, lat]. */
export const toBoundary = (rings) => ({ type: 'Polygon', coordinates: rings.map(tidyRing) });

/** Twice the ring's area, in square degrees. */
function doubleArea(ring) {
  const relative = ring.map(([lng, lat]) => [lng - ring[0][0], lat - ring[0][1]]);
  return Math.abs(
    relative.slice(1).reduce((sum, [x, y], index) => sum + relative[index][0] * y - x * relative[index][1], 0),
  );
}

// About a square metre.
const SMALLEST_DOUBLE_AREA = 2e-10;

/** Why a polygon from `toBoundary` cannot be a lot's outline, or null. */
export function boundaryProblem(boundary) {
  const rings = boundary.coordinates;
  if (rings.length === 0 || rings.some((ring) => ring.length < 4)) return 'A boundary needs at least three corners.';
  if (rings.flat().length - rings.length > MAX_BOUNDARY_POINTS)
    return `A boundary has at most ${MAX_BOUNDARY_POINTS} corners.`;
  if (kinks(boundary).features.length > 0)
    return 'The boundary crosses itself. Put its corners in order around the lot.';
  if (doubleArea(rings[0]) < SMALLEST_DOUBLE_AREA) return 'The boundary encloses no area.';
  return null;
}
