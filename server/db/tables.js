import { sql } from 'kysely';
import { isPostgres } from './engines.js';

// SQLite's driver reads values back by the declared types `boolean` and `json_text`.
const TYPES = {
  uuid: ['text', 'uuid'],
  text: ['text', 'text'],
  int: ['integer', 'bigint'],
  float: ['real', 'double precision'],
  flag: ['boolean', 'boolean'],
  instant: ['text', 'timestamptz'],
  json: ['json_text', 'jsonb'],
};

/** `columns` gives each column's type, with a `?` where it may be null. */
export function createTable(db, name, columns, { key = ['operator_id', 'id'] } = {}) {
  const engine = isPostgres(db) ? 1 : 0;
  let table = db.schema.createTable(name);
  for (const [column, type] of Object.entries(columns)) {
    const declared = sql.raw(TYPES[type.replace('?', '')][engine]);
    table = table.addColumn(column, declared, (built) => (type.endsWith('?') ? built : built.notNull()));
  }
  return table.addPrimaryKeyConstraint(`${name}_key`, key).execute();
}

export function createIndex(db, table, columns, { unique = false, where, name } = {}) {
  let index = db.schema
    .createIndex(name ?? [table, ...columns].join('_'))
    .on(table)
    .columns(columns);
  if (unique) index = index.unique();
  return (where ? index.where(sql.raw(where)) : index).execute();
}
