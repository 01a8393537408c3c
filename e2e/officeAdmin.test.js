import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  apiClient,
  button,
  checkScreen,
  chooseFile,
  field,
  LOT_CENTRE,
  PASSWORD,
  photoFile,
  see,
  seedOperator,
  SETUP_TOKEN,
  startSite,
} from './support/index.js';

const site = await startSite();
after(() => site.stop());
const anyone = apiClient(site.url);
const { admin, officer, lot, cite } = await seedOperator(site);

const acceptLink = (link, password) =>
  anyone.post('/auth/accept-invite', { invite_token: new URL(link).searchParams.get('token'), password });

test('a new admin is led to a lot, a type and an officer, who can then start a shift', async () => {
  const account = { email: 'admin@first-run.test', full_name: 'First Admin', password: PASSWORD };
  const details = { name: 'First Parking', portal_slug: 'first-run', timezone: 'America/Chicago' };
  await anyone.post('/operators', { setup_token: SETUP_TOKEN, ...details, admin: account });
  const page = await site.signedInPage('phone', account, {
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
  });

  await see(page, 'Get ready to patrol');
  await checkScreen(page, 'first-run');
  await button(page, 'Add your first lot').click();
  await field(page, 'Name').fill('Harbor Front');
  assert.equal(await field(page, 'Boundary map').count(), 0, 'a map with nothing on it takes no taps');
  await button(page, 'Square around me').click();
  await button(page, 'Corner 4').waitFor();
  await checkScreen(page, 'lot-new');
  await button(page, 'Save lot').click();

  await button(page, 'Add your first violation type').click();
  await field(page, 'Name').fill('No payment');
  await field(page, 'Code').fill('NP');
  await field(page, 'Fine ($)').fill('49.99');
  await checkScreen(page, 'type-new');
  await button(page, 'Save type').click();
  await see(page, '$49.99');
  await checkScreen(page, 'types');

  await button(page, 'Invite your first officer').click();
  await field(page, 'Full name').fill('First Officer');
  await field(page, 'Email').fill('officer@first-run.test');
  await checkScreen(page, 'invite');
  await button(page, 'Send invitation').click();
  await button(page, 'Copy link').click();
  await see(page, 'Copied');
  await checkScreen(page, 'invite-link');
  const link = await page.evaluate(() => navigator.clipboard.readText());
  await button(page, 'Done').click();
  await see(page, 'Invited');
  await checkScreen(page, 'team');

  const invited = apiClient(site.url, (await acceptLink(link, PASSWORD)).token);
  const [made] = (await invited.get('/lots')).items;
  assert.ok(Math.abs(made.boundary.coordinates[0][0][1] - LOT_CENTRE.lat) < 0.001);
  assert.equal((await invited.post('/shifts', { lot_id: made.id, tracking: true })).lot_id, made.id);
  await page.close();
});

test('Lots: a crossing boundary is refused, and pasted, tapped and dragged corners are kept', async () => {
  const page = await site.signedInPage('desktop', admin, { at: '/app/lots' });
  await button(page, /North Lot/).click();
  async function enter(text) {
    await button(page, 'Type or paste').click();
    await field(page, 'Corners or GeoJSON').fill(text);
    await button(page, 'Use this boundary').click();
  }

  await enter('37.774, -122.42\n37.775, -122.418\n37.774, -122.418\n37.775, -122.42');
  await button(page, 'Save lot').click();
  await see(page, /cross/);

  await enter(JSON.stringify({ type: 'Feature', geometry: lot.boundary }));
  const map = field(page, 'Boundary map');
  await map.click({ position: { x: 60, y: 190 } });
  await button(page, 'Corner 5').dragTo(map, { targetPosition: { x: 90, y: 170 }, steps: 4 });
  await field(page, 'Partner zone (optional)').fill('4101');
  await checkScreen(page, 'lot-edit');
  await button(page, 'Save lot').click();
  await button(page, /North Lot.*4101/).waitFor();
  await checkScreen(page, 'lots');

  const [ring] = (await admin.get('/lots')).items[0].boundary.coordinates;
  assert.equal(ring.length, 6);
  assert.ok(ring[4][0] < ring[0][0] && ring[4][1] > LOT_CENTRE.lat, 'the new corner is north-west of the centre');
  await page.close();
});

