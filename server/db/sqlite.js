import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';

const DECODERS = { boolean: Boolean, json_text: JSON.parse };

function encode(value) {
  if (typeof value === 'boolean') return value ? 1 : 0;
  return typeof value === 'object' && value !== null && !Buffer.isBuffer(value) ? JSON.stringify(value) : value;
}

/** A statement that takes and gives the same values as PostgreSQL does, going by each column's declared type. */
function prepare(connection, sql) {
  // Taking the write lock at once makes a transaction wait for another process, where it would otherwise fail midway.
  const statement = connection.prepare(sql === 'begin' && !connection.readonly ? 'begin immediate' : sql);
  const columns = statement.reader ? statement.columns().filter((column) => DECODERS[column.type]) : [];
  const decode = (row) => {
    for (const { name, type } of columns) if (row[name] !== null) row[name] = DECODERS[type](row[name]);
    return row;
  };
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
  if (!readonly) for (const pragma of ['journal_mode = WAL', 'synchronous = FULL']) connection.pragma(pragma);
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
  const dialect = new SqliteDialect({
    database: { prepare: (sql) => statements.memo(sql), close },
  });
  dialect.createAdapter = () => new AtomicMigrations();
  return dialect;
}
