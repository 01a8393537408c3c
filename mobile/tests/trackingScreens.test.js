import { eventually, phone, renderApp, restartApp, seedOperator, setAirplaneMode, withServer } from './support/app';
import { deliverLocations } from './support/native/location';
import { fixAt, onShift, walk } from './support/tracking';

const server = withServer();
const isTracking = () => phone.location.updates.size > 0;

async function startShift(location) {
  const { officer, manager } = await seedOperator(server);
  await restartApp();
  Object.assign(phone.location, location);
  const app = await renderApp(officer);
  await app.screen.findByText('Off shift · not tracking');
  await app.press(/Start shift/);
  const managerSees = (tracking) => eventually(async () => (await manager.get('/live')).items[0].tracking === tracking);
  return { ...app, managerSees };
}

test('Start asks for the foreground and then the background, and says when tracking is on', async () => {
  const { screen, managerSees } = await startShift({ foreground: 'undetermined', background: 'undetermined' });
  await screen.findByText('Tracking is on · no GPS fix');
  expect(phone.location.asked).toEqual(['foreground', 'background']);
  await managerSees(true);
  await deliverLocations([fixAt(Date.now() + 2000, 0)]);
  await screen.findByText('Tracking is on');
});

test.each([
  ['approximate', { precise: false }, /Turn on precise location/, false],
  ['foreground-only', { background: 'denied' }, /stops if the app closes/, true],
  ['switched-off', { servicesEnabled: false }, /Switch on Location/, false],
])('with %s location the shift starts, under a true banner', async (_, location, words, tracking) => {
  const { screen, managerSees } = await startShift(location);
  await screen.findByText(words);
  await screen.findByRole('button', { name: 'Settings' });
  await managerSees(tracking);
  expect(isTracking()).toBe(tracking);
});

test('a refusal leaves the shift untracked, and the manager follows a change of mind', async () => {
  const { screen, managerSees } = await startShift({ foreground: 'undetermined', answers: { foreground: 'denied' } });
  await screen.findByText(/Allow Lotwarden to use your location/);
  await managerSees(false);
  phone.location.foreground = 'granted';
  await managerSees(true);
  expect(isTracking()).toBe(true);
});

test('a start that the system turns down is shown and can be tried again', async () => {
  const { screen, press, managerSees } = await startShift({ refusesToStart: true });
  await screen.findByText('The phone would not start it.');
  await managerSees(false);
  const retried = press('Try again');
  phone.location.refusesToStart = false;
  await retried;
  await managerSees(true);
});

test('a second device joins the open shift, and records only when asked to', async () => {
  const { officer, lot } = await seedOperator(server);
  await officer.post('/shifts', { lot_id: lot.id, tracking: true });
  await restartApp();
  const { screen, press } = await renderApp(officer);
  await screen.findByText('Not tracking here');
  expect(isTracking()).toBe(false);
  await press('Track here');
  await eventually(isTracking);
});

test('a reopened app resumes tracking, and ends the shift with a summary, all with no signal', async () => {
  const { start, route } = await onShift(server);
  await require('../store').store.dispatch(require('../store/reference/refresh').refreshReference());
  setAirplaneMode(true);
  await deliverLocations(walk(start, 21));
  phone.location.updates.clear();
  await restartApp();
  const { screen, press } = await renderApp();
  await eventually(isTracking);

  await press(/End shift$/);
  await press('End shift now');
  await screen.findByText('Not all sent yet');
  expect(isTracking()).toBe(false);
  setAirplaneMode(false);
  await screen.findByText(/All sent/);
  await eventually(async () => (await route()).pings.length === 21);
});
