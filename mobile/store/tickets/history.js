import { requestAll } from '../../api/client';
import { api } from '../api';
import { selectIsOffline } from '../connection';
import { readOpenViolations } from '../lookups/openViolations';

// Long enough for a page of 500 on a weak signal, and short enough to wait out beside a vehicle.
const PAGE_DEADLINE_MS = 8000;

/** Every violation of a plate. Without the server it is the open ones that the phone has cached, and not `complete`. */
async function fetchHistory({ plate, state }, { dispatch, getState, signal }) {
  try {
    if (!selectIsOffline(getState())) {
      const items = await requestAll('/violations', { params: { plate, state }, timeout: PAGE_DEADLINE_MS, signal });
      return { data: { items, complete: true } };
    }
  } catch ({ offline, message }) {
    if (!offline) return { error: { message } };
  }
  return { data: { items: await dispatch(readOpenViolations({ plate, state })), complete: false } };
}

export const { useHistoryQuery } = api.injectEndpoints({
  endpoints: (build) => ({ history: build.query({ queryFn: fetchHistory, providesTags: ['Violation'] }) }),
});

/** A history with this phone's own tickets that it lacks, newest first. A refused ticket is no violation. */
export function withOwnTickets({ items }, ownTickets, { plate, state }) {
  const listed = new Set(items.flatMap(({ number, temp_number }) => [number, temp_number]));
  const missing = ownTickets
    .filter(
      (ticket) => ticket.plate === plate && ticket.state === state && !ticket.refused && !listed.has(ticket.number),
    )
    .map((ticket) => ({ ...ticket, amount_due_cents: ticket.fine_cents }));
  return [...items, ...missing].sort((a, b) => Date.parse(b.issued_at) - Date.parse(a.issued_at));
}
