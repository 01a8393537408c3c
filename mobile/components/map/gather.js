import { metresBetween, planeAt } from '@lotwarden/rules/tracking/geo.js';
import { createContext, useContext } from 'react';

/** Pins this many points beyond the edge are kept, so that a short drag shows no gap. */
const OFF_SCREEN = 120;
/** Positions this close together would still share a pin after zooming in on them. */
const SAME_SPOT_M = 25;

export const MapViewContext = createContext(null);

/** The enclosing map's view, or null until it is known. It changes when a drag or zoom ends. */
export const useMapView = () => useContext(MapViewContext);

/** The items in view, each with its `position` and its place on the screen in points. */
export function placeInView(items, positionOf, view) {
  if (!view) return [];
  const { toPoint } = planeAt(view.center);
  const placed = [];
  for (const item of items) {
    const position = positionOf(item);
    if (!position) continue;
    const metres = toPoint(position);
    const x = metres.x / view.metresPerPoint;
    const y = metres.y / view.metresPerPoint;
    if (Math.abs(x) <= view.width / 2 + OFF_SCREEN && Math.abs(y) <= view.height / 2 + OFF_SCREEN) {
      placed.push({ x, y, position, item });
    }
  }
  return placed;
}

function nearestTo({ x, y }, groups) {
  let nearest;
  let least = Infinity;
  for (const group of groups) {
    const gap = (group.x - x) ** 2 + (group.y - y) ** 2;
    if (gap >= least) continue;
    nearest = group;
    least = gap;
  }
  return nearest;
}

/**
 * Groups placed items whose pins would touch. Each group stands where its first item does, so pins never overlap and
 * their number is bounded by the size of the screen. `room` is what a pin needs, in points.
 */
export function gather(placed, room) {
  const groups = [];
  const crowdedOut = [];
  for (const one of placed) {
    const { x, y, position, item } = one;
    const touches = groups.some((group) => Math.abs(group.x - x) < room.width && Math.abs(group.y - y) < room.height);
    if (touches) crowdedOut.push(one);
    else groups.push({ x, y, position, items: [item] });
  }
  for (const one of crowdedOut) nearestTo(one, groups).items.push(one.item);
  return groups;
}

/** Whether a zoom would fail to part these positions, so that they must be listed. */
export const isOneSpot = (positions) => positions.every((one) => metresBetween(one, positions[0]) < SAME_SPOT_M);
