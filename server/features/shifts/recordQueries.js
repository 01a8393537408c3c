import { sql } from 'kysely';
import { CHANGED } from './queries.js';

const PING_KEY = ['operator_id', 'shift_id', 'recorded_at'];
const PING_VALUES = ['lat', 'lng', 'accuracy_m', 'mocked', 'trail'];

const ofShift = (query, shift) => query.where('operator_id', '=', shift.operator_id).where('shift_id', '=', shift.id);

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

export const listPings = (db, shift, after, limit) =>
  ofShift(db.selectFrom('pings'), shift)
    .select([...PING_VALUES, 'recorded_at'])
    .$if(Boolean(after), (some) => some.where('recorded_at', '>', after))
    .orderBy('recorded_at')
    .limit(limit)
    .execute();

export const insertLookups = (trx, rows) =>
  trx
    .insertInto('lookups')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();

export const listLookups = (db, shift) =>
  ofShift(db.selectFrom('lookups'), shift).select(['id', 'looked_up_at']).orderBy('looked_up_at').execute();

/** Deletes a shift's pings and lookups: those after an instant, or all. */
export async function deleteRecords(trx, shift, after) {
  for (const [table, time] of [
    ['pings', 'recorded_at'],
    ['lookups', 'looked_up_at'],
  ]) {
    await ofShift(trx.deleteFrom(table), shift)
      .$if(Boolean(after), (some) => some.where(time, '>', after))
      .execute();
  }
}
