import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, test } from 'node:test';
import { DAY, SECOND, toInstant } from '#rules/time.js';
import { newDriver } from '../server/test/support/driver.js';
import { newOperator, startTestServer } from '../server/test/support/index.js';
import { startMailServer } from '../server/test/support/mailServer.js';
import {
  button,
  checkScreen,
  chooseFile,
  eventually,
  field,
  photoFile,
  see,
  seedOperator,
  startSite,
} from './support/index.js';

const site = await startSite({ apps: ['app', 'portal'] });
after(() => site.stop());
const op = await seedOperator(site);
const HEIC_FILE = {
  name: 'IMG_0001.HEIC',
  mimeType: 'image/heic',
  buffer: fs.readFileSync(new URL('../server/test/support/redAndBlue.heic', import.meta.url)),
};
const link = (page, name) => page.getByRole('link', { name });

async function find(page, slug, { number, plate }) {
  await page.goto(`/p/${slug}?number=${number}`);
  await field(page, 'License plate').fill(plate);
  await button(page, 'Find my ticket').click();
  return page;
}

const findTicket = async (device, { number }, plate) => find(await site.newPage(device), op.slug, { number, plate });

const sentTo = (address) =>
  eventually(async () => {
    const mails = (await op.admin.get('/mail/outbox')).items.filter(({ recipient }) => recipient === address);
    return mails.some(({ status }) => status === 'sent') && mails;
  });

test('a driver pays by card after a decline, and gets one receipt', async () => {
  const violation = await op.cite({ plate: 'PAY123', make: 'Honda', color: 'Blue' });
  const page = await findTicket('phone', violation, 'WRONG');
  await see(page, /issued offline/);
  await checkScreen(page, 'portal-not-found');
  await field(page, 'License plate').fill('pay 123');
  await button(page, 'Find my ticket').click();
  await link(page, 'Pay $50.00').click();
  await field(page, 'Your email').fill('payer@example.com');
  await checkScreen(page, 'portal-pay');
  await button(page, 'Continue to checkout').click();

  await field(page, 'Card number').fill('4000 0000 0000 0002');
  await button(page, 'Pay $50.00').click();
  await see(page, 'The card was declined');
  await checkScreen(page, 'portal-checkout');
  await field(page, 'Card number').fill('4242 4242 4242 4242');
  await button(page, 'Pay $50.00').click();
  await page.getByRole('heading', { name: 'Your receipt' }).waitFor();
  await checkScreen(page, 'portal-receipt');
  await link(page, 'Back to the ticket').click();
  await link(page, 'See your receipt').click();
  await see(page, 'Amount paid');

  const { status, payments } = await op.manager.get(`/violations/${violation.id}`);
  assert.deepEqual([status, payments.length, (await sentTo('payer@example.com')).length], ['paid', 1, 1]);
});

test('a dispute hides Pay and stays in the alert; dismissing it sends one email', async () => {
  const violation = await op.cite({ plate: 'DSP456' });
  const page = await findTicket('small', violation, 'DSP456');
  await link(page, 'Dispute this ticket').click();
  await field(page, 'Your email').fill('disputer@example.com');
  await field(page, 'Why is the ticket wrong?').fill('Too short');
  await chooseFile(page, button(page, 'Add a photo'), [await photoFile(), HEIC_FILE]);
  await button(page, 'Send dispute').click();
  await see(page, 'in at least 20 characters');
  await checkScreen(page, 'portal-dispute');
  await field(page, 'Why is the ticket wrong?').fill('I had paid in the app, as the <b>photo</b> shows.');
  await button(page, 'Send dispute').click();
  await see(page, 'Under review');
  assert.equal(await link(page, /^Pay|^Dispute/).count(), 0);
  assert.equal((await op.manager.get(`/violations/${violation.id}`)).status, 'disputed');
  const lookup = await op.officer.get(`/lookup?plate=DSP456&state=CA&lot_id=${op.lot.id}`);
  assert.equal(lookup.open_violations.count, 1);

  const office = await site.signedInPage('desktop', op.manager, { at: '/app/disputes' });
  await office.getByText(violation.number).filter({ visible: true }).click();
  await button(office, 'Dismiss: cancel the ticket').waitFor();
  await see(office, '<b>photo</b>');
  await checkScreen(office, 'dispute-review');
  await button(office, 'Dismiss: cancel the ticket').click();
  await field(office, 'Note to the driver').fill('Your receipt is valid.');
  await button(office, 'Dismiss and email the driver').click();
  await see(office, /^Sent /);

  assert.equal((await sentTo('disputer@example.com')).length, 1);
  const { status, dispute } = await op.manager.get(`/violations/${violation.id}`);
  const { email_sent_at, attachments } = await op.manager.get(`/disputes/${dispute.id}`);
  assert.deepEqual([status, Boolean(email_sent_at), attachments.length], ['dismissed', true, 2]);
  await page.reload();
  await see(page, 'Dismissed');
  await see(page, 'Your receipt is valid.');
  await checkScreen(page, 'portal-dismissed');
});

