import fs from 'node:fs';
import { formatMoney } from '#rules/money.js';

export const PAYING_CARD = '4242 4242 4242 4242';
export const DECLINED_CARD = '4000 0000 0000 0002';

const STYLE = fs.readFileSync(new URL('testCheckout.css', import.meta.url), 'utf8');
const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; frame-ancestors 'none'";

const escape = (text) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const cardForm = (cents) => `
  <p class="note">No money moves here, so do not enter a real card.
    <code>${PAYING_CARD}</code> pays, and <code>${DECLINED_CARD}</code> is declined.</p>
  <form method="post">
    <label>Card number <input name="card" inputmode="numeric" autocomplete="off" maxlength="30" required></label>
    <button>Pay ${formatMoney(cents)}</button>
  </form>`;

export function sendTestCheckoutPage(res, status, checkout, problem) {
  res.status(status).type('html').set({ 'Content-Security-Policy': POLICY, 'Cache-Control': 'no-store' })
    .send(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Test checkout</title>
<style>${STYLE}</style>
<main>
  <h1>Test checkout</h1>
  <p>${escape(checkout.operator_name)}, ticket ${escape(checkout.number)}</p>
  ${problem ? `<p role="alert">${escape(problem)}</p>` : ''}
  ${checkout.isExpired ? '' : cardForm(checkout.amount_cents)}
  <a href="${escape(checkout.paths.ticket)}">Back to the ticket</a>
</main>
</html>`);
}
