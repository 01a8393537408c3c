import { analyseShift } from '@lotwarden/rules/tracking/analyseShift.js';
import { request } from '../../api/client';
import { serverNow } from '../../api/clock';
import { api } from '../api';
import { selectLookupsOfShift } from '../lookups/selectors';
import { selectLot } from '../reference/selectors';
import { selectUser } from '../session';
import { selectOwnTickets } from '../tickets/selectors';
import { keepFetchedRoute, readKeptRoute } from './keptRoutes';
import { selectUnsentPings } from './pingQueue';
import { selectShift } from './selectors';

/** The server's route of one of the officer's shifts. That of a recent shift is kept for use offline. */
export const fetchOwnRoute = (id) => (_dispatch, getState) => {
  const fetchRoute = () => request(`/shifts/${encodeURIComponent(id)}/route`);
  return selectShift(getState(), id) ? keepFetchedRoute(id, fetchRoute) : fetchRoute();
};

export const { useOwnRouteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    ownRoute: build.query({
      queryFn: (id, { dispatch }) =>
        dispatch(fetchOwnRoute(id)).then(
          (data) => ({ data }),
          ({ status, code, message, offline }) => ({ error: { status, code, message, offline } }),
        ),
      providesTags: ['Shift', 'Violation'],
    }),
  }),
});

/** The server's word on a ticket stands, since a manager may have voided it. A refused ticket never counts. */
function violationsOf(state, shiftId, fetched) {
  const own = selectOwnTickets(state).filter((ticket) => ticket.shift_id === shiftId && !ticket.refused);
  const byUuid = new Map([...own, ...fetched].map((violation) => [violation.client_uuid, violation]));
  return [...byUuid.values()].sort((a, b) => Date.parse(a.issued_at) - Date.parse(b.issued_at));
}

/**
 * A recent shift's route in the server's shape, with no signal needed: what the server is known to hold, plus what is
 * still to be sent, through the server's own analysis.
 */
export const workOutRoute = (id) => async (_dispatch, getState) => {
  // The queue is read before the kept pings, so a ping that moves from one to the other meanwhile is not missed.
  const state = getState();
  const kept = await readKeptRoute(id);
  const known = selectShift(state, id);
  const shift = { ...known, full_name: selectUser(state).full_name };
  const lot = kept.lot ?? selectLot(state, known.lot_id);
  const records = {
    shift,
    pings: [...kept.pings, ...selectUnsentPings(state, id)],
    lookups: [...kept.lookups, ...selectLookupsOfShift(state, id)],
    violations: violationsOf(state, id, kept.violations),
  };
  return { ...records, lot, ...analyseShift({ ...records, boundary: lot?.boundary, now: serverNow() }) };
};
