import { createIndex, createTable } from '../tables.js';

export async function up(db) {
  await createTable(db, 'lots', {
    id: 'uuid',
    operator_id: 'uuid',
    name: 'text',
    boundary: 'json',
    partner_zone_code: 'text?',
    type_ids: 'json?',
    created_at: 'instant',
  });
  await createIndex(db, 'lots', ['id'], { unique: true });
  await createTable(db, 'violation_types', {
    id: 'uuid',
    operator_id: 'uuid',
    code: 'text',
    label: 'text',
    fine_cents: 'int',
    active: 'flag',
    created_at: 'instant',
  });
}
