import path from 'node:path';
import { seedOperator } from '../../../e2e/support/seed';
import { spawnServer } from '../../../e2e/support/serverProcess';
import { phone, wipePhone } from './phone';

export { LOT_CENTRE, seedOperator } from '../../../e2e/support/seed';
export { eventually } from '../../../e2e/support/serverProcess';
export { phone, setAirplaneMode } from './phone';

// App modules are required when needed, not imported, so that these helpers follow a restart.
const appStore = () => require('../../store');

/** Gives a test file the real server, and each of its tests a wiped phone that knows the server's address. */
export function withServer(settings) {
  const server = {};
  beforeAll(async () => Object.assign(server, await spawnServer(path.resolve(__dirname, '../../..'), settings)));
  afterAll(() => server.stop?.());

  beforeEach(async () => {
    wipePhone();
    await appStore().storeReady();
    await require('../../api/serverAddress').setServerAddress(server.url);
  });

  afterEach(async () => {
    await require('@testing-library/react-native/pure').cleanupAsync();
    Object.assign(phone, { diskFull: false, keychainClosed: false, airplaneMode: false, link: null });
    await appStore().store.dispatch(require('../../store/account').signOut());
    appStore().store.dispatch(require('../../store/connection').connectionRestored());
  });
  return server;
}

/** As `withServer`, and each test finds a new operator in what this returns, beside the `server`. */
export function withOperator() {
  const world = { server: withServer() };
  beforeEach(async () => Object.assign(world, await seedOperator(world.server)));
  return world;
}

/** Signs in without any screen, and returns the store. */
export async function signInAs({ email, password }) {
  const { store } = appStore();
  await store.dispatch(require('../../store/account').signIn({ email, password }));
  return store;
}

/** Sends all that waits in the running app's outbox. */
export const flush = () => appStore().store.dispatch(require('../../store/outbox').flushOutbox({ now: true }));

/** Mounts the whole app, signed in as `user` if one is given. Returns the store and Testing Library's tools. */
export async function renderApp(user) {
  if (user) await signInAs(user);
  const library = require('@testing-library/react-native/pure');
  const App = require('../../App').default;
  library.configure({ asyncUtilTimeout: 60_000 });
  await library.renderAsync(require('react').createElement(App));
  // The app changes on its own as replies arrive, and tests wait for what it shows.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  const { screen, fireEvent } = library;
  async function press(name, role = 'button') {
    fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  }
  const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
  return { ...library, store: appStore().store, press, type };
}

/**
 * Kills the app and loads it afresh from the phone's disk, with no screen: the way that the background task starts.
 * Whatever a test imported before is the dead app's, so `require` it again. Returns the new store.
 */
export async function restartApp() {
  await require('@testing-library/react-native/pure').cleanupAsync();
  phone.launch += 1;
  phone.tasks.clear();
  phone.networkListeners.clear();
  jest.resetModules();
  require('../../trackingTask');
  await appStore().storeReady();
  return appStore().store;
}
