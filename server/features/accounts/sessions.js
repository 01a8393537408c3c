import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, toInstant } from '#rules/time.js';
import { scopeFor } from '../../db/scope.js';
import { digestOf, randomToken } from '../../db/secrets.js';
import { addressOf, limitFailures } from '../../http/attempts.js';
import { invalid, unauthorized } from '../../http/errors.js';
import { signToken } from '../../http/guard.js';
import { sessionRoom, userRoom } from '../../http/sockets.js';
import { hashPassword, isPassword } from './passwords.js';
import { presentUser } from './users.js';

const IDLE_LIFETIME = 30 * DAY;
const FAILURE_WINDOW = 15 * MINUTE;

const signedInReply = (context, user, session, refresh_token) => ({
  token: signToken(context, session),
  refresh_token,
  role: user.role,
  operator_id: user.operator_id,
  user: presentUser(user),
});

async function openSession(scope, user) {
  const refreshToken = randomToken();
  const session = await scope
    .insertInto('sessions', {
      id: randomUUID(),
      user_id: user.id,
      refresh_hash: digestOf(refreshToken),
      expires_at: toInstant(scope.now() + IDLE_LIFETIME),
    })
    .returningAll()
    .executeTakeFirst();
  return signedInReply(scope.context, user, session, refreshToken);
}

export async function signIn(context, req, { email, password }) {
  const address = addressOf(req);
  const found = await context.db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  // Failures count against one password, so choosing a new one ends a lock-out from every address.
  const account = `${email} ${found?.password_hash}`;
  const limits = [
    { key: `sign-in ${address} ${account}`, max: 10, windowMs: FAILURE_WINDOW },
    { key: `sign-in ${account}`, max: 50, windowMs: FAILURE_WINDOW },
    { key: `sign-in ${address}`, max: 2000, windowMs: FAILURE_WINDOW },
  ];
  const user = await limitFailures(context, limits, async () =>
    (await isPassword(password, found?.password_hash)) ? found : null,
  );
  if (!user) throw unauthorized('The email or password is wrong.');
  if (!user.active) throw unauthorized('This account is deactivated. Ask your admin.');
  return openSession(scopeFor(context, user.operator_id), user);
}

/** The refresh token stays the same, so a reply lost to a weak signal signs nobody out. */
export async function refresh(context, refreshToken) {
  const session = await context.db
    .updateTable('sessions')
    .set({ expires_at: toInstant(context.now() + IDLE_LIFETIME) })
    .where('refresh_hash', '=', digestOf(refreshToken))
    .where('expires_at', '>', toInstant(context.now()))
    .returningAll()
    .executeTakeFirst();
  const user = session && (await scopeFor(context, session.operator_id).find('users', session.user_id));
  if (!user?.active) throw unauthorized();
  return signedInReply(context, user, session, refreshToken);
}

export async function signOut(context, refreshToken) {
  const ended = await context.db
    .deleteFrom('sessions')
    .where('refresh_hash', '=', digestOf(refreshToken))
    .returning('id')
    .executeTakeFirst();
  if (ended) context.io.in(sessionRoom(ended.id)).disconnectSockets(true);
  return {};
}

/** Sets the password from an invitation or a reset link, and signs out every other device. */
export async function acceptInvite(context, { invite_token, password }) {
  const usable = (query) =>
    query
      .where('invite_hash', '=', digestOf(invite_token))
      .where('invite_expires_at', '>', toInstant(context.now()))
      .where('active', '=', true);
  const spent = () => invalid('This link was used or has expired. Ask your admin for a new one.');
  const invited = await usable(context.db.selectFrom('users').select('operator_id')).executeTakeFirst();
  if (!invited) throw spent();
  const password_hash = await hashPassword(password);
  const reply = await scopeFor(context, invited.operator_id).transaction(async (scope) => {
    const user = await usable(scope.updateTable('users'))
      .set({ password_hash, invite_hash: null, invite_expires_at: null })
      .returningAll()
      .executeTakeFirst();
    if (!user) throw spent();
    await scope.deleteFrom('sessions').where('user_id', '=', user.id).execute();
    return openSession(scope, user);
  });
  context.io.in(userRoom(reply.user.id)).disconnectSockets(true);
  return reply;
}

export async function changePassword(scope, { current_password, new_password }) {
  const { id, session_id } = scope.user;
  const { password_hash } = await scope.find('users', id);
  const limit = { key: `password ${id}`, max: 10, windowMs: FAILURE_WINDOW };
  if (!(await limitFailures(scope.context, [limit], () => isPassword(current_password, password_hash)))) {
    throw invalid('The current password is wrong.');
  }
  const fields = { password_hash: await hashPassword(new_password), invite_hash: null };
  await scope.transaction(async (scope) => {
    await scope.change('users', id, fields);
    await scope.deleteFrom('sessions').where('user_id', '=', id).where('id', '!=', session_id).execute();
  });
  scope.context.io.in(userRoom(id)).except(sessionRoom(session_id)).disconnectSockets(true);
  return {};
}
