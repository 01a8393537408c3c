import { createIndex, createTable } from '../tables.js';

export async function up(db) {
  const tenantTable = (name, columns) =>
    createTable(db, name, { id: 'uuid', operator_id: 'uuid', created_at: 'instant', ...columns }, { key: ['id'] });

  await tenantTable('payments', {
    violation_id: 'uuid',
    amount_cents: 'int',
    method: 'text',
    provider_ref: 'text?',
    paid_at: 'instant',
  });
  await createIndex(db, 'payments', ['provider_ref'], { unique: true });
  await createIndex(db, 'payments', ['operator_id', 'violation_id']);

  await tenantTable('checkouts', { violation_id: 'uuid', email: 'text', amount_cents: 'int', payment_id: 'uuid?' });
  await createIndex(db, 'checkouts', ['operator_id', 'violation_id', 'created_at']);

  await tenantTable('disputes', {
    violation_id: 'uuid',
    email: 'text',
    reason: 'text',
    attachment_paths: 'json',
    status: 'text',
    reviewer_id: 'uuid?',
    review_note: 'text?',
    reviewed_at: 'instant?',
    email_sent_at: 'instant?',
  });
  await createIndex(db, 'disputes', ['operator_id', 'violation_id'], { unique: true });
  await createIndex(db, 'disputes', ['operator_id', 'status', 'created_at']);

  await tenantTable('mails', {
    kind: 'text',
    dispute_id: 'uuid?',
    recipient: 'text',
    subject: 'text',
    text: 'text?',
    status: 'text',
    attempts: 'int',
    next_attempt_at: 'instant',
    claim: 'text?',
    last_error: 'text?',
    sent_at: 'instant?',
  });
  await createIndex(db, 'mails', ['status', 'next_attempt_at']);
  await createIndex(db, 'mails', ['operator_id', 'status', 'created_at']);
  await createIndex(db, 'mails', ['operator_id', 'dispute_id']);
}
