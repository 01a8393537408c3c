import { requestAs } from '../../api/client';
import { serverNow } from '../../api/clock';
import { openCacheFiles, removeOtherCacheFiles } from '../../device/cacheFiles';
import { createTurns } from '../../utils/createTurns';
import { selectUser } from '../session';
import { PlateCache } from './plateCache';
import { PlateIndex } from './plateIndex';
import { indexSynced } from './slice';

// The tables are too large for the store, so they stand beside it: one set for each store, found by its `getState`.
const opened = new WeakMap();

async function open(operatorId) {
  // What cannot be removed is only wasted room: it is never read under another operator's id.
  await removeOtherCacheFiles(operatorId).catch(() => {});
  const files = openCacheFiles(operatorId);
  const index = await PlateIndex.open(files);
  const cache = new PlateCache(files);
  cache.readAhead(serverNow());
  return { index, cache, inSyncTurn: createTurns() };
}

/** Resolves to the `index` and `cache` of the signed-in user's operator. */
export const openPlates = () => (_dispatch, getState) => {
  const operatorId = selectUser(getState()).operator_id;
  if (opened.get(getState)?.operatorId !== operatorId) opened.set(getState, { operatorId, plates: open(operatorId) });
  return opened.get(getState).plates;
};

/** Brings the index up to date as far as the link allows. It never rejects. */
export const syncPlates = () => async (dispatch, getState) => {
  const user = selectUser(getState());
  if (!user) return;
  const { index, inSyncTurn } = await dispatch(openPlates());
  const report = () => selectUser(getState())?.id === user.id && dispatch(indexSynced(index.asOf));
  // Stamped by the same clock as this phone's tickets, to tell which of them a page can know of.
  async function fetchPage(path, cursor) {
    const as_of = new Date(serverNow()).toISOString();
    return { ...(await requestAs(user.id, path, { params: { cursor } })), as_of };
  }
  report();
  await inSyncTurn(() => index.sync(fetchPage)).catch(() => {});
  report();
};
