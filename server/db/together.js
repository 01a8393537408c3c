import { isOutage } from './index.js';

/**
 * Lets concurrent callers share one query or commit, which is most of what a small one costs. `work(items)` gives a
 * result for each item of a group, whose sizes add up to at most `limit`; `atOnce` groups may be under way. The
 * function returned takes one item, and settles by work that began after it was called.
 */
export function together(work, { limit, sizeOf = () => 1, atOnce = 1 }) {
  const waiting = [];
  let [running, isScheduled] = [0, false];

  function nextGroup() {
    let count = 1;
    let size = sizeOf(waiting[0].item);
    while (count < waiting.length && (size += sizeOf(waiting[count].item)) <= limit) count += 1;
    return waiting.splice(0, count);
  }

  async function serve(group) {
    try {
      const results = await work(group.map(({ item }) => item));
      group.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      // One caller's fault must not fail the others, but an outage is everybody's and must not be waited out by each.
      if (group.length === 1 || isOutage(error)) group.forEach(({ reject }) => reject(error));
      else for (const caller of group) await serve([caller]);
    }
  }

  // A group starts once this turn's requests have all been read.
  function schedule() {
    if (isScheduled || running >= atOnce || waiting.length === 0) return;
    isScheduled = true;
    setImmediate(async () => {
      const group = nextGroup();
      [running, isScheduled] = [running + 1, false];
      schedule();
      await serve(group);
      running -= 1;
      schedule();
    });
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      schedule();
    });
}
