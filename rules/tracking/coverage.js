import { gapToSegment, planeAt } from './geo.js';
import { crossingsAt, EDGE_MARGIN_M, gridOf, PASSED_WITHIN_M, ringsOn } from './lotGrid.js';

const UNKNOWN = { in_lot_s: null, lot_cells: 0, passed_cells: 0, missed: null };
const countOf = (cells) => cells.reduce((sum, cell) => sum + cell, 0);

/** The marked cells as few rectangles: runs along each row, joined with the same run in the row before. */
function outline(cells, { columns, rows, cornerAt }) {
  const boxes = [];
  const growing = new Map();
  for (let row = 0; row < rows; row += 1) {
    const line = cells.subarray(row * columns, (row + 1) * columns);
    for (let west = line.indexOf(1); west >= 0;) {
      const gap = line.indexOf(0, west);
      const east = gap < 0 ? columns : gap;
      const key = west * (columns + 1) + east;
      if (growing.get(key)?.north !== row) {
        boxes.push({ west, east, south: row });
        growing.set(key, boxes.at(-1));
      }
      growing.get(key).north = row + 1;
      west = line.indexOf(1, east);
    }
  }
  const ringOf = ({ west, east, south, north }) =>
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ].map((at) => cornerAt(...at));
  return { type: 'MultiPolygon', coordinates: boxes.map((box) => [ringOf(box)]) };
}

/** How long the legs were in the lot, how much of it they passed, and which parts they missed. */
export function coverLot(legs, boundary) {
  const known = legs.filter((leg) => leg.state !== 'no_signal');
  if (!boundary || known.length === 0) return UNKNOWN;
  const grid = gridOf(boundary);
  const lotCells = countOf(grid.inside);
  if (lotCells === 0) return UNKNOWN;

  const missed = grid.inside.slice();
  const pass = (index) => void (missed[index] = 0);
  let inLotMs = 0;
  for (const leg of known) {
    const steps = grid.stepsAlong(leg);
    for (const step of steps) {
      grid.someNear(step, PASSED_WITHIN_M, pass);
      if (grid.someNear(step, EDGE_MARGIN_M, () => true)) inLotMs += (leg.to - leg.from) / steps.length;
    }
  }
  const passedCells = lotCells - countOf(missed);
  return { in_lot_s: inLotMs / 1000, lot_cells: lotCells, passed_cells: passedCells, missed: outline(missed, grid) };
}

/** Whether a position is outside the lot by more than its own error. */
export function isOutsideLot(position, boundary) {
  if (!position || !boundary) return false;
  const rings = ringsOn(planeAt(position), boundary);
  if (crossingsAt(rings, 0).filter((x) => x < 0).length % 2 === 1) return false;
  const margin = Math.max(EDGE_MARGIN_M, position.accuracy_m);
  const isClear = (ring) =>
    ring.slice(1).every((corner, index) => gapToSegment({ x: 0, y: 0 }, ring[index], corner) > margin);
  return rings.every(isClear);
}
