import { sql } from 'kysely';
import { amountDue, lateFeeDue } from '#rules/amounts.js';
import { hasRole } from '#rules/roles.js';
import { prepared } from '../../db/prepared.js';
import { notFound } from '../../http/errors.js';
import { photosOf, presentPhoto } from './photos.js';

// As plain text, since a list of columns costs more to build than its query does to run.
const SHOWN = sql.raw(`id, operator_id, number, temp_number, client_uuid, plate, state, no_plate, find_code, lot_id,
  type_id, type_label, officer_id, shift_id, make, color, notes, lat, lng, override_reason, offline, issued_at,
  received_at, due_at, late_fee_at, fine_cents, late_fee_cents, paid_cents, status, flags`);

const nameIn = (table, column, key) =>
  sql.raw(`(select ${column} from ${table} where operator_id = violations.operator_id and id = violations.${key})`);
const NAMES = [
  nameIn('lots', 'name', 'lot_id').as('lot_name'),
  nameIn('users', 'full_name', 'officer_id').as('officer_name'),
];

// Rows come with room for their amounts. A field added later would give every row a hidden class of its own.
const AMOUNTS = sql.raw('null as amount_due_cents, null as late_fee_due_cents');

export const namedViolations = (scope, columns = SHOWN, index) =>
  scope.selectFrom('violations', index).select([columns, ...NAMES, AMOUNTS]);

/** Adds to the row itself: copying each would be a third of a list's cost. */
export function addAmounts(violation, now) {
  violation.amount_due_cents = amountDue(violation, now);
  violation.late_fee_due_cents = lateFeeDue(violation, now);
  return violation;
}

const violationById = prepared((scope, $) => namedViolations(scope).select('evidence').where('id', '=', $.id));

const its = (table, columns, order) =>
  prepared((scope, $) => scope.selectFrom(table).select(columns).where('violation_id', '=', $.id).orderBy(order));

const PAYMENT = ['id', 'violation_id', 'amount_cents', 'method', 'provider_ref', 'paid_at'];
const DISPUTE = ['id', 'status', 'created_at', 'reviewed_at'];
const CHANGE = ['action', 'actor_name', 'at'];

const payments = its('payments', PAYMENT, 'paid_at');
const FOR_OFFICERS = {
  disputes: its('disputes', DISPUTE, 'created_at'),
  history: its('violation_history', CHANGE, 'revision'),
};
const FOR_MANAGERS = {
  disputes: its('disputes', [...DISPUTE, 'email', 'reason', 'review_note', 'email_sent_at'], 'created_at'),
  history: its('violation_history', [...CHANGE, 'note'], 'revision'),
};

export async function readViolation(scope, id) {
  const [violation] = await scope.run(violationById, { id });
  if (!violation) throw notFound('violation');
  const { disputes, history } = scope.user && hasRole(scope.user, 'manager') ? FOR_MANAGERS : FOR_OFFICERS;
  return {
    ...addAmounts(violation, scope.now()),
    photos: (await photosOf(scope, id)).map(presentPhoto),
    payments: await scope.run(payments, { id }),
    dispute: (await scope.run(disputes, { id }))[0] ?? null,
    history: await scope.run(history, { id }),
  };
}
