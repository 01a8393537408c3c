import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { findProgram } from './programs.js';
import { freePorts, removeFolder, scratchFolder, startService } from './services.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const NOBODY = 65534;

export function findPostgres() {
  const versions = fs.existsSync(DEBIAN_VERSIONS) ? fs.readdirSync(DEBIAN_VERSIONS).sort().reverse() : [];
  const folders = versions.map((version) => path.join(DEBIAN_VERSIONS, version, 'bin'));
  const initdb = findProgram('initdb', folders);
  return initdb && path.dirname(fs.realpathSync(initdb));
}

async function execute(url, statement) {
  const { default: pg } = await import('pg');
  const client = new pg.Client(url);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** A new, empty database beside the one at `url`. */
export async function createDatabase(url) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await execute(url, `create database ${name}`);
  return {
    url: Object.assign(new URL(url), { pathname: name }).href,
    drop: () => execute(url, `drop database ${name} with (force)`),
  };
}

/**
 * A throwaway PostgreSQL on a free loopback port. Without fsync a commit still survives a crash of PostgreSQL, though
 * not of the machine.
 */
export async function startPostgres(settings = ['fsync=off']) {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL was not found. Install it, or put its initdb on PATH.');
  const folder = scratchFolder('postgres');
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
  if (user.uid) fs.chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };

  const layout = ['-D', folder, '-U', 'lotwarden', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'];
  await promisify(execFile)(path.join(programs, 'initdb'), layout, options);

  const [port] = await freePorts(1);
  const url = `postgres://lotwarden@127.0.0.1:${port}/postgres`;
  const tuning = ['listen_addresses=127.0.0.1', 'unix_socket_directories=', 'max_connections=300', ...settings];
  const launch = () =>
    startService(
      path.join(programs, 'postgres'),
      ['-D', folder, '-p', `${port}`, ...tuning.flatMap((s) => ['-c', s])],
      {
        ...options,
        isReady: () => execute(url, 'select 1'),
        // To PostgreSQL this means: end at once, with no checkpoint, and recover at the next start.
        lastSignal: 'SIGQUIT',
      },
    );
  let service = await launch();

  return {
    url,
    createDatabase: async () => (await createDatabase(url)).url,
    crash: () => service.stop(),
    async startAgain() {
      service = await launch();
    },
    async stop() {
      await service.stop();
      removeFolder(folder);
    },
  };
}
