import { shiftEnd } from '@lotwarden/rules/tracking/shiftTime.js';
import { randomUUID } from 'expo-crypto';
import { request } from '../../api/client';
import { serverNow } from '../../api/clock';
import { locationAccess } from '../../device/location';
import { selectIsOffline } from '../connection';
import { enqueue, selectOutboxEntries } from '../outbox';
import { saveToDisk } from '../persistence';
import { selectUser } from '../session';
import { forgetRoutesExcept } from './keptRoutes';
import { canTrack, selectLatestShift, selectOpenShift, selectShifts } from './selectors';
import { shiftChanged, shiftsReceived, shiftStarted } from './slices';
import { askToTrack, steerTracking } from './steer';

const START_DEADLINE_MS = 4000;

const onDisk = (saving) =>
  saving.catch((error) => {
    throw error.status ? error : new Error('This could not be saved. Free some storage on the phone and try again.');
  });

/** Asking first lets the officer hear of a refusal before any ticket depends on the shift. Null if there is no answer. */
const startOnServer = (body) =>
  request('/shifts', { body, timeout: START_DEADLINE_MS }).catch((error) => {
    if (error.refused) throw error;
    return null;
  });

/** Starts a shift in a lot, with or without a signal or a location. */
export const startShift = (lot) => async (dispatch, getState) => {
  const tracking = canTrack(await locationAccess().catch(() => null));
  const draft = { id: randomUUID(), lot_id: lot.id, tracking };
  // After the shift before, or a clock set back would file this one behind it.
  const previous = selectLatestShift(getState());
  const start = Math.max(serverNow(), previous ? shiftEnd(previous, serverNow()) + 1 : 0);
  const accepted = selectIsOffline(getState()) ? null : await startOnServer(draft);
  const shift = { ...draft, lot_name: lot.name, started_at: accepted?.started_at ?? new Date(start).toISOString() };
  if (!accepted) await onDisk(dispatch(enqueue('shift-start', shift)));

  const officer_id = selectUser(getState()).id;
  dispatch(shiftStarted({ ...shift, officer_id, ended_at: null, end_reason: null, here: true }));
  await forgetRoutesExcept(selectShifts(getState()).map(({ id }) => id)).catch(() => {});
  await dispatch(saveToDisk()).catch(() => {});
  // The shift is open by now, so a question that is refused or never answered cannot hold it up.
  await dispatch(askToTrack());
};

/** Ends the open shift, with or without a signal. */
export const endShift = () => async (dispatch, getState) => {
  const shift = selectOpenShift(getState());
  if (!shift) return;
  const ended_at = new Date(shiftEnd(shift, serverNow())).toISOString();
  await onDisk(dispatch(enqueue('shift-end', { shift_id: shift.id, lot_name: shift.lot_name, ended_at })));
  dispatch(shiftChanged({ id: shift.id, ended_at, end_reason: 'officer' }));
  await dispatch(steerTracking());
  await dispatch(saveToDisk()).catch(() => {});
};

/** Records a shift that another device began. Never done unasked: two devices apart would draw a false route. */
export const trackHere = () => async (dispatch, getState) => {
  const shift = selectOpenShift(getState());
  if (!shift) return;
  dispatch(shiftChanged({ id: shift.id, here: true }));
  await dispatch(askToTrack());
};

/** Learns of shifts that were started or ended elsewhere. With no answer, what the phone knows stands. */
export const refreshShifts = () => async (dispatch, getState) => {
  const params = { officer_id: selectUser(getState())?.id, limit: 3 };
  const reply = await request('/shifts', { params }).catch(() => null);
  const ending = selectOutboxEntries(getState()).filter(({ kind, refused }) => kind === 'shift-end' && !refused);
  const isSettled = ({ id }) => !ending.some(({ payload }) => payload.shift_id === id);
  if (reply) dispatch(shiftsReceived(reply.items.filter(isSettled)));
};
