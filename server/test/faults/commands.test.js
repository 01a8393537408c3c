import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { client } from '../support/index.js';
import { FIXTURES, lotwarden } from './support/lotwarden.js';
import { ENGINES, folderFor, startServerProcess } from './support/serverProcess.js';
import { assertHoldsExactly, keepWorking, operatorAtWork } from './support/work.js';

async function restoredServer(t, engine, archive) {
  const settings = { DATA_DIR: folderFor('restored'), ...(await engine.emptyDatabase(t)) };
  await lotwarden(settings, 'restore', archive);
  return startServerProcess(t, settings);
}

for (const engine of ENGINES) {
  test(`a running server's backup moves from SQLite to ${engine.name} and back`, engine.options, async (t) => {
    let server = await startServerProcess(t);
    const operator = await operatorAtWork(server);
    const acknowledged = [];
    for (const target of [engine, ENGINES[0]]) {
      acknowledged.push(...(await keepWorking(operator, () => server).finish()));
      const archive = path.join(folderFor('backup'), 'backup.tar.gz');
      await lotwarden(server.env, 'backup', archive);
      server = await restoredServer(t, target, archive);
      await assertHoldsExactly(server, operator.token, acknowledged);
    }
  });

  test(`the archive of every release opens on ${engine.name}`, engine.options, async (t) => {
    for (const name of fs.readdirSync(FIXTURES).filter((name) => name.endsWith('.tar.gz'))) {
      const { signIn, acknowledged } = JSON.parse(
        fs.readFileSync(path.join(FIXTURES, name.replace('.tar.gz', '.json'))),
      );
      const server = await restoredServer(t, engine, path.join(FIXTURES, name));
      await assertHoldsExactly(server, (await client(server).post('/auth/login', signIn)).token, acknowledged);
    }
  });
}

test('reset-password prints a link that lets a locked-out admin in', async (t) => {
  const server = await startServerProcess(t);
  const { signIn } = await operatorAtWork(server);
  for (let guess = 0; guess < 10; guess += 1)
    await client(server).post('/auth/login', { ...signIn, password: 'forgotten' }, 401);
  await client(server).post('/auth/login', signIn, 429);
  const { stdout } = await lotwarden(server.env, 'reset-password', signIn.email.toUpperCase());
  const invite_token = new URL(stdout.match(/http\S+/)[0]).searchParams.get('token');
  const password = 'another long passphrase';
  await client(server).post('/auth/accept-invite', { invite_token, password });
  assert.equal((await client(server).post('/auth/login', { ...signIn, password })).role, 'admin');
  await assert.rejects(lotwarden(server.env, 'reset-password', 'nobody@example.com'), /user/);
});
