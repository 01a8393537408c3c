import { createSlice } from '@reduxjs/toolkit';

/**
 * The signed-in user's outbox, mirrored from disk. An entry is `{version, id, user_id, kind, payload, sequence,
 * created_at, refused}`. Failures are kept in memory only, by entry id, so a restart tries everything at once.
 */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { entries: [], failures: {}, sending: [] },
  reducers: {
    entriesLoaded: (state, { payload }) => ({ ...state, entries: payload }),
    entryStored(state, { payload }) {
      const index = state.entries.findIndex(({ id }) => id === payload.id);
      state.entries[index < 0 ? state.entries.length : index] = payload;
    },
    entriesRemoved(state, { payload }) {
      const ids = new Set(payload);
      state.entries = state.entries.filter(({ id }) => !ids.has(id));
      ids.forEach((id) => delete state.failures[id]);
    },
    sendingChanged(state, { payload }) {
      state.sending = payload;
    },
    entriesFailed(state, { payload: { ids, failure } }) {
      ids.forEach((id) => (state.failures[id] = failure));
    },
    backoffCleared(state) {
      Object.values(state.failures).forEach((failure) => (failure.retry_at = 0));
    },
  },
});

export const { entriesLoaded, entryStored, entriesRemoved, sendingChanged, entriesFailed, backoffCleared } =
  outboxSlice.actions;

export const selectOutbox = (state) => state.outbox;
export const selectOutboxEntries = (state) => state.outbox.entries;
