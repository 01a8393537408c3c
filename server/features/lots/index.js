import { randomUUID } from 'node:crypto';
import { worksInLot } from '#rules/roles.js';
import { toInstant } from '#rules/time.js';

const add = (scope, table, fields) =>
  scope
    .insertInto(table, { id: randomUUID(), created_at: toInstant(scope.now()), ...fields })
    .returningAll()
    .executeTakeFirst();

/** An officer's assigned lots, or all of them for a manager. */
export async function listLots(scope) {
  const lots = await scope.selectFrom('lots').selectAll().orderBy('name').orderBy('id').execute();
  return lots.filter((lot) => worksInLot(scope.user, lot.id));
}

export async function addLot(scope, fields) {
  await scope.requireAll('violation_types', fields.type_ids, 'violation type');
  return add(scope, 'lots', fields);
}

export async function changeLot(scope, id, fields) {
  await scope.requireAll('violation_types', fields.type_ids, 'violation type');
  return scope.change('lots', id, fields, 'lot');
}

export const listTypes = (scope) =>
  scope.selectFrom('violation_types').selectAll().orderBy('label').orderBy('id').execute();

export const addType = (scope, fields) => add(scope, 'violation_types', { active: true, ...fields });

export const changeType = (scope, id, fields) => scope.change('violation_types', id, fields, 'violation type');
