import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { after, before, test } from 'node:test';
import { button, checkScreen, eventually, field, see, seedOperator, startSite } from './support/index.js';

const DAY = 24 * 60;
const OFFLINE = 'Offline – partner status unknown';
const inMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

/** A remote partner that knows no plate, and takes six seconds over SLOW1. */
const partner = http.createServer((request, response) => {
  const answer = () => response.setHeader('Content-Type', 'application/json').end('{"records":[],"source":"test"}');
  setTimeout(answer, request.url.includes('SLOW1') ? 6000 : 0).unref();
});
let site;
let world;
let page;

before(async () => {
  await once(partner.listen(0, '127.0.0.1'), 'listening');
  site = await startSite({ settings: { PARTNER_URL: `http://127.0.0.1:${partner.address().port}` } });
  world = await seedOperator(site);
  const { admin, manager, cite } = world;
  await admin.patch('/operator', { default_state: 'CA', late_fee_cents: 2500 });
  await manager.post('/block-entries', { plate: 'ABC123', state: 'CA', reason: 'Client vehicle' });
  for (const plate of ['OWES2', 'NEVER1', 'NEVER2']) {
    for (const days of [31, 1]) await cite({ plate, issued_at: inMinutes(-days * DAY) });
  }
  const payment = { kind: 'mobile_payment', valid_from: inMinutes(-60), valid_until: inMinutes(60) };
  const records = ['PAID55', 'KTO4RWM'].map((plate) => ({ ...payment, plate, ref: randomUUID() }));
  await manager.post('/partner/records', { records });

  page = await site.signedInPage('phone', world.officer);
  await button(page, 'Start shift').click();
  await see(page, 'Ready for offline lookups, updated');
});

after(async () => {
  partner.close();
  partner.closeAllConnections();
  await site?.stop();
});

const issue = () => button(page, 'Issue violation');

async function lookUp(plate) {
  if (await button(page, 'Next plate').isVisible()) await button(page, 'Next plate').click();
  await eventually(async () => (await field(page, 'Plate').inputValue()) === '');
  await field(page, 'Plate').fill(plate);
  await field(page, 'Plate').press('Enter');
  await page.getByTestId('verdict').waitFor();
}

test('a car with nothing to cite costs the typing and two taps', async () => {
  await checkScreen(page, 'patrol-empty');
  await lookUp('paid 55');
  await see(page, /^Paid until/);
  assert.equal(await issue().isDisabled(), true);
  await checkScreen(page, 'result-paid');
  await button(page, 'Next plate').click();
  await eventually(() => field(page, 'Plate').evaluate((input) => input === document.activeElement && !input.value));
  await button(page, /^CA PAID55/).waitFor();
  await checkScreen(page, 'patrol');
});

test('a blocked plate reads "Do not cite", and Issue is disabled', async () => {
  await lookUp('ABC123');
  await see(page, 'Do not cite');
  await see(page, 'Block list: Client vehicle');
  await field(page, 'Permit: None').waitFor();
  assert.equal(await issue().isDisabled(), true);
  await checkScreen(page, 'result-blocked');
});

test('the alert shows two open violations and their total', async () => {
  await lookUp('OWES2');
  await button(page, /2 open violations\s*\$125\.00 due/).waitFor();
  await see(page, 'No payment found');
  await checkScreen(page, 'result-owing');
});

test('a mistyped payment is shown with its difference', async () => {
  await lookUp('KT04RWM');
  await see(page, 'Possibly paid as KTO4RWM');
  await see(page, 'Check before citing');
  await field(page, 'This vehicle: K T 0 (differs) 4 R W M').waitFor();
  await checkScreen(page, 'result-near-match');
});

test('a partner that takes six seconds is unavailable, and Issue is enabled', async () => {
  await lookUp('SLOW1');
  await field(page, 'Mobile payment: Unavailable').waitFor();
  await field(page, 'Permit: Unavailable').waitFor();
  assert.equal(await issue().isEnabled(), true);
  await checkScreen(page, 'result-unavailable');
});

test('a plate of signs survives its address and a reload', async () => {
  await lookUp('a/b%20&+♥?');
  await page.reload();
  await see(page, 'A/B%20&+♥?');
  await see(page, 'No payment found');
});

test('with every request held back, a never-seen plate raises the alert, and the link then counts as offline', async () => {
  await page.route('**/*', () => {});
  await lookUp('NEVER1');
  await button(page, /2 open violations\s*\$125\.00 due/).waitFor();
  await see(page, OFFLINE);
  await eventually(() => issue().isEnabled());
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('with the network off, a never-seen plate raises the alert', async () => {
  await page.context().setOffline(true);
  await lookUp('NEVER2');
  await button(page, /2 open violations\s*\$125\.00 due/).waitFor();
  await see(page, OFFLINE);
  await checkScreen(page, 'result-offline');
  await page.context().setOffline(false);
  await see(page, 'No payment found');
});

test('during an event every plate is refused by its name', async () => {
  const event = { lot_id: world.lot.id, name: 'Harvest Fair', starts_at: inMinutes(-5), ends_at: inMinutes(60) };
  await world.manager.post('/events', event);
  await lookUp('ANY1');
  await see(page, 'Event: Harvest Fair');
  assert.equal(await issue().isDisabled(), true);
  await button(page, 'Next plate').click();
  await see(page, 'No citing in this lot');
  await checkScreen(page, 'patrol-event');
});
