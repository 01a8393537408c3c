import { sql } from 'kysely';
import { namedShifts } from './queries.js';

export const joinFigures = (shifts) =>
  shifts.leftJoin('shift_figures', (join) =>
    join
      .onRef('shift_figures.operator_id', '=', 'shifts.operator_id')
      .onRef('shift_figures.shift_id', '=', 'shifts.id'),
  );

export const shiftsWithFigures = (scope) =>
  joinFigures(namedShifts(scope)).selectAll('shifts').select(['tallies', 'computed_at']);

export const findForAnalysis = (scope, id) =>
  shiftsWithFigures(scope)
    .innerJoin('operators', 'operators.id', 'shifts.operator_id')
    .select(['hours', 'operators.timezone', 'lots.boundary', 'final_boundary'])
    .where('shifts.id', '=', id)
    .executeTakeFirst();

export const listViolations = (scope, shiftId) =>
  scope
    .selectFrom('violations')
    .select(['id', 'client_uuid', 'number', 'plate', 'state', 'no_plate', 'status', 'lat', 'lng', 'issued_at'])
    .where('shift_id', '=', shiftId)
    .orderBy('issued_at')
    .orderBy('id')
    .execute();

/** The literal lets both engines use the partial index. */
export const staleOnly = (shifts) => shifts.where('shifts.is_stale', '=', sql.lit(1));

/** Figures worked out from older records never replace newer ones, and an open shift stays stale as it runs on. */
export async function saveFigures(scope, { id, revision, ended_at }, figures) {
  if (ended_at) {
    await scope
      .updateTable('shifts')
      .set({ is_stale: 0 })
      .where((where) => where.and({ id, revision }))
      .execute();
  }
  await scope
    .insertInto('shift_figures', { shift_id: id, revision, ...figures })
    .onConflict((conflict) =>
      conflict
        .columns(['operator_id', 'shift_id'])
        .doUpdateSet({ revision, ...figures })
        .where('shift_figures.revision', '<=', revision),
    )
    .execute();
}
