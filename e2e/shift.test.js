import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { planeAt } from '#rules/tracking/geo.js';
import { button, checkScreen, eventually, LOT_CENTRE, see, seedOperator, signIn, startSite } from './support/index.js';

const site = await startSite();
after(() => site.stop());

const plane = planeAt(LOT_CENTRE);
const openTab = (page, name) => page.getByRole('tab', { name }).click();

function moveTo(page, x, y) {
  const { lat, lng } = plane.toPosition({ x, y });
  return page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 8 });
}

/** The pings that wait in the page's outbox. */
const queuedPings = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('lotwarden'));
    const values = await done(database.transaction('values').objectStore('values').getAll());
    database.close();
    return new Set(values.flatMap((value) => value.payload?.pings ?? []).map((ping) => ping.recorded_at)).size;
  });

async function startShift(device, options) {
  const seeded = await seedOperator(site);
  const page = await site.signedInPage(device, seeded.officer, options);
  await see(page, 'North Lot');
  await checkScreen(page, `shift-start-${device}`);
  await button(page, 'Start shift').click();
  const marker = async () => (await seeded.manager.get('/live')).items[0];
  const { shift_id } = await eventually(marker);
  return { ...seeded, page, marker, shift_id, route: () => seeded.manager.get(`/shifts/${shift_id}/route`) };
}

test('a shift is recorded whole while the signal comes and goes', async () => {
  const { page, route, marker, officer, shift_id, lot, type } = await startShift('phone');
  await see(page, 'Tracking is on while this page is open');
  await eventually(async () => (await marker()).freshness === 'green');
  const ticket = { client_uuid: crypto.randomUUID(), shift_id, lot_id: lot.id, type_id: type.id, ...LOT_CENTRE };
  await officer.post('/violations', { ...ticket, plate: 'ABC123', state: 'CA' });
  await openTab(page, 'My shift');
  await button(page, 'Show the figures and violations').click();
  await see(page, 'ABC123');

  await page.context().setOffline(true);
  for (const step of [1, 2, 3]) {
    await moveTo(page, step * 30, 0);
    await eventually(async () => (await queuedPings(page)) >= step);
  }
  await see(page, 'Not all sent yet');
  await checkScreen(page, 'my-shift-offline');
  await page.context().setOffline(false);
  await eventually(async () => (await route()).pings.length >= 4);
  await button(page, 'Show the map').click();
  await checkScreen(page, 'my-shift');

  await page.reload();
  await moveTo(page, 90, 30);
  await eventually(async () => (await marker()).position.lat > LOT_CENTRE.lat + 0.0002);
  await button(page, 'Show the figures and violations').click();
  await page.context().setOffline(true);
  await button(page, 'End shift').click();
  await button(page, 'End shift now').click();
  await see(page, 'Shift ended');
  await see(page, 'Off shift · not tracking');
  await page.context().setOffline(false);
  await see(page, 'All sent');
  await checkScreen(page, 'shift-summary');
  assert.equal((await route()).shift.end_reason, 'officer');
});

test('a standing officer still pings, until a manager ends the shift', async () => {
  const { page, route, manager, shift_id } = await startShift('desktop');
  const [first, second] = await eventually(async () => {
    const { pings } = await route();
    return pings.length >= 2 && pings;
  }, 90_000);
  assert.deepEqual([second.lat, second.lng], [first.lat, first.lng]);
  assert.ok(Date.parse(second.recorded_at) - Date.parse(first.recorded_at) >= 30_000);

  await manager.post(`/shifts/${shift_id}/end`, {});
  await moveTo(page, 40, 0);
  await see(page, 'A manager ended your shift');
  await checkScreen(page, 'shift-ended-by-manager');
});

test('with location refused the shift starts untracked, and follows the permission from then on', async () => {
  const { page, marker } = await startShift('small', { permissions: [] });
  await see(page, 'Tracking is off');
  await checkScreen(page, 'tracking-off');
  const { tracking, freshness } = await marker();
  assert.deepEqual([tracking, freshness], [false, 'none']);

  await page.context().grantPermissions(['geolocation']);
  await eventually(async () => (await marker()).tracking && (await marker()).position);
});

test('Patrol works before the maps have arrived, and My Shift opens once they have', async () => {
  const page = await site.newPage('phone');
  await page.route('**/later-*.js', (route) => route.abort());
  await page.goto('/app/');
  await signIn(page, (await seedOperator(site)).officer);
  await button(page, 'Start shift').click();
  await see(page, 'Ready for offline lookups');
  await page.context().setOffline(true);
  await openTab(page, 'My shift');
  await see(page, 'It opens by itself when there is a signal.');
  await page.unrouteAll();
  await page.context().setOffline(false);
  await button(page, 'Show the figures and violations').waitFor();
});
