import net from 'node:net';
import { SECOND } from '#rules/time.js';
import { localPayment } from '../../adapters/payment/local.js';
import { signWebhook } from '../../adapters/payment/signature.js';
import { notFound } from '../../http/errors.js';
import { QUOTE_HOLDS, portalPaths } from './checkouts.js';
import { DECLINED_CARD, PAYING_CARD, sendTestCheckoutPage } from './testCheckoutPage.js';

const WEBHOOK_DEADLINE = 15 * SECOND;
const EXPIRED = 'This checkout has expired. Go back to the ticket and start again.';

const digitsOf = (card) => card.replace(/\D/g, '');

async function findCheckout(context, id) {
  if (context.payment !== localPayment) throw notFound('checkout');
  const checkout = await context.db
    .selectFrom('checkouts')
    .innerJoin('operators', 'operators.id', 'checkouts.operator_id')
    .innerJoin('violations', 'violations.id', 'checkouts.violation_id')
    .selectAll('checkouts')
    .select(['operators.name as operator_name', 'operators.portal_slug', 'violations.number'])
    .where('checkouts.id', '=', id)
    .executeTakeFirst();
  if (!checkout) throw notFound('checkout');
  const isExpired = context.now() > Date.parse(checkout.created_at) + QUOTE_HOLDS;
  return { ...checkout, isExpired, paths: portalPaths(checkout.portal_slug, checkout.number) };
}

/** It goes to the socket that the request came in on, since a visitor can write any Host header. */
async function callWebhook(context, { localAddress, localPort }, { id, amount_cents, violation_id }) {
  const host = net.isIPv6(localAddress) ? `[${localAddress}]` : localAddress;
  // One reference a checkout, so that a form sent twice pays once.
  const body = JSON.stringify({ provider_ref: `test_${id}`, amount_cents, violation_id });
  const answer = await fetch(`http://${host}:${localPort}/webhooks/payment`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Signature': signWebhook(context.secrets.webhook, body) },
    body,
    signal: AbortSignal.timeout(WEBHOOK_DEADLINE),
  });
  if (!answer.ok) throw new Error(`The webhook answered ${answer.status}`);
}

export async function showTestCheckout({ context, params, res }) {
  const checkout = await findCheckout(context, params.id);
  if (checkout.isExpired) return sendTestCheckoutPage(res, 410, checkout, EXPIRED);
  sendTestCheckoutPage(res, 200, checkout);
}

export async function payTestCheckout({ context, params, body, req, res }) {
  const checkout = await findCheckout(context, params.id);
  const refuse = (status, problem) => sendTestCheckoutPage(res, status, checkout, problem);
  const card = digitsOf(new URLSearchParams(body.toString()).get('card') ?? '');
  if (checkout.isExpired) return refuse(410, EXPIRED);
  if (card === digitsOf(DECLINED_CARD)) return refuse(402, 'The card was declined. Nothing was paid.');
  if (card !== digitsOf(PAYING_CARD)) return refuse(400, 'Only the two test cards work here.');
  try {
    await callWebhook(context, req.socket, checkout);
  } catch (error) {
    context.log.error({ err: error }, 'The test checkout could not call the webhook');
    return refuse(503, 'The payment could not be confirmed. Try again: you will not pay twice.');
  }
  res.redirect(303, checkout.paths.receipt);
}
