/**
 * Lets concurrent callers share one commit, which is most of what a small write costs. `write(items)` gives a result
 * for each item. The function returned takes one item and settles only once the write that held it is done.
 */
export function commitTogether(write, { sizeOf, limit }) {
  const waiting = [];
  let isWriting = false;

  function nextGroup() {
    let count = 1;
    let size = sizeOf(waiting[0].item);
    while (count < waiting.length && (size += sizeOf(waiting[count].item)) <= limit) count += 1;
    return waiting.splice(0, count);
  }

  async function commit(group) {
    try {
      const results = await write(group.map(({ item }) => item));
      group.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      // One caller's fault must not fail the others.
      if (group.length === 1) group[0].reject(error);
      else for (const caller of group) await commit([caller]);
    }
  }

  async function drain() {
    await commit(nextGroup());
    if (waiting.length > 0) setImmediate(drain);
    else isWriting = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (isWriting) return;
      isWriting = true;
      setImmediate(drain);
    });
}
