import { byText } from '../../utils/order';

export const byName = byText('full_name');

const timeOf = (item) => (item?.position ? Date.parse(item.position.recorded_at) : -Infinity);

/** The later news of a shift, except that its position never goes back in time and its end is final. */
export function latestOf(known, update) {
  if (known?.ended_at) return known;
  return timeOf(known) > timeOf(update)
    ? { ...update, position: known.position, outside_lot: known.outside_lot }
    : update;
}

/** Applies updates to the open shifts. Those that did not change keep their identity, so their rows are not redrawn. */
export function mergePositions(items, updates) {
  const shifts = new Map(items.map((item) => [item.shift_id, item]));
  let reordered = false;
  for (const update of updates) {
    const known = shifts.get(update.shift_id);
    reordered ||= known?.full_name !== update.full_name;
    shifts.set(update.shift_id, latestOf(known, update));
  }
  const open = [...shifts.values()].filter((item) => !item.ended_at);
  return reordered ? open.sort(byName) : open;
}
