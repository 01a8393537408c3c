import { liveSlice } from '../store/live/slice';

export default { reducers: { live: liveSlice.reducer } };
