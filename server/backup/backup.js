import { buffer } from 'node:stream/consumers';
import { lastMigration, listTables, readRows, withSnapshot } from '../db/bulk.js';
import { FORMAT, MANIFEST, TOTALS, writeArchive } from './archive.js';

const asJson = (value) => Buffer.from(JSON.stringify(value));

async function* rowEntries(snapshot, totals) {
  const migration = await lastMigration(snapshot);
  if (!migration) throw new Error('There is no Lotwarden database here. Check DATA_DIR and DATABASE_URL.');
  yield [MANIFEST, asJson({ format: FORMAT, migration, created_at: new Date().toISOString() })];
  for (const table of await listTables(snapshot)) {
    let batch = 0;
    for await (const rows of readRows(snapshot, table)) {
      yield [`tables/${table}/${++batch}.json`, asJson(rows)];
      totals.rows += rows.length;
    }
  }
}

async function* fileEntries(files, totals) {
  for await (const key of files.list()) {
    const content = await files.get(key);
    if (!content) continue;
    const bytes = await buffer(content);
    yield [`files/${key}`, bytes];
    totals.files += 1;
    totals.bytes += bytes.length;
  }
}

/** Writes every row and file to the archive `file`. `report` is handed the running totals, which are also the result. */
export async function backup({ db, files }, file, report = () => {}) {
  const totals = { rows: 0, files: 0, bytes: 0 };
  report(totals);
  async function* entries() {
    yield* withSnapshot(db, (snapshot) => rowEntries(snapshot, totals));
    // A file is stored before the row that names it, so listing after the snapshot misses none.
    yield* fileEntries(files, totals);
    yield [TOTALS, asJson(totals)];
  }
  await writeArchive(file, entries());
  return totals;
}
