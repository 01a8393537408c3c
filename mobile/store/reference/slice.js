import { createSlice, isFulfilled } from '@reduxjs/toolkit';

const PARTS = ['operator', 'lots', 'types', 'events'];
const isSave = (action) => isFulfilled(action) && action.meta.arg?.type === 'mutation';

export const referenceSlice = createSlice({
  name: 'reference',
  initialState: { operator: null, lots: [], types: [], events: [], last_save: null },
  reducers: {
    referenceReceived(state, { payload }) {
      // Most replies change nothing, and an unchanged slice is neither drawn nor written again.
      for (const name of PARTS) {
        if (JSON.stringify(state[name]) !== JSON.stringify(payload[name])) state[name] = payload[name];
      }
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isSave, (state, { meta }) => {
      state.last_save = meta.requestId;
    });
  },
});

export const { referenceReceived } = referenceSlice.actions;
