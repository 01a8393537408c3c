import { isShiftOpen } from '@lotwarden/rules/tracking/shiftTime.js';
import { serverNow } from '../../api/clock';

export const selectShifts = (state) => state.shifts.recent;
export const selectShift = (state, id) => selectShifts(state).find((shift) => shift.id === id);
export const selectLatestShift = (state) => selectShifts(state)[0];

/** Asks the clock too, so that a shift is over at 12 hours even if nothing has run since. */
export function selectOpenShift(state) {
  const shift = selectLatestShift(state);
  return shift && isShiftOpen(shift, serverNow()) ? shift : null;
}

/** The open shift, unless another device records it. */
export function selectShiftRecordedHere(state) {
  const shift = selectOpenShift(state);
  return shift?.here ? shift : null;
}

export const selectSampler = ({ tracking }, shiftId) => (tracking.shift_id === shiftId ? tracking.sampler : null);

/** Approximate location counts as none: its every fix fails the 100 m rule. */
export const canTrack = (access) => ['always', 'foreground', 'page'].includes(access);

/** 'off_shift', 'elsewhere', 'start_failed', 'disk_full', or else the device's location access (null until read). */
export function selectTrackingState(state) {
  const shift = selectOpenShift(state);
  if (!shift) return 'off_shift';
  if (!shift.here) return 'elsewhere';
  const { access, start_failed, disk_full } = state.tracking;
  if (canTrack(access) && start_failed) return 'start_failed';
  return canTrack(access) && disk_full ? 'disk_full' : access;
}

export const selectLastPingAt = (state) => selectSampler(state, selectOpenShift(state)?.id)?.last?.recorded_at;
