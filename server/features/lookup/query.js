import { sql } from 'kysely';
import { STATUSES, UNRESOLVED_STATUSES } from '#rules/statuses.js';
import { prepared } from '../../db/prepared.js';

const DEBT = ['state', 'status', 'late_fee_at', 'fine_cents', 'late_fee_cents', 'paid_cents'];
const COLUMNS = [...DEBT, 'label', 'starts_at', 'ends_at'];

/** Every part of the union has every column: the one that `sources` gives for it, or null. */
function partOf(part, sources) {
  const columnOf = (source = sql.lit(null)) => (typeof source === 'string' ? sql.ref(source) : source);
  return [sql.lit(part).as('part'), ...COLUMNS.map((name) => columnOf(sources[name]).as(name))];
}

// PostgreSQL takes each column's type from the first part, so this one leaves none null.
const OWED = {
  ...Object.fromEntries(DEBT.map((name) => [name, name])),
  ...{ label: 'plate', starts_at: 'issued_at', ends_at: 'issued_at' },
};

const SETTLED_STATUSES = STATUSES.filter((status) => status !== 'void' && !UNRESOLVED_STATUSES.includes(status));

const unionOf = (queries) => queries.reduce((all, query) => all.unionAll(query));

/** One status at a time. Given a list of them, PostgreSQL would go through all of the plate's tickets. */
const ticketsWith = (status, scope, $) =>
  scope.selectFrom('violations').where('plate', '=', $.plate).where('status', '=', sql.lit(status));

function newestSettled(scope, $) {
  const newestWith = (status) =>
    scope.db.selectNoFrom(
      ticketsWith(status, scope, $)
        .select('issued_at')
        .where('state', '=', $.state)
        .orderBy('issued_at', 'desc')
        .limit(sql.lit(1))
        .as('issued_at'),
    );
  return scope.db
    .selectFrom(unionOf(SETTLED_STATUSES.map(newestWith)).as('settled'))
    .select(({ fn }) => fn.max('issued_at').as('issued_at'));
}

/**
 * All that most lookups need in one round trip, each part by an index, and none of a plate's settled past. A row's
 * `part` says what it is. There is always one `facts` row, with the lot's name and the newest settled ticket's time.
 */
export const rowsOfLookup = prepared((scope, $) =>
  unionOf(UNRESOLVED_STATUSES.map((status) => ticketsWith(status, scope, $).select(partOf('owed', OWED))))
    .unionAll(
      scope
        .selectFrom('block_entries')
        .select(partOf('entry', { label: 'reason', ends_at: 'expires_at' }))
        .where('plate', '=', $.plate)
        .where('state', '=', $.state)
        .where('deleted_at', 'is', null),
    )
    .unionAll(
      scope
        .selectFrom('events')
        .select(partOf('event', { label: 'name', starts_at: 'starts_at', ends_at: 'ends_at' }))
        .where('lot_id', '=', $.lot_id)
        .where('ends_at', '>', $.at)
        .where('deleted_at', 'is', null),
    )
    .unionAll(
      scope.db.selectNoFrom(
        partOf('facts', {
          label: scope.selectFrom('lots').select('name').where('id', '=', $.lot_id),
          starts_at: newestSettled(scope, $),
        }),
      ),
    ),
);

export const recentCitations = prepared((scope, $) =>
  scope
    .selectFrom('violations')
    .select(['number', 'client_uuid', 'type_id', 'lot_id', 'officer_id', 'issued_at'])
    .select(scope.selectFrom('users').select('full_name').whereRef('users.id', '=', 'officer_id').as('officer_name'))
    .where('plate', '=', $.plate)
    .where('state', '=', $.state)
    .where('status', '<>', sql.lit('void'))
    .where('issued_at', '>=', $.since)
    .orderBy('issued_at', 'desc'),
);
