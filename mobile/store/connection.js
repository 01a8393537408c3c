import { createSlice } from '@reduxjs/toolkit';
import { exchange } from '../api/transport';

const PROBE_DEADLINE_MS = 5000;

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { offline: false },
  reducers: {
    connectionLost: () => ({ offline: true }),
    connectionRestored: () => ({ offline: false }),
  },
});

export const { connectionLost, connectionRestored } = connectionSlice.actions;

/** True while the server does not answer, whatever the phone says about its signal. */
export const selectIsOffline = (state) => state.connection.offline;

let probe = null;

/** Asks whether the server answers. A success is noted like that of any other call. */
export const checkConnection = () => (dispatch, getState) => {
  probe ??= exchange('/health', { timeout: PROBE_DEADLINE_MS })
    .catch(() => selectIsOffline(getState()) || dispatch(connectionLost()))
    .finally(() => (probe = null));
  return probe;
};

/** One slow call does not prove a dead link, so a time-out is followed by a probe. */
export const noteLinkOutcome = (outcome) => (dispatch, getState) => {
  const offline = selectIsOffline(getState());
  if (outcome === 'answered' && offline) dispatch(connectionRestored());
  if (outcome === 'offline' && !offline) dispatch(connectionLost());
  if (outcome === 'timeout' && !offline) dispatch(checkConnection());
};
