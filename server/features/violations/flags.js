import { covers } from '#rules/rights.js';
import { DUPLICATE_WINDOW } from '#rules/statuses.js';
import { toInstant } from '#rules/time.js';
import { prepared } from '../../db/prepared.js';
import { scopeFor } from '../../db/scope.js';
import { changeViolation } from './changes.js';

const citedBetween = prepared((scope, $) =>
  scope
    .selectFrom('violations')
    .select(['type_id', 'lot_id', 'status'])
    .where('plate', '=', $.plate)
    .where('state', '=', $.state)
    .where((where) => where.between('issued_at', $.from, $.to)),
);

export async function hasTwin(scope, { plate, state, type_id, lot_id }, time) {
  const [from, to] = [toInstant(time - DUPLICATE_WINDOW), toInstant(time + DUPLICATE_WINDOW)];
  const twins = await scope.run(citedBetween, { plate, state, from, to });
  return twins.some((twin) => twin.type_id === type_id && twin.lot_id === lot_id && twin.status !== 'void');
}

// A partner that sends a record again must not undo a manager's review.
const isSettled = (violation) => [...violation.flags, ...violation.cleared_flags].includes('paid_at_issue');

/** Flags the tickets that these payments or permits covered when they were issued. */
export async function flagPaidAtIssue(scope, rights) {
  if (rights.length === 0) return;
  const earliest = rights.map((right) => right.valid_from).sort()[0];
  const candidates = await scope
    .selectFrom('violations')
    .innerJoin('lots', 'lots.id', 'violations.lot_id')
    .select([
      'violations.id',
      'plate',
      'state',
      'issued_at',
      'override_reason',
      'flags',
      'cleared_flags',
      'partner_zone_code as zone',
    ])
    .where('plate', 'in', [...new Set(rights.map((right) => right.plate))])
    .where('issued_at', '>=', earliest)
    .execute();
  const asSystem = scopeFor(scope.context, scope.operatorId, undefined, scope.db);
  for (const ticket of candidates) {
    if (ticket.override_reason || isSettled(ticket)) continue;
    if (!rights.some((right) => covers(right, ticket, ticket, Date.parse(ticket.issued_at)))) continue;
    await changeViolation(asSystem, ticket.id, (violation) =>
      isSettled(violation)
        ? null
        : { raise: ['paid_at_issue'], action: 'flagged', note: 'A payment or permit covers the time of issue.' },
    );
  }
}
