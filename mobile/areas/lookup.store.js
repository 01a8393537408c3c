import { keepFresh } from '../store/reference/keepFresh';
import { refreshReference } from '../store/reference/refresh';
import { selectLastSave } from '../store/reference/selectors';
import { referenceSlice } from '../store/reference/slice';

export default {
  reducers: { reference: referenceSlice.reducer },
  persist: { reference: { version: 1, omit: ['last_save'] } },
  effects: [(store) => keepFresh(store, refreshReference, selectLastSave)],
};
