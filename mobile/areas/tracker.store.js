import { followShift } from '../store/shift/followShift';
import { shiftKinds } from '../store/shift/kinds';
import { pingKinds } from '../store/shift/pingQueue';
import { shiftsSlice, trackingSlice } from '../store/shift/slices';

export default {
  reducers: { shifts: shiftsSlice.reducer, tracking: trackingSlice.reducer },
  persist: { shifts: { version: 1 }, tracking: { version: 1, omit: ['access', 'start_failed', 'disk_full'] } },
  outboxKinds: [...shiftKinds, ...pingKinds],
  effects: [followShift],
};
