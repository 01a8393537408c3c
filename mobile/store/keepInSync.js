import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { request } from '../api/client';
import { outboxKinds } from '../areas/stores';
import { rememberUser } from './account';
import { api } from './api';
import { checkConnection, selectIsOffline } from './connection';
import { flushOutbox } from './outbox';
import { nextAttemptAt } from './outbox/plan';
import { selectOutbox } from './outbox/slice';
import { watchState } from './watchState';

const FIRST_PROBE_MS = 1000;
const LONGEST_PROBE_MS = 15_000;

function probeWhileOffline(store) {
  let timer;
  const probeAfter = (delay) => {
    clearTimeout(timer);
    if (!selectIsOffline(store.getState())) return;
    timer = setTimeout(() => {
      store.dispatch(checkConnection());
      probeAfter(Math.min(delay * 2, LONGEST_PROBE_MS));
    }, delay);
  };
  probeAfter(FIRST_PROBE_MS);
  const stop = watchState(store, selectIsOffline, () => probeAfter(FIRST_PROBE_MS));
  // The phone's own report is only a reason to ask: a signal may carry no data, and the server may be local.
  const network = addNetworkStateListener(() => store.dispatch(checkConnection()));
  return () => {
    stop();
    network.remove();
    clearTimeout(timer);
  };
}

function sendWhenDue(store) {
  let timer;
  const schedule = () => {
    clearTimeout(timer);
    const outbox = selectOutbox(store.getState());
    if (outbox.sending.length > 0 || selectIsOffline(store.getState())) return;
    const dueAt = nextAttemptAt(outbox, outboxKinds);
    if (dueAt !== null) timer = setTimeout(() => store.dispatch(flushOutbox()), Math.max(0, dueAt - Date.now()) + 20);
  };
  schedule();
  const stop = watchState(store, selectOutbox, schedule);
  return () => {
    stop();
    clearTimeout(timer);
  };
}

function catchUpOnReturn(store) {
  const { onFocus, onOnline } = api.internalActions;
  const refreshUser = () =>
    request('/me').then(
      (user) => store.dispatch(rememberUser(user)),
      () => {},
    );
  const catchUp = (refetch) => {
    store.dispatch(flushOutbox({ now: true }));
    store.dispatch(refetch());
  };
  refreshUser();
  const stop = watchState(store, selectIsOffline, (offline) => offline || catchUp(onOnline));
  const appState = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    refreshUser();
    catchUp(onFocus);
  });
  return () => {
    stop();
    appState.remove();
  };
}

/** What runs while someone is signed in and the app is open. Each returns the function that stops it. */
export const syncEffects = [probeWhileOffline, sendWhenDue, catchUpOnReturn];
