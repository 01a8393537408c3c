import { eventually, phone, restartApp, setAirplaneMode, signInAs, withServer, flush } from './support/app';
import { deliverLocationError, deliverLocations } from './support/native/location';
import { appState, fixAt, MINUTE, onShift, run, walk } from './support/tracking';

// No test here mounts React: the task runs as it does when the system wakes the app for it.
const server = withServer();
afterEach(() => jest.restoreAllMocks());

const isTracking = () => phone.location.updates.size > 0;
const oneByOne = async (fixes) => {
  for (const fix of fixes) await deliverLocations([fix]);
};
const secondsOf = ({ pings }, start) => pings.map((ping) => Math.round((Date.parse(ping.recorded_at) - start) / 1000));

function shiftPhoneClock(ms) {
  const trueNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => trueNow() + ms);
}

test('pings every 30 s or 25 m, and drops rough, (0, 0), early and future fixes', async () => {
  const { start, route } = await onShift(server);
  expect([...phone.location.updates.values()]).toMatchObject([
    { distanceInterval: 0, pausesUpdatesAutomatically: false, foregroundService: {} },
  ]);
  await oneByOne([
    fixAt(start - 5000, 500),
    fixAt(Date.now() + 90 * MINUTE, 500),
    ...Array.from({ length: 13 }, (_, n) => fixAt(start + n * 5000, 0)),
    fixAt(start + 65_000, 24),
    fixAt(start + 70_000, 26),
    fixAt(start + 75_000, 300, 0, 101),
    { coords: { latitude: 0, longitude: 0, accuracy: 5 }, timestamp: start + 80_000 },
    { ...fixAt(start + 100_000, 26), mocked: true },
  ]);
  await flush();
  const stored = await route();
  expect(secondsOf(stored, start)).toEqual([0, 30, 60, 70, 100]);
  expect(stored.figures.mocked_pings).toBe(1);
});

test('a killed app carries on from disk, and sends the newest position first', async () => {
  const { start, route } = await onShift(server);
  const fixes = walk(start, 60);
  setAirplaneMode(true);
  await oneByOne(fixes.slice(0, 30));
  await restartApp();
  await oneByOne([fixAt(fixes[29].timestamp + 1000, 29 * 30), ...fixes.slice(30, 59)]);
  setAirplaneMode(false);
  phone.requests.length = 0;
  await deliverLocations([fixes[59]]);
  await flush();

  const first = JSON.parse(phone.requests.find(({ path }) => path.endsWith('/pings')).body);
  expect(secondsOf(first, start)).toEqual([59 * 30]);
  expect(secondsOf(await route(), start)).toEqual(fixes.map((_, n) => n * 30));
});

test('neither a failed upload, a lost reply nor an upload in flight loses a ping', async () => {
  const { start, route } = await onShift(server);
  const fixes = walk(start, 6);
  phone.link = async () => new Response('{"error":{"code":"internal","message":"Try again."}}', { status: 500 });
  await oneByOne(fixes.slice(0, 2));
  phone.link = (_, forward) => forward().then(() => Promise.reject(new Error('The reply was lost')));
  await deliverLocations([fixes[2]]);

  let release;
  const held = new Promise((resolve) => (release = resolve));
  phone.link = (_, forward) => held.then(forward);
  const inFlight = flush();
  await eventually(() => appState().outbox.sending.length > 0);
  const arrivals = fixes.slice(3).map((fix) => deliverLocations([fix]));
  await eventually(() => Date.parse(appState().tracking.sampler.last.recorded_at) === fixes[5].timestamp);
  release();
  await Promise.all([inFlight, ...arrivals]);
  await flush();
  expect((await route()).pings).toHaveLength(6);
  expect(appState().outbox.entries).toEqual([]);
});

test('a closed keychain and a token that is no longer good cost no ping and no sign-in', async () => {
  const { start, route } = await onShift(server);
  const [first, second] = walk(start, 2);
  for (const item of phone.keychain.values())
    item.value = JSON.stringify({ ...JSON.parse(item.value), token: 'expired' });
  phone.keychainClosed = true;
  await restartApp();
  await deliverLocations([first]);
  expect([isTracking(), (await route()).pings]).toEqual([true, []]);

  Object.assign(phone, { keychainClosed: false, locked: true });
  await deliverLocations([second]);
  await flush();
  expect(phone.requests.map(({ path }) => path)).toContain('/auth/refresh');
  expect((await route()).pings).toHaveLength(2);
});

