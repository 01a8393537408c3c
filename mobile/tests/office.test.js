import { eventually, LOT_CENTRE, phone, renderApp, seedOperator, withServer } from './support/app';

const server = withServer();

async function openAsAdmin(title) {
  const seed = await seedOperator(server);
  const app = await renderApp(seed.admin);
  await app.press('More', 'tab');
  await app.press(title);
  return { ...seed, ...app };
}

test('a violation is exported, opened and voided', async () => {
  const { manager, cite } = await seedOperator(server);
  const { number } = await cite({ plate: 'WRONG1', ...LOT_CENTRE });
  const { screen, press, type } = await renderApp(manager);
  await press('Violations', 'tab');
  await press('Export CSV');
  // A browser shows text that stands outside a Text, where a phone reports an error.
  const holdsBareText = (node) => node.type === 'View' && node.children.some((child) => typeof child === 'string');
  expect(screen.UNSAFE_root.findAll(holdsBareText).length).toBe(0);
  await eventually(() => phone.shared[0].text.includes(number));

  await press(/WRONG1/);
  await press('Void');
  await type('Reason', 'Wrong car');
  await press('Void this violation');
  expect(await screen.findByText(/Wrong car/)).toBeOnTheScreen();
});

test('a block list is imported from a file on the phone', async () => {
  const { screen, press } = await openAsAdmin('Block list');
  phone.pickedFile = { name: 'list.csv', mimeType: 'text/csv', bytes: Buffer.from('Plate;State;Reason\nA1;CA;Café') };
  await press('Import');
  await press('Choose a CSV file');
  await press('Done');
  expect(await screen.findByText('Café')).toBeOnTheScreen();
});

test('an event without times says what is missing', async () => {
  const { screen, press } = await openAsAdmin('Events');
  await press('Add event');
  await press('Save event');
  expect(await screen.findAllByText('Choose a date and time.')).toHaveLength(2);
});

test('a permit is added', async () => {
  const { screen, press, type } = await openAsAdmin('Permits');
  await press('Add permit');
  await type('Plate', 'month 1');
  await press('Save permit');
  expect(await screen.findByText(/^MONTH1/)).toBeOnTheScreen();
});

test('a lot is added from typed corners', async () => {
  const { screen, press, type } = await openAsAdmin('Lots & rules');
  await press('Add lot');
  await type('Name', 'South Lot');
  await press('Type or paste');
  await type('Corners or GeoJSON', '37.770, -122.420\n37.770, -122.419\n37.771, -122.419');
  await press('Use this boundary');
  await press('Save lot');
  expect(await screen.findByText('South Lot')).toBeOnTheScreen();
});

test('an invitation’s link is copied', async () => {
  const { press, type, operator } = await openAsAdmin('Team');
  await press('Invite');
  await type('Full name', 'Second Officer');
  await type('Email', `second@${operator.portal_slug}.test`);
  await press('Send invitation');
  await press('Copy link');
  expect(await eventually(() => phone.clipboard)).toContain('/app/invite?token=');
});

test('a setting is saved', async () => {
  const { screen, press, type, admin } = await openAsAdmin('Settings');
  await type('Late fee ($)', '12.50');
  await press('Save settings');
  await screen.findByText('Settings saved');
  expect((await admin.get('/operator')).late_fee_cents).toBe(1250);
});
