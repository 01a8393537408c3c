import { randomUUID } from 'node:crypto';
import { amountDue } from '#rules/amounts.js';
import { formatMoney } from '#rules/money.js';
import { formatMoment, toInstant } from '#rules/time.js';
import { scopeFor } from '../../db/scope.js';
import { notFound, refused } from '../../http/errors.js';
import { queueTicketMail } from '../mail/ticketMail.js';
import { changeViolation } from '../violations/index.js';
import { heldCheckouts, latestCheckout } from './checkouts.js';
import { applyPayment } from './settlement.js';

/** Resolves to nothing when that `provider_ref` is already stored. */
function storePayment(scope, payment) {
  const at = toInstant(scope.now());
  return scope
    .insertInto('payments', { ...payment, id: randomUUID(), paid_at: at, created_at: at })
    .onConflict((conflict) => conflict.column('provider_ref').doNothing())
    .returningAll()
    .executeTakeFirst();
}

async function sendReceipt(scope, violation, payment, isOverpaid) {
  const checkout = await latestCheckout(scope, violation.id);
  if (!checkout) return;
  await scope.updateTable('checkouts').set({ payment_id: payment.id }).where('id', '=', checkout.id).execute();
  await queueTicketMail(scope, violation, {
    kind: 'receipt',
    to: checkout.email,
    subject: `Receipt for ticket ${violation.number}`,
    isOverpaid,
    paragraphs: ({ timezone }) => [
      `We received ${formatMoney(payment.amount_cents)} for parking ticket ${violation.number}.`,
      `Date: ${formatMoment(payment.paid_at, timezone)}\nReference: ${payment.provider_ref}`,
    ],
  });
}

/** Records a signed payment once, whatever the violation's status, because the money has moved. */
export async function recordCardPayment(context, { violation_id, amount_cents, provider_ref }) {
  const owner = await context.db
    .selectFrom('violations')
    .select('operator_id')
    .where('id', '=', violation_id)
    .executeTakeFirst();
  if (!owner) throw notFound('violation');

  await changeViolation(scopeFor(context, owner.operator_id), violation_id, async (violation, scope) => {
    const payment = await storePayment(scope, { violation_id, amount_cents, provider_ref, method: 'card' });
    if (!payment) return null;
    const [quote] = await heldCheckouts(scope, violation_id);
    const change = applyPayment(violation, amount_cents, scope.now(), quote && Date.parse(quote.created_at));
    await sendReceipt(scope, { ...violation, ...change.set }, payment, change.raise.includes('refund_due'));
    return { ...change, action: 'card_payment', note: formatMoney(amount_cents) };
  });
}

/** Records the amount due as cash. `expectedCents` is what the manager saw, and so collected. */
export const recordCashPayment = (outer, id, expectedCents) =>
  changeViolation(outer, id, async (violation, scope) => {
    if (violation.status !== 'open') {
      throw refused('invalid_status', `This violation is ${violation.status}. Only an open one can be marked paid.`);
    }
    const now = scope.now();
    const amount_cents = amountDue(violation, now);
    if (expectedCents !== undefined && expectedCents !== amount_cents) {
      throw refused('amount_changed', `The amount due is now ${formatMoney(amount_cents)}. Nothing was recorded.`);
    }
    await storePayment(scope, { violation_id: violation.id, amount_cents, method: 'cash' });
    return { ...applyPayment(violation, amount_cents, now), action: 'cash_payment', note: formatMoney(amount_cents) };
  });
