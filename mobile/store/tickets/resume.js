import { selectOpenShift } from '../shift/selectors';
import { discardDraft, draftRemoved, selectDrafts } from './drafts';
import { selectOwnTicket } from './selectors';

/** Clears drafts that are done with, and returns the screen that the officer was at when the app was killed, if any. */
export const resumeTicket = () => (dispatch, getState) => {
  const state = getState();
  let route = null;
  for (const { key, client_uuid, shift_id, vehicle } of Object.values(selectDrafts(state))) {
    if (selectOwnTicket(state, client_uuid)) {
      dispatch(draftRemoved(key));
      route = { name: 'TicketPreview', params: { client_uuid } };
    } else if (shift_id === selectOpenShift(state)?.id) route = { name: 'IssueViolation', params: vehicle };
    else dispatch(discardDraft(key));
  }
  return route;
};
