import { eventually, phone, renderApp, restartApp, setAirplaneMode, signInAs, withOperator } from './support/app';
import { never } from './support/phone';

const world = withOperator();

const request = (...args) => require('../api/client').request(...args);
const tokenExpired = () => Response.json({ error: { code: 'unauthorized', message: 'Sign in.' } }, { status: 401 });

test('signs in at a pasted address, keeps the token in the keychain only, and reopens without a network', async () => {
  const { screen, type, press } = await renderApp();
  await type('Server address', ` ${world.server.url}/app/invite?token=abc `);
  await type('Email', world.officer.email.toUpperCase());
  await type('Password', 'not the password');
  await press('Sign in');
  await eventually(() => screen.getByRole('button', { name: 'Sign in', busy: false }) && phone.requests.length > 0);
  expect(phone.keychain.size).toBe(0);

  await type('Password', world.officer.password);
  await press('Sign in');
  await screen.findByText('North Lot');
  const { token, refresh_token } = JSON.parse([...phone.keychain.values()][0].value);
  expect([...phone.storage.values()].filter((row) => row.includes(token) || row.includes(refresh_token))).toEqual([]);

  setAirplaneMode(true);
  await restartApp();
  const reopened = await renderApp();
  await reopened.screen.findByText('North Lot');
  await reopened.screen.findByText('Can’t reach the server');
});

test('calls that meet an expired token share one refresh, and a lost refresh reply signs nobody out', async () => {
  const store = await signInAs(world.officer);
  let refreshes = 0;
  phone.link = async ({ path }, forward) => {
    if (path !== '/auth/refresh') return refreshes < 2 ? tokenExpired() : forward();
    const reply = await forward();
    if (++refreshes === 1) throw new TypeError('Network request failed');
    return reply;
  };
  await expect(request('/lots')).rejects.toMatchObject({ offline: true });
  expect(store.getState().session.user.id).toBe(world.officer.id);

  const lists = await Promise.all([request('/lots'), request('/lots'), request('/lots')]);
  expect(lists.map(({ items }) => items.length)).toEqual([1, 1, 1]);
  expect(refreshes).toBe(2);
});

test('a 401 that a refresh cannot mend returns to Sign in', async () => {
  const { screen } = await renderApp(world.officer);
  await screen.findByText('North Lot');
  await world.admin.patch(`/users/${world.officer.id}`, { active: false });
  await expect(request('/lots')).rejects.toMatchObject({ status: 401 });
  await screen.findByText(/Your sign-in has ended/);
});

test('signing out can end the shift, and sends that before it leaves', async () => {
  const { screen, press, fireEvent } = await renderApp(world.officer);
  await press('Start shift');
  await screen.findByLabelText('Plate');
  await press(/More/, 'tab');
  await press('Sign out');
  fireEvent(await screen.findByLabelText('End my shift too'), 'valueChange', true);
  await screen.findByText('It ends now.');
  await press('Yes, sign out');
  await screen.findByLabelText('Password');
  await eventually(async () => (await world.manager.get('/shifts')).items[0].end_reason === 'officer');
});

test('a Wi-Fi sign-in page and a dead link both count as offline', async () => {
  const store = await signInAs(world.officer);
  phone.link = async () => new Response('<html>Accept our terms</html>', { status: 401 });
  await expect(request('/lots')).rejects.toMatchObject({ offline: true });
  expect(store.getState()).toMatchObject({
    connection: { offline: true },
    session: { user: { id: world.officer.id } },
  });

  phone.link = null;
  await request('/lots');
  expect(store.getState().connection.offline).toBe(false);

  phone.link = never;
  await expect(request('/lots', { timeout: 50 })).rejects.toMatchObject({ code: 'timeout' });
  await eventually(() => store.getState().connection.offline);
});

test('a closed keychain is no sign-out, and a locked phone can still send', async () => {
  await signInAs(world.officer);
  phone.keychainClosed = true;
  const store = await restartApp();
  await expect(request('/lots')).rejects.toMatchObject({ code: 'locked' });
  expect(store.getState().session.user.id).toBe(world.officer.id);

  Object.assign(phone, { keychainClosed: false, locked: true });
  expect((await request('/lots')).items).toHaveLength(1);
});

test('a value too large for an Android row is kept, replaced and removed whole', async () => {
  const { disk } = require('../device/disk');
  const large = 'x'.repeat(7_000_000);
  await disk.set('large', large);
  phone.diskFull = true;
  await expect(disk.set('large', `${large}y`)).rejects.toThrow(/full/);
  expect((await disk.get('large')).length).toBe(large.length);
  await disk.remove(['large']);
  expect(phone.files.size).toBe(0);
});
