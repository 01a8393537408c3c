import { randomUUID } from 'expo-crypto';
import { serverNow } from '../../api/clock';
import { signedOut } from '../../api/RequestError';
import { selectUser } from '../session';
import { dropEntries, sendDueEntries, storeEntry } from './send';
import { backoffCleared, selectOutboxEntries } from './slice';

export { selectOutboxEntries };

/*
 * The one queue for everything that the phone must not lose. An area declares its kinds of entry:
 *
 *   kind              the name stored with each entry
 *   order             lower goes first
 *   send              (payload, {request, dispatch, getState}). It must be safe to repeat. With `batch`, it gets a list
 *   label, detail     (payload) => its name in the queue, and a second line
 *   provides, needs   (payload) => a key, and a list of keys. An entry waits while one that provides a need is unsent
 *   batch             {by(payload), max, size?(payload)}: entries with the same `by` share a request
 *   quiet             routine traffic, which the badge counts only when it is stuck
 *   cleanUp, discard  (payload), after it was sent; (payload, {dispatch}), after its refusal was acknowledged
 */

let lastSequence = 0;

/** Resolves once the entry is on disk, and rejects if it is not. Using an `id` again replaces that entry. */
export const enqueue =
  (kind, payload, { id = randomUUID() } = {}) =>
  async (dispatch, getState) => {
    const user = selectUser(getState());
    if (!user) throw signedOut();
    const newest = selectOutboxEntries(getState()).at(-1)?.sequence ?? 0;
    lastSequence = Math.max(lastSequence, newest) + 1;
    const created_at = new Date(serverNow()).toISOString();
    const entry = {
      version: 1,
      id,
      user_id: user.id,
      kind,
      payload,
      sequence: lastSequence,
      created_at,
      refused: null,
    };
    await dispatch(storeEntry(entry));
    return entry;
  };

/** Sends what is due and never rejects. `now` also sends what is waiting out a backoff. */
export const flushOutbox =
  ({ now = false } = {}) =>
  (dispatch, getState, { outboxKinds, inOutboxTurn }) =>
    inOutboxTurn(() => {
      if (now) dispatch(backoffCleared());
      return sendDueEntries(outboxKinds, { dispatch, getState });
    });

/** The only way that an unsent entry leaves the phone: its author has read why the server refused it. */
export const acknowledgeRefusal =
  (entries) =>
  async (dispatch, _getState, { outboxKinds }) => {
    const refused = entries.filter((entry) => entry.refused);
    await dispatch(dropEntries(refused));
    for (const { kind, payload } of refused) await outboxKinds[kind]?.discard?.(payload, { dispatch });
  };

export const retryRefused = (entries) => async (dispatch) => {
  for (const entry of entries) await dispatch(storeEntry({ ...entry, refused: null }));
  await dispatch(flushOutbox({ now: true }));
};
