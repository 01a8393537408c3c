import { sql } from 'kysely';
import { hasRole } from '#rules/roles.js';
import { pageOf } from '../../db/paging.js';
import { forbidden, notFound } from '../../http/errors.js';
import { addAmounts, namedViolations } from './records.js';
import { matchesOf, numberIs } from './search.js';

const EQUALITIES = ['plate', 'state', 'status', 'lot_id', 'officer_id', 'shift_id'];

/** The filters that leave few rows, narrowest first, each with the index to read when it is the narrowest given. */
const NARROW_FILTERS = Object.entries({
  plate: 'violations_operator_id_plate_state_issued_at',
  shift_id: 'violations_operator_id_shift_id_issued_at_id',
  q: 'violations_id',
  flag: 'violations_operator_id_needs_review_issued_at_id',
  officer_id: 'violations_operator_id_officer_id_issued_at_id',
});

const indexFor = (filters) => (filters.number ? undefined : NARROW_FILTERS.find(([name]) => filters[name])?.[1]);

/** An officer may list one vehicle's history, or a shift of their own. */
export async function checkFilters(scope, { plate, state, lot_id, officer_id, shift_id }) {
  const isManager = hasRole(scope.user, 'manager');
  if (!isManager && !shift_id && !(plate && state)) throw forbidden('Give a plate and a state, or one of your shifts.');
  if (lot_id) await scope.find('lots', lot_id, 'lot');
  if (officer_id) await scope.find('users', officer_id, 'officer');
  const shift = shift_id && (await scope.find('shifts', shift_id, 'shift'));
  if (shift && !isManager && shift.officer_id !== scope.user.id) throw notFound('shift');
}

/** A page of the violations that match, newest first. `columns` narrows what is read of each. */
export async function listViolations(scope, filters, columns) {
  const { number, q, flag, from, to } = filters;
  const matches = q && (await matchesOf(scope, q));
  const query = namedViolations(scope, columns, indexFor(filters)).where((where) =>
    where.and(
      [
        ...EQUALITIES.filter((name) => filters[name]).map((name) => where(name, '=', filters[name])),
        number && numberIs(where, number),
        matches && where('id', 'in', matches),
        flag && where('needs_review', '=', true),
        flag && flag !== 'any' && where(sql`cast(flags as text)`, 'like', `%"${flag}"%`),
        from && where('issued_at', '>=', from),
      ].filter(Boolean),
    ),
  );
  const page = await pageOf(query, filters, { table: 'violations', by: 'issued_at', before: to });
  const now = scope.now();
  for (const violation of page.items) addAmounts(violation, now);
  return page;
}
