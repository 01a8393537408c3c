// The latest answer for each vehicle and kind, kept as evidence. No check is ever answered from it.
import { DAY, toInstant } from '#rules/time.js';
import { inTurns } from '../../turns.js';
import { perContext } from '../../perContext.js';

const KEPT_FOR = 30 * DAY;
const ROWS_A_WRITE = 100;
const KEY = ['operator_id', 'plate', 'state', 'kind'];
const ANSWER = ['status', 'valid_until', 'source', 'checked_at'];

const unwrittenOf = perContext(() => new Map());

/** Answers are written together a moment later, so that a check never waits for the disk. */
export function cacheCheck(
  { context, operatorId },
  { plate, state },
  { kind, status, valid_until, source, checked_at },
) {
  const row = { operator_id: operatorId, plate, state, kind, status, valid_until, source, checked_at };
  unwrittenOf(context).set(`${operatorId} ${kind} ${state} ${plate}`, row);
}

export async function writeCachedChecks(context) {
  const unwritten = unwrittenOf(context);
  // In one order, so that two servers never wait for each other's rows.
  const rows = [...unwritten.keys()].sort().map((key) => unwritten.get(key));
  unwritten.clear();
  for await (const some of inTurns(rows, ROWS_A_WRITE)) {
    await context.db
      .insertInto('partner_checks')
      .values(some)
      .onConflict((conflict) =>
        conflict
          .columns(KEY)
          .doUpdateSet((eb) => Object.fromEntries(ANSWER.map((name) => [name, eb.ref(`excluded.${name}`)]))),
      )
      .execute();
  }
}

export const forgetOldChecks = ({ db, now }) =>
  db
    .deleteFrom('partner_checks')
    .where('checked_at', '<', toInstant(now() - KEPT_FOR))
    .execute();
