import { sql } from 'kysely';
import { namedShifts } from './queries.js';

export const joinFigures = (shifts) =>
  shifts.leftJoin('shift_figures', (join) =>
    join
      .onRef('shift_figures.operator_id', '=', 'shifts.operator_id')
      .onRef('shift_figures.shift_id', '=', 'shifts.id'),
  );

export const shiftsWithFigures = (db, operatorId) =>
  joinFigures(namedShifts(db, operatorId)).selectAll('shifts').select(['tallies', 'computed_at']);

export const findForAnalysis = (db, operatorId, id) =>
  shiftsWithFigures(db, operatorId)
    .innerJoin('operators', 'operators.id', 'shifts.operator_id')
    .select(['hours', 'operators.timezone', 'lots.boundary', 'final_boundary'])
    .where('shifts.id', '=', id)
    .executeTakeFirst();

export const listViolations = (db, shift) =>
  db
    .selectFrom('violations')
    .select(['id', 'client_uuid', 'number', 'plate', 'state', 'no_plate', 'status', 'lat', 'lng', 'issued_at'])
    .where('operator_id', '=', shift.operator_id)
    .where('shift_id', '=', shift.id)
    .orderBy('issued_at')
    .orderBy('id')
    .execute();

/** The literal lets both engines use the partial index. */
export const staleOnly = (shifts) => shifts.where('shifts.is_stale', '=', sql.lit(1));

/** Figures worked out from older records never replace newer ones, and an open shift stays stale as it runs on. */
export async function saveFigures(trx, shift, figures) {
  const { operator_id, id, revision } = shift;
  if (shift.ended_at) {
    await trx
      .updateTable('shifts')
      .set({ is_stale: 0 })
      .where((where) => where.and({ operator_id, id, revision }))
      .execute();
  }
  await trx
    .insertInto('shift_figures')
    .values({ operator_id, shift_id: id, revision, ...figures })
    .onConflict((conflict) =>
      conflict
        .columns(['operator_id', 'shift_id'])
        .doUpdateSet({ revision, ...figures })
        .where('shift_figures.revision', '<=', revision),
    )
    .execute();
}
