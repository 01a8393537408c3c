import { createSlice } from '@reduxjs/toolkit';
import { lookupStarted } from './slice';

/** A slow reply for the last plate must never land on the next one. */
const ifCurrent =
  (change) =>
  (result, { payload }) => {
    if (result?.id === payload.id) change(result, payload);
  };

/** The lookup on screen, filling in as the phone, the server and each partner answer. */
export const resultSlice = createSlice({
  name: 'plateResult',
  initialState: null,
  reducers: {
    phoneAnswered: ifCurrent((result, { answer, remembered }) => {
      Object.assign(result, { phone: answer, remembered });
    }),
    serverAnswered: ifCurrent((result, { answer }) => {
      Object.assign(result, { server: answer, failure: null });
    }),
    serverFailed: ifCurrent((result, { failure }) => {
      result.failure = failure;
    }),
    partnerAnswered: ifCurrent((result, { kind, check }) => {
      // A second try that fails says nothing against the first.
      if (check.status !== 'unavailable' || !result.checks[kind]) result.checks[kind] = check;
    }),
  },
  extraReducers(builder) {
    builder.addCase(lookupStarted, (_, { payload }) => ({
      ...payload,
      phone: null,
      server: null,
      failure: null,
      checks: {},
      remembered: {},
    }));
  },
});

export const { phoneAnswered, serverAnswered, serverFailed, partnerAnswered } = resultSlice.actions;
