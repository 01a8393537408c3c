/** Makes a queue whose jobs run one after another, whether or not the earlier ones failed. */
export function createTurns() {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
