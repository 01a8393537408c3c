import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';

const DECODERS = { boolean: Boolean, json_text: JSON.parse };

function encode(value) {
  if (typeof value === 'boolean') return value ? 1 : 0;
  return typeof value === 'object' && value !== null && !Buffer.isBuffer(value) ? JSON.stringify(value) : value;
}

/** Makes rows from lists of values, by each column's declared type. The driver's own objects cost twice as much. */
function decoderOf(columns) {
  const blank = Object.fromEntries(columns.map(({ name }) => [name, null]));
  const decoders = columns.map(({ type }) => DECODERS[type]);
  return (values) => {
    const row = { ...blank };
    for (let index = 0; index < values.length; index += 1) {
      const value = values[index];
      if (value !== null) row[columns[index].name] = decoders[index] ? decoders[index](value) : value;
    }
    return row;
  };
}

/** A statement that takes and gives the same values as PostgreSQL does. */
function prepare(connection, sql) {
  // Taking the write lock at once makes a transaction wait for another process, where it would otherwise fail midway.
  const statement = connection.prepare(sql === 'begin' && !connection.readonly ? 'begin immediate' : sql);
  const decode = statement.reader && decoderOf(statement.raw().columns());
  return {
    reader: statement.reader,
    all: (values) => statement.all(values.map(encode)).map(decode),
    // A full disk rolls back by itself, and a second rollback would hide that error.
    run: (values) => (sql === 'rollback' && !connection.inTransaction ? {} : statement.run(values.map(encode))),
    *iterate(values) {
      for (const row of statement.iterate(values.map(encode))) yield decode(row);
    },
  };
}

// The limit gives back the room that one large import takes in the log.
const SETTINGS = ['journal_mode = WAL', 'synchronous = FULL', 'journal_size_limit = 67108864'];
const STATISTICS_EVERY_MS = 30_000;

/** Query plans go by table sizes, which SQLite measures again only when asked, and only if they changed tenfold. */
function refreshStatistics(connection) {
  try {
    if (!connection.inTransaction) connection.pragma('optimize = 0x10012');
  } catch {
    // The disk is full or the connection is busy. The next round tries again.
  }
}

class AtomicMigrations extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(file, { readonly = false } = {}) {
  const connection = new Database(file, { readonly, timeout: 10_000 });
  if (!readonly) {
    for (const pragma of SETTINGS) connection.pragma(pragma);
    refreshStatistics(connection);
  }
  const upkeep = readonly ? undefined : setInterval(refreshStatistics, STATISTICS_EVERY_MS, connection).unref();
  const close = () => {
    clearInterval(upkeep);
    connection.close();
  };
  const statements = new LRUCache({
    max: 500,
    maxSize: 500_000,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => prepare(connection, sql),
  });
  function statementOf(sql) {
    // A statement knows the columns that its tables had when it was prepared.
    if (/^(alter|drop) /.test(sql)) statements.clear();
    return statements.memo(sql);
  }
  const dialect = new SqliteDialect({ database: { prepare: statementOf, close } });
  dialect.createAdapter = () => new AtomicMigrations();
  return dialect;
}
