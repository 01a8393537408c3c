import { requestAs } from '../../api/client';
import { saveToDisk } from '../persistence';
import { selectUser } from '../session';
import { nextBatch, retryDelay } from './plan';
import { entriesFailed, entriesRemoved, entryStored, selectOutbox, sendingChanged } from './slice';
import { removeEntries, writeEntry } from './storage';

const idsOf = (entries) => entries.map(({ id }) => id);

export const storeEntry = (entry) => async (dispatch, getState) => {
  await writeEntry(entry);
  if (selectUser(getState())?.id === entry.user_id) dispatch(entryStored(entry));
};

export const dropEntries = (entries) => async (dispatch) => {
  await removeEntries(entries);
  dispatch(entriesRemoved(idsOf(entries)));
};

async function deliver(batch, kind, { dispatch, getState }) {
  const context = { dispatch, getState, request: (path, options) => requestAs(batch[0].user_id, path, options) };
  const payloads = batch.map(({ payload }) => payload);
  try {
    await kind.send(kind.batch ? payloads : payloads[0], context);
  } catch (error) {
    if (!error.refused) throw error;
    const refused = { code: error.code, message: error.message };
    for (const entry of batch) await dispatch(storeEntry({ ...entry, refused }));
    return;
  }
  // What `send` learned from the reply must be on disk before the entry is gone. A full disk may need the room first.
  await dispatch(saveToDisk()).catch(() => {});
  await dispatch(dropEntries(batch));
  for (const payload of payloads) await kind.cleanUp?.(payload);
}

function noteFailure(batch, error, { dispatch, getState }) {
  const count = (selectOutbox(getState()).failures[batch[0].id]?.count ?? 0) + 1;
  const failure = { count, message: error.message, offline: !!error.offline, retry_at: Date.now() + retryDelay(count) };
  dispatch(entriesFailed({ ids: idsOf(batch), failure }));
}

/** Sends whatever is due, one request at a time, until nothing is or the server is out of reach. */
export async function sendDueEntries(kinds, store) {
  for (;;) {
    const batch = nextBatch(selectOutbox(store.getState()), kinds, Date.now());
    if (batch.length === 0) return;
    store.dispatch(sendingChanged(idsOf(batch)));
    try {
      await deliver(batch, kinds[batch[0].kind], store);
    } catch (error) {
      noteFailure(batch, error, store);
      if (error.offline) return;
    } finally {
      store.dispatch(sendingChanged([]));
    }
  }
}
