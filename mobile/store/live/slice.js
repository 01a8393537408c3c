import { createSlice } from '@reduxjs/toolkit';

export const liveSlice = createSlice({
  name: 'live',
  initialState: { linked: null },
  reducers: { linkChanged: (state, { payload }) => void (state.linked = payload) },
});

/** Whether positions are being pushed; null until the first attempt has an outcome. */
export const selectIsLinked = (state) => state.live.linked;
