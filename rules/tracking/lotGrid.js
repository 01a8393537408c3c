import { gapBetween, planeAt, pointBetween } from './geo.js';

export const PASSED_WITHIN_M = 20;
/** An officer on the lot's edge is in the lot, although half of the fixes fall outside it. */
export const EDGE_MARGIN_M = 10;
const FINEST_CELL_M = 4;
const MOST_CELLS_A_SIDE = 250;

const toPlace = ([lng, lat]) => ({ lat, lng });

/** Where the polygon's edges cross the line at height `y`, west to east. Each pair bounds a part of the inside. */
export function crossingsAt(rings, y) {
  const crossings = [];
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index += 1) {
      const [a, b] = [ring[index - 1], ring[index]];
      if (a.y > y !== b.y > y) crossings.push(pointBetween(a, b, (y - a.y) / (b.y - a.y)).x);
    }
  }
  return crossings.sort((a, b) => a - b);
}

export const ringsOn = (plane, boundary) =>
  boundary.coordinates.map((ring) => ring.map((corner) => plane.toPoint(toPlace(corner))));

/** The lot cut into square cells, of which `inside` marks those whose middle is in the lot. */
export function gridOf(boundary) {
  const plane = planeAt(toPlace(boundary.coordinates[0][0]));
  const rings = ringsOn(plane, boundary);
  const [xs, ys] = [rings[0].map(({ x }) => x), rings[0].map(({ y }) => y)];
  const [west, south] = [Math.min(...xs), Math.min(...ys)];
  const [width, height] = [Math.max(...xs) - west, Math.max(...ys) - south];
  const cell = Math.max(FINEST_CELL_M, width / MOST_CELLS_A_SIDE, height / MOST_CELLS_A_SIDE);
  const [columns, rows] = [Math.ceil(width / cell), Math.ceil(height / cell)];
  const inside = new Uint8Array(columns * rows);
  const columnAt = (x) => Math.round((x - west) / cell);
  for (let row = 0; row < rows; row += 1) {
    const crossings = crossingsAt(rings, south + (row + 0.5) * cell);
    for (let index = 0; index < crossings.length; index += 2) {
      inside.fill(1, row * columns + columnAt(crossings[index]), row * columns + columnAt(crossings[index + 1]));
    }
  }

  /** Calls `visit(index)` for each cell of the lot within `metres` of a point, until it returns true. */
  function someNear({ x, y }, metres, visit) {
    const [column, row] = [(x - west) / cell - 0.5, (y - south) / cell - 0.5];
    const reach = Math.max(metres / cell, Math.SQRT1_2);
    const lastRow = Math.min(rows - 1, row + reach);
    for (let other = Math.max(0, Math.ceil(row - reach)); other <= lastRow; other += 1) {
      const half = Math.sqrt(Math.max(0, reach ** 2 - (other - row) ** 2));
      const end = other * columns + Math.min(columns - 1, column + half);
      for (let index = other * columns + Math.max(0, Math.ceil(column - half)); index <= end; index += 1) {
        if (inside[index] && visit(index)) return true;
      }
    }
    return false;
  }

  /** Evenly spaced points along a leg, no further apart than two cells. */
  function stepsAlong({ start, end }) {
    const [a, b] = [plane.toPoint(start), plane.toPoint(end)];
    const count = Math.max(1, Math.ceil(gapBetween(a, b) / (2 * cell)));
    return Array.from({ length: count + 1 }, (_, index) => pointBetween(a, b, index / count));
  }

  function cornerAt(column, row) {
    const { lat, lng } = plane.toPosition({ x: west + column * cell, y: south + row * cell });
    return [+lng.toFixed(7), +lat.toFixed(7)];
  }

  return { columns, rows, inside, someNear, stepsAlong, cornerAt };
}
