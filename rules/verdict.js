import { DAY, MINUTE } from './time.js';

export const CHECK_KINDS = ['mobile_payment', 'permit'];

/** A driver this late may be walking back or renewing, so the officer is asked to look twice. */
const JUST_ENDED_MS = { mobile_payment: 15 * MINUTE, permit: 3 * DAY };

const hasEnded = (record, now) => record.valid_until != null && Date.parse(record.valid_until) <= now;

/** A partner's answer as it stands at `now`: what was active may have run out since it was given. */
export function checkAt(check, now) {
  return check?.status === 'active' && hasEnded(check, now) ? { ...check, status: 'expired' } : check;
}

function cautionsOfCheck(kind, check, remembered, now) {
  const cautions = (check.near_matches ?? []).map((match) => ({ type: 'near_match', kind, ...match }));
  if (check.elsewhere) cautions.push({ type: 'elsewhere', kind, ...check.elsewhere });
  if (check.status === 'expired' && now - Date.parse(check.valid_until) <= JUST_ENDED_MS[kind]) {
    cautions.push({ type: 'just_ended', kind, valid_until: check.valid_until });
  }
  if (check.status === 'unavailable' && checkAt(remembered, now)?.status === 'active') {
    cautions.push({ type: 'remembered', kind, valid_until: remembered.valid_until, checked_at: remembered.checked_at });
  }
  return cautions;
}

/**
 * Boils a lookup down to one verdict, and says what that means for Issue: `never`, `override` (with a reason),
 * `wait` or `allowed`. `checks` and `remembered` hold the partners' present and last known answers by kind; a check
 * that is still missing has not answered yet. `blocked_states` are the other states in which this plate is blocked.
 * Debt is no part of the verdict: it is no reason to cite.
 */
export function judgePlate({ block, checks, remembered = {}, blocked_states = [], recent_citations = [] }, now) {
  if (block) return { verdict: 'blocked', issue: 'never', block, cautions: [] };

  const current = CHECK_KINDS.map((kind) => ({ kind, check: checkAt(checks[kind], now) }));
  const cover = current.find(({ check }) => check?.status === 'active');
  if (cover) {
    const { kind, check } = cover;
    return { verdict: 'covered', issue: 'override', kind, valid_until: check.valid_until, cautions: [] };
  }

  const answered = current.filter(({ check }) => check);
  const unknown = answered.filter(({ check }) => check.status === 'unavailable').map(({ kind }) => kind);
  const cautions = [
    ...blocked_states.map((state) => ({ type: 'blocked_elsewhere', state })),
    ...answered.flatMap(({ kind, check }) => cautionsOfCheck(kind, check, remembered[kind], now)),
    ...recent_citations.slice(0, 1).map((citation) => ({ type: 'cited', citation })),
    ...(unknown.length > 0 ? [{ type: 'unknown', kinds: unknown }] : []),
  ];
  if (answered.length < CHECK_KINDS.length) return { verdict: 'checking', issue: 'wait', cautions };
  return { verdict: cautions.length > 0 ? 'caution' : 'unpaid', issue: 'allowed', cautions };
}
