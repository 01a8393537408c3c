import { createIndex } from '../tables.js';

/** A lookup finds all that it needs of a plate's tickets side by side in this index, and reads none of their rows. */
export async function up(db) {
  const sought = ['operator_id', 'plate', 'status', 'state', 'issued_at'];
  const amounts = ['late_fee_at', 'fine_cents', 'late_fee_cents', 'paid_cents'];
  await createIndex(db, 'violations', [...sought, ...amounts], { name: 'violations_debts' });
  await db.schema.dropIndex('violations_operator_id_plate_status').execute();
}
