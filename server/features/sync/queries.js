import { UNRESOLVED_STATUSES } from '#rules/statuses.js';

/** Rows after a position in the order of (revision, id). With no id, the whole of that revision is behind it. */
export function changedRows(scope, table, { revision, id }, limit) {
  const rows = scope.selectFrom(table).select(['id', 'plate', 'revision']);
  const after = id
    ? rows.where(({ eb, refTuple, tuple }) => eb(refTuple('revision', 'id'), '>', tuple(revision, id)))
    : rows.where('revision', '>', revision);
  return after.orderBy('revision').orderBy('id').limit(limit).execute();
}

export async function latestRevision(scope, table) {
  const row = await scope.selectFrom(table).select('revision').orderBy('revision', 'desc').limit(1).executeTakeFirst();
  return Number(row?.revision ?? 0);
}

/** One query for each status, so that each walks its index and none sorts a million rows. */
export async function newestOwedRows(scope, before, limit) {
  const ofStatus = (status) =>
    scope
      .selectFrom('violations')
      .select(['id', 'plate', 'issued_at'])
      .where('status', '=', status)
      .$if(Boolean(before), (query) =>
        query.where(({ eb, refTuple, tuple }) =>
          eb(refTuple('issued_at', 'id'), '<', tuple(before.issued_at, before.id)),
        ),
      )
      .orderBy('issued_at', 'desc')
      .orderBy('id', 'desc')
      .limit(limit)
      .as(status);
  const [open, disputed] = UNRESOLVED_STATUSES.map((status) => scope.db.selectFrom(ofStatus(status)).selectAll());
  return open.unionAll(disputed).orderBy('issued_at', 'desc').orderBy('id', 'desc').limit(limit).execute();
}

export const owedViolationsOf = (scope, plates) =>
  scope
    .selectFrom('violations as v')
    .innerJoin('users', 'users.id', 'v.officer_id')
    .select(['v.plate', 'v.state', 'v.number', 'v.status', 'v.type_id', 'v.issued_at', 'v.due_at', 'v.late_fee_at'])
    .select(['v.fine_cents', 'v.late_fee_cents', 'v.paid_cents'])
    .select(['v.client_uuid', 'v.lot_id', 'v.officer_id', 'users.full_name as officer_name'])
    .where('v.plate', 'in', plates)
    .where('v.status', 'in', UNRESOLVED_STATUSES)
    .execute();

export const blocksOf = (scope, plates) =>
  scope
    .selectFrom('block_entries')
    .select(['plate', 'state', 'reason', 'expires_at'])
    .where('plate', 'in', plates)
    .where('deleted_at', 'is', null)
    .execute();
