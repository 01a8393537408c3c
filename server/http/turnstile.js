import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { tooMany } from './errors.js';

/** Lets callers through in order, `gapMs` apart. None waits for another to finish, so a slow one holds up nobody. */
export function createTurnstile({ gapMs, maxWaiting }) {
  const queue = pLimit(1);
  return async function pass() {
    if (queue.pendingCount >= maxWaiting) throw tooMany(maxWaiting * gapMs);
    await new Promise((letThrough) =>
      queue(() => {
        letThrough();
        return sleep(gapMs);
      }),
    );
  };
}
