const required = (column) => column.notNull();
const key = (column) => column.primaryKey();

export async function up({ schema }) {
  const tenantTable = (name) =>
    schema
      .createTable(name)
      .addColumn('id', 'text', key)
      .addColumn('operator_id', 'text', required)
      .addColumn('created_at', 'text', required);
  const index = (table, ...columns) =>
    schema
      .createIndex([table, ...columns].join('_'))
      .on(table)
      .columns(columns);

  await tenantTable('payments')
    .addColumn('violation_id', 'text', required)
    .addColumn('amount_cents', 'integer', required)
    .addColumn('method', 'text', required)
    .addColumn('provider_ref', 'text', (column) => column.unique())
    .addColumn('paid_at', 'text', required)
    .execute();
  await index('payments', 'operator_id', 'violation_id').execute();

  await tenantTable('checkouts')
    .addColumn('violation_id', 'text', required)
    .addColumn('email', 'text', required)
    .addColumn('amount_cents', 'integer', required)
    .addColumn('payment_id', 'text')
    .execute();
  await index('checkouts', 'operator_id', 'violation_id', 'created_at').execute();

  await tenantTable('disputes')
    .addColumn('violation_id', 'text', required)
    .addColumn('email', 'text', required)
    .addColumn('reason', 'text', required)
    .addColumn('attachment_paths', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('reviewer_id', 'text')
    .addColumn('review_note', 'text')
    .addColumn('reviewed_at', 'text')
    .addColumn('email_sent_at', 'text')
    .execute();
  await index('disputes', 'operator_id', 'violation_id').unique().execute();
  await index('disputes', 'operator_id', 'status', 'created_at').execute();

  await tenantTable('mails')
    .addColumn('kind', 'text', required)
    .addColumn('dispute_id', 'text')
    .addColumn('recipient', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('text', 'text')
    .addColumn('status', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('next_attempt_at', 'text', required)
    .addColumn('claim', 'text')
    .addColumn('last_error', 'text')
    .addColumn('sent_at', 'text')
    .execute();
  await index('mails', 'status', 'next_attempt_at').execute();
  await index('mails', 'operator_id', 'status', 'created_at').execute();
  await index('mails', 'operator_id', 'dispute_id').execute();
}
