import { sql } from 'kysely';

/**
 * The next number in the operator's order of changes, by which phones sync. Call it first in a transaction: its row
 * lock makes the operator's changes commit in that order, and keeps what the transaction reads from changing.
 */
export async function nextRevision(scope) {
  const row = await scope
    .insertInto('revisions', { value: 1 })
    .onConflict((conflict) => conflict.column('operator_id').doUpdateSet({ value: sql`revisions.value + 1` }))
    .returning('value')
    .executeTakeFirst();
  return row.value;
}
