import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import { hasRole } from '#rules/roles.js';
import { prepared } from '../db/prepared.js';
import { scopeFor } from '../db/scope.js';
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

// A subquery, not a join: with statistics from when the team was small, SQLite would scan every user.
const userOfSession = prepared((scope, $) =>
  scope
    .selectFrom('users')
    .select(['id', 'operator_id', 'role', 'full_name', 'lot_ids', 'active'])
    .where('id', '=', scope.selectFrom('sessions').select('user_id').where('sessions.id', '=', $.sid)),
);

/** The user is read afresh on every call, so that a sign-out, a new role or a deactivation holds at once on every server. */
export async function scopeOfToken(context, token) {
  const claims = claimsOf(context, token);
  const scope = scopeFor(context, claims.oid);
  const [user] = await scope.run(userOfSession, claims);
  if (!user?.active) throw unauthorized();
  user.session_id = claims.sid;
  scope.user = user;
  return scope;
}

export async function signedIn(context, req, role) {
  const scope = await scopeOfToken(context, bearerOf(req));
  if (!hasRole(scope.user, role)) throw forbidden();
  return scope;
}
