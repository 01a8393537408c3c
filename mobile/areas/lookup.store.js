import { lookupOutboxKind } from '../store/lookups/lookUp';
import { resultSlice } from '../store/lookups/resultSlice';
import { lookupsSlice } from '../store/lookups/slice';
import { syncPlates } from '../store/plates';
import { platesSlice } from '../store/plates/slice';
import { keepFresh } from '../store/reference/keepFresh';
import { refreshReference } from '../store/reference/refresh';
import { selectLastSave } from '../store/reference/selectors';
import { referenceSlice } from '../store/reference/slice';
import { selectUser } from '../store/session';
import { selectOpenShift } from '../store/shift/selectors';

const selectShiftId = (state) => selectOpenShift(state)?.id;

/** A manager at a desk has no use for the index. */
const syncPlatesToPatrol = () => (dispatch, getState) =>
  (selectUser(getState())?.role === 'officer' || selectShiftId(getState())) && dispatch(syncPlates());

export default {
  reducers: {
    reference: referenceSlice.reducer,
    plates: platesSlice.reducer,
    lookups: lookupsSlice.reducer,
    plateResult: resultSlice.reducer,
  },
  persist: { reference: { version: 1, omit: ['last_save'] }, lookups: { version: 1 } },
  outboxKinds: [lookupOutboxKind],
  effects: [
    (store) => keepFresh(store, refreshReference, [selectShiftId, selectLastSave]),
    (store) => keepFresh(store, syncPlatesToPatrol, [selectShiftId, selectLastSave]),
  ],
};
