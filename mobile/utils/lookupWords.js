import { formatMoney } from '@lotwarden/rules/money.js';
import { DAY, formatDate, formatTime, MINUTE } from '@lotwarden/rules/time.js';
import { countOf, formatDuration } from './format';

// `context` holds the vehicle (plate, state, lot_id), `now`, and what selectSurroundings gives.

const DEFAULT_REPEAT_COUNT = 3;
const NOUNS = { mobile_payment: 'Payment', permit: 'Permit' };

/** "just now", "4 min ago", "3 days ago". */
export function ago(instant, now) {
  const elapsed = now - Date.parse(instant);
  if (elapsed < MINUTE) return 'just now';
  return `${elapsed < DAY ? formatDuration(Math.floor(elapsed / MINUTE) * 60) : countOf(Math.floor(elapsed / DAY), 'day')} ago`;
}

/** A time alone means today. The date is that of the last moment covered, so "through 31 January" stays so. */
export function until(instant, { now, operator }) {
  const zone = operator?.timezone;
  const day = formatDate(Date.parse(instant) - 1, zone);
  const time = formatTime(instant, zone);
  if (day === formatDate(now, zone)) return `until ${time}`;
  return Date.parse(instant) - now < DAY ? `until ${time} tomorrow` : `through ${day}`;
}

const term = ({ valid_until }, context) => (valid_until ? until(valid_until, context) : 'with no end date');
const validity = (record, context) => `${record.kind === 'permit' ? 'Valid' : 'Paid'} ${term(record, context)}`;

/** How old the phone's own answer is, and what it may lack. */
export function describeAge({ as_of, partial }, now) {
  if (!as_of) return 'This phone has no block list or violations yet.';
  const age = `Blocks and violations were updated ${ago(as_of, now)}.`;
  return partial ? `${age} The list of violations on this phone is partial, so older ones may be missing.` : age;
}

const nameBlock = ({ kind, reason }) => `${kind === 'event' ? 'Event' : 'Block list'}: ${reason}`;

export function describeVerdict(judgement, context) {
  switch (judgement.verdict) {
    case 'blocked':
      return { title: 'Do not cite', detail: nameBlock(judgement.block) };
    case 'covered':
      if (judgement.kind === 'permit') return { title: 'Permit valid', detail: validity(judgement, context) };
      return { title: judgement.valid_until ? validity(judgement, context) : 'Paid' };
    case 'caution':
      return { title: 'Check before citing' };
    case 'unpaid':
      return { title: 'No payment found', detail: 'No valid permit, and not blocked' };
    default:
      return { title: 'Checking…', detail: 'Asking about payment and permit' };
  }
}

function describeCitation(citation, { now, lot_id, lots, types, officerId }) {
  const who = citation.officer_id === officerId ? 'you' : (citation.officer_name ?? 'a colleague');
  const lot = lots.find(({ id }) => id === citation.lot_id)?.name ?? 'another lot';
  const type = types.find(({ id }) => id === citation.type_id)?.label;
  return {
    title: `Cited ${ago(citation.issued_at, now)} by ${who}`,
    detail: [type, citation.lot_id !== lot_id && `in ${lot}`, citation.number].filter(Boolean).join(' · '),
  };
}

export function describeCaution(caution, context) {
  const isPermit = caution.kind === 'permit';
  switch (caution.type) {
    case 'near_match': {
      const plate = caution.plate === context.plate ? `${caution.plate} (${caution.state})` : caution.plate;
      return { title: `Possibly ${isPermit ? 'permitted' : 'paid'} as ${plate}`, detail: validity(caution, context) };
    }
    case 'blocked_elsewhere':
      return { title: `Same plate in ${caution.state} is on the block list`, detail: 'Check the plate’s state' };
    case 'elsewhere':
      return {
        title: `${isPermit ? 'Permit for' : 'Paid in'} zone ${caution.zone}`,
        detail: `Good there ${term(caution, context)}, but not in this lot`,
      };
    case 'just_ended':
      return { title: `${NOUNS[caution.kind]} ended ${ago(caution.valid_until, context.now)}` };
    case 'remembered':
      return {
        title: `Had a ${NOUNS[caution.kind].toLowerCase()} when checked ${ago(caution.checked_at, context.now)}`,
        detail: `It was good ${term(caution, context)}`,
      };
    case 'cited':
      return describeCitation(caution.citation, context);
    default: {
      const unknown = caution.kinds.length > 1 ? 'Payment and permit' : NOUNS[caution.kinds[0]];
      return { title: `${unknown} could not be checked` };
    }
  }
}

/** A partner's card. `look` is how it stands: pending, good, doubtful or plain. */
export function describeCheck(kind, check, context) {
  if (!check) return { look: 'pending', value: 'Checking…' };
  if (check.status === 'unavailable') return { look: 'doubtful', value: 'Unavailable' };
  const isPermit = kind === 'permit';
  if (check.status === 'active') {
    return { look: 'good', value: isPermit ? 'Valid' : 'Active', detail: term(check, context) };
  }
  if (check.status === 'expired') {
    return { look: 'doubtful', value: isPermit ? 'Expired' : 'Ended', detail: ago(check.valid_until, context.now) };
  }
  if (check.near_matches?.length > 0) return { look: 'doubtful', value: 'None', detail: 'see similar plate' };
  if (check.elsewhere) return { look: 'doubtful', value: 'None here', detail: `zone ${check.elsewhere.zone} only` };
  return { look: 'plain', value: 'None' };
}

export function describeDebt({ count, total_due_cents }, { operator }) {
  const violations = countOf(count, 'open violation');
  const due = `${formatMoney(total_due_cents)}\u00a0due`;
  const isRepeat = count >= (operator?.repeat_offender_count ?? DEFAULT_REPEAT_COUNT);
  return isRepeat ? { title: 'Repeat offender', detail: `${violations} · ${due}` } : { title: violations, detail: due };
}
