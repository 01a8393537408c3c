import { sql } from 'kysely';
import { prepared } from './prepared.js';

const advance = prepared((scope) =>
  scope
    .insertInto('revisions', { value: 1 })
    .onConflict((conflict) => conflict.column('operator_id').doUpdateSet({ value: sql`revisions.value + 1` }))
    .returning('value'),
);

/**
 * The next number in the operator's order of changes, by which phones sync. Call it first in a transaction: its row
 * lock makes the operator's changes commit in that order, and keeps what the transaction reads from changing.
 */
export const nextRevision = async (scope) => (await scope.run(advance))[0].value;
