import { sql } from 'kysely';
import { prepared } from '../../db/prepared.js';
import { CHANGED } from './queries.js';

const PING_KEY = ['operator_id', 'shift_id', 'recorded_at'];
const PING_VALUES = ['lat', 'lng', 'accuracy_m', 'mocked', 'trail'];

// Uploads of pings share a commit whatever their operator, so these first three queries take no scope.

/** Marks the shifts as changed and gives them. None can end until the transaction does. */
export const touchShifts = (trx, ids, officerIds) =>
  trx
    .updateTable('shifts')
    .set(CHANGED)
    .where('id', 'in', ids)
    .where('officer_id', 'in', officerIds)
    .returning(['id', 'operator_id', 'officer_id', 'started_at', 'ended_at', 'is_pruned'])
    .execute();

/** Gives the keys of the pings that were new. */
export const insertPings = (trx, rows) =>
  trx
    .insertInto('pings')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning(['shift_id', 'recorded_at'])
    .execute();

/** Replaces the stored pings that these beat, by the same order as `inTimeOrder`. */
export const improvePings = (trx, rows) =>
  trx
    .insertInto('pings')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(PING_KEY)
        .doUpdateSet(Object.fromEntries(PING_VALUES.map((name) => [name, sql.ref(`excluded.${name}`)])))
        .where(sql`(excluded.accuracy_m, excluded.lat, excluded.lng) < (pings.accuracy_m, pings.lat, pings.lng)`),
    )
    .execute();

export const pingsAfter = prepared((scope, $) =>
  scope
    .selectFrom('pings')
    .select([...PING_VALUES, 'recorded_at'])
    .where('shift_id', '=', $.shift_id)
    .where('recorded_at', '>', $.after)
    .orderBy('recorded_at')
    .limit($.limit),
);

export const insertLookups = (scope, rows) =>
  scope
    .insertInto('lookups', rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();

export const listLookups = (scope, shiftId) =>
  scope
    .selectFrom('lookups')
    .select(['id', 'looked_up_at'])
    .where('shift_id', '=', shiftId)
    .orderBy('looked_up_at')
    .execute();

/** Deletes a shift's pings and lookups: those after an instant, or all. */
export async function deleteRecords(scope, shiftId, after) {
  for (const [table, time] of Object.entries({ pings: 'recorded_at', lookups: 'looked_up_at' })) {
    await scope
      .deleteFrom(table)
      .where('shift_id', '=', shiftId)
      .$if(Boolean(after), (some) => some.where(time, '>', after))
      .execute();
  }
}
