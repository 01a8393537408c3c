/** What `work` resolves to, or null if it fails or takes longer than `ms`. The work itself is not stopped. */
export function settleWithin(ms, work) {
  let timer;
  const deadline = new Promise((resolve) => (timer = setTimeout(() => resolve(null), ms)));
  return Promise.race([work.catch(() => null), deadline]).finally(() => clearTimeout(timer));
}
