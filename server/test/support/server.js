import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createDatabase } from '../../../scripts/lib/postgres.js';
import { startServer } from '../../start.js';
import { SECRETS } from './secrets.js';

/** A server in this process, whose clock can be moved: on in-memory SQLite, or with TEST_DATABASE_URL on PostgreSQL. */
export async function startTestServer({ env } = {}) {
  const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'lotwarden-'));
  const { TEST_DATABASE_URL } = process.env;
  const database = TEST_DATABASE_URL ? await createDatabase(TEST_DATABASE_URL) : { url: ':memory:' };
  let ahead = 0;
  const clock = { now: () => Date.now() + ahead, advance: (ms) => (ahead += ms) };
  const server = await startServer({
    now: clock.now,
    env: { PORT: '0', DATA_DIR: dataDir, DATABASE_URL: database.url, ...SECRETS, LOG_LEVEL: 'error', ...env },
  });
  async function stop() {
    await server.stop();
    await database.drop?.();
    await fs.rm(dataDir, { recursive: true, force: true });
  }
  return { ...server, dataDir, clock, stop };
}
