import path from 'node:path';
import { findPostgres, startPostgres } from '../../../../scripts/lib/postgres.js';
import { ROOT } from '../../../../scripts/lib/run.js';
import { startProcess } from '../../support/process.js';

export { folderFor, healthOf } from '../../support/process.js';

export const SERVER_COMMAND = [process.execPath, path.join(ROOT, 'server/index.js')];
export const NEEDS_POSTGRES = { skip: !findPostgres() && 'PostgreSQL is not installed' };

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

/** A server in a process of its own, which ends with the test. */
export async function startServerProcess(t, settings, command = SERVER_COMMAND) {
  const server = await startProcess(command, settings);
  t.after(() => server.stop());
  return server;
}
