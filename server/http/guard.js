import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import { hasRole } from '#rules/roles.js';
import { isAmong } from '../db/engines.js';
import { prepared } from '../db/prepared.js';
import { scopeFor } from '../db/scope.js';
import { together } from '../db/together.js';
import { perContext } from '../perContext.js';
import { forbidden, unauthorized } from './errors.js';

const AUDIENCE = 'staff';

export const bearerOf = (req) => /^Bearer (\S+)$/i.exec(req.headers.authorization ?? '')?.[1];

export const signToken = (context, session) =>
  jwt.sign({ sid: session.id, oid: session.operator_id }, context.secrets.tokenKey, {
    audience: AUDIENCE,
    expiresIn: '15m',
  });

const verifiedTokens = perContext(() => new LRUCache({ max: 10_000 }));

function claimsOf(context, token) {
  const verified = verifiedTokens(context);
  const known = verified.get(token);
  if (known && Date.now() < known.exp * 1000) return known;
  try {
    const claims = jwt.verify(token, context.secrets.tokenKey, { audience: AUDIENCE, algorithms: ['HS256'] });
    verified.set(token, claims);
    return claims;
  } catch {
    throw unauthorized();
  }
}

// A cross join fixes the order: with statistics from when the team was small, SQLite would start from every user.
const usersOfSessions = prepared(({ db }, $) =>
  db
    .selectFrom('sessions')
    .crossJoin('users')
    .select(['users.id', 'users.operator_id', 'role', 'full_name', 'lot_ids', 'active', 'sessions.id as session_id'])
    .whereRef('users.id', '=', 'sessions.user_id')
    .where(isAmong(db, 'sessions.id', $.ids)),
);

const userReaderOf = perContext((context) =>
  together(
    async (ids) => {
      const users = await scopeFor(context).run(usersOfSessions, { ids });
      const bySession = new Map(users.map((user) => [user.session_id, user]));
      return ids.map((id) => bySession.get(id));
    },
    { limit: 100, atOnce: Infinity },
  ),
);

/** The user is read afresh on every call, so that a sign-out, a new role or a deactivation holds at once on every server. */
export async function scopeOfToken(context, token) {
  const { sid, oid } = claimsOf(context, token);
  const user = await userReaderOf(context)(sid);
  if (!user?.active) throw unauthorized();
  return scopeFor(context, oid, user);
}

export async function signedIn(context, req, role) {
  const scope = await scopeOfToken(context, bearerOf(req));
  if (!hasRole(scope.user, role)) throw forbidden();
  return scope;
}
