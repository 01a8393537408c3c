import { enqueue, selectOutboxEntries } from '../outbox';
import { dropEntries } from '../outbox/send';
import { selectOutbox } from '../outbox/slice';
import { keepSentPings } from './keptRoutes';
import { needsShift } from './kinds';
import { selectShift } from './selectors';
import { shiftChanged } from './slices';

/*
 * Pings wait in the outbox as `{shift_id, pings}` in two kinds. The newest are a `position`, which goes ahead of
 * tickets and backlog, so the live map is right one request after a reconnect. When newer ones arrive, an unsent
 * position joins the last page of `pings`: a day offline is a few dozen entries, and a ping rewrites one page at most.
 *
 * An entry is never changed, only replaced by a new one that is written first. A reply therefore removes just the
 * pings that its request carried, and a crash can at worst repeat some, which the server ignores.
 */
const PAGE_SIZE = 50;
// 400 pings with full trails are about 150 kB, which a weak signal can carry within a request's deadline.
const PINGS_PER_REQUEST = 400;

const ofShift = (entries, kind, shiftId) =>
  entries.filter((entry) => entry.kind === kind && entry.payload.shift_id === shiftId);
const pingsOf = (entries) => entries.flatMap(({ payload }) => payload.pings);

export function selectUnsentPings(state, shiftId) {
  const entries = selectOutboxEntries(state);
  return pingsOf([...ofShift(entries, 'pings', shiftId), ...ofShift(entries, 'position', shiftId)]);
}

const foldIntoBacklog = (shift_id, newest) => async (dispatch, getState) => {
  const { entries, sending } = selectOutbox(getState());
  const waiting = entries.filter(({ id }) => id !== newest.id && !sending.includes(id));
  const overtaken = ofShift(waiting, 'position', shift_id);
  if (overtaken.length === 0) return;
  const page = ofShift(waiting, 'pings', shift_id).at(-1);
  const folded = page?.payload.pings.length < PAGE_SIZE ? [page, ...overtaken] : overtaken;
  await dispatch(enqueue('pings', { shift_id, pings: pingsOf(folded) }));
  await dispatch(dropEntries(folded));
};

/** Resolves once the pings are on disk. */
export const queuePings = (shift_id, pings) => async (dispatch) => {
  for (let from = 0; from < pings.length; from += PAGE_SIZE) {
    const newest = await dispatch(enqueue('position', { shift_id, pings: pings.slice(from, from + PAGE_SIZE) }));
    // Unfolded entries are sent all the same.
    await dispatch(foldIntoBacklog(shift_id, newest)).catch(() => {});
  }
};

async function sendPings(payloads, { request, dispatch, getState }) {
  const { shift_id } = payloads[0];
  const pings = payloads.flatMap((payload) => payload.pings);
  const { ended_at } = await request(`/shifts/${shift_id}/pings`, { body: { pings } });
  const shift = selectShift(getState(), shift_id);
  if (!shift) return;
  // This is how a phone in a pocket learns that its shift was ended from elsewhere.
  if (ended_at && !shift.ended_at) dispatch(shiftChanged({ id: shift_id, ended_at }));
  // The server has them now, so a full disk may cost the phone its copy but must not keep them queued.
  await keepSentPings(shift_id, pings).catch(() => {});
}

const pingKind = (kind, order, label) => ({
  kind,
  order,
  icon: 'navigate-outline',
  quiet: true,
  label: () => label,
  needs: needsShift,
  batch: { by: ({ shift_id }) => shift_id, max: PINGS_PER_REQUEST, size: ({ pings }) => pings.length },
  send: sendPings,
});

export const pingKinds = [pingKind('position', 15, 'Your latest position'), pingKind('pings', 50, 'Your route')];
