import { PostgresAdapter, sql } from 'kysely';

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** Whether a column holds one of `ids`. The list is one parameter, so the query is the same for any length. */
export const isAmong = (db, column, ids) =>
  isPostgres(db)
    ? sql`${sql.ref(column)} = any(array(select json_array_elements_text(${ids})::uuid))`
    : sql`${sql.ref(column)} in (select value from json_each(${ids}))`;

/** A table as read through one index. SQLite samples too few rows to choose one well; PostgreSQL needs no hint. */
export const throughIndex = (db, table, index) =>
  isPostgres(db) ? table : sql`(select * from ${sql.id(table)} indexed by ${sql.id(index)})`.as(table);
