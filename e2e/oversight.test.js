import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, test } from 'node:test';
import { draftIn } from '../server/test/support/operator.js';
import {
  button,
  checkScreen,
  eventually,
  field,
  LOT_CENTRE,
  see,
  seedOperator,
  signIn,
  startSite,
} from './support/index.js';
import { startShift } from './support/officer.js';
import { openShift, pingAt, sendPings, walkShift } from './support/walkedShift.js';

const site = await startSite();
after(() => site.stop());

const [GREEN, AMBER] = ['rgb(46, 125, 50)', 'rgb(251, 140, 0)'];
const pin = (page, name) => page.getByRole('region', { name: /map$/ }).getByRole('button', { name });
const colourOf = (marker) =>
  marker.getByText(/^\p{Lu}+$/u).evaluate((initials) => getComputedStyle(initials).backgroundColor);

test('acceptance check 1: a shift that an officer starts appears on the live map', async () => {
  const { admin, officer } = await seedOperator(site);
  const page = await site.signedInPage('desktop', admin, { at: '/app/map' });
  await see(page, 'Nobody is on shift');

  await startShift(await site.signedInPage('phone', officer));
  const marker = pin(page, /^Test Officer, TO, /);
  assert.equal(await colourOf(marker), GREEN);
  await checkScreen(page, 'live-map-desktop');
  await marker.click();
  await button(page, /^Pick a shift/).waitFor();
});

test('a marker ages by itself, keeps its name as text, and catches up after a lost link', async () => {
  const { manager, lot, addUser } = await seedOperator(site);
  const officer = await addUser('officer', 'Test <img src=x> Officer');
  const shift = await openShift(officer, lot);
  const page = await site.signedInPage('phone', manager, { at: '/app/map' });
  await see(page, 'No location · North Lot');

  await sendPings(officer, shift, pingAt(0, 0, Date.now() - 116_000));
  const marker = pin(page, officer.full_name);
  await eventually(async () => (await colourOf(marker)) === AMBER);
  assert.equal(await page.locator('img[src=x]').count(), 0);

  await page.context().setOffline(true);
  await sendPings(officer, shift, pingAt(160, 0));
  await page.context().setOffline(false);
  await see(page, 'Outside the lot');
  await checkScreen(page, 'live-map-phone');
  await officer.post(`/shifts/${shift.id}/end`, {});
  await see(page, '0 on shift');
});

test('a phone says that the officers could not be loaded, and is not called live until they are', async () => {
  const { manager, officer, lot } = await seedOperator(site);
  await openShift(officer, lot);
  const page = await site.newPage('small');
  await page.route('/live', (route) => route.fulfill({ status: 500, json: { error: { message: 'Failed.' } } }));
  await page.goto('/app/map');
  await signIn(page, manager);
  await see(page, 'The officers could not be loaded.');
  assert.equal(await page.getByText('Live', { exact: true }).count(), 0);
  await checkScreen(page, 'live-map-failed');
  await page.unroute('/live');
  await see(page, '1 on shift');
});

