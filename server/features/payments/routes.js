import * as z from 'zod';
import { cents } from '#rules/schemas/fields.js';
import { TEST_CHECKOUT_PATH } from '../../adapters/payment/local.js';
import { route } from '../../http/route.js';
import { readViolation } from '../violations/index.js';
import { recordCardPayment, recordCashPayment } from './payments.js';
import { payTestCheckout, showTestCheckout } from './testCheckout.js';
import { readWebhook } from './webhook.js';

export const routes = [
  route(
    'POST /webhooks/payment',
    { who: 'anyone', summary: 'Record a card payment, signed in X-Signature', raw: { limit: 2 ** 20 } },
    async ({ context, body, req }) => {
      const payment = await readWebhook(context, { headers: req.headers, body });
      if (payment) await recordCardPayment(context, payment);
      return { received: true };
    },
  ),

  route(
    'POST /violations/:id/cash-payment',
    {
      who: 'manager',
      summary: 'Record the amount due as paid in cash',
      body: z.object({ amount_cents: cents(0).optional() }),
    },
    async ({ scope, params, body }) => {
      await recordCashPayment(scope, params.id, body.amount_cents);
      return readViolation(scope, params.id);
    },
  ),

  route(
    `GET ${TEST_CHECKOUT_PATH}/:id`,
    { who: 'anyone', summary: 'Show the test checkout of a trial server' },
    showTestCheckout,
  ),

  route(
    `POST ${TEST_CHECKOUT_PATH}/:id`,
    { who: 'anyone', summary: 'Pay with a test card on a trial server', raw: { limit: 1024 } },
    payTestCheckout,
  ),
];
