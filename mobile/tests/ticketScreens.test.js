import { randomUUID } from 'node:crypto';
import { Linking, Platform } from 'react-native';
import { eventually, phone, renderApp, restartApp, setAirplaneMode, signInAs, withOperator } from './support/app';
import { takeShot } from './support/native/pickers';
import { beginShift, queued, saveTicket, violationsOnServer } from './support/tickets';

const world = withOperator();

async function onPatrol(beforeStart) {
  await beginShift(await signInAs(world.officer), world.lot, beforeStart);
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
  const violations = await violationsOnServer(world.manager);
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
  expect(await violationsOnServer(world.manager)).toEqual([]);

  phone.diskFull = false;
  await app.press('Save ticket');
  await app.screen.findByText('Ticket issued');
  expect(await violationsOnServer(world.manager)).toMatchObject([{ lat: null }]);
});

test('an event that begins while the form is open refuses the ticket by name', async () => {
  const app = await onPatrol();
  await openForm(app);
  await takePhoto(app);
  const [starts_at, ends_at] = [-1, 1].map((hours) => new Date(Date.now() + hours * 3_600_000).toISOString());
  await world.manager.post('/events', { lot_id: world.lot.id, name: 'Harbor Festival', starts_at, ends_at });
  await app.press('Save ticket');
  await app.screen.findAllByText(/Harbor Festival/);
  expect(await violationsOnServer(world.manager)).toEqual([]);
});

test('a ticket that is being saved cannot be discarded, so it keeps its photo', async () => {
  const app = await onPatrol();
  await openForm(app);
  await takePhoto(app);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  phone.link = (_, forward) => held.then(forward);
  await app.press('Save ticket');
  await app.screen.findByRole('button', { name: 'Save ticket', busy: true });
  await app.press('Back');
  expect(app.screen.queryByText('Discard your changes?')).toBeNull();
  release();
  await app.screen.findByText('Ticket issued');
  await eventually(async () => (await violationsOnServer(world.manager))[0].photos.length === 1);
});

test('a photo left behind by a killed app does not join the ticket of another vehicle', async () => {
  const app = await onPatrol();
  phone.camera.pending = { canceled: false, assets: [await takeShot(32, 24)] };
  await openForm(app);
  await eventually(() => !phone.camera.pending && ![...phone.files.keys()].some((uri) => /\.jpe?g$/.test(uri)));
  expect(app.screen.getByText('Photos (0 of 4)')).toBeOnTheScreen();
});

test('Patrol counts the tickets that this shift got on another phone, and its own once', async () => {
  const { officer, lot, type } = world;
  const store = await signInAs(officer);
  await beginShift(store, lot);
  await saveTicket(store, { plate: 'HERE1', type });
  const [{ id: shift_id }] = (await officer.get('/shifts')).items;
  const ticket = { client_uuid: randomUUID(), shift_id, lot_id: lot.id, type_id: type.id };
  await officer.post('/violations', { ...ticket, plate: 'THERE1', state: 'CA' });
  const { screen } = await renderApp();
  expect(await screen.findByLabelText('This shift: 2')).toBeOnTheScreen();
});

test('a history printed offline says that it may be incomplete', async () => {
  const { number } = await world.cite({ plate: 'ABC123' });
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
  expect(await violationsOnServer(world.manager)).toMatchObject([{ plate: 'ABC123', make: 'Volvo' }]);
});
