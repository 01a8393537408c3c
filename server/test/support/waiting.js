import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 60_000;

/** Tries until `attempt` does not throw, or fails in a way that `isFinal` says trying again cannot mend. */
export async function eventually(attempt, patience = PATIENCE_MS, isFinal = () => false) {
  for (const deadline = performance.now() + patience; ; await sleep(50)) {
    try {
      return await attempt();
    } catch (error) {
      if (isFinal(error) || performance.now() > deadline) throw error;
    }
  }
}

/** Waits until `check` gives something truthy without throwing, and returns it. */
export const until = (check, patience) =>
  eventually(async () => (await check()) || Promise.reject(new Error(`Never became true: ${check}`)), patience);
