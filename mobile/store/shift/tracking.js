import { belongsTo } from '@lotwarden/rules/tracking/pings.js';
import { sampleFixes } from '@lotwarden/rules/tracking/sampler.js';
import { clockOffset, serverNow } from '../../api/clock';
import { createTurns } from '../../utils/createTurns';
import { settleWithin } from '../../utils/settleWithin';
import { selectIsOffline } from '../connection';
import { flushOutbox } from '../outbox';
import { saveToDisk } from '../persistence';
import { refreshShifts } from './actions';
import { fixesOf } from './fixes';
import { queuePings } from './pingQueue';
import { selectSampler, selectShiftRecordedHere } from './selectors';
import { trackingChanged } from './slices';
import { steerTracking } from './steer';

// Android gives the task 15 s in all.
const UPLOAD_WAIT_MS = 8000;
const ASK_WAIT_MS = 4000;
const STEER_EVERY_MS = 15_000;
const ASK_AFTER_MS = 60_000;

const inTurn = createTurns();
let upload = null;
let steeredAt = 0;
let inTouchAt = 0;

// A clock that was set back counts as time gone by.
const isPast = (since, ms) => Math.abs(Date.now() - since) >= ms;

/** Resolves to whether a ping was due and is now on disk. */
async function record(locations, dispatch, getState) {
  const shift = selectShiftRecordedHere(getState());
  if (!shift) return false;
  const now = serverNow();
  const belongs = belongsTo(shift, now);
  const fixes = fixesOf(locations, clockOffset(), now).filter((fix) => belongs(Date.parse(fix.recorded_at)));
  const { state, pings } = sampleFixes(selectSampler(getState(), shift.id), fixes);
  try {
    await dispatch(queuePings(shift.id, pings));
  } catch {
    // The sampler stays where it was, so the next fix is due as a ping again.
    dispatch(trackingChanged({ disk_full: true }));
    return false;
  }
  const proof = pings.length > 0 && { disk_full: false, start_failed: false };
  dispatch(trackingChanged({ shift_id: shift.id, sampler: state, ...proof }));
  return pings.length > 0;
}

// Nothing probes the link in the background, so an upload while offline is the probe and waits for no backoff.
function sendQueue(dispatch, getState) {
  upload ??= dispatch(flushOutbox({ now: selectIsOffline(getState()) })).finally(() => (upload = null));
  return settleWithin(UPLOAD_WAIT_MS, upload);
}

/** The location task's work: to disk first, then to the server. It gets no locations when the device reports a fault. */
export const takeLocations = (locations) => async (dispatch, getState) => {
  const pinged = await inTurn(() => record(locations, dispatch, getState));
  // With no pings there are no replies, and only a reply tells that the shift is over or the phone's clock has jumped.
  const outOfTouch = !pinged && isPast(inTouchAt, ASK_AFTER_MS);
  if (pinged || outOfTouch) inTouchAt = Date.now();
  if (outOfTouch) await settleWithin(ASK_WAIT_MS, dispatch(refreshShifts()));

  const checkAccess = locations.length === 0 || isPast(steeredAt, STEER_EVERY_MS);
  if (checkAccess) {
    steeredAt = Date.now();
    await dispatch(steerTracking());
  }
  if (pinged || checkAccess) await sendQueue(dispatch, getState);
  // The task outlives a sign-out, a shift and an update of the app, so it must stop itself.
  if (!selectShiftRecordedHere(getState())) await dispatch(steerTracking());
  await dispatch(saveToDisk()).catch(() => {});
};
