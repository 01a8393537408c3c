import { randomUUID } from 'node:crypto';
import { amountDue } from '#rules/amounts.js';
import { HOUR, SECOND, toInstant } from '#rules/time.js';
import { ApiError, refused, tooMany } from '../../http/errors.js';
import { getOperator } from '../operators/index.js';

export const QUOTE_HOLDS = HOUR;
const MAX_OPEN_CHECKOUTS = 20;
const ADAPTER_DEADLINE = 15 * SECOND;

export const isPayable = (context, violation) => Boolean(context.payment) && violation.status === 'open';

const checkoutsOf = (scope, violationId) =>
  scope.selectFrom('checkouts').selectAll().where('violation_id', '=', violationId);

export const latestCheckout = (scope, violationId) =>
  checkoutsOf(scope, violationId).orderBy('created_at', 'desc').limit(1).executeTakeFirst();

/** The checkouts whose quote still holds, oldest first. */
export const heldCheckouts = (scope, violationId) =>
  checkoutsOf(scope, violationId)
    .where('created_at', '>=', toInstant(scope.now() - QUOTE_HOLDS))
    .orderBy('created_at')
    .execute();

/** Where a checkout sends the driver back to, as paths on this server. */
export const portalPaths = (slug, number) => ({
  receipt: `/p/${slug}/receipt?number=${number}`,
  ticket: `/p/${slug}/ticket?number=${number}`,
});

async function askAdapter(context, ...request) {
  let timer;
  const deadline = new Promise((_, reject) => {
    timer = setTimeout(reject, ADAPTER_DEADLINE, new Error('The adapter did not answer in time'));
  });
  try {
    const url = new URL(await Promise.race([context.payment.createCheckout(...request), deadline]));
    if (!['http:', 'https:'].includes(url.protocol)) throw new Error('The adapter gave no web address');
    return url.href;
  } catch (error) {
    context.log.error({ err: error }, 'A checkout could not be opened');
    throw new ApiError(503, 'checkout_unavailable', 'The checkout cannot be opened just now. Try again in a minute.');
  } finally {
    clearTimeout(timer);
  }
}

/** Quotes the amount due, and gives the address at which to pay it. `origin` is where the driver has the portal open. */
export async function openCheckout(scope, violation, { email, origin }) {
  const { context } = scope;
  if (!context.payment) throw refused('no_card_payment', 'Cards are not taken here. The ticket page says how to pay.');
  if (!isPayable(context, violation)) throw refused('invalid_status', 'This ticket cannot be paid now.');
  const now = scope.now();
  const held = await heldCheckouts(scope, violation.id);
  if (held.length >= MAX_OPEN_CHECKOUTS) throw tooMany(Date.parse(held[0].created_at) + QUOTE_HOLDS - now);

  const { name, portal_slug } = await getOperator(scope);
  const paths = portalPaths(portal_slug, violation.number);
  const id = randomUUID();
  const amount_cents = amountDue(violation, now);
  const url = await askAdapter(context, violation.id, amount_cents, {
    checkoutId: id,
    number: violation.number,
    email,
    operator: { name, portal_slug },
    returnUrl: origin + paths.receipt,
    cancelUrl: origin + paths.ticket,
    expiresAt: toInstant(now + QUOTE_HOLDS),
  });
  const checkout = { id, violation_id: violation.id, email, amount_cents, created_at: toInstant(now) };
  await scope.insertInto('checkouts', checkout).execute();
  return url;
}
