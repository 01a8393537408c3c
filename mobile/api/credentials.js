import { secureStorage } from '../device/secureStorage';
import { createSignal } from '../utils/createSignal';
import { RequestError, signedOut } from './RequestError';
import { exchange } from './transport';

const KEY = 'lotwarden.credentials';

/** Emits the id of a user whose sign-in the server no longer accepts. */
export const credentialsLost = createSignal();
/** Emits the user's current record after each refresh, since a role may have changed. */
export const userRefreshed = createSignal();

let current = null;
let refreshing = null;

async function readStored() {
  try {
    return await secureStorage.get(KEY);
  } catch {
    // The keychain is closed until the first unlock after a restart. That is no sign-out.
    throw new RequestError({ status: 0, code: 'locked', message: 'Unlock the phone and try again.' });
  }
}

function lose(userId) {
  credentialsLost.emit(userId);
  return signedOut();
}

export async function saveCredentials({ token, refresh_token, user }) {
  current = { token, refresh_token, user_id: user.id };
  await secureStorage.set(KEY, current);
}

/** Returns what was held, so that the server can be told to revoke it. */
export async function forgetCredentials() {
  const held = current ?? (await readStored());
  current = null;
  await secureStorage.remove(KEY);
  return held;
}

export async function credentialsOf(userId) {
  if (current?.user_id !== userId) current = await readStored();
  if (current?.user_id !== userId) throw lose(userId);
  return current;
}

async function refresh(stale) {
  const stored = await readStored();
  if (current?.user_id !== stale.user_id) throw signedOut();
  // Another call, or another browser tab, may have refreshed meanwhile.
  if (stored?.user_id === stale.user_id && stored.token !== stale.token) return (current = stored);

  let reply;
  try {
    reply = await exchange('/auth/refresh', { body: { refresh_token: stale.refresh_token } });
  } catch (error) {
    const stillHeld = current?.refresh_token === stale.refresh_token;
    if (error.status === 401 || error.refused) throw stillHeld ? lose(stale.user_id) : signedOut();
    throw error;
  }
  if (current?.user_id !== stale.user_id) throw signedOut();
  await saveCredentials(reply);
  userRefreshed.emit(reply.user);
  return current;
}

/** Trades a token that the server turned down for a new one. Calls that fail together share one refresh. */
export function refreshCredentials(stale) {
  refreshing ??= refresh(stale).finally(() => (refreshing = null));
  return refreshing;
}
