import { randomUUID } from 'node:crypto';
import { toInstant } from '#rules/time.js';
import { pageOf } from '../../db/paging.js';
import { notFound } from '../../http/errors.js';

const standingEvents = (scope) =>
  scope
    .selectFrom('events')
    .select(['id', 'lot_id', 'name', 'starts_at', 'ends_at', 'created_at'])
    .select(scope.selectFrom('lots').select('lots.name').whereRef('lots.id', '=', 'events.lot_id').as('lot_name'))
    .where('deleted_at', 'is', null);

export const listEvents = (scope, query) =>
  pageOf(standingEvents(scope), query, { table: 'events', by: 'starts_at', direction: 'desc' });

/** Events that are on now or still to come. */
export const unfinishedEvents = (scope) =>
  standingEvents(scope).where('ends_at', '>', toInstant(scope.now())).orderBy('starts_at').orderBy('id').execute();

export async function addEvent(scope, fields) {
  const lot = await scope.find('lots', fields.lot_id, 'lot');
  const event = { id: randomUUID(), ...fields, created_at: toInstant(scope.now()) };
  await scope.insertInto('events', event).execute();
  return { ...event, lot_name: lot.name };
}

/** The row stays, as it still judges tickets written while it stood. */
export async function removeEvent(scope, id) {
  const removed = await scope
    .updateTable('events')
    .set({ deleted_at: toInstant(scope.now()) })
    .where('id', '=', id)
    .where('deleted_at', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!removed) throw notFound('event');
}
