import * as z from 'zod';
import {
  acceptInviteRequest,
  inviteRequest,
  loginRequest,
  passwordChangeRequest,
  sessionRequest,
  userChange,
} from '#rules/schemas/accounts.js';
import { paging } from '#rules/schemas/fields.js';
import { created, route } from '../../http/route.js';
import { acceptInvite, changePassword, refresh, signIn, signOut } from './sessions.js';
import { changeUser, inviteUser, listUsers, mailLink, presentUser } from './users.js';

export const routes = [
  route('POST /auth/login', { who: 'anyone', summary: 'Sign in', body: loginRequest }, ({ context, req, body }) =>
    signIn(context, req, body),
  ),
  route(
    'POST /auth/refresh',
    { who: 'anyone', summary: 'Get a new token', body: sessionRequest },
    ({ context, body }) => refresh(context, body.refresh_token),
  ),
  route(
    'POST /auth/logout',
    { who: 'anyone', summary: 'Sign this device out', body: sessionRequest },
    ({ context, body }) => signOut(context, body.refresh_token),
  ),
  route(
    'POST /auth/accept-invite',
    { who: 'anyone', summary: 'Set a password from a link', body: acceptInviteRequest },
    ({ context, body }) => acceptInvite(context, body),
  ),
  route(
    'POST /auth/password',
    { who: 'officer', summary: 'Change your password and sign out your other devices', body: passwordChangeRequest },
    ({ scope, body }) => changePassword(scope, body),
  ),
  route('GET /me', { who: 'officer', summary: 'The signed-in user' }, async ({ scope }) =>
    presentUser(await scope.find('users', scope.user.id)),
  ),
  route('GET /users', { who: 'manager', summary: 'The team, by name', query: z.object(paging) }, ({ scope, query }) =>
    listUsers(scope, query),
  ),
  route('POST /users', { who: 'admin', summary: 'Invite a user', body: inviteRequest }, async ({ scope, body }) =>
    created(await inviteUser(scope, body)),
  ),
  route(
    'PATCH /users/:id',
    { who: 'admin', summary: 'Change or deactivate a user', body: userChange },
    ({ scope, params, body }) => changeUser(scope, params.id, body),
  ),
  route(
    'POST /users/:id/password-link',
    { who: 'admin', summary: 'Mail a link that sets a new password' },
    ({ scope, params }) => mailLink(scope, params.id),
  ),
];
