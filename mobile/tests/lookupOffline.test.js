import { eventually, phone, restartApp, seedOperator, setAirplaneMode, signInAs, withOperator } from './support/app';
import { feed, inMinutes, startPatrol } from './support/patrol';

const world = withOperator();
const DAY = 24 * 60;
const OFFLINE = 'Offline – partner status unknown';
beforeEach(() => world.admin.patch('/operator', { late_fee_cents: 2500 }));

test('offline, a never-seen plate raises the alert, and its lookup is logged once the link is back', async () => {
  await world.cite({ plate: 'NEVER1', issued_at: inMinutes(-31 * DAY) });
  const { screen, see, lookUp, issueButton } = await startPatrol(world);
  setAirplaneMode(true);
  await lookUp('NEVER1');
  await see('1 open violation');
  await see('$75.00 due');
  await see(OFFLINE);
  await see(/^Blocks and violations were updated/);
  expect(issueButton()).toBeEnabled();

  setAirplaneMode(false);
  await see('No payment found');
  expect(screen.queryByText(OFFLINE)).toBeNull();
  expect(phone.haptics).toEqual(['warning']);
  const [shift] = (await world.officer.get('/shifts')).items;
  await eventually(async () => (await world.officer.get(`/shifts/${shift.id}/route`)).figures.lookups === 1);
});

test('blocks, payments, voids and events reach the phone', async () => {
  const block = (plate) => world.manager.post('/block-entries', { plate, state: 'CA', reason: 'Client' });
  const lifted = await block('OWES3');
  const owed = [];
  for (const days of [1, 2, 3]) owed.push(await world.cite({ plate: 'OWES4', issued_at: inMinutes(-days * DAY) }));
  const { screen, see, lookUp, nextPlate, sync } = await startPatrol(world);
  await block('NEW55');
  await world.manager.delete(`/block-entries/${lifted.id}`);
  await world.manager.post(`/violations/${owed[0].id}/cash-payment`, {});
  await world.manager.post(`/violations/${owed[1].id}/void`, { reason: 'Wrong lot' });
  await sync();
  setAirplaneMode(true);

  await lookUp('NEW55');
  await see('Do not cite');
  await nextPlate();
  await lookUp('OWES3');
  await screen.findByLabelText('Block list: Not blocked');
  await nextPlate();
  await lookUp('OWES4');
  await screen.findByLabelText('Open violations: 1, owing $50.00');
  await nextPlate();

  setAirplaneMode(false);
  const event = { lot_id: world.lot.id, name: 'Harvest Fair', starts_at: inMinutes(-5), ends_at: inMinutes(60) };
  await world.manager.post('/events', event);
  await sync();
  setAirplaneMode(true);
  await lookUp('ANY1');
  await see('Event: Harvest Fair');
});

test("the phone's own ticket counts once: unsent, sent, and indexed", async () => {
  const { screen, see, lookUp, nextPlate, press, saveTicket, sync } = await startPatrol(world);
  setAirplaneMode(true);
  await lookUp('MINE1');
  await saveTicket();
  await screen.findAllByText(/^T-/);
  await press('Next plate');

  async function expectOne() {
    await lookUp('MINE1');
    await see('Check before citing');
    await see(/^Cited .* by you$/);
    expect(screen.getByLabelText('Open violations: 1, owing $50.00')).toBeOnTheScreen();
    await nextPlate();
  }
  await expectOne();
  setAirplaneMode(false);
  await eventually(async () => (await world.manager.get('/violations')).items.length === 1);
  await expectOne();
  await sync();
  setAirplaneMode(true);
  await expectOne();
});

test('a permit seen earlier is a hint offline, and not the answer', async () => {
  await feed(world, { kind: 'permit', plate: 'KEEP77', valid_until: inMinutes(20 * DAY) });
  const { see, lookUp, nextPlate, press, issueButton } = await startPatrol(world);
  await lookUp('KEEP77');
  await see('Permit valid');
  await nextPlate();
  setAirplaneMode(true);
  await press(/^CA KEEP77/);
  await see(/^Had a permit when checked/);
  await see('Check before citing');
  expect(issueButton()).toBeEnabled();
});

test("the index outlasts a restart, stays out of AsyncStorage, and is never another operator's", async () => {
  await world.cite({ plate: 'SECRET1', issued_at: inMinutes(-DAY) });
  const other = await seedOperator(world.server);
  await (await signInAs(world.officer)).dispatch(require('../store/plates').syncPlates());
  expect(JSON.stringify([...phone.storage.values()])).not.toContain('SECRET1');

  setAirplaneMode(true);
  const store = await restartApp();
  const { readOpenViolations } = require('../store/lookups/openViolations');
  const owed = () => store.dispatch(readOpenViolations({ plate: 'SECRET1', state: 'CA' }));
  expect(await owed()).toMatchObject([{ amount_due_cents: 5000 }]);

  setAirplaneMode(false);
  await store.dispatch(require('../store/account').signOut());
  await signInAs(other.officer);
  expect(await owed()).toEqual([]);
  expect([...phone.files.keys()].filter((uri) => uri.includes(world.operator.id))).toEqual([]);
});
