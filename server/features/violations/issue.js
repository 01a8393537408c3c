import { randomBytes, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { dueAt, fineToCharge } from '#rules/amounts.js';
import { describeBlock } from '#rules/blocks.js';
import { lotOffersType, worksInLot } from '#rules/roles.js';
import { FIND_CODE_LENGTH, codeFromBytes, formatNumber, normalizeNumber } from '#rules/ticketNumbers.js';
import { CLOCK_TOLERANCE, dayOf, toInstant } from '#rules/time.js';
import { prepared } from '../../db/prepared.js';
import { nextRevision } from '../../db/revisions.js';
import { forbidden, invalid, notFound, refused } from '../../http/errors.js';
import { findBlock } from '../blocks/index.js';
import { getOperator } from '../operators/index.js';
import { checkAtIssue, isCoveredLocally } from '../partners/index.js';
import { touchShift } from '../shifts/index.js';
import { addHistory } from './changes.js';
import { flagPaidAtIssue, hasTwin } from './flags.js';

const sentBefore = (table, column) =>
  prepared((scope, $) => scope.selectFrom(table).select(column).where('client_uuid', '=', $.client_uuid));
const [storedBefore, withdrawnBefore] = [sentBefore('violations', 'id'), sentBefore('withdrawn_tickets', 'reason')];

/** What became of this ticket when it was sent before, whatever has changed since. */
async function earlierOutcome(scope, ticket) {
  const [stored] = await scope.run(storedBefore, ticket);
  if (stored) return { id: stored.id, isNew: false };
  const [withdrawn] = await scope.run(withdrawnBefore, ticket);
  return withdrawn && { blocked: withdrawn.reason };
}

/** An offline ticket is already on a windscreen, so what changed while the phone was away does not refuse it. */
async function checkedTicket(scope, request) {
  const lot = await scope.find('lots', request.lot_id, 'lot');
  const type = await scope.find('violation_types', request.type_id, 'violation type');
  const shift = await scope.find('shifts', request.shift_id, 'shift');
  if (shift.officer_id !== scope.user.id) throw notFound('shift');
  const time = request.issued_at ? Date.parse(request.issued_at) : Math.max(scope.now(), Date.parse(shift.started_at));
  if (time > scope.now() + CLOCK_TOLERANCE) throw invalid('issued_at: This is in the future.');
  if (time < Date.parse(shift.started_at)) throw invalid('issued_at: This is before the shift began.');
  if (!request.offline) {
    if (!worksInLot(scope.user, lot.id)) throw forbidden('You are not assigned to this lot.');
    if (!lotOffersType(lot, type))
      throw refused('type_unavailable', `"${type.label}" is not used in this lot. Choose another type.`);
    if (shift.ended_at && time > Date.parse(shift.ended_at))
      throw refused('shift_ended', 'This shift has ended. Start a new one.');
  }
  const vehicle = request.no_plate
    ? { plate: null, state: null, find_code: request.find_code ?? codeFromBytes(randomBytes(FIND_CODE_LENGTH)) }
    : { find_code: null };
  return {
    ...request,
    ...vehicle,
    temp_key: request.temp_number ? normalizeNumber(request.temp_number) : null,
    lot,
    type,
    time,
  };
}

const countTicket = prepared(({ db }, $) =>
  db
    .insertInto('ticket_counters')
    .values({ year: $.year, value: 1 })
    .onConflict((conflict) => conflict.column('year').doUpdateSet({ value: sql`ticket_counters.value + 1` }))
    .returning('value'),
);

async function nextNumber(scope, time, timezone) {
  const year = Number(dayOf(time, timezone).slice(0, 4)) % 100;
  const [counter] = await scope.run(countTicket, { year });
  return formatNumber(year, counter.value);
}

async function flagsOf(scope, ticket, evidence) {
  const isPaid =
    ticket.plate && (evidence.some((check) => check.status === 'active') || (await isCoveredLocally(scope, ticket)));
  const lacksOverride = isPaid && !ticket.override_reason;
  if (lacksOverride && !ticket.offline) {
    throw refused(
      'override_required',
      'This vehicle has a valid payment or permit. Give an override reason to cite it.',
    );
  }
  return [
    ticket.plate && (await hasTwin(scope, ticket, ticket.time)) && 'possible_duplicate',
    lacksOverride && 'paid_at_issue',
    ticket.offline &&
      ticket.printed_fine_cents &&
      ticket.printed_fine_cents !== ticket.type.fine_cents &&
      'fine_changed',
  ].filter(Boolean);
}

/** Fine, late fee and due date are copied, so that later changes to the rules never alter the ticket. */
async function store(scope, ticket, evidence) {
  const revision = await nextRevision(scope);
  const earlier = await earlierOutcome(scope, ticket);
  if (earlier) return earlier;

  const block = await findBlock(scope, ticket, ticket.time);
  if (block) {
    const { client_uuid, temp_key, plate, find_code } = ticket;
    const reason = describeBlock(block);
    if (ticket.offline)
      await scope.insertInto('withdrawn_tickets', { client_uuid, temp_key, plate, find_code, reason }).execute();
    return { blocked: reason };
  }

  const flags = await flagsOf(scope, ticket, evidence);
  const operator = await getOperator(scope);
  const { lot, type, time, printed_fine_cents, ...fields } = ticket;
  const due_at = dueAt(toInstant(time), operator.late_after_days);
  const violation = {
    ...fields,
    id: randomUUID(),
    number: await nextNumber(scope, time, operator.timezone),
    no_plate: Boolean(ticket.no_plate),
    offline: Boolean(ticket.offline),
    type_label: type.label,
    officer_id: scope.user.id,
    issued_at: toInstant(time),
    received_at: toInstant(scope.now()),
    due_at,
    late_fee_at: due_at,
    fine_cents: fineToCharge(type.fine_cents, ticket.offline ? printed_fine_cents : null),
    late_fee_cents: operator.late_fee_cents,
    paid_cents: 0,
    status: 'open',
    flags,
    cleared_flags: [],
    needs_review: flags.length > 0,
    evidence,
    revision,
  };
  await scope.insertInto('violations', violation).execute();
  await addHistory(scope, violation, 'issued', ticket.override_reason);
  await touchShift(scope, ticket.shift_id);
  return { id: violation.id, isNew: true };
}

async function issueNew(scope, request) {
  const ticket = await checkedTicket(scope, request);
  const { evidence = [], late } = ticket.plate ? await checkAtIssue(scope, ticket) : {};
  const outcome = await scope.transaction((scope) => store(scope, ticket, evidence));
  if (late) scope.context.background(late.then((rights) => flagPaidAtIssue(scope, rights)));
  return outcome;
}

/** Gives `{id, isNew}`. A block is refused after the commit, which must keep a withdrawn offline ticket. */
export async function issueViolation(scope, request) {
  const outcome = (await earlierOutcome(scope, request)) ?? (await issueNew(scope, request));
  if (outcome.blocked) throw refused('blocked', outcome.blocked);
  return outcome;
}
