import { credentialsOf, refreshCredentials } from './credentials';
import { signedOut, unreachable } from './RequestError';
import { exchange } from './transport';

let signedInUserId = null;

export function actAs(userId) {
  signedInUserId = userId;
}

async function exchangeAs(userId, path, options) {
  const send = ({ token, user_id }) => {
    if (user_id !== userId || userId !== signedInUserId) throw signedOut();
    return exchange(path, { ...options, token });
  };
  const credentials = await credentialsOf(userId);
  try {
    return await send(credentials);
  } catch (error) {
    if (error.status !== 401 || userId !== signedInUserId) throw error;
    return send(await refreshCredentials(credentials));
  }
}

/** A caller's own deadline also covers a refresh and the second try. */
function within(timeout, work) {
  if (!timeout) return work;
  let timer;
  const deadline = new Promise((_, reject) => (timer = setTimeout(() => reject(unreachable('timeout')), timeout)));
  return Promise.race([work, deadline]).finally(() => clearTimeout(timer));
}

/** As `request`, but it fails rather than go out, or come back, under anyone else's sign-in. */
export async function requestAs(userId, path, options = {}) {
  if (!userId || userId !== signedInUserId) throw signedOut();
  const data = await within(options.timeout, exchangeAs(userId, path, options));
  if (userId !== signedInUserId) throw signedOut();
  return data;
}

/**
 * Calls the API as the signed-in user, and returns the reply's JSON or throws a RequestError.
 * Options: method, params, body (JSON, FormData, or raw with contentType), timeout, signal, and `as: 'bytes'`.
 */
export const request = (path, options) => requestAs(signedInUserId, path, options);

/** The token for a socket's handshake. Pass `renew` after the server has turned the last one down. */
export async function accessToken({ renew = false } = {}) {
  if (!signedInUserId) throw signedOut();
  const credentials = await credentialsOf(signedInUserId);
  return (renew ? await refreshCredentials(credentials) : credentials).token;
}

/** Every item of a paged list. */
export async function requestAll(path, { params, ...options } = {}) {
  const items = [];
  let cursor;
  do {
    const page = await request(path, { ...options, params: { ...params, limit: 500, cursor } });
    items.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor);
  return items;
}
