import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { button, checkScreen, eventually, field, see, seedOperator, startSite } from './support/index.js';
import { addPhoto, lookUp, startShift } from './support/officer.js';
import { onPaper, printedBy } from './support/paper.js';

const LETTER = { width: 8.5, height: 11 };
const ROLL = { width: 3, height: 11 };

let site;
before(async () => (site = await startSite()));
after(() => site?.stop());

async function fillTicket(page, plate) {
  await lookUp(page, plate);
  await button(page, /^Issue violation/i).click();
  await addPhoto(page);
}

async function saveTicket(page) {
  await button(page, 'Save ticket').dblclick();
  await button(page, 'Print').waitFor();
}

async function readQrCode(picture) {
  const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test('tickets made offline in two tabs outlast reloads, print, and sync once', async () => {
  const { officer, manager, operator } = await seedOperator(site);
  const page = await site.signedInPage('phone', officer, { serviceWorkers: 'allow' });
  await startShift(page);
  await page.evaluate(() => navigator.serviceWorker.ready);
  const otherTab = await page.context().newPage();
  await otherTab.goto('/app/');
  await field(otherTab, 'Plate').waitFor();
  await page.context().setOffline(true);

  await fillTicket(otherTab, 'XYZ789');
  await saveTicket(otherTab);
  await otherTab.close();

  await fillTicket(page, 'ABC123');
  await field(page, 'Make').fill('<b>Volvo</b>');
  await addPhoto(page, 'teal');
  await button(page, 'Open photo 2').waitFor();
  await page.reload();
  await button(page, 'Open photo 2').waitFor();
  await checkScreen(page, 'issue-violation');
  await saveTicket(page);
  await checkScreen(page, 'ticket-offline');

  const html = await printedBy(page, button(page, 'Print'));
  const [number] = /T(-\w{4}){3}/.exec(html);
  for (const size of [LETTER, ROLL]) {
    const { pages, overflows, picture } = await onPaper(site.browser, html, size);
    assert.deepEqual([pages.length, overflows], [1, false]);
    for (const words of ['Harbor Parking', number, 'ABC123', '<b>Volvo</b>', 'No payment', '$50.00', 'Pay by']) {
      assert.ok(pages[0].includes(words), `${words} is missing from: ${pages[0]}`);
    }
    assert.equal(await readQrCode(picture), `${site.url}/p/${operator.portal_slug}?number=${number}`);
  }

  await page.goto('/app/my-shift');
  await button(page, 'Show the figures and violations').waitFor();
  await page.goto('/app/queue');
  await see(page, 'Ticket for ABC123');
  await see(page, 'Ticket for XYZ789');
  await checkScreen(page, 'queue');
  await page.context().setOffline(false);
  await see(page, 'Everything is sent');

  const { items } = await manager.get('/violations');
  assert.deepEqual(
    items.map(({ plate }) => plate),
    ['ABC123', 'XYZ789'],
  );
  assert.match(items[0].number, /^V-\d\d-\d{6}$/);
  assert.equal((await manager.get(`/violations/${items[0].id}`)).photos.length, 2);
  assert.equal(await page.evaluate(() => localStorage.length), 0);
});

test('a ticket that is refused at sync waits under Needs attention', async () => {
  const { officer, manager } = await seedOperator(site);
  const page = await site.signedInPage('small', officer);
  await startShift(page);
  await page.context().setOffline(true);
  await fillTicket(page, 'CLIENT1');
  await checkScreen(page, 'issue-violation-small');
  await saveTicket(page);
  await checkScreen(page, 'ticket-small');
  await button(page, 'Next plate').click();
  await manager.post('/block-entries', { plate: 'CLIENT1', state: 'CA', reason: 'Hotel shuttle' });
  await page.context().setOffline(false);

  await button(page, /^Queue: 1 refused/).waitFor();
  await see(page, 'Ticket for CLIENT1');
  await button(page, 'See why').click();
  await see(page, /Hotel shuttle/);
  await checkScreen(page, 'queue-refused');
  await button(page, 'Acknowledge and remove').click();
  await see(page, 'Everything is sent');
});

test('a vehicle without a plate needs a description, and its printed code finds it in the portal', async () => {
  const { officer, operator } = await seedOperator(site);
  const page = await site.signedInPage('phone', officer);
  await startShift(page);
  await button(page, /no plate|without a plate/i).click();
  await addPhoto(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save ticket').click();
  await see(page, 'Enter the VIN or describe the vehicle.');
  await field(page, 'VIN or description (internal)').fill('Green van');
  await saveTicket(page);
  await see(page, 'Ticket issued');

  const { pages } = await onPaper(site.browser, await printedBy(page, button(page, 'Print')), ROLL);
  const [, number, plate] = /Number to enter: (\S+) Code to enter: (\S+)/.exec(pages[0]);
  const { violation } = await officer.post(`/portal/${operator.portal_slug}/find`, { number, plate });
  assert.equal(violation.number, number);
});

test('Print history makes a PDF of every violation, newest first, over as many pages as it takes', async () => {
  const { officer, cite } = await seedOperator(site);
  const page = await site.signedInPage('phone', officer);
  const numbers = [];

  for (const [count, fitsOnePage] of [
    [3, true],
    [70, false],
  ]) {
    while (numbers.length < count) {
      const issued_at = new Date(Date.now() - (100 - numbers.length) * 86_400_000).toISOString();
      numbers.unshift((await cite({ plate: 'ABC123', issued_at })).number);
    }
    await page.goto('/app/history?plate=ABC123&state=CA');
    await eventually(() => page.getByRole('radio', { name: `All (${count})` }).isVisible());
    await checkScreen(page, `history-${count}`);
    const { pages } = await onPaper(site.browser, await printedBy(page, button(page, 'Print history')), LETTER);
    assert.deepEqual(pages.join(' ').match(/V-\d\d-\d{6}/g), numbers);
    assert.equal(pages.length === 1, fitsOnePage);

    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Save as PDF').click()]);
    const file = (await buffer(await download.createReadStream())).toString('latin1');
    assert.deepEqual([download.suggestedFilename(), file.slice(0, 4)], ['History ABC123 CA.pdf', '%PDF']);
    assert.deepEqual(file.match(/V-\d\d-\d{6}/g), numbers);
  }

  // The PDF's own font has no heart, so that document goes to the print dialog whole.
  await cite({ plate: 'I♥NY' });
  await page.goto('/app/history?plate=I♥NY&state=CA');
  assert.match(await printedBy(page, button(page, 'Save as PDF')), /I♥NY/);
});
