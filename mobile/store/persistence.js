import { createAction } from '@reduxjs/toolkit';
import { disk } from '../device/disk';
import { createTurns } from '../utils/createTurns';
import { selectUser, sessionOpened } from './session';

const keyOf = (userId, slice) => `user/${userId}/${slice}`;

/** Slices that another browser tab has written. */
export const slicesReloaded = createAction('persistence/slicesReloaded');

/** Resolves once every kept slice is on disk as it is now, and rejects if the disk is full. */
export const saveToDisk =
  () =>
  (_dispatch, getState, { persistence }) =>
    persistence.save(getState);

/**
 * Keeps slices on disk, apart for each user. `rules` maps a slice to `{version, omit?, migrate?}`.
 * A slice stored under another version goes through `migrate(state, version)`, or starts afresh if there is none.
 */
export function createPersistence(rules) {
  const inTurn = createTurns();
  const written = new Map();

  async function read(userId, slice) {
    const stored = await disk.get(keyOf(userId, slice));
    const { version, migrate } = rules[slice];
    if (!stored) return undefined;
    return stored.version === version ? stored.state : migrate?.(stored.state, stored.version);
  }

  function keptPart(slice, state) {
    const { omit } = rules[slice];
    return omit ? Object.fromEntries(Object.entries(state).filter(([name]) => !omit.includes(name))) : state;
  }

  async function writeSlice(userId, slice, state) {
    const key = keyOf(userId, slice);
    if (written.get(key) === state) return;
    await disk.set(key, { version: rules[slice].version, state: keptPart(slice, state) });
    written.set(key, state);
  }

  return {
    async load(userId, slices = Object.keys(rules)) {
      const pairs = await Promise.all(slices.map(async (slice) => [slice, await read(userId, slice)]));
      return Object.fromEntries(pairs.filter(([, state]) => state !== undefined));
    },

    /** Notes that these slices have just come from disk, so that they are not written back. */
    markSaved(state, slices = Object.keys(rules)) {
      slices.forEach((slice) => written.set(keyOf(selectUser(state)?.id, slice), state[slice]));
    },

    save: (getState) =>
      inTurn(async () => {
        const state = getState();
        const user = selectUser(state);
        if (user) await Promise.all(Object.keys(rules).map((slice) => writeSlice(user.id, slice, state[slice])));
      }),

    sliceAt: (userId, key) => Object.keys(rules).find((slice) => keyOf(userId, slice) === key),
  };
}

export const persistenceMiddleware = (persistence) => (store) => (next) => (action) => {
  const result = next(action);
  if (slicesReloaded.match(action)) persistence.markSaved(store.getState(), Object.keys(action.payload.saved));
  else if (sessionOpened.match(action)) persistence.markSaved(store.getState());
  // A write that fails is tried again after the next action. Callers that must know use saveToDisk.
  else persistence.save(store.getState).catch(() => {});
  return result;
};
