import { setImmediate as nextTurn } from 'node:timers/promises';

/** Yields a long list a part at a time. Other requests are served between parts, so a lookup never waits for it all. */
export async function* inTurns(items, size) {
  for (let from = 0; from < items.length; from += size) {
    if (from > 0) await nextTurn();
    yield items.slice(from, from + size);
  }
}
