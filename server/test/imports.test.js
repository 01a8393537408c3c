import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR } from '#rules/time.js';
import { scopeFor } from '../db/scope.js';
import { finishImports } from '../features/imports/jobs.js';
import { importRecords } from '../features/imports/staging.js';
import { eventually, foundOperator, startTestServer } from './support/index.js';

const server = await startTestServer();
after(() => server.stop());

test('an import that fails before it is accepted stores nothing, and is cleared away', async () => {
  const { operator, admin } = await foundOperator(server);
  const scope = scopeFor(server.context, operator.id, admin);
  async function* failing() {
    yield [{ plate: 'FIRST1', state: 'CA', reason: 'Staff' }];
    throw new Error('The disk is full');
  }
  await assert.rejects(importRecords(scope, 'block_list', failing()), /disk is full/);
  await importRecords(scope, 'block_list', [[{ plate: 'OTHER1', state: 'CA', reason: 'Staff' }]]);

  server.clock.advance(HOUR + 1);
  await eventually(async () => {
    await finishImports(server.context);
    for (const table of ['imports', 'import_batches'])
      assert.deepEqual(await scope.selectFrom(table).selectAll().execute(), []);
  });
  assert.deepEqual(
    (await admin.get('/block-entries')).items.map(({ plate }) => plate),
    ['OTHER1'],
  );
});
