const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;
const FAILURES_BEFORE_GIVING_WAY = 3;

/** Doubles with each failure. The jitter keeps a fleet of phones from returning to a server all at once. */
export const retryDelay = (failures, random = Math.random()) =>
  Math.round(Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (0.75 + random / 4));

/** Entries that could go out, given time: not refused, and with nothing that they need still waiting. */
export function sendableEntries(entries, kinds) {
  // An entry of a kind that this release does not know stays on disk for one that does.
  const waiting = entries.filter((entry) => !entry.refused && kinds[entry.kind]);
  const outstanding = new Set(waiting.map(({ kind, payload }) => kinds[kind].provides?.(payload)));
  return waiting.filter(({ kind, payload }) => !kinds[kind].needs?.(payload).some((need) => outstanding.has(need)));
}

/** The entries for the next request: one, a batch of one kind, or none. */
export function nextBatch({ entries, failures }, kinds, now) {
  const due = sendableEntries(entries, kinds).filter(({ id }) => (failures[id]?.retry_at ?? 0) <= now);
  // An entry that keeps failing goes to the back, so that it cannot hold up the rest.
  const setbacks = ({ id }) => Math.floor((failures[id]?.count ?? 0) / FAILURES_BEFORE_GIVING_WAY);
  due.sort((a, b) => setbacks(a) - setbacks(b) || kinds[a.kind].order - kinds[b.kind].order || a.sequence - b.sequence);
  if (due.length === 0) return [];

  const [first] = due;
  const { batch } = kinds[first.kind];
  if (!batch) return [first];
  const group = batch.by(first.payload);
  let room = batch.max;
  return due
    .filter(({ kind, payload }) => kind === first.kind && batch.by(payload) === group)
    .filter((entry) => (room -= batch.size?.(entry.payload) ?? 1) >= 0 || entry === first);
}

/** When the earliest sendable entry is due, or null if there is none. */
export function nextAttemptAt({ entries, failures }, kinds) {
  const times = sendableEntries(entries, kinds).map(({ id }) => failures[id]?.retry_at ?? 0);
  return times.length > 0 ? times.reduce((a, b) => Math.min(a, b)) : null;
}
