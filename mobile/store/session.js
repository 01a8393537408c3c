import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { restored: false, user: null, notice: null },
  reducers: {
    /** The root reducer also swaps every other slice for what this user has `saved`. */
    sessionOpened: (_, { payload }) => ({ restored: true, user: payload.user, notice: null }),
    sessionClosed: (_, { payload }) => ({ restored: true, user: null, notice: payload ?? null }),
    userChanged(state, { payload }) {
      if (state.user?.id === payload.id) state.user = payload;
    },
  },
});

export const { sessionOpened, sessionClosed, userChanged } = sessionSlice.actions;

export const selectUser = (state) => state.session.user;
export const selectIsRestored = (state) => state.session.restored;
export const selectSignOutNotice = (state) => state.session.notice;

export { hasRole } from '@lotwarden/rules/roles.js';
