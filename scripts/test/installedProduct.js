import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { folderFor, startServerProcess } from '../../server/test/faults/support/serverProcess.js';
import { assertHoldsExactly, keepWorking, operatorAtWork } from '../../server/test/faults/support/work.js';
import { npm, ROOT, run } from '../lib/run.js';

const BUILD_TOOLS = ['expo', 'react-native', 'metro', 'vite', 'jest', 'eslint'];

async function assertPageLoads(url) {
  const page = await (await fetch(url)).text();
  const scripts = [...page.matchAll(/<script[^>]* src="([^"]+)"/g)].map(([, source]) => new URL(source, url));
  assert.ok(scripts.length > 0, `${url} gave no script: ${page}`);
  for (const script of scripts) assert.match((await fetch(script)).headers.get('content-type'), /javascript/);
}

const filesUnder = (folder) =>
  fs
    .readdirSync(folder, { recursive: true })
    .filter((name) => !name.startsWith('.'))
    .sort();

/** Installs `source` as an operator would, far from the checkout, and puts the installed command to work. */
export async function assertInstallsAndServes(t, source, flags = []) {
  const prefix = folderFor('install');
  await npm(['install', '--global', '--prefix', prefix, ...flags, source], { cwd: prefix });
  const installed = path.join(prefix, 'lib/node_modules/lotwarden');
  const libraries = fs.readdirSync(path.join(installed, 'node_modules'));
  assert.deepEqual(
    BUILD_TOOLS.filter((tool) => libraries.includes(tool)),
    [],
  );

  const lotwarden = path.join(prefix, 'bin/lotwarden');
  const server = await startServerProcess(t, {}, [lotwarden, 'start']);
  const operator = await operatorAtWork(server);
  await assertPageLoads(`${server.url}/app/`);
  await assertPageLoads(`${server.url}/p/${operator.slug}`);
  const work = keepWorking(operator, () => server);
  await work.advance(1);
  const acknowledged = await work.finish();

  const DATA_DIR = folderFor('restored');
  await run(lotwarden, ['backup', 'backup.tar.gz'], { cwd: prefix, env: server.env });
  await run(lotwarden, ['restore', 'backup.tar.gz'], { cwd: prefix, env: { DATA_DIR } });
  const restored = await startServerProcess(t, { DATA_DIR }, [lotwarden, 'start']);
  await assertHoldsExactly(restored, operator.token, acknowledged);
  return installed;
}

/** npm leaves some names out of a package, such as any folder called node_modules, where fonts and icons could lie. */
export function assertHasWholeBuilds(installed) {
  for (const build of ['mobile/dist', 'client/dist']) {
    assert.deepEqual(filesUnder(path.join(installed, build)), filesUnder(path.join(ROOT, build)));
  }
}