test('upholding brings Pay back, and a decision that could not be mailed is resent', async (t) => {
  // The server runs in this process, so that its clock can skip the waits between attempts.
  const mail = await startMailServer(t, { refusals: 4 });
  const server = await startTestServer({ env: { SMTP_URL: mail.url } });
  const onServer = { baseURL: server.url };
  t.after(() => server.stop());
  const own = await newOperator(server);
  const driver = await newDriver(server, own);
  await driver.dispute();

  const office = await site.signedInPage('phone', own.manager, { at: '/app/disputes', ...onServer });
  await office.getByText(driver.violation.number).filter({ visible: true }).click();
  await button(office, 'Uphold: keep the ticket').click();
  await button(office, 'Uphold and email the driver').click();
  await see(office, 'Write a note');
  await field(office, 'Note to the driver').fill('The payment was for another zone.');
  await button(office, 'Uphold and email the driver').click();
  await see(office, 'Upheld: the ticket stands');
  await eventually(async () => {
    const mails = server.context.db.selectFrom('mails').selectAll();
    const { status, claim, next_attempt_at } = await mails.where('kind', '=', 'decision').executeTakeFirst();
    const wait = Date.parse(next_attempt_at) - server.clock.now();
    if (!claim && wait > SECOND) server.clock.advance(wait - SECOND);
    return status === 'failed';
  });
  await see(office, 'Try later');
  await checkScreen(office, 'dispute-unsent');
  await button(office, 'Resend').click();
  await see(office, /^Sent /);
  assert.equal(mail.delivered.length, 1);
  assert.match(
    mail.delivered[0].text,
    /another zone.*Amount due: \$50\.00\. Pay by .* E[SD]T to avoid a \$25\.00 late fee/s,
  );

  const page = await site.newPage('phone', onServer);
  await find(page, own.slug, driver.violation);
  await link(page, 'Pay $50.00').waitFor();
  await see(page, 'The payment was for another zone.');
  assert.equal(await link(page, /^Dispute/).count(), 0);
});

test("a checkout's return never shows another ticket that the tab has found since", async () => {
  const [paid, other] = [await op.cite(), await op.cite()];
  const page = await findTicket('phone', other, other.plate);
  await see(page, 'Amount due');
  await page.goto(`/p/${op.slug}/receipt?number=${paid.number}`);
  assert.equal(await field(page, 'Ticket number').inputValue(), paid.number);
});

test('an admin reads the outbox in the app', async () => {
  const page = await site.signedInPage('phone', op.admin, { at: '/app/mail' });
  await see(page, op.manager.email);
  await checkScreen(page, 'mail-outbox');
});

test('a $50 ticket is $75 after 31 days, with the late fee on its own line', async () => {
  await op.admin.patch('/operator', { late_fee_cents: 2500, late_after_days: 30 });
  const violation = await op.cite({ plate: 'LATE31', issued_at: toInstant(Date.now() - 31 * DAY) });
  const page = await findTicket('phone', violation, 'LATE31');
  await link(page, 'Pay $75.00').waitFor();
  assert.match(await page.getByRole('main').innerText(), /Late fee\s+\$25\.00/);
  await checkScreen(page, 'portal-late');
});
