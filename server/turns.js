// Long work is done in parts of a millisecond or two, so that an officer's lookup never waits for all of it.
import { setImmediate as nextTurn } from 'node:timers/promises';

/** Lets the requests that have arrived be answered: one turn to read them, and one for their shared sign-in check. */
export async function giveWay() {
  await nextTurn();
  await nextTurn();
}

/** Yields a long list a part at a time, giving way between parts. */
export async function* inTurns(items, size) {
  for (let from = 0; from < items.length; from += size) {
    if (from > 0) await giveWay();
    yield items.slice(from, from + size);
  }
}
