import { outerCorners, withCorners } from '@lotwarden/rules/boundaryText.js';
import { planeAt } from '@lotwarden/rules/tracking/geo.js';
import { useState } from 'react';

const HALF_SIDE_M = 40;
const SQUARE = [
  [-1, 1],
  [1, 1],
  [1, -1],
  [-1, -1],
];

/** The edits of a boundary, with undo. A new corner goes after the selected one, which is the last unless chosen. */
export function useBoundaryDrawing(boundary, onChange) {
  const [past, setPast] = useState([]);
  const [chosen, select] = useState(Infinity);
  const corners = outerCorners(boundary);
  const selected = Math.min(chosen, corners.length - 1);

  function replace(next, nextSelected = Infinity) {
    setPast([...past, boundary]);
    select(nextSelected);
    onChange(next);
  }

  function splice(index, removed, added, nextSelected = index) {
    const next = [...corners.slice(0, index), ...added, ...corners.slice(index + removed)];
    replace(withCorners(boundary, next), nextSelected);
  }

  function squareAround(centre) {
    const { toPosition } = planeAt(centre);
    const square = SQUARE.map(([x, y]) => toPosition({ x: x * HALF_SIDE_M, y: y * HALF_SIDE_M }));
    replace(withCorners(null, square));
  }

  function undo() {
    onChange(past.at(-1));
    setPast(past.slice(0, -1));
  }

  return {
    corners,
    selected,
    select,
    replace,
    squareAround,
    add: (position) => splice(selected + 1, 0, [position]),
    move: (index, position) => splice(index, 1, [position]),
    removeSelected: () => splice(selected, 1, [], Math.max(selected - 1, 0)),
    undo: past.length > 0 ? undo : null,
  };
}
