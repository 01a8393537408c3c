import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectOutboxEntries } from '../outbox/slice';

// Pings change the outbox every few seconds. The same tickets give the same list.
const selectTicketEntries = lruMemoize((state) => selectOutboxEntries(state).filter(({ kind }) => kind === 'ticket'), {
  resultEqualityCheck: shallowEqual,
});

const unsent = ({ payload: { request, printed }, refused }) => ({
  ...request,
  ...printed,
  number: request.temp_number,
  status: 'open',
  synced: false,
  synced_at: null,
  refused,
});

/** The tickets made on this phone in the last days, sent or not, newest first. */
export const selectOwnTickets = createSelector([selectTicketEntries, (state) => state.sentTickets], (entries, sent) =>
  [...entries.filter(({ id }) => !sent[id]).map(unsent), ...Object.values(sent)].sort((a, b) =>
    b.issued_at.localeCompare(a.issued_at),
  ),
);

export const selectOwnTicket = (state, clientUuid) =>
  selectOwnTickets(state).find((ticket) => ticket.client_uuid === clientUuid);

/** What a ticket's chip says: where it stands in the queue, or else its status. */
export function shownStatus({ refused, synced, status }) {
  if (refused) return 'refused';
  return synced === false ? 'queued' : status;
}
