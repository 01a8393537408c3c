import { createHash, createSecretKey, randomBytes } from 'node:crypto';

export const randomToken = () => randomBytes(32).toString('base64url');

/** Tokens and keys are stored only as this digest. */
export const digestOf = (value) => createHash('sha256').update(value).digest('hex');

/** Made on first start and kept, so that restarts and other servers agree. */
export async function storedSecret(db, name) {
  await db
    .insertInto('secrets')
    .values({ name, value: randomToken() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await db.selectFrom('secrets').select('value').where('name', '=', name).executeTakeFirstOrThrow()).value;
}

export const loadSecrets = async (db, settings) => ({
  tokenKey: createSecretKey(Buffer.from(await storedSecret(db, 'token_key'))),
  webhook: settings.PAYMENT_WEBHOOK_SECRET ?? (await storedSecret(db, 'webhook')),
});
