import { createSlice } from '@reduxjs/toolkit';

export const platesSlice = createSlice({
  name: 'plates',
  initialState: { as_of: null },
  reducers: {
    indexSynced(state, { payload }) {
      state.as_of = payload;
    },
  },
});

export const { indexSynced } = platesSlice.actions;

/** When the phone's block list and open violations were last the server's, or null if they never were. */
export const selectIndexAsOf = (state) => state.plates.as_of;
