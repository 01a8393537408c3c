import { createSlice } from '@reduxjs/toolkit';
import { removePhoto } from '../../device/photoFiles';

/** Tickets being written, by vehicle. They are kept on disk, because Android may kill the app behind the camera. */
export const draftsSlice = createSlice({
  name: 'ticketDrafts',
  initialState: {},
  reducers: {
    draftChanged(state, { payload: { key, ...changes } }) {
      state[key] = { ...state[key], ...changes, key };
    },
    draftRemoved(state, { payload: key }) {
      delete state[key];
    },
  },
});

export const { draftChanged, draftRemoved } = draftsSlice.actions;

export const draftKey = (shiftId, { plate, state, no_plate }) =>
  [shiftId, ...(no_plate ? [] : [state, plate])].join('/');

export const selectDrafts = (state) => state.ticketDrafts;

export const discardDraft = (key) => async (dispatch, getState) => {
  const photos = selectDrafts(getState())[key]?.values.photos ?? [];
  dispatch(draftRemoved(key));
  await Promise.all(photos.map(removePhoto));
};
