import { AccessibilityInfo } from 'react-native';
import { eventually, phone, withOperator } from './support/app';
import { feed, inMinutes, startPatrol } from './support/patrol';

const world = withOperator();
const DAY = 24 * 60;
beforeEach(() => world.admin.patch('/operator', { late_fee_cents: 2500 }));

test('a blocked plate reads "Do not cite" and cannot be overridden, though it has paid', async () => {
  await world.manager.post('/block-entries', { plate: 'ABC123', state: 'CA', reason: 'Client vehicle' });
  await feed(world, { plate: 'ABC123' });
  const { screen, see, lookUp, issueButton } = await startPatrol(world);
  await lookUp('abc-123');
  await see('Do not cite');
  await see('Block list: Client vehicle');
  await screen.findByLabelText(/^Mobile payment: Active/);
  expect(issueButton()).toBeDisabled();
  expect(screen.queryByRole('button', { name: /override/i })).toBeNull();
});

test('an event that starts after the lookup refuses the ticket by name, and then every plate', async () => {
  const { see, lookUp, saveTicket, store } = await startPatrol(world);
  await lookUp('ANY1');
  await see('No payment found');
  const event = { lot_id: world.lot.id, name: 'Harvest Fair', starts_at: inMinutes(-5), ends_at: inMinutes(60) };
  await world.manager.post('/events', event);
  await saveTicket();
  await see('Do not cite: this lot is hosting Harvest Fair.');
  expect((await world.manager.get('/violations')).items).toEqual([]);
  expect(store.getState().plateResult.server.block).toEqual({ kind: 'event', reason: 'Harvest Fair' });
});

test('the alert gives count and total, with one cue and an announcement, and opens the list', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  await world.cite({ plate: 'OWES2', issued_at: inMinutes(-31 * DAY) });
  const { number } = await world.cite({ plate: 'OWES2', issued_at: inMinutes(-DAY) });
  const { see, lookUp, press } = await startPatrol(world);
  await lookUp('OWES2');
  await see('2 open violations');
  await see('$125.00 due');
  await see('No payment found');
  expect(phone.haptics).toEqual(['warning']);
  const spoken = () => announce.mock.calls.map(([text]) => text).sort();
  await eventually(() => spoken().length >= 2);
  expect(spoken()).toEqual(['2 open violations, $125.00\u00a0due', 'No payment found']);
  await press(/2 open violations/);
  await see(new RegExp(number));
});

test("the operator's count makes a repeat offender, and look-alikes and other states share no debt", async () => {
  await world.admin.patch('/operator', { repeat_offender_count: 2 });
  for (const days of [1, 2]) await world.cite({ plate: 'BOLT9', state: 'NV', issued_at: inMinutes(-days * DAY) });
  const { screen, see, lookUp, nextPlate, press } = await startPatrol(world);
  await lookUp('B0LT9');
  await see('No payment found');
  await screen.findByLabelText('Open violations: None');
  expect(screen.queryByText(/^Same plate/)).toBeNull();
  await nextPlate();
  await lookUp('BOLT9');
  await see('Same plate in NV has 2 open');
  expect(phone.haptics).toEqual([]);
  await press('Look up in NV');
  await see('Repeat offender');
  await see('2 open violations · $100.00 due');
  await nextPlate();
  expect(await screen.findByRole('radio', { name: /California/, checked: true })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Nevada/, checked: false })).toBeOnTheScreen();
});

test('a partner that is too slow reads "Unavailable", and Issue is then enabled', async () => {
  const { screen, see, lookUp, issueButton } = await startPatrol(world);
  const late = () => new Promise((resolve) => setTimeout(resolve, 6000));
  phone.link = ({ path }, forward) => (path === '/partner/check' ? late().then(forward) : forward());
  await lookUp('SLOW1');
  expect(issueButton()).toBeDisabled();
  await screen.findByLabelText('Mobile payment: Unavailable');
  await screen.findByLabelText('Permit: Unavailable');
  await see('Check before citing');
  expect(issueButton()).toBeEnabled();
});

