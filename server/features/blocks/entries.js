import { randomUUID } from 'node:crypto';
import { toInstant } from '#rules/time.js';
import { pageOf } from '../../db/paging.js';
import { withPlateLike } from '../../db/plateSearch.js';
import { nextRevision } from '../../db/revisions.js';
import { notFound } from '../../http/errors.js';

const FIELDS = ['id', 'operator_id', 'plate', 'state', 'reason', 'expires_at', 'created_by', 'created_at'];

const standingEntries = (scope) => scope.selectFrom('block_entries').select(FIELDS).where('deleted_at', 'is', null);
const keyOf = ({ plate, state, reason, expires_at }) => JSON.stringify([plate, state, reason, expires_at ?? null]);

export const listBlockEntries = (scope, query) =>
  pageOf(withPlateLike(standingEntries(scope), query.q), query, {
    table: 'block_entries',
    by: 'created_at',
    direction: 'desc',
  });

/** Adds the entries that are not on the list yet, and gives each one's record. Takes up to 1,000 at a time. */
export async function addBlockEntries(outer, entries) {
  if (entries.length === 0) return [];
  return outer.transaction(async (scope) => {
    const revision = await nextRevision(scope);
    const standing = await standingEntries(scope)
      .where(
        'plate',
        'in',
        entries.map(({ plate }) => plate),
      )
      .execute();
    const byKey = new Map(standing.map((entry) => [keyOf(entry), entry]));
    const origin = { operator_id: scope.operatorId, created_by: scope.user.id, created_at: toInstant(scope.now()) };
    const rows = [];
    for (const { plate, state, reason, expires_at = null } of entries) {
      const entry = { id: randomUUID(), plate, state, reason, expires_at, ...origin };
      if (byKey.has(keyOf(entry))) continue;
      byKey.set(keyOf(entry), entry);
      rows.push({ ...entry, revision });
    }
    if (rows.length > 0) await scope.insertInto('block_entries', rows).execute();
    return entries.map((entry) => byKey.get(keyOf(entry)));
  });
}

/** The row stays: phones learn of the removal from it, and it still judges tickets written while it stood. */
export const removeBlockEntry = (outer, id) =>
  outer.transaction(async (scope) => {
    const removed = await scope
      .updateTable('block_entries')
      .set({ revision: await nextRevision(scope), deleted_at: toInstant(scope.now()) })
      .where('id', '=', id)
      .where('deleted_at', 'is', null)
      .returning('id')
      .executeTakeFirst();
    if (!removed) throw notFound('block entry');
  });
