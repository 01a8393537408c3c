// One transaction for a large file would hold up every ticket being saved. So its records are set aside in batches, and
// one small write accepts them all. Before that write nothing is imported; after it, any server can store the rest.
import { randomUUID } from 'node:crypto';
import { SECOND, toInstant } from '#rules/time.js';
import { nextRevision } from '../../db/revisions.js';
import { scopeFor } from '../../db/scope.js';
import { giveWay } from '../../turns.js';
import { addBlockEntries } from '../blocks/index.js';
import { storeRecords } from '../partners/index.js';

const STORES = { block_list: addBlockEntries, permits: storeRecords };
// A lookup waits while one batch is stored.
const BATCH_ROWS = 100;
const SORTED_ROWS = 30_000;
// Well inside the time that apps and proxies wait for a reply.
const CALLER_WAITS = 20 * SECOND;

/** Even batches of neighbouring plates, which touch far fewer index pages. One plate's rows keep the file's order. */
async function* inPlateOrder(slices) {
  const records = [];
  function* drain() {
    records.sort((a, b) => (a.plate > b.plate) - (a.plate < b.plate));
    while (records.length > 0) yield records.splice(0, BATCH_ROWS);
  }
  for await (const slice of slices) if (records.push(...slice) >= SORTED_ROWS) yield* drain();
  yield* drain();
}

async function stage(scope, kind, slices) {
  const id = randomUUID();
  await scope.insertInto('imports', { id, kind, user_id: scope.user.id, created_at: toInstant(scope.now()) }).execute();
  let position = 0;
  for await (const records of inPlateOrder(slices)) {
    await scope.insertInto('import_batches', { import_id: id, position: position++, records }).execute();
    await giveWay();
  }
  await scope.change('imports', id, { accepted_at: toInstant(scope.now()) }, 'import');
}

/** Takes the import's first batch away, and stores it if the import was accepted. Resolves to whether there was one. */
const settleBatch = (context, { id, operator_id, kind, user_id, accepted_at }) =>
  scopeFor(context, operator_id, { id: user_id }).transaction(async (scope) => {
    await nextRevision(scope);
    const ofImport = (query) => query.where('import_id', '=', id);
    const batch = await ofImport(scope.selectFrom('import_batches'))
      .selectAll()
      .orderBy('position')
      .limit(1)
      .executeTakeFirst();
    if (!batch) {
      await scope.deleteFrom('imports').where('id', '=', id).execute();
      return false;
    }
    await ofImport(scope.deleteFrom('import_batches')).where('position', '=', batch.position).execute();
    if (accepted_at) await STORES[kind](scope, batch.records);
    return true;
  });

/**
 * Stores an accepted import, or clears away one that never was. Several servers may do so at once. Resolves to whether
 * it was finished by `deadline`.
 */
export async function settle(context, staged, deadline) {
  while (Date.now() < deadline) {
    if (!(await settleBatch(context, staged))) return true;
    await giveWay();
  }
  return false;
}

/**
 * Accepts the records, and resolves to whether all are stored yet; a job stores the rest. Unfinished imports go first,
 * so that the later file has the last word.
 */
export async function importRecords(scope, kind, slices) {
  await stage(scope, kind, slices);
  const deadline = Date.now() + CALLER_WAITS;
  const accepted = scope.selectFrom('imports').selectAll().where('accepted_at', 'is not', null).orderBy('accepted_at');
  for (const staged of await accepted.execute()) if (!(await settle(scope.context, staged, deadline))) return false;
  return true;
}
