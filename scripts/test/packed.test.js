import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { folderFor } from '../../server/test/faults/support/serverProcess.js';
import { npm } from '../lib/run.js';
import { assertHasWholeBuilds, assertInstallsAndServes } from './installedProduct.js';

test('installed from the packed tarball, lotwarden serves the API and both web apps', async (t) => {
  const folder = folderFor('pack');
  await npm(['pack', '--loglevel=warn', '--pack-destination', folder]);
  const [tarball] = fs.readdirSync(folder);
  assertHasWholeBuilds(await assertInstallsAndServes(t, path.join(folder, tarball)));
});
