import { createHmac, timingSafeEqual } from 'node:crypto';

/** The X-Signature header of a payment webhook. */
export const signWebhook = (secret, body) => `sha256=${createHmac('sha256', secret).update(body).digest('hex')}`;

export function isSignedWebhook(secret, body, signature = '') {
  const expected = Buffer.from(signWebhook(secret, body));
  const given = Buffer.from(signature.trim().toLowerCase());
  return given.length === expected.length && timingSafeEqual(given, expected);
}
