import { request } from '../../api/client';
import { serverNow } from '../../api/clock';
import { openPlates } from '../plates';
import { selectEvents } from '../reference/selectors';
import { answerFromIndex } from './answers';

/** A server that has not answered by now is out of reach, whatever the signal says. */
const DEADLINE_MS = 5000;

export const UNAVAILABLE = { status: 'unavailable' };

// Each source takes a vehicle: {plate, state, lot_id}.

export const askPhone = (vehicle) => async (dispatch, getState) => {
  const { index, cache } = await dispatch(openPlates());
  const now = serverNow();
  const { answer: cached, ...remembered } = await cache.find(vehicle, now);
  const found = index.find(vehicle.plate);
  return { answer: answerFromIndex(vehicle, { ...found, cached, events: selectEvents(getState()) }, now), remembered };
};

function remember(plates, vehicle, topic, value) {
  plates.then(({ cache }) => cache.remember(vehicle, topic, value, serverNow()));
  return value;
}

export const askServer = (vehicle) => async (dispatch) => {
  const plates = dispatch(openPlates());
  const as_of = new Date(serverNow()).toISOString();
  const answer = await request('/lookup', { params: vehicle, timeout: DEADLINE_MS });
  return remember(plates, vehicle, 'answer', { ...answer, as_of });
};

/** Never rejects: a check that fails is unavailable, which is not the same as none. */
export const askPartner = (vehicle, kind) => async (dispatch) => {
  const plates = dispatch(openPlates());
  const options = { params: { ...vehicle, kind }, timeout: DEADLINE_MS };
  const check = await request('/partner/check', options).catch(() => UNAVAILABLE);
  if (check.status !== 'unavailable') {
    remember(plates, vehicle, kind, {
      status: check.status,
      valid_until: check.valid_until,
      checked_at: check.checked_at,
    });
  }
  return check;
};
