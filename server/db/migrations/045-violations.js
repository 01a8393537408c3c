import { createIndex, createTable } from '../tables.js';

export async function up(db) {
  await createTable(db, 'violations', {
    id: 'uuid',
    operator_id: 'uuid',
    number: 'text',
    temp_number: 'text?',
    temp_key: 'text?',
    client_uuid: 'uuid',
    plate: 'text?',
    state: 'text?',
    no_plate: 'flag',
    find_code: 'text?',
    lot_id: 'uuid',
    type_id: 'uuid',
    type_label: 'text',
    officer_id: 'uuid',
    shift_id: 'uuid',
    make: 'text?',
    color: 'text?',
    notes: 'text?',
    lat: 'float?',
    lng: 'float?',
    override_reason: 'text?',
    offline: 'flag',
    issued_at: 'instant',
    received_at: 'instant',
    due_at: 'instant',
    late_fee_at: 'instant?',
    fine_cents: 'int',
    late_fee_cents: 'int',
    paid_cents: 'int',
    status: 'text',
    flags: 'json',
    cleared_flags: 'json',
    needs_review: 'flag',
    evidence: 'json',
    revision: 'int',
  });
  const index = (columns, options) => createIndex(db, 'violations', ['operator_id', ...columns], options);
  await createIndex(db, 'violations', ['id'], { unique: true });
  await createIndex(db, 'violations', ['number'], { unique: true });
  await index(['client_uuid'], { unique: true });
  await index(['temp_key'], { where: 'temp_key is not null' });
  await index(['revision', 'id']);
  await index(['plate', 'status']);
  await index(['plate', 'state', 'issued_at']);
  await index(['issued_at', 'id']);
  for (const filter of ['status', 'lot_id', 'officer_id', 'shift_id', 'needs_review'])
    await index([filter, 'issued_at', 'id']);

  await createTable(db, 'photos', {
    id: 'uuid',
    operator_id: 'uuid',
    violation_id: 'uuid',
    storage_path: 'text',
    sha256: 'text',
    taken_at: 'instant',
  });
  await createIndex(db, 'photos', ['operator_id', 'violation_id', 'sha256'], { unique: true });

  await createTable(
    db,
    'violation_history',
    {
      operator_id: 'uuid',
      violation_id: 'uuid',
      revision: 'int',
      action: 'text',
      actor_name: 'text?',
      actor_id: 'uuid?',
      note: 'text?',
      at: 'instant',
    },
    { key: ['operator_id', 'violation_id', 'revision'] },
  );

  await createTable(
    db,
    'withdrawn_tickets',
    { operator_id: 'uuid', client_uuid: 'uuid', temp_key: 'text?', plate: 'text?', find_code: 'text?', reason: 'text' },
    { key: ['operator_id', 'client_uuid'] },
  );
  await createIndex(db, 'withdrawn_tickets', ['operator_id', 'temp_key']);

  await createTable(db, 'ticket_counters', { year: 'int', value: 'int' }, { key: ['year'] });
}
