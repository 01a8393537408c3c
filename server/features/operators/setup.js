import { randomUUID } from 'node:crypto';
import { toInstant } from '#rules/time.js';
import { scopeFor } from '../../db/scope.js';
import { digestOf, storedSecret } from '../../db/secrets.js';
import { forbidden, refused } from '../../http/errors.js';
import { addUser, hashPassword } from '../accounts/index.js';
import { getOperator } from './settings.js';

const DEFAULTS = { brand_color: '#512DA8', late_fee_cents: 0, late_after_days: 30, repeat_offender_count: 3 };

export const needsSetup = async ({ db }) =>
  !(await db.selectFrom('operators').select('id').limit(1).executeTakeFirst());

const setupToken = async (context) =>
  context.settings.SETUP_TOKEN ?? ((await needsSetup(context)) ? storedSecret(context.db, 'setup') : null);

export const setupLink = async (context) =>
  (await needsSetup(context))
    ? `${context.baseUrl()}/app/setup?token=${encodeURIComponent(await setupToken(context))}`
    : null;

export async function createOperator(context, { setup_token = '', admin: { password, ...admin }, ...fields }) {
  const wrongToken = () => forbidden('This set-up link is wrong or was used. Use the one that the server printed.');
  const expected = await setupToken(context);
  if (!expected || digestOf(setup_token) !== digestOf(expected)) throw wrongToken();
  const password_hash = await hashPassword(password);
  return scopeFor(context, randomUUID()).transaction(async (scope) => {
    const spent = await scope.db
      .deleteFrom('secrets')
      .where('name', '=', 'setup')
      .where('value', '=', setup_token)
      .returning('name')
      .executeTakeFirst();
    if (!spent && !context.settings.SETUP_TOKEN) throw wrongToken();
    const added = await scope.db
      .insertInto('operators')
      .values({ id: scope.operatorId, ...DEFAULTS, ...fields, created_at: toInstant(scope.now()) })
      .onConflict((conflict) => conflict.column('portal_slug').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) throw refused('slug_taken', 'Another operator has this portal address. Choose another.');
    await addUser(scope, { ...admin, role: 'admin', password_hash });
    return getOperator(scope);
  });
}
