import { CHECK_KINDS } from '@lotwarden/rules/verdict.js';
import { randomUUID } from 'expo-crypto';
import { serverNow } from '../../api/clock';
import { selectIsOffline } from '../connection';
import { enqueue } from '../outbox';
import { syncPlates } from '../plates';
import { refreshReference } from '../reference/refresh';
import { selectOpenShift } from '../shift/selectors';
import { partnerAnswered, phoneAnswered, serverAnswered, serverFailed } from './resultSlice';
import { selectLookup } from './selectors';
import { lookupStarted } from './slice';
import { askPartner, askPhone, askServer, UNAVAILABLE } from './sources';

export const lookupOutboxKind = {
  kind: 'lookup',
  order: 40,
  quiet: true,
  label: () => 'Plate lookups',
  needs: ({ shift_id }) => [`shift:${shift_id}`],
  batch: { by: ({ shift_id }) => shift_id, max: 500 },
  send: (payloads, { request }) =>
    request(`/shifts/${payloads[0].shift_id}/lookups`, {
      body: { lookups: payloads.map(({ id, plate, state, looked_up_at }) => ({ id, plate, state, looked_up_at })) },
    }),
};

/** The server knew something that the phone did not, so the phone catches up before the signal goes. */
const catchUpIfBehind = () => (dispatch, getState) => {
  const { phone, server } = selectLookup(getState()) ?? {};
  const gist = ({ block, open_violations }) => `${open_violations.count} ${block?.reason}`;
  if (!phone || !server || phone.partial || gist(phone) === gist(server)) return;
  dispatch(refreshReference());
  dispatch(syncPlates());
};

/** Asks the server and both partners, each on its own, about the lookup with this id if it is still the latest. */
export const askOnline = (id) => async (dispatch, getState) => {
  const lookup = selectLookup(getState());
  if (lookup?.id !== id) return;
  const vehicle = { plate: lookup.plate, state: lookup.state, lot_id: lookup.lot_id };
  await Promise.all([
    dispatch(askServer(vehicle)).then(
      (answer) => dispatch(serverAnswered({ id, answer })),
      ({ offline, message }) => dispatch(serverFailed({ id, failure: { offline, message } })),
    ),
    ...CHECK_KINDS.map(async (kind) => {
      dispatch(partnerAnswered({ id, kind, check: await dispatch(askPartner(vehicle, kind)) }));
    }),
  ]);
};

/** Answers from the phone at once and then from the network, and logs the lookup to the open shift. Gives its id. */
export const lookUp =
  ({ plate, state }) =>
  (dispatch, getState) => {
    const shift = selectOpenShift(getState());
    const id = randomUUID();
    const vehicle = { plate, state, lot_id: shift?.lot_id };
    const logged = { id, plate, state, shift_id: shift?.id, looked_up_at: new Date(serverNow()).toISOString() };
    dispatch(lookupStarted({ ...logged, ...vehicle }));

    // Known to be offline, the officer is not kept waiting. The calls still go out, in case the link is back.
    if (selectIsOffline(getState())) {
      dispatch(serverFailed({ id, failure: { offline: true } }));
      CHECK_KINDS.forEach((kind) => dispatch(partnerAnswered({ id, kind, check: UNAVAILABLE })));
    }
    const fromPhone = dispatch(askPhone(vehicle)).then((found) => dispatch(phoneAnswered({ id, ...found })));
    Promise.all([fromPhone, dispatch(askOnline(id))]).then(() => dispatch(catchUpIfBehind()));
    // A full disk costs one line of the shift's log. It must not cost the answer.
    if (shift) dispatch(enqueue(lookupOutboxKind.kind, logged, { id })).catch(() => {});
    return id;
  };