test('Violation types: a fine is changed and the type retired, and its ticket stays as it was', async () => {
  const { id } = await cite({ plate: 'USED1' });
  const page = await site.signedInPage('desktop', admin, { at: '/app/lots?show=types' });
  await button(page, /No payment/).click();
  await field(page, 'Fine ($)').fill('80');
  await page.getByRole('switch', { name: 'Officers can use it' }).click();
  await button(page, 'Save type').click();
  await button(page, /No payment.*Retired.*80\.00/).waitFor();
  assert.equal((await admin.get(`/violations/${id}`)).amount_due_cents, 5000);
  await page.close();
});

test('Team: a member is found, renamed and given lots, a reset link works, and deactivation ends shift and access', async () => {
  const south = await admin.post('/lots', { name: 'South Lot', boundary: lot.boundary });
  for (let number = 1; number <= 12; number += 1)
    await admin.post('/lots', { name: `Bay ${number}`, boundary: lot.boundary });
  const page = await site.signedInPage('desktop', admin, { at: '/app/team' });
  await button(page, /Test Manager/).waitFor();
  await field(page, 'Search name, email or role').fill('officer');
  await button(page, /Test Manager/).waitFor({ state: 'detached' });
  const row = button(page, /Test Officer/);
  await row.click();
  await page.getByRole('switch', { name: 'Works in every lot' }).click();
  await field(page, 'Full name').fill('Test Officer Two');
  await field(page, 'Search by name').fill('south');
  await page.getByRole('checkbox', { name: 'South Lot' }).click();
  await checkScreen(page, 'member');
  await button(page, 'Save changes').click();
  await button(page, /Test Officer Two.*South Lot/).waitFor();
  assert.deepEqual(
    (await officer.get('/lots')).items.map(({ id }) => id),
    [south.id],
  );

  await row.click();
  await button(page, 'Password reset link').click();
  const { token } = await acceptLink(await field(page, 'Link').inputValue(), 'another long password');
  const renewed = apiClient(site.url, token);
  const shift = await renewed.post('/shifts', { lot_id: south.id, tracking: true });
  await button(page, 'Done').click();

  await button(page, 'Deactivate').click();
  await button(page, 'Deactivate now').click();
  await see(page, 'Deactivated');
  await checkScreen(page, 'team-wide');
  await assert.rejects(renewed.get('/lots'), /401/);
  assert.ok((await admin.get(`/shifts/${shift.id}/route`)).shift.ended_at);

  await row.click();
  await button(page, 'Reactivate').click();
  await page.getByText('Deactivated').waitFor({ state: 'detached' });
  await anyone.post('/auth/login', { email: officer.email, password: 'another long password' });
  await page.close();
});

test('Settings: a failed save loses nothing, and fees, logo and feed key take effect', async () => {
  const page = await site.signedInPage('desktop', admin, { at: '/app/settings' });
  await field(page, 'Late fee ($)').fill('12.50');
  await field(page, 'Days to pay').fill('ten');
  await button(page, 'Save settings').click();
  await see(page, 'Enter a whole number.');
  await field(page, 'Days to pay').fill('10');
  await field(page, 'Time zone').selectOption('America/Denver');
  await checkScreen(page, 'settings');

  await page.context().setOffline(true);
  await button(page, 'Save settings').click();
  await see(page, 'Check your connection');
  await page.context().setOffline(false);
  await button(page, 'Save settings').click();
  await see(page, 'Settings saved');
  const { late_fee_cents, late_after_days, timezone } = await admin.get('/operator');
  assert.deepEqual([late_fee_cents, late_after_days, timezone], [1250, 10, 'America/Denver']);

  await field(page, 'Keep routes for (days)').fill('3');
  await button(page, 'Save settings').click();
  await see(page, 'Delete routes after 3 days?');
  await button(page, 'Cancel').click();
  assert.equal((await admin.get('/operator')).retention_days, null);
  await field(page, 'Keep routes for (days)').fill('30');
  await button(page, 'Save settings').click();
  await button(page, 'Save and delete older routes').click();
  await see(page, 'Settings saved');
  assert.equal((await admin.get('/operator')).retention_days, 30);

  await chooseFile(page, button(page, 'Choose logo'), await photoFile('teal'));
  await button(page, 'Remove logo').waitFor();
  await checkScreen(page, 'settings-logo');

  await button(page, 'Make a feed key').click();
  await button(page, 'Make the key').click();
  const partner = apiClient(site.url, await field(page, 'Feed key').inputValue());
  const record = { kind: 'permit', ref: '1', plate: 'FED1', valid_from: '2020-01-01T00:00:00Z', valid_until: null };
  await partner.post('/partner/records', { records: [record] });
  assert.equal((await admin.get('/partner/check?plate=FED1&state=CA&kind=permit')).status, 'active');
  await checkScreen(page, 'settings-key');
  await page.close();
});