test('acceptance check 10: the replay’s line and pins match the pings and issue locations', async () => {
  const seeded = await seedOperator(site);
  const { runs, violations } = await walkShift(seeded);
  const page = await site.signedInPage('desktop', seeded.manager, { at: `/app/officers/${seeded.officer.id}` });
  await pin(page, 'Violation 2').waitFor();

  const drawnLines = () =>
    page.locator('path.route-line').evaluateAll((paths) =>
      paths.map((path) =>
        [...path.getAttribute('d').matchAll(/(-?\d+) (-?\d+)/g)].map(([, x, y]) => {
          const point = new DOMPoint(x, y).matrixTransform(path.getScreenCTM());
          return [point.x, point.y];
        }),
      ),
    );
  const drawn = await eventually(async () => {
    const points = (await drawnLines()).flat();
    return points.length === runs.flat().length && points;
  });

  // The first ping and the scale fix the projection, and everything else must agree with it.
  const [origin, east] = [runs[0][0], runs[0][4]];
  const perDegree = (drawn[4][0] - drawn[0][0]) / (east.lng - origin.lng);
  const stretch = 1 / Math.cos((origin.lat * Math.PI) / 180);
  function assertAt([x, y], { lat, lng }) {
    const off = Math.hypot(
      x - drawn[0][0] - (lng - origin.lng) * perDegree,
      drawn[0][1] - y - (lat - origin.lat) * perDegree * stretch,
    );
    assert.ok(off < 3, `drawn ${off} pixels from its place`);
  }
  runs.flat().forEach((ping, index) => assertAt(drawn[index], ping));
  for (const [index, violation] of violations.entries()) {
    const { x, y, width, height } = await pin(page, `Violation ${index + 1}: ${violation.plate}`).boundingBox();
    assertAt([x + width / 2, y + height / 2], violation);
    assert.deepEqual([width, height], [48, 48]);
  }
  assert.equal(await page.locator('path.route-silence[stroke-dasharray]').count(), 1);

  await page.getByRole('slider').fill('400');
  await page.locator('[aria-valuetext$="No signal"]').waitFor();
  await button(page, 'Play').click();
  await eventually(async () => Number(await page.getByRole('slider').inputValue()) > 400);
  await checkScreen(page, 'route-replay-desktop');
  await pin(page, 'Violation 1').click();
  await page.waitForURL(new RegExp(violations[0].id));
});

test('on a small phone, a manager ends a shift that its officer forgot', async () => {
  const { manager, lot, addUser } = await seedOperator(site);
  const officer = await addUser('officer', 'Test Officer With A Very Long Double-Barrelled Name');
  const shift = await openShift(officer, lot);
  await sendPings(officer, shift, pingAt(0, 0));
  const page = await site.signedInPage('small', manager, { at: `/app/officers/${officer.id}` });
  await button(page, 'End this shift').focus();
  assert.equal(await page.locator(':focus', { hasText: 'End this shift' }).count(), 0, 'focus is in the folded card');
  await button(page, 'Show the figures and log').click();
  await button(page, 'End this shift').click();
  await see(page, 'End this shift?');
  await checkScreen(page, 'end-shift-question');
  await button(page, 'End shift').click();
  await button(page, 'End this shift').waitFor({ state: 'detached' });
  await eventually(async () => (await manager.get('/live')).items.length === 0);
  await checkScreen(page, 'end-shift-done');
});

test('on a small phone, violations at one spot share a pin that lists them, and a record leads back', async () => {
  const { manager, officer, lot, type } = await seedOperator(site);
  const shift = await openShift(officer, lot);
  await sendPings(officer, shift, pingAt(0, 0));
  for (const plate of ['SPOT1', 'SPOT2']) {
    await officer.post('/violations', draftIn(shift, type, { plate, ...LOT_CENTRE }));
  }
  const page = await site.signedInPage('small', manager, { at: `/app/officers/${officer.id}` });
  await pin(page, 'Violations here: ×2').click();
  await checkScreen(page, 'route-crowd');
  await page.getByRole('dialog').getByRole('button', { name: /SPOT1/ }).click();
  await button(page, 'The officer’s route').click();
  await page.waitForURL(new RegExp(shift.id));
  await button(page, 'Show the figures and log').click();
  await see(page, 'On shift now, last position');
  await see(page, 'Partly tracked');
});

test('productivity explains a figure, exports CSV and drills down to a replay', async () => {
  const seeded = await seedOperator(site);
  await walkShift(seeded);
  const page = await site.signedInPage('desktop', seeded.manager, { at: '/app/productivity' });
  await see(page, 'Active time by hour');
  await checkScreen(page, 'productivity-desktop');
  await button(page, '8.0 Violations per hour').click();
  await see(page, 'Violations that are not void');
  await button(page, 'Close').click();

  await button(page, 'Export CSV').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export').click()]);
  assert.match(await fs.readFile(await download.path(), 'utf8'), /Test Officer/);

  await field(page, 'Period').selectOption('Choose dates…');
  await field(page, 'First day').fill('2020-01-01');
  await field(page, 'Last day').fill('2020-12-31');
  await button(page, 'Show figures').click();
  await see(page, 'No shifts in this period');
  await field(page, 'Period').selectOption('Last 30 days');

  await button(page, /^Test Officer/).click();
  await button(page, /North Lot/).click();
  await button(page, 'Play').waitFor();
});
