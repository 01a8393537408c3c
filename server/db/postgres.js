import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { statementNames } from './prepared.js';

const { INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const PARSERS = { [INT8]: Number, [NUMERIC]: Number, [TIMESTAMPTZ]: (text) => new Date(text).toISOString() };
const types = { getTypeParser: (oid, format) => PARSERS[oid] ?? pg.types.getTypeParser(oid, format) };

const encode = (value) => (Array.isArray(value) ? JSON.stringify(value) : value);

// A lost connection fails the query that is using it, and the pool opens another.
const ignoreLostConnection = () => {};

export function postgresPool(connectionString) {
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 10,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    options: '-c TimeZone=UTC',
  });
  pool.on('error', ignoreLostConnection).on('connect', (client) => client.on('error', ignoreLostConnection));
  return pool;
}

export function postgresDialect(pool) {
  async function connect() {
    const client = await pool.connect();
    return {
      query: (text, values) => client.query({ name: statementNames.get(text), text, values: values.map(encode) }),
      release: () => client.release(),
    };
  }
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