test('12 hours with no signal fit in storage, at a flat cost for each ping, and all arrive', async () => {
  const { start, route } = await onShift(server, 719 * MINUTE);
  setAirplaneMode(true);
  const writes = jest.spyOn(phone.storage, 'set');
  // Laps of a 60 m circle at a brisk walk, with a fix every 4 s, delivered 20 s at a time.
  const lap = (seconds) => fixAt(start + seconds * 1000, 60 * Math.cos(seconds / 42), 60 * Math.sin(seconds / 42));
  const writtenByHour = [];
  for (let hour = 0; hour < 12; hour++) {
    for (let second = hour * 3600; second < Math.min((hour + 1) * 3600, 718 * 60); second += 20) {
      await deliverLocations([0, 4, 8, 12, 16].map((step) => lap(second + step)));
    }
    writtenByHour.push(writes.mock.calls.reduce((sum, [, row]) => sum + row.length, 0));
    writes.mockClear();
  }
  expect(writtenByHour[10]).toBeLessThan(writtenByHour[1] * 1.25);
  expect([...phone.storage.values()].join('').length).toBeLessThan(1_000_000);
  expect(appState().outbox.entries.length).toBeLessThan(60);

  setAirplaneMode(false);
  await flush();
  expect((await route()).pings).toHaveLength(718 * 3);
});

test('a late backlog lands on its own shift, although the next began and ended offline', async () => {
  const { start, route, lot } = await onShift(server);
  setAirplaneMode(true);
  await oneByOne(walk(start, 5));
  await run('endShift');
  expect(isTracking()).toBe(false);
  await run('startShift', lot);
  const next = appState().shifts.recent[0];
  await deliverLocations([fixAt(start + 10 * MINUTE, 900), fixAt(Date.parse(next.started_at), 10)]);
  await run('endShift');
  await restartApp();
  setAirplaneMode(false);
  await flush();

  const routes = [await route(), await route(next.id)];
  expect(routes.map(({ pings, shift }) => [pings.length, shift.end_reason])).toEqual([
    [5, 'officer'],
    [1, 'officer'],
  ]);
});

test('the figures worked out offline are the ones that the manager later sees', async () => {
  const { start, route, shift } = await onShift(server);
  const fixes = walk(start, 40);
  await oneByOne(fixes.slice(0, 10));
  await run('fetchOwnRoute', shift.id);
  await oneByOne(fixes.slice(10, 20));
  setAirplaneMode(true);
  await oneByOne(fixes.slice(20));
  await run('endShift');
  await restartApp();
  const { figures } = await run('workOutRoute', shift.id);
  setAirplaneMode(false);
  await flush();
  expect(figures.distance_m).toBeGreaterThan(1100);
  expect(figures).toEqual((await route()).figures);
});

test.each([
  ['three hours slow', -180 * MINUTE, true],
  ['13 hours fast', 780 * MINUTE, true],
  ['three hours slow, with fixes in satellite time', -180 * MINUTE, false],
])('a phone clock set %s during the shift loses nothing', async (_, error, byPhoneClock) => {
  const { marker } = await onShift(server);
  shiftPhoneClock(error);
  const fix = (x) => fixAt(Date.now() - (byPhoneClock ? 0 : error), x);
  await deliverLocations([fix(0)]);
  await deliverLocations([fix(30)]);
  await flush();
  expect([isTracking(), (await marker()).freshness]).toEqual([true, 'green']);
});

test.each([
  ['a manager ends the shift', ({ manager, shift }) => manager.post(`/shifts/${shift.id}/end`, {})],
  ['another phone starts one', ({ officer, lot }) => officer.post('/shifts', { lot_id: lot.id, tracking: true })],
  ['the officer is deactivated', ({ admin, officer }) => admin.patch(`/users/${officer.id}`, { active: false })],
  [
    '12 hours pass with no signal',
    () => {
      setAirplaneMode(true);
      shiftPhoneClock(661 * MINUTE);
    },
  ],
])('the task stops itself when %s', async (_, happen) => {
  const patrol = await onShift(server);
  await happen(patrol);
  await restartApp();
  await deliverLocations([fixAt(Date.now(), 0)]);
  await deliverLocations([fixAt(Date.now(), 0)]);
  expect(isTracking()).toBe(false);
});

test('after a sign-out nothing is recorded, and what waited is sent at the next sign-in', async () => {
  const { start, route, officer } = await onShift(server);
  const [first, second] = walk(start, 2);
  setAirplaneMode(true);
  await deliverLocations([first]);
  await require('../store').store.dispatch(require('../store/account').signOut());
  await deliverLocations([second]);
  expect(isTracking()).toBe(false);
  setAirplaneMode(false);
  await signInAs(officer);
  await flush();
  expect((await route()).pings).toHaveLength(1);
});

test('a permission revoked in the background reaches the manager', async () => {
  const { marker } = await onShift(server);
  phone.location.foreground = 'denied';
  await deliverLocationError();
  await flush();
  expect([isTracking(), (await marker()).tracking]).toEqual([false, false]);
});

test('a full disk is reported, and the next fix takes the place of the ping that could not be kept', async () => {
  const { start, route } = await onShift(server);
  phone.diskFull = true;
  await deliverLocations([fixAt(start, 0)]);
  expect(appState().tracking.disk_full).toBe(true);
  phone.diskFull = false;
  await deliverLocations([fixAt(start + 2000, 0)]);
  await flush();
  expect([appState().tracking.disk_full, secondsOf(await route(), start)]).toEqual([false, [2]]);
});
