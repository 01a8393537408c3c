import { createIndex, createTable } from '../tables.js';

export async function up(db) {
  await createTable(
    db,
    'operators',
    {
      id: 'uuid',
      name: 'text',
      portal_slug: 'text',
      logo_path: 'text?',
      brand_color: 'text',
      late_fee_cents: 'int',
      late_after_days: 'int',
      timezone: 'text',
      payment_instructions: 'text?',
      repeat_offender_count: 'int',
      default_state: 'text?',
      tile_url: 'text?',
      tile_attribution: 'text?',
      retention_days: 'int?',
      feed_key_hash: 'text?',
      created_at: 'instant',
    },
    { key: ['id'] },
  );
  await createIndex(db, 'operators', ['portal_slug'], { unique: true });
  await createIndex(db, 'operators', ['feed_key_hash']);

  await createTable(db, 'users', {
    id: 'uuid',
    operator_id: 'uuid',
    email: 'text',
    full_name: 'text',
    role: 'text',
    active: 'flag',
    lot_ids: 'json?',
    password_hash: 'text?',
    invite_hash: 'text?',
    invite_expires_at: 'instant?',
    created_at: 'instant',
  });
  await createIndex(db, 'users', ['email'], { unique: true });
  await createIndex(db, 'users', ['id'], { unique: true });
  await createIndex(db, 'users', ['invite_hash']);

  await createTable(db, 'sessions', {
    id: 'uuid',
    operator_id: 'uuid',
    user_id: 'uuid',
    refresh_hash: 'text',
    expires_at: 'instant',
  });
  await createIndex(db, 'sessions', ['refresh_hash'], { unique: true });
  await createIndex(db, 'sessions', ['operator_id', 'user_id']);

  await createTable(db, 'secrets', { name: 'text', value: 'text' }, { key: ['name'] });
  await createTable(db, 'attempts', { key: 'text', count: 'int', expires_at: 'instant' }, { key: ['key'] });
  await createTable(db, 'revisions', { operator_id: 'uuid', value: 'int' }, { key: ['operator_id'] });
}
