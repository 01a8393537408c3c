import { isDeepStrictEqual } from 'node:util';
import { dropTables, hasRows, insertRows, lastMigration, replaceRows } from '../db/bulk.js';
import { FORMAT, MANIFEST, readArchive, TOTALS } from './archive.js';

async function load(trx, files, entries, totals) {
  let stated;
  for await (const [name, bytes] of entries) {
    const [kind, ...path] = name.split('/');
    if (kind === 'tables') {
      const rows = JSON.parse(bytes);
      await insertRows(trx, path[0], rows);
      totals.rows += rows.length;
    } else if (kind === 'files') {
      await files.put(path.join('/'), bytes);
      totals.files += 1;
      totals.bytes += bytes.length;
    } else if (name === TOTALS) {
      stated = JSON.parse(bytes);
    }
  }
  if (!isDeepStrictEqual(totals, stated)) throw new Error('The backup is incomplete, so nothing was restored.');
}

/**
 * Loads the archive `file` into a database that has no operator. `migrate(name)` runs the migrations up to that one,
 * or all of them. `report` is handed the running totals, which are also the result.
 */
export async function restore({ db, files, migrate }, file, report = () => {}) {
  if (await hasRows(db, 'operators')) {
    throw new Error('This database already holds an operator. Point DATA_DIR or DATABASE_URL at an empty one.');
  }
  const totals = { rows: 0, files: 0, bytes: 0 };
  const entries = readArchive(file);
  try {
    const [name, bytes] = (await entries.next()).value ?? [];
    if (name !== MANIFEST) throw new Error(`${file} is not a Lotwarden backup.`);
    const { format, migration } = JSON.parse(bytes);

    await migrate();
    const latest = await lastMigration(db);
    if (format > FORMAT || migration > latest) {
      throw new Error('This backup was made by a later release. Upgrade Lotwarden, then restore it.');
    }
    if (migration !== latest) {
      // The rows fit the schema of their own day, and the later migrations then bring them forward.
      await dropTables(db);
      await migrate(migration);
    }
    report(totals);
    await replaceRows(db, (trx) => load(trx, files, entries, totals));
  } finally {
    await entries.return();
  }
  await migrate();
  return totals;
}
