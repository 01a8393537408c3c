import { PostgresAdapter, sql } from 'kysely';

/** Socket.IO's PostgreSQL adapter passes large messages through this table. It holds nothing to keep. */
export async function up(db) {
  if (!(db.getExecutor().adapter instanceof PostgresAdapter)) return;
  await sql`create table socket_io_attachments (id bigserial unique, created_at timestamptz default now(), payload bytea)`.execute(
    db,
  );
}
