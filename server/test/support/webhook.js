import { createHmac, randomUUID } from 'node:crypto';
import { client } from './client.js';
import { SECRETS } from './secrets.js';

/** Reports a card payment as a processor does. */
export function sendPayment(server, violation, amount_cents, provider_ref = randomUUID()) {
  const payment = { provider_ref, amount_cents, violation_id: violation.id };
  const signature = createHmac('sha256', SECRETS.PAYMENT_WEBHOOK_SECRET).update(JSON.stringify(payment)).digest('hex');
  return client(server).post('/webhooks/payment', payment, 200, { 'x-signature': `sha256=${signature}` });
}
