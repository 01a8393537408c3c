import { actAs } from '../api/client';
import { loadClockOffset } from '../api/clock';
import { forgetCredentials, saveCredentials } from '../api/credentials';
import { loadServerAddress } from '../api/serverAddress';
import { exchange } from '../api/transport';
import { disk } from '../device/disk';
import { api } from './api';
import { isOutboxKey, readEntries } from './outbox/storage';
import { entriesLoaded } from './outbox/slice';
import { saveToDisk, slicesReloaded } from './persistence';
import { selectUser, sessionClosed, sessionOpened, userChanged } from './session';

const SESSION_KEY = 'session';

const open =
  (user) =>
  async (dispatch, _getState, { persistence }) => {
    const [saved, entries] = await Promise.all([persistence.load(user.id), readEntries(user.id)]);
    actAs(user.id);
    dispatch(api.util.resetApiState());
    dispatch(sessionOpened({ user, saved: { ...saved, outbox: { entries } } }));
  };

const close = (notice) => (dispatch) => {
  actAs(null);
  dispatch(sessionClosed(notice));
  dispatch(api.util.resetApiState());
};

const followStoredSession = () => async (dispatch, getState) => {
  const user = (await disk.get(SESSION_KEY))?.user;
  if (!user) return dispatch(close());
  return dispatch(user.id === selectUser(getState())?.id ? userChanged(user) : open(user));
};

/** Opens the app as it was left, from disk alone. */
export const restoreSession = () => async (dispatch) => {
  await Promise.all([loadServerAddress(), loadClockOffset()]);
  await dispatch(followStoredSession());
};

const signInThrough = (path) => (body) => async (dispatch) => {
  const reply = await exchange(path, { body });
  await saveCredentials(reply);
  await disk.set(SESSION_KEY, { version: 1, user: reply.user });
  await dispatch(open(reply.user));
};

export const signIn = signInThrough('/auth/login');
export const acceptInvite = signInThrough('/auth/accept-invite');

export const setUpOperator = (body) => async (dispatch) => {
  await exchange('/operators', { body });
  await dispatch(signIn({ email: body.admin.email, password: body.admin.password }));
};

/** The user's outbox and kept slices stay on disk for their next sign-in. */
export const signOut = (notice) => async (dispatch) => {
  await dispatch(saveToDisk()).catch(() => {});
  dispatch(close(notice));
  await disk.remove([SESSION_KEY]);
  const held = await forgetCredentials();
  // Offline the token cannot be revoked, but no copy of it is left.
  if (held) exchange('/auth/logout', { body: { refresh_token: held.refresh_token } }).catch(() => {});
};

export const rememberUser = (user) => async (dispatch, getState) => {
  const known = selectUser(getState());
  if (known?.id !== user.id || JSON.stringify(known) === JSON.stringify(user)) return;
  dispatch(userChanged(user));
  await disk.set(SESSION_KEY, { version: 1, user });
};

/** Keeps this browser tab in step with what another one wrote. */
export const followOtherTab =
  (key) =>
  async (dispatch, getState, { persistence }) => {
    if (key === SESSION_KEY) return dispatch(followStoredSession());
    const user = selectUser(getState());
    if (!user) return;
    const slice = persistence.sliceAt(user.id, key);
    let reload;
    if (slice) reload = slicesReloaded({ saved: await persistence.load(user.id, [slice]) });
    if (isOutboxKey(user.id, key)) reload = entriesLoaded(await readEntries(user.id));
    if (reload && selectUser(getState())?.id === user.id) dispatch(reload);
  };
