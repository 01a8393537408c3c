import { createSlice } from '@reduxjs/toolkit';

const SHIFTS_KEPT = 3;

const newestFirst = (a, b) => Date.parse(b.started_at) - Date.parse(a.started_at);

/** An officer has one open shift, so each ends the one before it, as it will on the server. */
function tidy(state) {
  state.recent = state.recent.sort(newestFirst).slice(0, SHIFTS_KEPT);
  state.recent.forEach((shift, index) => {
    if (index === 0 || shift.ended_at) return;
    Object.assign(shift, { ended_at: state.recent[index - 1].started_at, end_reason: 'next_shift' });
  });
}

function takeFromServer(known, { started_at, ended_at, end_reason, tracking, lot_name = known.lot_name }) {
  Object.assign(known, { started_at, lot_name });
  if (!known.here) known.tracking = tracking;
  // A reply may be older than an end that the phone knows of. Only the time limit is undone, as it rests on the
  // phone's own clock.
  if (ended_at || known.end_reason === 'time_limit') Object.assign(known, { ended_at, end_reason });
}

const change = (state, { payload: { id, ...fields } }) => {
  const shift = state.recent.find((known) => known.id === id);
  if (shift) Object.assign(shift, fields);
};

/** The officer's latest shifts, newest first, in the API's shape. `here` marks one that this device records. */
export const shiftsSlice = createSlice({
  name: 'shifts',
  initialState: { recent: [] },
  reducers: {
    shiftStarted(state, { payload }) {
      state.recent = [payload, ...state.recent.filter(({ id }) => id !== payload.id)];
      tidy(state);
    },
    shiftChanged: change,
    shiftsReceived(state, { payload }) {
      for (const shift of payload) {
        const { id, officer_id, lot_id, lot_name, started_at, ended_at, end_reason, tracking } = shift;
        const known = state.recent.find((other) => other.id === id);
        if (known) takeFromServer(known, shift);
        else if (!ended_at) {
          state.recent.push({ id, officer_id, lot_id, lot_name, started_at, ended_at, end_reason, tracking });
          tidy(state);
        }
      }
    },
    shiftForgotten(state, { payload }) {
      state.recent = state.recent.filter(({ id }) => id !== payload);
    },
  },
});

export const { shiftStarted, shiftChanged, shiftsReceived, shiftForgotten } = shiftsSlice.actions;

/** Apart from the shifts, because the sampler's state is written every few seconds. */
export const trackingSlice = createSlice({
  name: 'tracking',
  initialState: { shift_id: null, sampler: null, access: null, start_failed: false, disk_full: false },
  reducers: {
    trackingChanged(state, { payload }) {
      Object.assign(state, payload);
    },
  },
});

export const { trackingChanged } = trackingSlice.actions;
