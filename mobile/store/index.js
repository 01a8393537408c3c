import { credentialsLost, userRefreshed } from '../api/credentials';
import { linkOutcomes } from '../api/transport';
import { outboxKinds, persist, reducers } from '../areas/stores';
import { disk } from '../device/disk';
import { followOtherTab, rememberUser, restoreSession, signOut } from './account';
import { noteLinkOutcome } from './connection';
import { createAppStore } from './createAppStore';
import { selectUser } from './session';

export const store = createAppStore({ reducers, persist, outboxKinds });

linkOutcomes.listen((outcome) => store.dispatch(noteLinkOutcome(outcome)));
userRefreshed.listen((user) => store.dispatch(rememberUser(user)));
disk.watch((key) => store.dispatch(followOtherTab(key)));
credentialsLost.listen((userId) => {
  if (selectUser(store.getState())?.id !== userId) return;
  store.dispatch(signOut('Your sign-in has ended. Sign in again: anything not yet sent is kept.'));
});

let restoring = null;

/** Resolves once the store holds what was on disk. The app and the background task both begin here. */
export function storeReady() {
  restoring ??= store.dispatch(restoreSession()).catch((error) => {
    restoring = null;
    throw error;
  });
  return restoring;
}
