import { combineReducers } from '@reduxjs/toolkit';
import { api } from './api';
import { connectionSlice } from './connection';
import { outboxSlice } from './outbox/slice';
import { slicesReloaded } from './persistence';
import { sessionClosed, sessionOpened, sessionSlice } from './session';

function withSaved(state, saved = {}) {
  const slices = Object.entries(saved).map(([slice, kept]) => [slice, { ...state[slice], ...kept }]);
  return { ...state, ...Object.fromEntries(slices) };
}

/** Nothing of one user's state is left for the next: opening or closing a session starts every slice afresh. */
export function createRootReducer(areaReducers) {
  const combined = combineReducers({
    ...areaReducers,
    session: sessionSlice.reducer,
    connection: connectionSlice.reducer,
    outbox: outboxSlice.reducer,
    api: api.reducer,
  });

  return (state, action) => {
    if (slicesReloaded.match(action)) return withSaved(state, action.payload.saved);
    if (!sessionOpened.match(action) && !sessionClosed.match(action)) return combined(state, action);
    // RTK Query's cache is emptied by its own action, which also resets its middleware.
    const fresh = combined({ connection: state.connection, api: state.api }, action);
    return withSaved(fresh, action.payload?.saved);
  };
}
