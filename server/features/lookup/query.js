import { sql } from 'kysely';
import { prepared } from '../../db/prepared.js';

const COLUMNS = [
  ...['state', 'label', 'starts_at', 'ends_at', 'status', 'number', 'client_uuid', 'type_id', 'lot_id'],
  ...['officer_id', 'issued_at', 'late_fee_at', 'fine_cents', 'late_fee_cents', 'paid_cents'],
];

/** Every part of the union has every column: the one that `sources` names for it, or null. */
const partOf = (part, sources) => [
  sql.lit(part).as('part'),
  ...COLUMNS.map((name) => (sources[name] ? sql.ref(sources[name]) : sql.lit(null)).as(name)),
];

const VIOLATION = {
  ...Object.fromEntries(COLUMNS.map((name) => [name, `violations.${name}`])),
  label: 'users.full_name',
  // PostgreSQL takes each column's type from this first part, so none is left null.
  starts_at: 'violations.issued_at',
  ends_at: 'violations.issued_at',
};

/** All that a lookup needs in one round trip, each part by an index. A row's `part` says what it is. */
export const rowsOfLookup = prepared((scope, $) =>
  scope
    .selectFrom('violations')
    .innerJoin('users', 'users.id', 'violations.officer_id')
    .select(partOf('violation', VIOLATION))
    .where('violations.plate', '=', $.plate)
    .where('violations.status', '<>', 'void')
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
    .unionAll(scope.selectFrom('lots').select(partOf('lot', {})).where('id', '=', $.lot_id)),
);
