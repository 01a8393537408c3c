import { disk } from '../../device/disk';
import { createTurns } from '../../utils/createTurns';

/*
 * What the server holds of a shift, kept so that My Shift works offline: its last fetched route, and the pings sent
 * since, in pages of ten minutes so that keeping a ping costs the same all day. All of it can be fetched again.
 */
const ROOT = 'route/v1/';
const PAGE_MS = 10 * 60_000;

const inTurn = createTurns();
const folderOf = (shiftId) => `${ROOT}${shiftId}/`;
const pagesOf = (shiftId) => disk.valuesUnder(`${folderOf(shiftId)}sent/`);
const pageKey = (shiftId, ping) => `${folderOf(shiftId)}sent/${Math.floor(Date.parse(ping.recorded_at) / PAGE_MS)}`;

export const keepSentPings = (shiftId, pings) =>
  inTurn(async () => {
    for (const key of new Set(pings.map((ping) => pageKey(shiftId, ping)))) {
      const kept = (await disk.get(key))?.pings ?? [];
      await disk.set(key, { key, pings: [...kept, ...pings.filter((ping) => pageKey(shiftId, ping) === key)] });
    }
  });

/** Keeps what `fetchRoute` gives in place of the pages that had been sent before it was asked. */
export async function keepFetchedRoute(shiftId, fetchRoute) {
  const sizesBefore = new Map((await pagesOf(shiftId)).map(({ key, pings }) => [key, pings.length]));
  const route = await fetchRoute();
  const { lot, pings, lookups, violations } = route;
  const key = `${folderOf(shiftId)}fetched`;
  await inTurn(async () => {
    await disk.set(key, { key, lot, pings, lookups, violations });
    const covered = (await pagesOf(shiftId)).filter((page) => page.pings.length === sizesBefore.get(page.key));
    await disk.remove(covered.map((page) => page.key));
  });
  return route;
}

export async function readKeptRoute(shiftId) {
  const parts = await disk.valuesUnder(folderOf(shiftId));
  const { lot, lookups = [], violations = [] } = parts.find((part) => part.violations) ?? {};
  return { lot, lookups, violations, pings: parts.flatMap((part) => part.pings) };
}

/** Takes other officers' routes too: on a shared phone they would otherwise crowd out the outbox. */
export const forgetRoutesExcept = (shiftIds) =>
  inTurn(async () => {
    const keys = (await disk.valuesUnder(ROOT)).map(({ key }) => key);
    await disk.remove(keys.filter((key) => !shiftIds.some((id) => key.startsWith(folderOf(id)))));
  });
