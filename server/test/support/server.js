import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { startServer } from '../../start.js';

export const SETUP_TOKEN = randomUUID();

async function administer(statement) {
  const connection = new pg.Client(process.env.TEST_DATABASE_URL);
  await connection.connect();
  await connection.query(statement).finally(() => connection.end());
}

/** In-memory SQLite, or with TEST_DATABASE_URL a PostgreSQL database of its own. */
async function newDatabase() {
  if (!process.env.TEST_DATABASE_URL) return { url: ':memory:' };
  const url = new URL(process.env.TEST_DATABASE_URL);
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

export async function startTestServer({ env } = {}) {
  const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'lotwarden-'));
  const database = await newDatabase();
  let ahead = 0;
  const clock = { now: () => Date.now() + ahead, advance: (ms) => (ahead += ms) };
  const server = await startServer({
    now: clock.now,
    env: { PORT: '0', DATA_DIR: dataDir, DATABASE_URL: database.url, SETUP_TOKEN, LOG_LEVEL: 'error', ...env },
  });
  async function stop() {
    await server.stop();
    await database.drop?.();
    await fs.rm(dataDir, { recursive: true, force: true });
  }
  return { ...server, dataDir, clock, stop };
}
