import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { button, checkScreen, field, PASSWORD, see, SETUP_TOKEN, signIn, startSite } from './support/index.js';
import { addPhoto, lookUp, startShift } from './support/officer.js';

const site = await startSite();
after(() => site.stop());

const OFFICER_EMAIL = 'officer@harbor.test';

async function setUp(page) {
  await page.goto(`/app/setup?token=${SETUP_TOKEN}`);
  await field(page, 'Organization name').fill('Harbor Parking');
  await field(page, 'Your name').fill('First Admin');
  await field(page, 'Email').fill('admin@harbor.test');
  await field(page, 'Password').fill(PASSWORD);
  await checkScreen(page, 'set-up');
  await button(page, 'Create organization').click();

  await button(page, 'Add your first lot').click();
  await field(page, 'Name').fill('Harbor Front');
  await button(page, 'Square around me').click();
  await button(page, 'Corner 4').waitFor();
  await button(page, 'Save lot').click();

  await button(page, 'Add your first violation type').click();
  await field(page, 'Name').fill('No payment');
  await field(page, 'Code').fill('NP');
  await field(page, 'Fine ($)').fill('50');
  await button(page, 'Save type').click();
}

async function inviteOfficer(page) {
  await button(page, 'Invite your first officer').click();
  await field(page, 'Full name').fill('First Officer');
  await field(page, 'Email').fill(OFFICER_EMAIL);
  await button(page, 'Send invitation').click();
  const link = await field(page, 'Link').inputValue();
  await button(page, 'Done').click();
  return link;
}

test('from an empty database to a ticket, its alert, and the officer on the Live Map', async () => {
  const admin = await site.newPage('desktop');
  await setUp(admin);
  const link = await inviteOfficer(admin);
  await button(admin, 'Live map').click();
  await see(admin, '0 on shift');

  const officer = await site.newPage('phone');
  await officer.goto(link);
  await field(officer, 'New password').fill(PASSWORD);
  await checkScreen(officer, 'accept-invite');
  await button(officer, 'Save and sign in').click();
  await startShift(officer);
  await lookUp(officer, 'abc 123');
  await see(officer, 'Choose the state.');
  await officer.getByRole('combobox').selectOption('CA');
  await button(officer, 'Look up').click();
  await button(officer, /^Issue violation/).click();
  await addPhoto(officer);
  await button(officer, 'Save ticket').click();
  await see(officer, /^V-\d\d-000001$/);
  await checkScreen(officer, 'ticket');
  await button(officer, 'Next plate').click();
  await lookUp(officer, 'ABC-123');
  await button(officer, /1 open violation\s*\$50\.00 due/).waitFor();

  await see(admin, '1 on shift');
  await admin.locator('.leaflet-marker-icon', { hasText: 'FO' }).waitFor();
  await checkScreen(admin, 'first-patrol');

  await button(admin, 'Violations').click();
  await button(admin, /ABC123/).click();
  await button(admin, 'Open photo 1').waitFor();
  await checkScreen(admin, 'first-violation');
  await admin.goBack();
  await admin.waitForURL('**/app/violations');
  await admin.reload();
  await button(admin, /ABC123/).waitFor();

  await button(officer, 'Back').click();
  await officer.getByRole('tab', { name: 'More' }).click();
  await button(officer, 'Change password').click();
  await field(officer, 'Current password').fill(PASSWORD);
  await field(officer, 'New password').fill('another long password');
  await button(officer, 'Save password').click();
  await see(officer, 'Your password is changed.');
  await button(officer, 'Sign out').click();
  await see(officer, 'Your shift stays open');
  await button(officer, 'Yes, sign out').click();
  await officer.waitForURL('**/app/');
  await checkScreen(officer, 'sign-in');
  await signIn(officer, { email: OFFICER_EMAIL, password: 'another long password' });
  await field(officer, 'Plate').waitFor();
  assert.equal(await officer.evaluate(() => localStorage.length), 0);
});
