import { sql } from 'kysely';
import { amountDue, lateFeeDue } from '#rules/amounts.js';
import { normalizePlate } from '#rules/plates.js';
import { hasRole } from '#rules/roles.js';
import { normalizeNumber } from '#rules/ticketNumbers.js';
import { pageOf } from '../../db/paging.js';
import { forbidden, notFound } from '../../http/errors.js';
import { photosOf, presentPhoto } from './photos.js';

const withNames = (scope) =>
  scope
    .selectFrom('violations')
    .selectAll('violations')
    .select(sql`(select name from lots where lots.id = violations.lot_id)`.as('lot_name'))
    .select(sql`(select full_name from users where users.id = violations.officer_id)`.as('officer_name'));

const present = ({ temp_key, cleared_flags, needs_review, revision, ...violation }, now) => ({
  ...violation,
  amount_due_cents: amountDue(violation, now),
  late_fee_due_cents: lateFeeDue(violation, now),
});

function numberIs(where, text) {
  const number = normalizeNumber(text) ?? '';
  return where(number.startsWith('T') ? 'temp_key' : 'number', '=', number);
}

function filtered(query, { number, q, flag, from, to, ...filters }) {
  const equalities = ['plate', 'state', 'status', 'lot_id', 'officer_id', 'shift_id'].filter((name) => filters[name]);
  return query.where((where) =>
    where.and(
      [
        ...equalities.map((name) => where(name, '=', filters[name])),
        number && numberIs(where, number),
        q &&
          (normalizeNumber(q)
            ? numberIs(where, q).or('plate', '=', normalizePlate(q))
            : where('plate', '=', normalizePlate(q))),
        flag && where('needs_review', '=', true),
        flag && flag !== 'any' && where(sql`cast(flags as text)`, 'like', `%"${flag}"%`),
        from && where('issued_at', '>=', from),
        to && where('issued_at', '<', to),
      ].filter(Boolean),
    ),
  );
}

/** An officer may list one vehicle's history, or a shift of their own. */
export async function checkFilters(scope, { plate, state, lot_id, officer_id, shift_id }) {
  const isManager = hasRole(scope.user, 'manager');
  if (!isManager && !shift_id && !(plate && state)) throw forbidden('Give a plate and a state, or one of your shifts.');
  if (lot_id) await scope.find('lots', lot_id, 'lot');
  if (officer_id) await scope.find('users', officer_id, 'officer');
  const shift = shift_id && (await scope.find('shifts', shift_id, 'shift'));
  if (shift && !isManager && shift.officer_id !== scope.user.id) throw notFound('shift');
}

export async function listViolations(scope, filters) {
  const page = await pageOf(filtered(withNames(scope), filters), filters, { table: 'violations', by: 'issued_at' });
  return { ...page, items: page.items.map(({ evidence, ...violation }) => present(violation, scope.now())) };
}

export async function readViolation(scope, id) {
  const violation = await withNames(scope).where('id', '=', id).executeTakeFirst();
  if (!violation) throw notFound('violation');
  const its = (table, columns) => scope.selectFrom(table).select(columns).where('violation_id', '=', id);
  const forManagers =
    scope.user && hasRole(scope.user, 'manager') ? ['email', 'reason', 'review_note', 'email_sent_at'] : [];
  return {
    ...present(violation, scope.now()),
    photos: (await photosOf(scope, id)).map(presentPhoto),
    payments: await its('payments', ['id', 'violation_id', 'amount_cents', 'method', 'provider_ref', 'paid_at'])
      .orderBy('paid_at')
      .execute(),
    dispute:
      (await its('disputes', ['id', 'status', 'created_at', 'reviewed_at', ...forManagers]).executeTakeFirst()) ?? null,
    history: await its('violation_history', ['action', 'actor_name', 'at', ...(forManagers.length > 0 ? ['note'] : [])])
      .orderBy('revision')
      .execute(),
  };
}
