import { createSelector } from '@reduxjs/toolkit';

/** Null until this user's first sync on this phone. */
export const selectOperator = (state) => state.reference.operator;
export const selectLots = (state) => state.reference.lots;
export const selectLot = (state, id) => selectLots(state).find((lot) => lot.id === id);
/** Retired types too, as old violations name them. */
export const selectTypes = (state) => state.reference.types;
export const selectEvents = (state) => state.reference.events;

/** The types that an officer can cite in a lot. */
export const selectTypesOfLot = createSelector([selectTypes, selectLot], (types, lot) =>
  types.filter((type) => type.active && (!lot?.type_ids || lot.type_ids.includes(type.id))),
);

/** The latest change that this user saved on the server. It may have altered what the phone keeps. */
export const selectLastSave = (state) => state.reference.last_save;
