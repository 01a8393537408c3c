// node scripts/test.js [suite...]: sets up what the suites need, runs them all, and fails if any failed.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { ensureChromium } from './lib/chromium.js';
import { ensureInstalled } from './lib/install.js';
import { startPostgres } from './lib/postgres.js';
import { main, npm, ROOT, run, step } from './lib/run.js';
import { ensureBuilt, EXPO_ENV } from './lib/webBuilds.js';

const WORKERS = Math.min(4, os.availableParallelism());

/** Files are named one by one, or the runner would also run the support files beside them. */
function nodeTests(folder, { concurrency = WORKERS, env, only = '' } = {}) {
  const files = fs.readdirSync(path.join(ROOT, folder)).filter((name) => name.endsWith(`${only}.test.js`));
  const flags = ['--test', '--test-reporter=spec', `--test-concurrency=${concurrency}`];
  return run(process.execPath, [...flags, ...files.map((name) => path.join(folder, name))], { env });
}

const SUITES = {
  rules: () => nodeTests('rules/test'),
  server: () => nodeTests('server/test'),
  faults: () => nodeTests('server/test/faults'),
  app: () => npm(['test', '--workspace=mobile', '--', `--maxWorkers=${WORKERS}`], { env: EXPO_ENV }),
  async browser() {
    await ensureBuilt();
    // Each file runs a server and a browser of several processes.
    const concurrency = Math.ceil(WORKERS / 2);
    await nodeTests('e2e', { concurrency, env: { CHROMIUM_PATH: await ensureChromium() } });
  },
  async postgres() {
    const postgres = await startPostgres();
    await nodeTests('server/test', { env: { TEST_DATABASE_URL: postgres.url } }).finally(postgres.stop);
  },
  async bundles() {
    const output = path.join(ROOT, 'node_modules', '.cache', 'phone-bundles');
    // The Hermes compiler has no build for Linux on Arm.
    const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    const command = ['expo', 'export', '--platform', 'ios', '--platform', 'android', '--output-dir', output];
    await npm(['exec', '--no', '--', ...command, ...bytecode], { cwd: path.join(ROOT, 'mobile'), env: EXPO_ENV });
  },
  packed: () => nodeTests('scripts/test', { only: 'packed' }),
  git: () => nodeTests('scripts/test', { only: 'git' }),
};
// The others need PostgreSQL, or take minutes, and run when named.
const USUAL = ['rules', 'server', 'faults', 'app', 'browser'];

main(async () => {
  const names = process.argv.length > 2 ? process.argv.slice(2) : USUAL;
  const unknown = names.find((name) => !Object.hasOwn(SUITES, name));
  if (unknown) throw new Error(`There is no suite named "${unknown}". Choose from ${Object.keys(SUITES).join(', ')}.`);

  await ensureInstalled();
  const failed = [];
  for (const name of names) {
    await step(`Test: ${name}`, SUITES[name]).catch((error) => {
      console.error(`✖ ${error.message}`);
      failed.push(name);
    });
  }
  if (failed.length > 0) throw new Error(`Failed: ${failed.join(', ')}.`);
});
