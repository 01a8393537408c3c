import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, test } from 'node:test';
import { button, checkScreen, eventually, field, LOT_CENTRE, see, seedOperator, startSite } from './support/index.js';

const site = await startSite();
after(() => site.stop());
const { admin, manager, officer, cite } = await seedOperator(site);
await admin.patch('/operator', { late_fee_cents: 2500 });

// Late in the evening of March 10 in Los Angeles, when it is already the 11th in UTC.
const overdue = await cite({ plate: 'LATE1', issued_at: '2025-03-11T06:30:00Z', notes: '=1+1', ...LOT_CENTRE });
const mistaken = await cite({ plate: 'WRONG1', make: 'Ford', color: 'Blue', ...LOT_CENTRE });
const flagged = await cite({ plate: 'PAID1', ...LOT_CENTRE });
const payment = { kind: 'mobile_payment', ref: 'p1', plate: 'PAID1', valid_from: '2025-01-01T00:00:00Z' };
await manager.post('/partner/records', { records: [{ ...payment, valid_until: '2099-01-01T00:00:00Z' }] });

const rowOf = (page, violation) => button(page, new RegExp(violation.number));
const gone = (locator) => locator.waitFor({ state: 'hidden' });

test('filters narrow the list, survive a reload and apply to the export', async () => {
  const page = await site.signedInPage('desktop', manager, { at: '/app/violations' });
  await rowOf(page, mistaken).waitFor();
  await checkScreen(page, 'violations-wide');
  await field(page, 'Officer').selectOption({ label: 'Test Officer' });
  await see(page, 'No violation matches');
  await button(page, 'Clear').click();

  await field(page, 'From').fill('2025-03-10');
  await field(page, 'To').fill('2025-03-10');
  await page.waitForURL(/to=2025-03-10/);
  await page.reload();
  await rowOf(page, overdue).waitFor();
  assert.equal(await rowOf(page, mistaken).count(), 0);

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export CSV').click()]);
  const text = await fs.readFile(await download.path(), 'utf8');
  assert.ok(text.includes(overdue.number) && !text.includes(mistaken.number));
  assert.doesNotMatch(text, /,"?=/);
  await page.close();
});

test('on a phone, a violation is found by the start of its plate and voided with a reason', async () => {
  const page = await site.signedInPage('phone', manager, { at: '/app/violations' });
  await rowOf(page, overdue).waitFor();
  await checkScreen(page, 'violations');
  await field(page, 'Search plate or number').fill('wro');
  await gone(rowOf(page, overdue));
  await rowOf(page, mistaken).click();
  await button(page, 'Void').waitFor();
  await checkScreen(page, 'record');
  await button(page, 'Void').click();
  await button(page, 'Void this violation').click();
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await field(page, 'Reason').fill('Wrong car');
  await button(page, 'Void this violation').click();
  await see(page, /Voided by Test Manager/);
  await see(page, 'Wrong car');

  await button(page, 'Back').click();
  await button(page, new RegExp(`${mistaken.number}.*Void`, 's')).waitFor();
  await page.close();
});

test('cash settles the fine and its late fee, and a flag is cleared with a note', async () => {
  const page = await site.signedInPage('desktop', manager, { at: `/app/violations/${overdue.id}` });
  await see(page, 'Late fee, now owed');
  await button(page, 'Mark paid').click();
  await button(page, 'Record $75.00 received').click();
  await gone(button(page, 'Mark paid'));
  await see(page, 'Cash');
  assert.equal((await manager.get(`/violations/${overdue.id}`)).status, 'paid');

  await page.goto('/app/violations');
  await page.getByRole('checkbox', { name: 'Needs review' }).click();
  await gone(rowOf(page, overdue));
  await rowOf(page, flagged).click();
  await button(page, 'Mark reviewed').waitFor();
  await checkScreen(page, 'record-wide');
  await button(page, 'Mark reviewed').click();
  await field(page, 'Note').fill('Paid for another bay');
  await button(page, 'Clear the flags').click();
  await gone(button(page, 'Mark reviewed'));
  await see(page, 'Paid for another bay');
  await button(page, 'Close').click();
  await see(page, 'No violation matches');
  await page.close();
});

test('a long list loads page by page', async () => {
  const other = await seedOperator(site);
  const oldest = await other.cite({ plate: 'OLDEST' });
  for (let index = 0; index < 50; index += 1) await other.cite({ plate: `CAR${index}` });
  const page = await site.signedInPage('desktop', other.manager, { at: '/app/violations' });
  await button(page, /CAR49/).hover();
  await eventually(() => page.mouse.wheel(0, 600).then(() => rowOf(page, oldest).isVisible()));
  assert.equal(await button(page, 'Show more').count(), 0);
  await page.close();
});

test('an officer reads a record but cannot act on it', async () => {
  const page = await site.signedInPage('small', officer, { at: `/app/violations/${flagged.id}` });
  await see(page, 'No payment');
  await checkScreen(page, 'record-officer');
  assert.equal(await button(page, /Mark paid|Void/).count(), 0);
  await page.close();
});
