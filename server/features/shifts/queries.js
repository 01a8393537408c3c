import { sql } from 'kysely';
import { prepared } from '../../db/prepared.js';

/** Every change to a shift's records moves its revision on, which the live map and the stored figures follow. */
export const CHANGED = { revision: sql`revision + 1`, is_stale: sql.lit(1) };

/** Phones choose shift ids, so an id may be taken by any operator. */
export const findShiftAnywhere = ({ db }, id) =>
  db.selectFrom('shifts').selectAll().where('id', '=', id).executeTakeFirst();

const touching = (scope, id, changes) =>
  scope
    .updateTable('shifts')
    .set({ ...CHANGED, ...changes })
    .where('id', '=', id)
    .returningAll();
const touch = prepared((scope, $) => touching(scope, $.id));

/** Marks a shift as changed and gives it. Inside a transaction this also holds off other writers to it. */
export const touchShift = async (scope, id) => (await scope.run(touch, { id }))[0];

export const changeShift = (scope, id, changes) => touching(scope, id, changes).executeTakeFirst();

/** Holds off the officer's other starts until the transaction ends. A write locks the row on both engines. */
export const lockOfficer = (scope, id) =>
  scope
    .updateTable('users')
    .set({ role: sql.ref('role') })
    .where('id', '=', id)
    .execute();

/** Gives nothing if the id is taken or the officer has an open shift. */
export const insertShift = (scope, shift) =>
  scope
    .insertInto('shifts', { revision: 0, is_stale: 1, is_pruned: 0, ...shift })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();

const ofOfficer = (scope, officerId) => scope.selectFrom('shifts').selectAll().where('officer_id', '=', officerId);

export const findOpenShift = (scope, officerId) =>
  ofOfficer(scope, officerId).where('ended_at', 'is', null).executeTakeFirst();

export const findShiftBefore = (scope, officerId, instant) =>
  ofOfficer(scope, officerId)
    .where('started_at', '<=', instant)
    .orderBy('started_at', 'desc')
    .orderBy('ended_at', (order) => order.desc().nullsFirst())
    .limit(1)
    .executeTakeFirst();

export const findShiftAfter = (scope, officerId, instant) =>
  ofOfficer(scope, officerId).where('started_at', '>', instant).orderBy('started_at').limit(1).executeTakeFirst();

export const namedShifts = (scope) =>
  scope
    .selectFrom('shifts')
    .innerJoin('users', 'users.id', 'shifts.officer_id')
    .innerJoin('lots', (join) =>
      join.onRef('lots.operator_id', '=', 'shifts.operator_id').onRef('lots.id', '=', 'shifts.lot_id'),
    )
    .select(['users.full_name', 'lots.name as lot_name']);

/** Narrows a query of shifts to those that started from `from` and before `to`, by an officer or in a lot. */
export const matching = (query, { officer_id, lot_id, from, to }) =>
  query
    .$if(Boolean(officer_id), (some) => some.where('shifts.officer_id', '=', officer_id))
    .$if(Boolean(lot_id), (some) => some.where('shifts.lot_id', '=', lot_id))
    .$if(Boolean(from), (some) => some.where('shifts.started_at', '>=', from))
    .$if(Boolean(to), (some) => some.where('shifts.started_at', '<', to));
