import { shiftLimit } from '@lotwarden/rules/tracking/shiftTime.js';
import { AppState } from 'react-native';
import { askForLocation, locationAccess, openLocationSettings, startUpdates, stopUpdates } from '../../device/location';
import { createTurns } from '../../utils/createTurns';
import { enqueue } from '../outbox';
import { canTrack, selectLatestShift, selectOpenShift, selectShiftRecordedHere } from './selectors';
import { shiftChanged, trackingChanged } from './slices';

const inTurn = createTurns();
// The access under which updates were last started. Android ignores a start while location is switched off.
let startedWith = null;

/** The server ends it by the same rule, so nothing is sent. */
const endAtTimeLimit = () => (dispatch, getState) => {
  const shift = selectLatestShift(getState());
  if (!shift || shift.ended_at || selectOpenShift(getState())) return;
  const ended_at = new Date(shiftLimit(shift)).toISOString();
  dispatch(shiftChanged({ id: shift.id, ended_at, end_reason: 'time_limit' }));
};

const start = (access) => async (dispatch) => {
  const start_failed = await startUpdates().then(
    () => false,
    () => true,
  );
  startedWith = start_failed ? null : access;
  dispatch(trackingChanged({ start_failed }));
};

const tellManager = (access) => async (dispatch, getState) => {
  const shift = selectShiftRecordedHere(getState());
  const tracking = canTrack(access) && !getState().tracking.start_failed;
  if (!shift || shift.tracking === tracking) return;
  await dispatch(enqueue('shift-tracking', { shift_id: shift.id, tracking }));
  dispatch(shiftChanged({ id: shift.id, tracking }));
};

async function steer(restart, dispatch, getState) {
  dispatch(endAtTimeLimit());
  if (!selectShiftRecordedHere(getState())) {
    startedWith = null;
    return stopUpdates();
  }
  const access = await locationAccess();
  dispatch(trackingChanged({ access }));
  if (restart || access !== startedWith) startedWith = null;
  // Updates that are merely switched off stay registered: they could not be started again from the background.
  if (access === 'refused' || access === 'unasked') await stopUpdates();
  else if (canTrack(access) && !startedWith && AppState.currentState !== 'background') await dispatch(start(access));
  return dispatch(tellManager(access));
}

/**
 * Makes the device's location updates, and what the manager is told of them, agree with the shift and the permission.
 * It is safe to call at any time, and never rejects: it is called again within seconds.
 */
export const steerTracking =
  ({ restart = false } = {}) =>
  (dispatch, getState) =>
    inTurn(() => steer(restart, dispatch, getState)).catch(() => {});

export const askToTrack = () => async (dispatch) => {
  await askForLocation().catch(() => {});
  await dispatch(steerTracking({ restart: true }));
};

/** Asks again if the system's question can still help, and otherwise opens its settings. */
export const mendAccess = (access) => (dispatch) =>
  access === 'unasked' || !openLocationSettings ? dispatch(askToTrack()) : openLocationSettings(access);
