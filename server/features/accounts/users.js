import { randomUUID } from 'node:crypto';
import { hasRole } from '#rules/roles.js';
import { DAY, toInstant } from '#rules/time.js';
import { pageOf } from '../../db/paging.js';
import { nextRevision } from '../../db/revisions.js';
import { scopeFor } from '../../db/scope.js';
import { digestOf, randomToken } from '../../db/secrets.js';
import { notFound, refused } from '../../http/errors.js';
import { managersRoom, userRoom } from '../../http/sockets.js';
import { queueMail } from '../mail/index.js';
import { endShiftsOf } from '../shifts/index.js';

const LINK_DAYS = 7;

export const presentUser = ({ id, operator_id, email, full_name, role, active, lot_ids, password_hash }) => ({
  id,
  operator_id,
  email,
  full_name,
  role,
  active,
  lot_ids,
  invited: !password_hash,
});

export async function addUser(scope, fields) {
  const user = await scope
    .insertInto('users', { id: randomUUID(), active: true, created_at: toInstant(scope.now()), ...fields })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!user) throw refused('email_taken', 'This email address already has an account.');
  return user;
}

/** A link that sets the user's password once. It replaces any earlier one. */
async function newLink(scope, userId) {
  const invite_token = randomToken();
  await scope.change(
    'users',
    userId,
    { invite_hash: digestOf(invite_token), invite_expires_at: toInstant(scope.now() + LINK_DAYS * DAY) },
    'user',
  );
  return { invite_token, link: `${scope.context.baseUrl()}/app/invite?token=${invite_token}` };
}

export const mailLink = (scope, userId) =>
  scope.transaction(async (scope) => {
    const user = await scope.find('users', userId, 'user');
    const { invite_token, link } = await newLink(scope, userId);
    await queueMail(scope, {
      kind: 'invitation',
      to: user.email,
      subject: user.password_hash ? 'Reset your Lotwarden password' : 'Your invitation to Lotwarden',
      text: `Hello ${user.full_name},\n\n${scope.user.full_name} sent you this link to choose your password. It works once, for ${LINK_DAYS} days.\n\n${link}\n`,
    });
    return { invite_token, link, mailed: !scope.context.mail.isOutbox };
  });

export async function passwordLinkFor(context, email) {
  const user = await context.db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email.trim().toLowerCase())
    .executeTakeFirst();
  if (!user) throw notFound('user');
  if (!user.active) throw refused('deactivated', 'This account is deactivated. An admin must reactivate it first.');
  return (await newLink(scopeFor(context, user.operator_id), user.id)).link;
}

export const inviteUser = (scope, fields) =>
  scope.transaction(async (scope) => {
    await scope.requireAll('lots', fields.lot_ids, 'lot');
    const user = await addUser(scope, fields);
    return { ...presentUser(user), ...(await mailLink(scope, user.id)) };
  });

export async function listUsers(scope, paging) {
  const page = await pageOf(scope.selectFrom('users').selectAll(), paging, {
    by: 'full_name',
    kind: 'text',
    direction: 'asc',
  });
  return { ...page, items: page.items.map(presentUser) };
}

async function requireAnAdmin(scope) {
  const admin = await scope
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'admin')
    .where('active', '=', true)
    .where('password_hash', 'is not', null)
    .executeTakeFirst();
  if (!admin) throw refused('last_admin', 'Make someone else an admin first: an operator needs one.');
}

export async function changeUser(scope, id, fields) {
  const user = await scope.transaction(async (scope) => {
    // The lock keeps two admins from removing each other at once.
    await nextRevision(scope);
    await scope.requireAll('lots', fields.lot_ids, 'lot');
    const changed = await scope.change('users', id, fields, 'user');
    await requireAnAdmin(scope);
    if (!changed.active) {
      await scope.deleteFrom('sessions').where('user_id', '=', id).execute();
      await endShiftsOf(scope, id);
    }
    return changed;
  });
  const sockets = scope.context.io.in(userRoom(id));
  if (!user.active) sockets.disconnectSockets(true);
  else if (hasRole(user, 'manager')) sockets.socketsJoin(managersRoom(scope.operatorId));
  else sockets.socketsLeave(managersRoom(scope.operatorId));
  return presentUser(user);
}
