import { closeShift } from './lifecycle.js';
import { findOpenShift } from './queries.js';

export { allowedFilter } from './access.js';
export { shiftsWithFigures, staleOnly } from './figureQueries.js';
export { matching, touchShift } from './queries.js';
export { presentShift } from './shift.js';
export { REFRESH_BUDGET_MS, refreshFigures } from './storedFigures.js';

/** Ends the open shift of someone who is being deactivated. Call it inside a transaction. */
export async function endShiftsOf(scope, userId) {
  const open = await findOpenShift(scope, userId);
  if (open) await closeShift(scope, open.id, scope.now(), 'deactivated');
}
