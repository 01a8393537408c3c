// A violation's `late_fee_at` is the instant after which its late fee is owed. It starts as `due_at`, is null while a
// dispute holds the fee off, and stays in the past once the fee is owed, wherever `due_at` moves.
import { isUnresolved } from './statuses.js';
import { DAY, toInstant } from './time.js';

const DAYS_TO_PAY_AFTER_REVIEW = 14;

export const dueAt = (issuedAt, lateAfterDays) => toInstant(Date.parse(issuedAt) + lateAfterDays * DAY);

const isLate = (violation, now) => violation.late_fee_at !== null && now > Date.parse(violation.late_fee_at);

/** The part of the amount due that is late fee. */
export const lateFeeDue = (violation, now) =>
  isUnresolved(violation) && isLate(violation, now) ? violation.late_fee_cents : 0;

/** The fine, plus the late fee once it applies, less payments. A paid, dismissed or void violation owes nothing. */
export const amountDue = (violation, now) =>
  isUnresolved(violation) ? Math.max(0, violation.fine_cents + lateFeeDue(violation, now) - violation.paid_cents) : 0;

/** The fields that filing a dispute changes: filed in time, it holds the late fee off during review. */
export const termsOnDispute = (violation, now) => ({
  late_fee_at: isLate(violation, now) ? violation.late_fee_at : null,
});

/** The fields that upholding changes: at least 14 more days to pay, but a fee already owed stays owed. */
export function termsOnUphold(violation, now) {
  const due_at = toInstant(Math.max(Date.parse(violation.due_at), now + DAYS_TO_PAY_AFTER_REVIEW * DAY));
  return { due_at, late_fee_at: violation.late_fee_at ?? due_at };
}

/** An offline ticket's holder never pays more than was printed, nor more than the rule asks. */
export const fineToCharge = (ruleCents, printedCents) => Math.min(ruleCents, printedCents ?? ruleCents);
