import jwt from 'jsonwebtoken';
import { scopeFor } from '../../db/scope.js';
import { notFound, unauthorized } from '../../http/errors.js';
import { bearerOf } from '../../http/guard.js';
import { operatorBySlug } from '../operators/index.js';

const LIFETIME = '12h';

const audienceOf = (scope) => `portal:${scope.operatorId}`;

export async function portalScope(context, slug) {
  const operator = await operatorBySlug(context, slug);
  if (!operator) throw notFound('portal');
  return scopeFor(context, operator.id);
}

/** A token that opens one ticket on one operator's portal, and nothing else. */
export const accessTokenFor = (scope, violation) =>
  jwt.sign({ ticket: violation.id }, scope.context.secrets.tokenKey, {
    audience: audienceOf(scope),
    expiresIn: LIFETIME,
  });

function ticketIdOf(scope, req) {
  try {
    const options = { audience: audienceOf(scope), algorithms: ['HS256'] };
    return jwt.verify(bearerOf(req), scope.context.secrets.tokenKey, options).ticket;
  } catch {
    throw unauthorized('Find your ticket again to carry on.');
  }
}

/** The `who` of routes that need an access token. */
export const ticketHolder = {
  name: 'access token',
  async identify(context, req) {
    const scope = await portalScope(context, req.params.slug);
    ticketIdOf(scope, req);
    return scope;
  },
};

export const heldTicket = (scope, req) => scope.find('violations', ticketIdOf(scope, req), 'ticket');
