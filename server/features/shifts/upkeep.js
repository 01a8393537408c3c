import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { toInstant } from '#rules/time.js';
import { MAX_SHIFT_MS } from '#rules/tracking/shiftTime.js';
import { joinFigures, staleOnly } from './figureQueries.js';
import { closeShift } from './lifecycle.js';
import { listOpenSince } from './queries.js';
import { deleteRecords } from './recordQueries.js';
import { refreshFigures } from './storedFigures.js';

const SHIFTS_A_ROUND = 50;
const OPEN_FIGURES_LAST_MS = 5 * 60_000;
const DAY_MS = 86_400_000;

async function endForgottenShifts({ db, now }) {
  for (const shift of await listOpenSince(db, toInstant(now() - MAX_SHIFT_MS), SHIFTS_A_ROUND)) {
    await db.transaction().execute((trx) => closeShift(trx, shift, now(), 'time_limit'));
    await nextTurn();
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
    await refreshFigures(context, shift).catch((err) =>
      context.log.error({ err, shift: shift.id }, 'Figures were not refreshed'),
    );
  }
}

/** A shift is pruned only while its stored figures are up to date, since they can never be worked out again. */
async function prune(trx, { operator_id, id }) {
  const shift = await trx
    .updateTable('shifts')
    .set({ is_pruned: 1 })
    .where((where) => where.and({ operator_id, id, is_stale: 0 }))
    .returningAll()
    .executeTakeFirst();
  if (shift) await deleteRecords(trx, shift);
}

async function pruneOldRecords({ db, now }) {
  const operators = await db
    .selectFrom('operators')
    .select(['id', 'retention_days'])
    .where('retention_days', '>', 0)
    .execute();
  for (const { id, retention_days } of operators) {
    const old = await db
      .selectFrom('shifts')
      .select(['operator_id', 'id'])
      .where('operator_id', '=', id)
      .where('is_pruned', '=', sql.lit(0))
      .where('ended_at', '<', toInstant(now() - retention_days * DAY_MS))
      .limit(SHIFTS_A_ROUND)
      .execute();
    for (const shift of old) {
      await db.transaction().execute((trx) => prune(trx, shift));
      await nextTurn();
    }
  }
}

/** One bounded round of the shifts' background work. Any number of servers may run it over the same database. */
export async function keepUp(context) {
  await endForgottenShifts(context);
  await refreshStaleFigures(context);
  await pruneOldRecords(context);
}
