import { randomUUID } from 'node:crypto';

/** What every server that a test starts is given. */
export const SECRETS = { SETUP_TOKEN: randomUUID(), PAYMENT_WEBHOOK_SECRET: randomUUID() };
export const { SETUP_TOKEN } = SECRETS;
export const PASSWORD = 'a long test passphrase';
