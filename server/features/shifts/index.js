import { closeShift } from './lifecycle.js';
import { findOpenShift, touchShift } from './queries.js';

/** Ends the open shift of someone who is being deactivated. Call it inside a transaction. */
export async function endShiftsOf(scope, userId) {
  const open = await findOpenShift(scope.db, scope.operatorId, userId);
  if (open) await closeShift(scope.db, open, scope.now(), 'deactivated');
}

/** Marks a shift's stored figures as out of date, after one of its violations was issued or changed. */
export async function touchFigures(scope, shiftId) {
  if (shiftId) await touchShift(scope.db, scope.operatorId, shiftId);
}
