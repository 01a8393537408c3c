import { amountDue, lateFeeDue } from '#rules/amounts.js';
import { isUnresolved } from '#rules/statuses.js';
import { disputeOf } from '../disputes/filing.js';
import { isPayable, latestCheckout } from '../payments/checkouts.js';
import { photosOf } from '../violations/index.js';

// Anyone who passes a windscreen can read a number and a plate, so fields are shown only by name.
const PRINTED = ['number', 'temp_number', 'plate', 'state', 'no_plate', 'make', 'color', 'type_label', 'issued_at'];

function billOf(violation, now) {
  const { status, fine_cents, late_fee_cents, late_fee_at, paid_cents, due_at } = violation;
  const lateFee = status === 'paid' && late_fee_at ? late_fee_cents : lateFeeDue(violation, now);
  const cancelled = ['void', 'dismissed'].includes(status) ? fine_cents : 0;
  return {
    status,
    due_at,
    is_overdue: status === 'open' && now > Date.parse(due_at),
    fine_cents,
    late_fee_charged_cents: lateFee,
    late_fee_ahead_cents: isUnresolved(violation) ? late_fee_cents - lateFee : 0,
    cancelled_cents: cancelled,
    paid_cents,
    overpaid_cents: Math.max(0, paid_cents - (fine_cents + lateFee - cancelled)),
    amount_due_cents: amountDue(violation, now),
  };
}

/** The payment that followed the latest checkout. */
async function receiptOf(scope, violationId) {
  const checkout = await latestCheckout(scope, violationId);
  if (!checkout?.payment_id) return null;
  const { amount_cents, paid_at, provider_ref } = await scope.find('payments', checkout.payment_id, 'payment');
  return { amount_cents, paid_at, provider_ref };
}

/** A violation as its driver sees it. */
export async function viewOf(scope, violation, slug) {
  const [lot, photos, dispute, receipt] = await Promise.all([
    scope.find('lots', violation.lot_id, 'lot'),
    photosOf(scope, violation.id),
    disputeOf(scope, violation.id),
    receiptOf(scope, violation.id),
  ]);
  return {
    ...Object.fromEntries(PRINTED.map((field) => [field, violation[field]])),
    ...billOf(violation, scope.now()),
    lot_name: lot.name,
    photos: photos.map(({ id }) => ({ id, url: `/portal/${encodeURIComponent(slug)}/photos/${id}` })),
    can_pay: isPayable(scope.context, violation),
    can_dispute: violation.status === 'open' && !dispute,
    dispute: dispute ? { status: dispute.status, review_note: dispute.review_note } : null,
    // The violation is read first, so a payment may have come in since. Its receipt waits for the next read.
    receipt: violation.paid_cents > 0 ? receipt : null,
  };
}
