import * as z from 'zod';
import { cents, code, id } from '#rules/schemas/fields.js';
import { isSignedWebhook } from '../../adapters/payment/signature.js';
import { ApiError, invalid } from '../../http/errors.js';

const webhookPayment = z.object({ provider_ref: code(255), amount_cents: cents(1), violation_id: id });

const badSignature = () => new ApiError(401, 'bad_signature', 'The signature is missing or wrong.');

function checked(event) {
  const { data, error } = webhookPayment.safeParse(event);
  if (error) throw invalid(error.issues.map(({ path, message }) => [...path, message].join(': ')).join(' '));
  return data;
}

function parsed(body) {
  try {
    return JSON.parse(body);
  } catch {
    throw invalid('The body is not JSON.');
  }
}

/** The payment that a webhook proves, or null for a processor's event that is no payment. */
export async function readWebhook({ secrets, payment }, { headers, body }) {
  if (isSignedWebhook(secrets.webhook, body, headers['x-signature'])) return checked(parsed(body));
  if (!payment?.readWebhook) throw badSignature();
  let event;
  try {
    event = await payment.readWebhook({ headers, body });
  } catch {
    throw badSignature();
  }
  return event ? checked(event) : null;
}
