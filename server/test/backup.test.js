import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { Migrator } from 'kysely';
import { createFiles } from '../adapters/files/index.js';
import { backup } from '../backup/backup.js';
import { restore } from '../backup/restore.js';
import { openDatabase } from '../db/index.js';
import { createTable } from '../db/tables.js';
import { ENGINES, folderFor } from './faults/support/serverProcess.js';

// A schema of its own, with every type of column, and a later release that renames one.
const FIRST = {
  async up(db) {
    const columns = { id: 'uuid', active: 'flag', at: 'instant', shape: 'json', lat: 'float', note: 'text?' };
    await createTable(db, 'operators', columns, { key: ['id'] });
    await createTable(db, 'notes', { id: 'int', text: 'text' }, { key: ['id'] });
  },
};
const OPERATOR = {
  id: randomUUID(),
  active: false,
  at: '2027-01-31T01:02:03.456Z',
  shape: [[1.5, 'a']],
  lat: 0.1 + 0.2,
  note: null,
};
const SECOND = { up: ({ schema }) => schema.alterTable('notes').renameColumn('text', 'body').execute() };
const NOTES = Array.from({ length: 4500 }, (_, index) => ({ id: index, text: `0${index} ♥ "\n` }));

async function storesOn(t, engine, migrations = { 1: FIRST }) {
  const settings = { DATA_DIR: folderFor('data'), ...(await engine.emptyDatabase(t)) };
  const { db } = openDatabase(settings);
  t.after(() => db.destroy());
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const migrate = async (name) =>
    assert.ifError((await (name ? migrator.migrateTo(name) : migrator.migrateToLatest())).error);
  return { db, migrate, files: createFiles(settings) };
}

async function archiveOf(stores) {
  const file = path.join(folderFor('backup'), 'backup.tar.gz');
  await backup(stores, file);
  return file;
}

async function filledStores(t) {
  const stores = await storesOn(t, ENGINES[0]);
  await stores.migrate();
  await stores.db.insertInto('operators').values(OPERATOR).execute();
  await stores.db.insertInto('notes').values(NOTES).execute();
  await stores.files.put('photos/a.jpg', Buffer.from('photo'));
  return stores;
}

for (const engine of ENGINES) {
  test(`an archive passes through ${engine.name} into a later release unchanged`, engine.options, async (t) => {
    const middle = await storesOn(t, engine);
    await restore(middle, await archiveOf(await filledStores(t)));
    const later = await storesOn(t, engine, { 1: FIRST, 2: SECOND });
    assert.deepEqual(await restore(later, await archiveOf(middle)), { rows: 4501, files: 1, bytes: 5 });
    const notes = await later.db.selectFrom('notes').select(['id', 'body as text']).orderBy('id').execute();
    assert.deepEqual(notes, NOTES);
    assert.deepEqual(await later.db.selectFrom('operators').selectAll().execute(), [OPERATOR]);
    assert.equal(String(await buffer(await later.files.get('photos/a.jpg'))), 'photo');
    await assert.rejects(restore(await storesOn(t, engine), await archiveOf(later)), /later release/);
  });

  test(`a damaged archive leaves ${engine.name} empty, and data is never overwritten`, engine.options, async (t) => {
    const archive = await archiveOf(await filledStores(t));
    const whole = fs.readFileSync(archive);
    const target = await storesOn(t, engine);
    for (const bytes of [
      whole.subarray(0, -4),
      whole.subarray(0, whole.length >> 1),
      whole.with(-6, ~whole.at(-6)),
      'text',
      '',
    ]) {
      fs.writeFileSync(`${archive}.bad`, bytes);
      await assert.rejects(restore(target, `${archive}.bad`), /damaged/);
    }
    await restore(target, archive);
    await assert.rejects(restore(target, archive), /already holds an operator/);
  });
}

test('a backup that fails leaves no file', async (t) => {
  const stores = await filledStores(t);
  const folder = folderFor('backup');
  const files = { ...stores.files, get: () => Promise.reject(new Error('store is down')) };
  await assert.rejects(backup({ ...stores, files }, path.join(folder, 'a.tar.gz')), /store is down/);
  await assert.rejects(backup(stores, path.join(folder, 'missing', 'a.tar.gz')), /ENOENT/);
  assert.deepEqual(fs.readdirSync(folder), []);
});
