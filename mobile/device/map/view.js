import { metresBetween, planeAt } from '@lotwarden/rules/tracking/geo.js';

/** Points left free around what a map is fitted to, so that pins at its edge show whole. */
export const FIT_MARGIN = 44;
const SMALLEST_FIT_M = 80;

/** What a map shows: its centre, its size in points and its scale. */
export function viewOf(center, degreesAcross, { width, height }) {
  const metresPerDegree = metresBetween(center, { lat: center.lat, lng: center.lng + 1 });
  return { center, width, height, metresPerPoint: (metresPerDegree * degreesAcross) / width };
}

/** The south-west and north-east corners around some positions, never so tight that one position fills the map. */
export function boundsOf(positions) {
  const plane = planeAt(positions[0]);
  const points = positions.map(plane.toPoint);
  const [x, y] = ['x', 'y'].map((axis) => {
    const low = points.reduce((least, point) => Math.min(least, point[axis]), Infinity);
    const high = points.reduce((most, point) => Math.max(most, point[axis]), -Infinity);
    const slack = Math.max(0, SMALLEST_FIT_M - (high - low)) / 2;
    return [low - slack, high + slack];
  });
  return [0, 1].map((corner) => plane.toPosition({ x: x[corner], y: y[corner] }));
}
