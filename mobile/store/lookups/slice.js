import { createSlice } from '@reduxjs/toolkit';

const HISTORY_MS = 24 * 3_600_000;
const LEAST_HISTORY = 50;

/** The lookups of the last day, and at least the latest few, oldest first. */
export const lookupsSlice = createSlice({
  name: 'lookups',
  initialState: { history: [] },
  reducers: {
    lookupStarted(state, { payload }) {
      const since = new Date(Date.parse(payload.looked_up_at) - HISTORY_MS).toISOString();
      const kept = state.history.filter((old, i, all) => old.looked_up_at >= since || i >= all.length - LEAST_HISTORY);
      state.history = [...kept, payload];
    },
  },
});

export const { lookupStarted } = lookupsSlice.actions;
