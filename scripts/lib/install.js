import fs from 'node:fs';
import path from 'node:path';
import { npm, ROOT, run, step } from './run.js';

const readJson = (file) => JSON.parse(fs.readFileSync(path.join(ROOT, file), 'utf8'));

function assertNodeVersion() {
  const least = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(least, 'en', { numeric: true }) < 0) {
    throw new Error(`Lotwarden needs Node.js ${least} or later, and this is ${process.versions.node}.`);
  }
}

/** Whether node_modules holds what the lock file asks for, whoever installed it. npm writes its record last. */
function matchesLockFile() {
  const record = 'node_modules/.package-lock.json';
  if (!fs.existsSync(path.join(ROOT, record))) return false;
  const installed = readJson(record).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([name, wanted]) =>
      !name.includes('node_modules/') ||
      wanted.optional ||
      (name in installed && installed[name].version === wanted.version),
  );
}

/** The SQLite driver is native code, which an install may have skipped or built for another Node.js. */
async function ensureSqliteLoads() {
  const probe = ['--eval', "require('better-sqlite3')(':memory:')"];
  await run(process.execPath, probe, { stdio: 'ignore' }).catch(() =>
    step('Build the SQLite driver', () => npm(['rebuild', 'better-sqlite3'])),
  );
}

/** Everything that the builds need. No library needs an install script for that. */
export async function ensureLibraries() {
  assertNodeVersion();
  if (matchesLockFile()) return;
  // An outer npm hands down its own flags, such as --global or --dry-run, and reads standard output.
  const flags = [
    '--include=dev',
    '--ignore-scripts',
    '--global=false',
    '--install-links=false',
    '--dry-run=false',
    '--json=false',
  ];
  await step('Install the libraries', () => npm(['ci', ...flags], { stdio: ['ignore', 2, 2] }));
}

export async function ensureInstalled() {
  await ensureLibraries();
  await ensureSqliteLoads();
}
