// Whole tables in and out, for backup and restore. Values are plain text and numbers, which both engines accept.
import { DEFAULT_MIGRATION_TABLE, PostgresAdapter, sql } from 'kysely';

const BATCH_ROWS = 2000;
const MAX_PARAMETERS = 30_000;
// Messages between running servers, which only PostgreSQL has.
const NOT_DATA = ['socket_io_attachments'];

const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

function portable(value) {
  if (typeof value === 'boolean') return Number(value);
  if (value instanceof Date) return value.toISOString();
  return value !== null && typeof value === 'object' ? JSON.stringify(value) : value;
}

async function tablesOf(db) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  const schema = isPostgres(db) ? (await sql`select current_schema() as name`.execute(db)).rows[0].name : undefined;
  return tables.filter((table) => !table.isView && table.schema === schema);
}

async function parentsOf(db, table) {
  const query = isPostgres(db)
    ? sql`select confrelid::regclass::text as name from pg_constraint where contype = 'f' and conrelid = ${table}::regclass`
    : sql`select "table" as name from pragma_foreign_key_list(${table})`;
  return (await query.execute(db)).rows.map(({ name }) => name);
}

/** The tables that hold data, each after those that it refers to. */
export async function listTables(db) {
  const waiting = new Map((await tablesOf(db)).map((table) => [table.name, table]));
  const ordered = [];
  async function visit(name) {
    const table = waiting.get(name);
    if (!waiting.delete(name) || name.startsWith(DEFAULT_MIGRATION_TABLE) || NOT_DATA.includes(name)) return;
    for (const parent of await parentsOf(db, name)) await visit(parent);
    ordered.push(table);
  }
  for (const name of [...waiting.keys()]) await visit(name);
  return ordered;
}

export async function hasRows(db, table) {
  if (!(await tablesOf(db)).some(({ name }) => name === table)) return false;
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
  const builder = db.withoutPlugins().startTransaction();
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
    for (const column in row) row[column] = portable(row[column]);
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
  db
    .withoutPlugins()
    .transaction()
    .execute(async (trx) => {
      const tables = await listTables(trx);
      for (const { name } of tables.toReversed()) await trx.deleteFrom(name).execute();
      await load(trx);
      if (!isPostgres(trx)) return;
      // PostgreSQL's counters do not follow rows that come with their own ids.
      for (const { name, columns } of tables) {
        for (const column of columns.filter((column) => column.isAutoIncrementing)) {
          const counter = sql`pg_get_serial_sequence(${name}, ${column.name})`;
          await sql`select setval(${counter}, max(${sql.ref(column.name)})) from ${sql.table(name)}`.execute(trx);
        }
      }
      await sql`analyze`.execute(trx);
    });

/** Undoes every migration of a database that holds no work. */
export async function dropTables(db) {
  const names = (await listTables(db)).map(({ name }) => name).reverse();
  for (const name of [...names, ...NOT_DATA, DEFAULT_MIGRATION_TABLE]) {
    await db.schema.dropTable(name).ifExists().execute();
  }
}
