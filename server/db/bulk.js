// Whole tables in and out, for backup and restore.
import { DEFAULT_MIGRATION_TABLE, sql } from 'kysely';
import { isPostgres } from './engines.js';

const BATCH_ROWS = 2000;
const MAX_PARAMETERS = 30_000;
// Messages between running servers, which only PostgreSQL has.
const NOT_DATA = ['socket_io_attachments'];

async function tablesOf(db) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  const schema = isPostgres(db) ? (await sql`select current_schema() as name`.execute(db)).rows[0].name : undefined;
  return tables.filter((table) => !table.isView && table.schema === schema).map(({ name }) => name);
}

/** The names of the tables that hold data. None has a foreign key or a counter, so they load in any order. */
export const listTables = async (db) =>
  (await tablesOf(db)).filter((name) => !name.startsWith(DEFAULT_MIGRATION_TABLE) && !NOT_DATA.includes(name));

export async function hasRows(db, table) {
  if (!(await tablesOf(db)).includes(table)) return false;
  return Boolean(await db.selectFrom(table).selectAll().limit(1).executeTakeFirst());
}

export async function lastMigration(db) {
  if (!(await hasRows(db, DEFAULT_MIGRATION_TABLE))) return undefined;
  const done = await db.selectFrom(DEFAULT_MIGRATION_TABLE).select('name').execute();
  return done
    .map(({ name }) => name)
    .sort()
    .at(-1);
}

/** Yields what `read(snapshot)` yields. The snapshot stands still and holds up no writer. */
export async function* withSnapshot(db, read) {
  const builder = db.startTransaction();
  const snapshot = await (isPostgres(db) ? builder.setIsolationLevel('repeatable read') : builder).execute();
  try {
    yield* read(snapshot);
  } finally {
    await snapshot.rollback().execute();
  }
}

async function* streamRows(snapshot, table) {
  if (!isPostgres(snapshot)) return yield* snapshot.selectFrom(table).selectAll().stream();
  await sql`declare bulk cursor for select * from ${sql.table(table)}`.execute(snapshot);
  for (let rows; (rows = (await sql`fetch ${sql.lit(BATCH_ROWS)} from bulk`.execute(snapshot)).rows).length > 0;) {
    yield* rows;
  }
  await sql`close bulk`.execute(snapshot);
}

/** Yields a table's rows in batches. */
export async function* readRows(snapshot, table) {
  let batch = [];
  for await (const row of streamRows(snapshot, table)) {
    if (batch.push(row) < BATCH_ROWS) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

export async function insertRows(trx, table, rows) {
  const rowsAtOnce = Math.floor(MAX_PARAMETERS / Object.keys(rows[0]).length);
  for (let start = 0; start < rows.length; start += rowsAtOnce) {
    await trx
      .insertInto(table)
      .values(rows.slice(start, start + rowsAtOnce))
      .execute();
  }
}

/** Runs `load(trx)` in one transaction on emptied tables, since a migration may have put rows in them. */
export const replaceRows = (db, load) =>
  db.transaction().execute(async (trx) => {
    for (const table of await listTables(trx)) await trx.deleteFrom(table).execute();
    await load(trx);
    if (isPostgres(trx)) await sql`analyze`.execute(trx);
  });

/** Undoes every migration of a database that holds no work. */
export async function dropTables(db) {
  for (const name of [...(await listTables(db)), ...NOT_DATA, DEFAULT_MIGRATION_TABLE]) {
    await db.schema.dropTable(name).ifExists().execute();
  }
}
