import { amountDue, lateFeeDue } from '#rules/amounts.js';
import { isUnresolved } from '#rules/statuses.js';

/**
 * The fields of a violation whose money covers what was due at `time`. A late fee that was not owed by then never
 * starts, so a paid violation keeps its `late_fee_at` only if the fee was charged.
 */
export const termsOnceCovered = (violation, time) => ({
  late_fee_at: lateFeeDue(violation, time) > 0 ? violation.late_fee_at : null,
});

/** What money does to a violation, as a change for `changeViolation`. A checkout opened at `quotedAt` still holds. */
export function applyPayment(violation, cents, now, quotedAt = now) {
  const paid_cents = violation.paid_cents + cents;
  if (!isUnresolved(violation)) return { set: { paid_cents }, raise: ['refund_due'] };

  const coveredAt = [now, quotedAt].find((time) => cents >= amountDue(violation, time));
  if (coveredAt === undefined) return { set: { paid_cents }, raise: ['underpaid'] };
  return {
    set: {
      paid_cents,
      ...termsOnceCovered(violation, coveredAt),
      ...(violation.status === 'open' && { status: 'paid' }),
    },
    raise: cents > amountDue(violation, coveredAt) ? ['refund_due'] : [],
    drop: ['underpaid'],
  };
}
