import { createTable } from '../tables.js';

export async function up(db) {
  await createTable(db, 'imports', {
    id: 'uuid',
    operator_id: 'uuid',
    kind: 'text',
    user_id: 'uuid',
    created_at: 'instant',
    accepted_at: 'instant?',
  });
  await createTable(
    db,
    'import_batches',
    { operator_id: 'uuid', import_id: 'uuid', position: 'int', records: 'json' },
    { key: ['operator_id', 'import_id', 'position'] },
  );
}
