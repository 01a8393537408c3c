import { sql } from 'kysely';
import { isPostgres } from '../engines.js';
import { createIndex } from '../tables.js';

export async function up(db) {
  await createIndex(db, 'sessions', ['id'], { unique: true });
  await createIndex(db, 'violations', ['operator_id', 'lot_id', 'status', 'issued_at', 'id']);
  await createIndex(db, 'violations', ['operator_id', 'state', 'issued_at', 'id']);
  if (!isPostgres(db)) return;
  // Plates then sort by their bytes, as on SQLite, so that those with one beginning lie together in an index.
  await sql`alter table violations alter column plate type text collate "C"`.execute(db);
  // That drops the column's statistics, without which a search would read the whole table.
  await sql`analyze violations`.execute(db);
}
