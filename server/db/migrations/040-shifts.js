import { createIndex, createTable } from '../tables.js';

export async function up(db) {
  const createRecordTable = (name, columns, ...key) =>
    createTable(
      db,
      name,
      { operator_id: 'uuid', shift_id: 'uuid', ...columns },
      { key: ['operator_id', 'shift_id', ...key] },
    );
  const indexShifts = (name, columns, options) =>
    createIndex(db, 'shifts', ['operator_id', ...columns], { name: `shifts_${name}`, ...options });

  await createTable(
    db,
    'shifts',
    {
      id: 'uuid',
      operator_id: 'uuid',
      officer_id: 'uuid',
      lot_id: 'uuid',
      started_at: 'instant',
      ended_at: 'instant?',
      end_reason: 'text?',
      tracking: 'flag',
      revision: 'int',
      is_stale: 'int',
      is_pruned: 'int',
    },
    { key: ['id'] },
  );
  await indexShifts('by_start', ['started_at', 'id']);
  await indexShifts('by_officer', ['officer_id', 'started_at', 'id']);
  await indexShifts('open', ['officer_id'], { unique: true, where: 'ended_at is null' });
  await indexShifts('stale', ['started_at'], { where: 'is_stale = 1' });
  await indexShifts('unpruned', ['ended_at'], { where: 'is_pruned = 0' });

  await createRecordTable(
    'pings',
    { recorded_at: 'instant', lat: 'float', lng: 'float', accuracy_m: 'float', mocked: 'int', trail: 'text?' },
    'recorded_at',
  );
  await createRecordTable('lookups', { id: 'uuid', plate: 'text', state: 'text', looked_up_at: 'instant' }, 'id');
  await createRecordTable('shift_figures', {
    revision: 'int',
    computed_at: 'instant',
    tallies: 'json',
    hours: 'json',
    final_boundary: 'json?',
  });
}
