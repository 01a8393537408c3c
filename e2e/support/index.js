import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import axe from 'axe-core';
import { chromium } from 'playwright-core';
import sharp from 'sharp';
import { findChromium } from '../../scripts/lib/chromium.js';
import { ROOT } from '../../scripts/lib/run.js';
import { ensureBuilt } from '../../scripts/lib/webBuilds.js';
import { LOT_CENTRE } from './seed.js';
import { spawnServer } from './serverProcess.js';

export { apiClient, LOT_CENTRE, PASSWORD, seedOperator, SETUP_TOKEN } from './seed.js';
export { eventually } from './serverProcess.js';

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, hasTouch: true },
  small: { viewport: { width: 320, height: 568 }, hasTouch: true },
  desktop: { viewport: { width: 1366, height: 850 } },
};

/** Builds what is stale, then starts the real server and a browser. Call `stop` when done. */
export async function startSite({ apps = ['app'], settings } = {}) {
  await ensureBuilt(apps);
  const browser = await chromium.launch({ executablePath: await findChromium() });
  const server = await spawnServer(ROOT, settings).catch((error) => browser.close().then(() => Promise.reject(error)));
  const crashes = [];

  /** A page in a browser profile of its own. Options go to Playwright's newContext. */
  async function newPage(device, options) {
    const context = await browser.newContext({
      ...DEVICES[device],
      baseURL: server.url,
      locale: 'en-US',
      permissions: ['geolocation'],
      geolocation: { latitude: LOT_CENTRE.lat, longitude: LOT_CENTRE.lng, accuracy: 8 },
      serviceWorkers: 'block',
      ...options,
    });
    context.setDefaultTimeout(Number(process.env.E2E_TIMEOUT_MS ?? 45_000));
    context.on('weberror', (crash) => crashes.push(crash.error().stack));
    return context.newPage();
  }

  async function signedInPage(device, user, { at = '/app/', ...options } = {}) {
    const page = await newPage(device, options);
    await page.goto(at);
    await signIn(page, user);
    return page;
  }

  /** Also fails the run if any page threw an error that nothing caught. */
  async function stop() {
    await browser.close();
    await server.stop();
    assert.deepEqual(crashes, []);
  }

  return { ...server, browser, newPage, signedInPage, stop };
}

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

/** Screens under the current one stay in the page, hidden, so these look at visible things only. */
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
export const see = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();

export async function signIn(page, { email, password }) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await page.getByRole('heading', { name: 'Sign in' }).waitFor({ state: 'detached' });
}

export async function chooseFile(page, opener, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(file);
}

/** A camera-sized JPEG for `chooseFile`. Another colour makes another photo. */
export async function photoFile(background = 'slategray') {
  const buffer = await sharp({ create: { width: 3200, height: 2400, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Checks the page against WCAG 2.1 AA. With SCREENSHOT_DIR set, it also saves a picture of it under `name`. */
export async function checkScreen(page, name) {
  const { SCREENSHOT_DIR } = process.env;
  if (SCREENSHOT_DIR) {
    await fs.mkdir(SCREENSHOT_DIR, { recursive: true });
    await page.screenshot({ path: path.join(SCREENSHOT_DIR, `${name}.png`) });
  }
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'], iframes: false }),
  );
  const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${name}: ${id}: ${html.slice(0, 200)}`));
  assert.deepEqual(found, []);
}
