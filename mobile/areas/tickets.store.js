import { draftsSlice } from '../store/tickets/drafts';
import { photoKind, ticketKind } from '../store/tickets/kinds';
import { sentSlice } from '../store/tickets/sent';

export default {
  reducers: { ticketDrafts: draftsSlice.reducer, sentTickets: sentSlice.reducer },
  persist: { ticketDrafts: { version: 1 }, sentTickets: { version: 1 } },
  outboxKinds: [ticketKind, photoKind],
};