test('a slow reply for the last plate does not land on the next one', async () => {
  await feed(world, { plate: 'PAID1' });
  const { screen, see, lookUp, nextPlate } = await startPatrol(world);
  const held = [];
  phone.link = (_, forward) => new Promise((resolve) => held.push(() => forward().then(resolve)));
  await lookUp('PAID1');
  await eventually(() => held.length >= 3);
  await nextPlate();
  phone.link = null;
  await lookUp('OTHER2');
  await see('No payment found');
  await Promise.all(held.map((release) => release()));
  await eventually(() => [...phone.files.values()].some((bytes) => /PAID1.*active/.test(Buffer.from(bytes))));
  expect(screen.getByLabelText('Mobile payment: None')).toBeOnTheScreen();
});

test('a permit holder is cited only with a reason, which the ticket keeps', async () => {
  await feed(world, { kind: 'permit', plate: 'KEEP77', valid_until: null });
  const { see, lookUp, press, type, saveTicket, issueButton } = await startPatrol(world);
  await lookUp('KEEP77');
  await see('Permit valid');
  await press('Override with a reason');
  await press('Use this reason');
  expect(issueButton()).toBeDisabled();
  await type('Override reason', 'In the fire lane');
  await press('Use this reason');
  await saveTicket();
  const violation = await eventually(async () => (await world.manager.get('/violations')).items[0]);
  expect(violation.override_reason).toBe('In the fire lane');
});

test('a mistyped, misplaced or just-ended payment is pointed out, and Issue stays enabled', async () => {
  await feed(world, { plate: 'KTO4RWM' });
  await feed(world, { plate: 'ZONE77', zone: 'B2' });
  await feed(world, { plate: 'LATE44', valid_until: inMinutes(-4) });
  const { screen, see, lookUp, nextPlate, issueButton } = await startPatrol(world);
  for (const [plate, words] of [
    ['ZONE77', 'Paid in zone B2'],
    ['LATE44', /^Payment ended [45] min ago/],
    ['KT04RWM', 'Possibly paid as KTO4RWM'],
  ]) {
    if (screen.queryByTestId('verdict')) await nextPlate();
    await lookUp(plate);
    await see('Check before citing');
    await see(words);
    expect(issueButton()).toBeEnabled();
  }
  expect(screen.getByLabelText('On record: K T O (differs) 4 R W M')).toBeOnTheScreen();
});

test('Save stops when the driver has paid since the lookup', async () => {
  const { see, lookUp, saveTicket } = await startPatrol(world);
  await lookUp('QUICK1');
  await see('No payment found');
  await feed(world, { plate: 'QUICK1' });
  await saveTicket();
  await see(/^Paid until .* give a reason\.$/);
  expect((await world.manager.get('/violations')).items).toEqual([]);
});

test('Save asks about a payment made for another zone since the lookup', async () => {
  const { see, lookUp, saveTicket } = await startPatrol(world);
  await lookUp('QUICK2');
  await see('No payment found');
  await feed(world, { plate: 'QUICK2', zone: 'B2' });
  await saveTicket();
  await see('Paid in zone B2.');
  expect((await world.manager.get('/violations')).items).toEqual([]);
});

test("a client's plate under the wrong state is pointed out, and Save does not ask about it again", async () => {
  await world.manager.post('/block-entries', { plate: 'CLIENT1', state: 'NV', reason: 'Hotel shuttle' });
  const { see, lookUp, saveTicket, press, nextPlate } = await startPatrol(world);
  await lookUp('CLIENT1');
  await press('Look up in NV');
  await see('Do not cite');
  await nextPlate();
  await lookUp('CLIENT1');
  await see('Check before citing');
  await see('Same plate in NV is on the block list');
  await saveTicket();
  await see('Ticket issued');
});

test("a colleague's recent ticket is shown, and a second one is confirmed and flagged", async () => {
  await world.cite({ plate: 'TWICE3', issued_at: inMinutes(-40) });
  const { see, lookUp, press, saveTicket } = await startPatrol(world);
  await lookUp('TWICE3');
  await see(/^Cited 4[01] min ago by Test Manager$/);
  await saveTicket();
  await press('Issue anyway');
  const path = `/violations?officer_id=${world.officer.id}`;
  const violation = await eventually(async () => (await world.manager.get(path)).items[0]);
  expect(violation.flags).toEqual(['possible_duplicate']);
});
