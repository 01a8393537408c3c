import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { ROOT } from '../lib/run.js';
import { assertInstallsAndServes } from './installedProduct.js';

test('installed from a git URL, the last commit serves the API and both web apps', async (t) => {
  await assertInstallsAndServes(t, `git+${pathToFileURL(ROOT).href.replace(/\/$/, '')}`, ['--install-links']);
});
