/** Cuts a list wherever `isCut(previous, next)` holds. */
export function splitWhere(items, isCut) {
  const runs = [];
  items.forEach((item, index) => {
    if (index === 0 || isCut(items[index - 1], item)) runs.push([]);
    runs.at(-1).push(item);
  });
  return runs;
}
