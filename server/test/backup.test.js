import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';
import { createFiles } from '../adapters/files/index.js';
import { backup } from '../backup/backup.js';
import { restore } from '../backup/restore.js';
import { ENGINES, folderFor } from './faults/support/serverProcess.js';

// A schema of its own, with a child table that sorts before its parent, and a later release that renames a column.
const FIRST = {
  async up({ schema }) {
    await schema
      .createTable('operators')
      .addColumn('id', 'text', (c) => c.primaryKey())
      .addColumn('active', 'boolean')
      .execute();
    await schema
      .createTable('notes')
      .addColumn('operator_id', 'text', (c) => c.references('operators.id'))
      .addColumn('text', 'text')
      .execute();
  },
};
const SECOND = { up: ({ schema }) => schema.alterTable('notes').renameColumn('text', 'body').execute() };
const NOTES = Array.from({ length: 4500 }, (_, index) => ({ operator_id: 'a', text: `0${index} ♥ "\n` }));

async function storesOn(t, engine, migrations = { 1: FIRST }) {
  const { DATABASE_URL } = await engine.emptyDatabase(t);
  const dialect = DATABASE_URL
    ? new PostgresDialect({ pool: new pg.Pool({ connectionString: DATABASE_URL }).on('error', () => {}) })
    : new SqliteDialect({ database: new Database(':memory:') });
  const db = new Kysely({ dialect });
  t.after(() => db.destroy());
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const migrate = async (name) =>
    assert.ifError((await (name ? migrator.migrateTo(name) : migrator.migrateToLatest())).error);
  return { db, migrate, files: createFiles({ DATA_DIR: folderFor('files') }) };
}

async function archiveOf(stores) {
  const file = path.join(folderFor('backup'), 'backup.tar.gz');
  await backup(stores, file);
  return file;
}

async function filledStores(t) {
  const stores = await storesOn(t, ENGINES[0]);
  await stores.migrate();
  await stores.db.insertInto('operators').values({ id: 'a', active: 1 }).execute();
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
    const notes = await later.db.selectFrom('notes').select(['operator_id', 'body as text']).execute();
    assert.deepEqual(notes, NOTES);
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
