import { planeAt } from '@lotwarden/rules/tracking/geo.js';
import { createContext, useContext } from 'react';

/** Pins this many points beyond the edge are kept, so that a short drag shows no gap. */
const OFF_SCREEN = 120;

export const MapViewContext = createContext(null);

/** The enclosing map's view, or null until it is known. It changes when a drag or zoom ends. */
export const useMapView = () => useContext(MapViewContext);

/**
 * Groups the items in view whose pins would touch. Each group stands where its first item does, so pins never overlap
 * and their number is bounded by the size of the screen. `room` is what a pin needs, in points.
 */
export function gather(items, positionOf, view, room) {
  if (!view) return [];
  const { toPoint } = planeAt(view.center);
  const groups = [];
  for (const item of items) {
    const position = positionOf(item);
    const metres = toPoint(position);
    const [x, y] = [metres.x / view.metresPerPoint, metres.y / view.metresPerPoint];
    if (Math.abs(x) > view.width / 2 + OFF_SCREEN || Math.abs(y) > view.height / 2 + OFF_SCREEN) continue;
    const near = groups.find((group) => Math.abs(group.x - x) < room.width && Math.abs(group.y - y) < room.height);
    if (near) near.items.push(item);
    else groups.push({ x, y, position, items: [item] });
  }
  return groups;
}
