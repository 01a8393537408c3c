import { toInstant } from '#rules/time.js';
import { figuresOf } from '#rules/tracking/figures.js';
import { MAX_SHIFT_MS } from '#rules/tracking/shiftTime.js';
import { pageOf } from '../../db/paging.js';
import { shiftsWithFigures } from './figureQueries.js';
import { matching } from './queries.js';
import { presentShift } from './shift.js';
import { REFRESH_BUDGET_MS, refreshFigures } from './storedFigures.js';

/** A page of shifts with their figures, newest first. */
export async function listShifts(scope, { to, ...filter }, { open, limit, cursor }) {
  const oldestOpen = toInstant(scope.now() - MAX_SHIFT_MS);
  const shifts = matching(shiftsWithFigures(scope), filter).$if(Boolean(open), (all) =>
    all.where(({ and, eb, not }) => {
      const isOpen = and([eb('shifts.ended_at', 'is', null), eb('shifts.started_at', '>', oldestOpen)]);
      return open === 'true' ? isOpen : not(isOpen);
    }),
  );
  const page = await pageOf(shifts, { limit, cursor }, { table: 'shifts', by: 'started_at', before: to });

  const deadline = performance.now() + REFRESH_BUDGET_MS;
  const items = [];
  for (const shift of page.items) {
    const isDue = !shift.tallies || (shift.is_stale && performance.now() < deadline);
    const { tallies } = isDue ? await refreshFigures(scope, shift.id) : shift;
    items.push({ ...presentShift(shift, scope.now()), figures: figuresOf(tallies) });
  }
  return { ...page, items };
}
