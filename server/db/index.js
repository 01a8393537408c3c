import fs from 'node:fs';
import path from 'node:path';
import { Kysely } from 'kysely';
import { openPostgres } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

/** On both engines instants are ISO strings, flags are booleans, JSON is parsed and counts are numbers. */
export function openDatabase({ DATABASE_URL, DATA_DIR }, { readonly = false } = {}) {
  if (DATABASE_URL?.startsWith('postgres')) {
    const { pool, dialect } = openPostgres(DATABASE_URL);
    return { engine: 'postgres', pool, db: new Kysely({ dialect }) };
  }
  fs.mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  const file = DATABASE_URL ?? path.join(DATA_DIR, 'lotwarden.sqlite');
  return { engine: 'sqlite', db: new Kysely({ dialect: sqliteDialect(file, { readonly }) }) };
}

const OUTAGE_CODES =
  /^(SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY)|E(CONN|PIPE|TIMEDOUT|NOSPC|DQUOT|NOTFOUND|AI_AGAIN)|08\w{3}$|53\w{3}$|57P0|40P01)/;
const OUTAGE_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Whether an error says that storage is down or full, so that the same request may succeed later. */
export const isOutage = (error) => OUTAGE_CODES.test(error.code ?? '') || OUTAGE_MESSAGES.test(error.message);
