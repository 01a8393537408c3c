import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, test } from 'node:test';
import { button, checkScreen, chooseFile, field, see, seedOperator, startSite } from './support/index.js';

const site = await startSite();
after(() => site.stop());
const { manager, officer, lot } = await seedOperator(site);

// The operator is in Los Angeles. The browser is not, so a time taken in the device's zone would show.
const open = (device, at) => site.signedInPage(device, manager, { at, timezoneId: 'Asia/Tokyo' });
const csv = (text, encoding) => ({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(text, encoding) });
const blockOf = async (plate) => (await officer.get(`/lookup?plate=${plate}&state=CA&lot_id=${lot.id}`)).block;
const permitOf = (plate) => officer.get(`/partner/check?plate=${plate}&state=CA&kind=permit&lot_id=${lot.id}`);

test('Block list: a plate is added, found and deleted, and the lookup follows', async () => {
  await manager.post('/block-entries', { plate: 'OTHER1', state: 'NV', reason: 'Maintenance van' });
  const page = await open('phone', '/app/block-list');
  await button(page, 'Block a plate').click();
  await field(page, 'Plate').fill('abc-123');
  await field(page, 'State').selectOption('CA');
  await field(page, 'Last day (optional)').fill('2099-01-31');
  await button(page, 'Add to block list').click();
  await page.getByRole('alert').first().waitFor();
  await field(page, 'Reason').fill('Client <b>vehicle</b>');
  await checkScreen(page, 'block-add');
  await button(page, 'Add to block list').click();
  await see(page, 'Until Jan 31, 2099');
  assert.equal((await blockOf('ABC123')).reason, 'Client <b>vehicle</b>');
  await checkScreen(page, 'block-list');

  await field(page, 'Search plates').fill('abc');
  await page.getByText('Maintenance van').waitFor({ state: 'detached' });
  await button(page, 'Delete ABC123 · CA').click();
  await button(page, 'Delete').click();
  await see(page, 'No entry matches');
  assert.equal(await blockOf('ABC123'), null);
  await page.close();
});

test('Block list: an import names a bad row, asks what it cannot tell, and takes its own sample', async () => {
  const page = await open('desktop', '/app/block-list');
  await button(page, 'Import').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Get a sample file').click()]);
  await chooseFile(page, button(page, 'Choose a CSV file'), csv('plate,state,reason\nOK1,CA,Staff\nB2,Atlantis,Staff'));
  await see(page, /Line 3: .*Atlantis/);
  await checkScreen(page, 'import-bad-row');

  const fromExcel = csv('Plate;State;Reason;Expires\r\nCAFE1;California;Café owner;01/02/2099', 'latin1');
  await chooseFile(page, button(page, 'Choose a file again'), fromExcel);
  await button(page, /Excel on Windows/).click();
  await see(page, 'Which day is 01/02/2099?');
  await checkScreen(page, 'import-question');
  await button(page, 'February 1 (day first)').click();
  await see(page, 'Imported 1 row');
  await button(page, 'Done').click();
  await see(page, 'Café owner');
  await see(page, 'Feb 1, 2099');

  await button(page, 'Import').click();
  await chooseFile(page, button(page, 'Choose a CSV file'), csv(await fs.readFile(await download.path())));
  await button(page, 'Done').click();
  await see(page, 'Contractor, roof repairs');
  await checkScreen(page, 'block-list-wide');
  await page.close();
});

test('Events: times are the operator’s, a backwards event is refused, and deleting ends the block', async () => {
  const page = await open('small', '/app/events');
  await see(page, 'No events');
  await button(page, 'Add event').click();
  await field(page, 'Name').fill('Summer market');
  await field(page, 'Starts').fill('2020-07-01T18:00');
  await field(page, 'Ends').fill('2020-07-01T17:00');
  await button(page, 'Save event').click();
  await page.getByRole('alert').first().waitFor();
  await checkScreen(page, 'event-add');
  await field(page, 'Ends').fill('2099-01-01T17:00');
  await button(page, 'Save event').click();
  await see(page, 'In force');
  await checkScreen(page, 'events');
  assert.equal((await manager.get('/events')).items[0].starts_at, '2020-07-02T01:00:00.000Z');
  assert.equal((await blockOf('ANY1')).reason, 'Summer market');

  await button(page, 'Delete Summer market').click();
  await button(page, 'Delete').click();
  await see(page, 'No events');
  assert.equal(await blockOf('ANY1'), null);
  await page.close();
});

test('Permits: one is added, one imported and one deleted, and the check follows', async () => {
  const page = await open('desktop', '/app/permits');
  await button(page, 'Add permit').click();
  await field(page, 'Plate').fill('MONTH1');
  await field(page, 'Good in').selectOption('100');
  await field(page, 'Last day (optional)').fill('2099-01-31');
  await button(page, 'Save permit').click();
  await see(page, 'Jan 31, 2099');
  assert.equal((await permitOf('MONTH1')).status, 'active');

  await button(page, 'Import').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Get a sample file').click()]);
  await chooseFile(page, button(page, 'Choose a CSV file'), csv(await fs.readFile(await download.path())));
  await button(page, 'Done').click();
  await see(page, 'SAMPLE2 · NV');
  await see(page, 'North Lot (zone 100)');
  await see(page, 'No lot has zone A1');
  await checkScreen(page, 'permits');

  await button(page, /Delete the permit of MONTH1/).click();
  await button(page, 'Delete').click();
  await page.getByText('Jan 31, 2099').waitFor({ state: 'detached' });
  assert.equal((await permitOf('MONTH1')).status, 'none');
  await page.close();
});
