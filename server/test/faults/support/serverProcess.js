import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { findPostgres, startPostgres } from '../../../../scripts/lib/postgres.js';
import { ROOT } from '../../../../scripts/lib/run.js';
import { freePorts, removeFolder, scratchFolder, startService } from '../../../../scripts/lib/services.js';

export const SECRETS = { SETUP_TOKEN: randomUUID(), PAYMENT_WEBHOOK_SECRET: randomUUID() };
export const SERVER_COMMAND = [process.execPath, path.join(ROOT, 'server/index.js')];
export const NEEDS_POSTGRES = { skip: !findPostgres() && 'PostgreSQL is not installed' };

const folders = [];
process.once('exit', () => folders.forEach(removeFolder));

export function folderFor(name) {
  folders.push(scratchFolder(name));
  return folders.at(-1);
}

export async function postgresFor(t) {
  const postgres = await startPostgres();
  t.after(postgres.stop);
  return postgres;
}

/** Each engine, with its test options and the settings for an empty database. */
export const ENGINES = [
  { name: 'SQLite', options: {}, emptyDatabase: async () => ({}) },
  {
    name: 'PostgreSQL',
    options: NEEDS_POSTGRES,
    emptyDatabase: async (t) => ({ DATABASE_URL: (await postgresFor(t)).url }),
  },
];

export const healthOf = async (url) => (await fetch(`${url}/health`, { signal: AbortSignal.timeout(20_000) })).status;

/** A server in a process of its own, which can be killed and then started again on the same port and data. */
export async function startServerProcess(t, settings = {}, command = SERVER_COMMAND) {
  const [PORT] = await freePorts(1);
  const url = `http://127.0.0.1:${PORT}`;
  const env = { PATH: process.env.PATH, ...SECRETS, PORT, DATA_DIR: folderFor('data'), ...settings };
  // Away from the checkout, a developer's .env is not read.
  const options = { env, cwd: folderFor('cwd'), isReady: async () => (await healthOf(url)) === 200 };
  const launch = () => startService(command[0], command.slice(1), options);
  let service = await launch();
  t.after(() => service.stop());
  return {
    url,
    env,
    pid: () => service.pid,
    output: () => service.output(),
    stop: (signal) => service.stop(signal),
    async startAgain() {
      service = await launch();
    },
  };
}
