import { createSlice } from '@reduxjs/toolkit';

const KEPT_MS = 3 * 24 * 60 * 60_000;

/** Tickets of the last days that the server has accepted, by `client_uuid`, so that they still print offline. */
export const sentSlice = createSlice({
  name: 'sentTickets',
  initialState: {},
  reducers: {
    ticketAccepted(state, { payload: ticket }) {
      const oldest = Date.parse(ticket.synced_at) - KEPT_MS;
      for (const kept of Object.values(state)) if (Date.parse(kept.synced_at) < oldest) delete state[kept.client_uuid];
      state[ticket.client_uuid] = ticket;
    },
  },
});

export const { ticketAccepted } = sentSlice.actions;
