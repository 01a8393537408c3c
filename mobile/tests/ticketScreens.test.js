import { Linking, Platform } from 'react-native';
import {
  eventually,
  phone,
  renderApp,
  restartApp,
  seedOperator,
  setAirplaneMode,
  signInAs,
  withServer,
} from './support/app';
import { beginShift, queued, violationsOnServer } from './support/tickets';

const server = withServer();
let officer, manager, lot, cite;
beforeEach(async () => ({ officer, manager, lot, cite } = await seedOperator(server)));

async function onPatrol(beforeStart) {
  await beginShift(await signInAs(officer), lot, beforeStart);
  return renderApp();
}

async function lookUp({ type, press }, plate) {
  await type('Plate', plate);
  await press('Look up');
}

async function openForm(app, plate = 'ABC123') {
  await lookUp(app, plate);
  await app.press(/^Issue violation/i);
  await app.screen.findByText('Save ticket');
}

async function takePhoto({ press, screen }) {
  await press('Take photo');
  await screen.findByLabelText('Open photo 1');
}

test('a ticket issued in airplane mode prints at once, then syncs once under a permanent number', async () => {
  const app = await onPatrol(() => setAirplaneMode(true));
  await openForm(app);
  await takePhoto(app);
  await app.type('Notes (internal)', 'Driver was rude');
  const save = await app.screen.findByRole('button', { name: 'Save ticket', disabled: false });
  app.fireEvent.press(save);
  app.fireEvent.press(save);
  await app.press('Print');
  const paper = await eventually(() => phone.printed[0]);
  expect(paper).toMatch(/T(-\w{4}){3}/);
  expect(paper).not.toContain('Driver was rude');

  setAirplaneMode(false);
  await eventually(() => queued(app.store).length === 0);
  const violations = await violationsOnServer(manager);
  expect(violations).toMatchObject([{ number: expect.stringMatching(/^V-/), lat: 37.7749, photos: [{}] }]);
  await app.screen.findAllByText(violations[0].number);
  await app.press('Share PDF');
  expect(await eventually(() => phone.shared[0])).toMatchObject({ name: `Ticket ${violations[0].number}.pdf` });
});

test('Save needs a photo and room on the disk, but no GPS fix', async () => {
  Object.assign(phone.camera, { granted: false });
  phone.location.position = null;
  const app = await onPatrol();
  await openForm(app);
  await app.press('Take photo');
  await app.press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await app.press('Save ticket');
  await app.screen.findByText('Take at least one photo.');

  phone.camera.granted = true;
  await takePhoto(app);
  phone.diskFull = true;
  await app.press('Save ticket');
  await app.screen.findByText(/storage is full/);
  expect(await violationsOnServer(manager)).toEqual([]);

  phone.diskFull = false;
  await app.press('Save ticket');
  await app.screen.findByText('Ticket issued');
  expect(await violationsOnServer(manager)).toMatchObject([{ lat: null }]);
});

test('an event that begins while the form is open refuses the ticket by name', async () => {
  const app = await onPatrol();
  await openForm(app);
  await takePhoto(app);
  const [starts_at, ends_at] = [-1, 1].map((hours) => new Date(Date.now() + hours * 3_600_000).toISOString());
  await manager.post('/events', { lot_id: lot.id, name: 'Harbor Festival', starts_at, ends_at });
  await app.press('Save ticket');
  await app.screen.findAllByText(/Harbor Festival/);
  expect(await violationsOnServer(manager)).toEqual([]);
});

test('a history printed offline says that it may be incomplete', async () => {
  const { number } = await cite({ plate: 'ABC123' });
  const app = await onPatrol(() => setAirplaneMode(true));
  await lookUp(app, 'ABC123');
  await app.press(/history/i);
  await app.press('Print history');
  expect(await eventually(() => phone.printed[0])).toMatch(new RegExp(`may be incomplete.*${number}`, 's'));
});

test(`the draft comes back after ${Platform.OS} kills the app behind the camera`, async () => {
  const app = await onPatrol();
  await openForm(app);
  await app.type('Make', 'Volvo');
  phone.camera.killsApp = true;
  await app.press('Take photo');
  await eventually(() => phone.camera.pending);

  await restartApp();
  const { screen, press } = await renderApp();
  await screen.findByLabelText('Open photo 1');
  await press('Save ticket');
  await screen.findByText('Ticket issued');
  expect(await violationsOnServer(manager)).toMatchObject([{ plate: 'ABC123', make: 'Volvo' }]);
});
