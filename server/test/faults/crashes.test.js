import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../support/index.js';
import { ENGINES, healthOf, NEEDS_POSTGRES, postgresFor, startServerProcess } from './support/serverProcess.js';
import { allOf, assertHoldsExactly, keepWorking, operatorAtWork } from './support/work.js';

for (const engine of ENGINES) {
  test(
    `kill -9 while issuing, uploading and paying loses and doubles nothing on ${engine.name}`,
    engine.options,
    async (t) => {
      const server = await startServerProcess(t, await engine.emptyDatabase(t));
      const operator = await operatorAtWork(server);
      const work = keepWorking(operator, () => server);
      for (const tickets of [3, 7, 1, 11]) {
        await work.advance(tickets);
        await server.stop('SIGKILL');
        await server.startAgain();
      }
      await assertHoldsExactly(server, operator.token, await work.finish());
    },
  );
}

test('the server rides out a crash of PostgreSQL, and /health says so meanwhile', NEEDS_POSTGRES, async (t) => {
  const postgres = await postgresFor(t);
  const server = await startServerProcess(t, { DATABASE_URL: postgres.url });
  const operator = await operatorAtWork(server);
  const work = keepWorking(operator, () => server);
  for (const tickets of [5, 9]) {
    await work.advance(tickets);
    await postgres.crash();
    await eventually(async () => assert.equal(await healthOf(server.url), 503));
    // Neither 401, which would sign the officer out, nor 500.
    await assert.rejects(operator.admin.post('/violations', operator.draft()), { status: 503 });
    await postgres.startAgain();
    await eventually(async () => assert.equal(await healthOf(server.url), 200));
  }
  await work.advance(5);
  await assertHoldsExactly(server, operator.token, await work.finish());
});

for (const engine of ENGINES) {
  test(`an import that kill -9 interrupts is finished after a restart on ${engine.name}`, engine.options, async (t) => {
    const server = await startServerProcess(t, await engine.emptyDatabase(t));
    const { admin } = await operatorAtWork(server);
    const plates = Array.from({ length: 6000 }, (_, index) => `P${index}`);
    const file = Buffer.from(['plate,state,reason', ...plates.map((plate) => `${plate},CA,Tenant`)].join('\n'));
    const importing = admin.post('/block-entries/import', file).catch(() => 'cut off');
    await eventually(async () => assert.equal((await admin.get('/block-entries?limit=1')).items.length, 1));
    await server.stop('SIGKILL');
    await importing;

    await server.startAgain();
    await eventually(async () => {
      const stored = await allOf(admin, '/block-entries');
      assert.deepEqual(stored.map(({ plate }) => plate).sort(), plates.sort());
    });
  });
}
