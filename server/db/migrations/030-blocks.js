import { createIndex, createTable } from '../tables.js';

const OWNED = { id: 'uuid', operator_id: 'uuid', created_at: 'instant' };
const BY_ID = { key: ['operator_id', 'id'] };

export async function up(db) {
  await createTable(
    db,
    'block_entries',
    {
      ...OWNED,
      plate: 'text',
      state: 'text',
      reason: 'text',
      expires_at: 'instant?',
      created_by: 'uuid',
      deleted_at: 'instant?',
      revision: 'int',
    },
    BY_ID,
  );
  await createIndex(db, 'block_entries', ['operator_id', 'plate', 'state']);
  await createIndex(db, 'block_entries', ['operator_id', 'revision', 'id']);
  await createIndex(db, 'block_entries', ['operator_id', 'created_at', 'id']);

  await createTable(
    db,
    'events',
    { ...OWNED, lot_id: 'uuid', name: 'text', starts_at: 'instant', ends_at: 'instant', deleted_at: 'instant?' },
    BY_ID,
  );
  await createIndex(db, 'events', ['operator_id', 'lot_id', 'ends_at']);
  await createIndex(db, 'events', ['operator_id', 'starts_at', 'id']);

  await createTable(
    db,
    'partner_records',
    {
      ...OWNED,
      kind: 'text',
      ref: 'text',
      plate: 'text',
      state: 'text?',
      zone: 'text?',
      valid_from: 'instant',
      valid_until: 'instant?',
      ends_at: 'instant',
      head: 'text',
      tail: 'text',
    },
    BY_ID,
  );
  await createIndex(db, 'partner_records', ['operator_id', 'kind', 'ref'], { unique: true });
  await createIndex(db, 'partner_records', ['operator_id', 'kind', 'created_at', 'id']);
  // `ends_at` is never null and comes last, so that a check skips all that ended long ago.
  for (const column of ['plate', 'head', 'tail']) {
    await createIndex(db, 'partner_records', ['operator_id', 'kind', column, 'ends_at']);
  }

  await createTable(
    db,
    'partner_checks',
    {
      operator_id: 'uuid',
      plate: 'text',
      state: 'text',
      kind: 'text',
      status: 'text',
      valid_until: 'instant?',
      source: 'text?',
      checked_at: 'instant',
    },
    { key: ['operator_id', 'plate', 'state', 'kind'] },
  );
  await createIndex(db, 'partner_checks', ['checked_at']);
}
