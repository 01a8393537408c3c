import { sql } from 'kysely';

const required = (column) => column.notNull();
const startingAt = (value) => (column) => column.notNull().defaultTo(value);

export async function up({ schema }) {
  const recordTable = (name) =>
    schema.createTable(name).addColumn('operator_id', 'text', required).addColumn('shift_id', 'text', required);
  const shiftIndex = (name, ...columns) => schema.createIndex(`shifts_${name}`).on('shifts').columns(columns);

  await schema
    .createTable('shifts')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('operator_id', 'text', required)
    .addColumn('officer_id', 'text', required)
    .addColumn('lot_id', 'text', required)
    .addColumn('started_at', 'text', required)
    .addColumn('ended_at', 'text')
    .addColumn('end_reason', 'text')
    .addColumn('tracking', 'integer', required)
    .addColumn('revision', 'integer', startingAt(0))
    .addColumn('is_stale', 'integer', startingAt(1))
    .addColumn('is_pruned', 'integer', startingAt(0))
    .execute();
  await shiftIndex('by_start', 'operator_id', 'started_at', 'id').execute();
  await shiftIndex('by_officer', 'operator_id', 'officer_id', 'started_at', 'id').execute();
  await shiftIndex('open', 'operator_id', 'officer_id').unique().where(sql.ref('ended_at'), 'is', null).execute();
  await shiftIndex('stale', 'operator_id', 'started_at').where(sql.ref('is_stale'), '=', 1).execute();
  await shiftIndex('unpruned', 'operator_id', 'ended_at').where(sql.ref('is_pruned'), '=', 0).execute();

  await recordTable('pings')
    .addColumn('recorded_at', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('accuracy_m', 'double precision', required)
    .addColumn('mocked', 'integer', startingAt(0))
    .addColumn('trail', 'text')
    .addPrimaryKeyConstraint('pings_key', ['operator_id', 'shift_id', 'recorded_at'])
    .execute();

  await recordTable('lookups')
    .addColumn('id', 'text', required)
    .addColumn('plate', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('looked_up_at', 'text', required)
    .addPrimaryKeyConstraint('lookups_key', ['operator_id', 'shift_id', 'id'])
    .execute();

  await recordTable('shift_figures')
    .addColumn('revision', 'integer', required)
    .addColumn('computed_at', 'text', required)
    .addColumn('tallies', 'text', required)
    .addColumn('hours', 'text', required)
    .addColumn('boundary', 'text')
    .addPrimaryKeyConstraint('shift_figures_key', ['operator_id', 'shift_id'])
    .execute();
}
