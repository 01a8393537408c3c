import { randomUUID } from 'node:crypto';
import { nearKeys } from '#rules/nearMatch.js';
import { LAST_INSTANT } from '#rules/schemas/fields.js';
import { toInstant } from '#rules/time.js';
import { pageOf } from '../../db/paging.js';
import { withPlateLike } from '../../db/plateSearch.js';
import { nextRevision } from '../../db/revisions.js';
import { notFound } from '../../http/errors.js';
import { inTurns } from '../../turns.js';
import { flagPaidAtIssue } from '../violations/index.js';

const FED_A_COMMIT = 50;
const TERMS = ['plate', 'state', 'zone', 'valid_from', 'valid_until'];
const FIELDS = ['id', 'kind', 'ref', ...TERMS, 'created_at'];
const REPLACED = [...TERMS, 'ends_at', 'head', 'tail'];

function toRow({ kind = 'permit', ref, plate, state = null, zone = null, valid_from, valid_until = null }, created_at) {
  return {
    id: randomUUID(),
    kind,
    ref: ref ?? JSON.stringify([plate, state, zone?.toUpperCase() ?? null, valid_from]),
    ...{ plate, state, zone, valid_from, valid_until, created_at },
    ends_at: valid_until ?? LAST_INSTANT,
    ...nearKeys(plate),
  };
}

/**
 * Stores up to 1,000 records, flags the tickets that they cover, and gives the stored records. The same kind and ref
 * replace a record. One with neither is a permit, known by its plate, state, zone and start.
 */
export async function storeRecords(outer, records) {
  const rows = records.map((record) => toRow(record, toInstant(outer.now())));
  const latest = [...new Map(rows.map((row) => [`${row.kind} ${row.ref}`, row])).values()];
  if (latest.length === 0) return [];
  return outer.transaction(async (scope) => {
    // Issuing takes the same lock, so a ticket either sees these records or is seen by them.
    await nextRevision(scope);
    const stored = await scope
      .insertInto('partner_records', latest)
      .onConflict((conflict) =>
        conflict
          .columns(['operator_id', 'kind', 'ref'])
          .doUpdateSet((eb) => Object.fromEntries(REPLACED.map((name) => [name, eb.ref(`excluded.${name}`)]))),
      )
      .returning(FIELDS)
      .execute();
    await flagPaidAtIssue(scope, stored);
    return stored;
  });
}

/** A call that is cut short is not acknowledged, and sending it again stores the rest. */
export async function takeFeed(scope, records) {
  const ids = new Set();
  for await (const some of inTurns(records, FED_A_COMMIT))
    for (const { id } of await storeRecords(scope, some)) ids.add(id);
  return { stored: ids.size };
}

/** A remote partner's answer to a lookup may cover an earlier ticket. Most vehicles have none, and take no lock. */
export async function flagEarlierTickets(outer, { plate, state }, rights) {
  const ticket = await outer
    .selectFrom('violations')
    .select('id')
    .where('plate', '=', plate)
    .where('state', '=', state)
    .where('issued_at', '>=', rights.map(({ valid_from }) => valid_from).sort()[0])
    .limit(1)
    .executeTakeFirst();
  if (!ticket) return;
  await outer.transaction(async (scope) => {
    await nextRevision(scope);
    await flagPaidAtIssue(scope, rights);
  });
}

export function listPermits(scope, query) {
  const permits = scope.selectFrom('partner_records').select(FIELDS).where('kind', '=', 'permit');
  return pageOf(withPlateLike(permits, query.q), query, {
    table: 'partner_records',
    by: 'created_at',
    direction: 'desc',
  });
}

export async function removePermit(scope, id) {
  const removed = await scope
    .deleteFrom('partner_records')
    .where('id', '=', id)
    .where('kind', '=', 'permit')
    .returning('id')
    .executeTakeFirst();
  if (!removed) throw notFound('permit');
}
