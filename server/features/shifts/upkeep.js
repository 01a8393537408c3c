import { sql } from 'kysely';
import { DAY, MINUTE, toInstant } from '#rules/time.js';
import { MAX_SHIFT_MS } from '#rules/tracking/shiftTime.js';
import { scopeFor } from '../../db/scope.js';
import { giveWay } from '../../turns.js';
import { joinFigures, staleOnly } from './figureQueries.js';
import { closeShift } from './lifecycle.js';
import { deleteRecords } from './recordQueries.js';
import { refreshFigures } from './storedFigures.js';

const SHIFTS_A_ROUND = 50;
const OPEN_FIGURES_LAST_MS = 5 * MINUTE;

async function endForgottenShifts(context) {
  const forgotten = await context.db
    .selectFrom('shifts')
    .select(['operator_id', 'id'])
    .where('ended_at', 'is', null)
    .where('started_at', '<=', toInstant(context.now() - MAX_SHIFT_MS))
    .limit(SHIFTS_A_ROUND)
    .execute();
  for (const { operator_id, id } of forgotten) {
    await scopeFor(context, operator_id).transaction((scope) => closeShift(scope, id, scope.now(), 'time_limit'));
    await giveWay();
  }
}

async function refreshStaleFigures(context) {
  const old = toInstant(context.now() - OPEN_FIGURES_LAST_MS);
  const due = await staleOnly(joinFigures(context.db.selectFrom('shifts')))
    .select(['shifts.operator_id', 'shifts.id'])
    .where((where) =>
      where.or([where('ended_at', 'is not', null), where(where.fn.coalesce('computed_at', 'started_at'), '<', old)]),
    )
    .limit(SHIFTS_A_ROUND)
    .execute();
  for (const shift of due) {
    await refreshFigures(scopeFor(context, shift.operator_id), shift.id).catch((err) =>
      context.log.error({ err, shift: shift.id }, 'Figures were not refreshed'),
    );
  }
}

/** A shift is pruned only while its stored figures are up to date, since they can never be worked out again. */
async function prune(scope, id) {
  const shift = await scope
    .updateTable('shifts')
    .set({ is_pruned: 1 })
    .where((where) => where.and({ id, is_stale: 0 }))
    .returning('id')
    .executeTakeFirst();
  if (shift) await deleteRecords(scope, id);
}

async function pruneOldRecords(context) {
  const operators = await context.db
    .selectFrom('operators')
    .select(['id', 'retention_days'])
    .where('retention_days', '>', 0)
    .execute();
  for (const { id, retention_days } of operators) {
    const outer = scopeFor(context, id);
    const old = await outer
      .selectFrom('shifts')
      .select('id')
      .where('is_pruned', '=', sql.lit(0))
      .where('ended_at', '<', toInstant(context.now() - retention_days * DAY))
      .limit(SHIFTS_A_ROUND)
      .execute();
    for (const shift of old) {
      await outer.transaction((scope) => prune(scope, shift.id));
      await giveWay();
    }
  }
}

/** One bounded round of the shifts' background work. Any number of servers may run it over the same database. */
export async function keepUp(context) {
  await endForgottenShifts(context);
  await refreshStaleFigures(context);
  await pruneOldRecords(context);
}
