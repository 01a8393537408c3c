import { sql } from 'kysely';

/** Every change to a shift's records moves its revision on, which the live map and the stored figures follow. */
export const CHANGED = { revision: sql`revision + 1`, is_stale: 1 };

const ofOperator = (query, operatorId) => query.where('shifts.operator_id', '=', operatorId);

/** Phones choose shift ids, so an id may be taken by any operator. */
export const findShiftAnywhere = (db, id) =>
  db.selectFrom('shifts').selectAll().where('id', '=', id).executeTakeFirst();

/** Marks a shift as changed and gives it. Inside a transaction this also holds off other writers to it. */
export const touchShift = (db, operatorId, id, changes) =>
  ofOperator(db.updateTable('shifts'), operatorId)
    .set({ ...CHANGED, ...changes })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

/** Holds off the officer's other starts until the transaction ends. A write locks the row on both engines. */
export const lockOfficer = (trx, operator_id, id) =>
  trx
    .updateTable('users')
    .set({ role: sql.ref('role') })
    .where((where) => where.and({ operator_id, id }))
    .execute();

/** Gives nothing if the id is taken or the officer has an open shift. */
export const insertShift = (db, shift) =>
  db
    .insertInto('shifts')
    .values({ revision: 0, is_stale: 1, is_pruned: 0, ...shift })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();

const ofOfficer = (db, operatorId, officerId) =>
  ofOperator(db.selectFrom('shifts'), operatorId).selectAll().where('officer_id', '=', officerId);

export const findOpenShift = (db, operatorId, officerId) =>
  ofOfficer(db, operatorId, officerId).where('ended_at', 'is', null).executeTakeFirst();

export const findShiftBefore = (db, operatorId, officerId, instant) =>
  ofOfficer(db, operatorId, officerId)
    .where('started_at', '<=', instant)
    .orderBy('started_at', 'desc')
    .orderBy('ended_at', (order) => order.desc().nullsFirst())
    .limit(1)
    .executeTakeFirst();

export const findShiftAfter = (db, operatorId, officerId, instant) =>
  ofOfficer(db, operatorId, officerId)
    .where('started_at', '>', instant)
    .orderBy('started_at')
    .limit(1)
    .executeTakeFirst();

export const listOpenSince = (db, instant, limit) =>
  db
    .selectFrom('shifts')
    .selectAll()
    .where('ended_at', 'is', null)
    .where('started_at', '<=', instant)
    .limit(limit)
    .execute();

export const namedShifts = (db, operatorId) =>
  ofOperator(db.selectFrom('shifts'), operatorId)
    .innerJoin('users', 'users.id', 'shifts.officer_id')
    .innerJoin('lots', 'lots.id', 'shifts.lot_id')
    .select(['users.full_name', 'lots.name as lot_name']);

/** Narrows a query of shifts to those that started from `from` and before `to`, by an officer or in a lot. */
export const matching = (query, { officer_id, lot_id, from, to }) =>
  query
    .$if(Boolean(officer_id), (some) => some.where('shifts.officer_id', '=', officer_id))
    .$if(Boolean(lot_id), (some) => some.where('shifts.lot_id', '=', lot_id))
    .$if(Boolean(from), (some) => some.where('shifts.started_at', '>=', from))
    .$if(Boolean(to), (some) => some.where('shifts.started_at', '<', to));
