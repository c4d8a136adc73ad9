import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { ConnectionPool } from './connectionPool.js';

const UNDEFINED_DATABASE = '3D000';
const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];

/** Makes rows hold values in the format of records: ISO strings and numbers. */
function createTypeParsers() {
  const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
  const types = new pg.TypeOverrides();
  types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  types.setTypeParser(DATE, String);
  types.setTypeParser(INT8, Number);
  types.setTypeParser(NUMERIC, Number);
  return types;
}

export function connectDatabase(settings, logger) {
  const pool = new ConnectionPool({
    connectionString: settings.databaseUrl,
    max: settings.databasePoolSize,
    connectionTimeoutMillis: 30_000,
    queryTimeoutSec: settings.databaseTimeoutSec,
    keepAlive: true,
    // The system's default would notice a silently dropped connection only after two hours.
    keepAliveInitialDelayMillis: 10_000,
    // Releases an account's lock when the host that holds it fails without closing its socket.
    idle_in_transaction_session_timeout: 60_000,
    types: createTypeParsers(),
  });
  // Without these listeners, a dropped connection would end the process.
  const logConnectionError = (error) => logger.warn({ error }, 'database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return { pool, database: new Kysely({ dialect: new PostgresDialect({ pool }) }) };
}

/** Returns an SQL expression for the database's time plus `offsetSec`, which may be negative. */
export function getDatabaseTime(offsetSec = 0) {
  return sql`statement_timestamp() + make_interval(secs => ${offsetSec})`;
}

export async function runStatement(databaseUrl, statement) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Runs `buildStatement(quotedDatabaseName)` on the server's maintenance database. */
export function runMaintenanceStatement(databaseUrl, buildStatement) {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/postgres';
  return runStatement(url.href, buildStatement(pg.escapeIdentifier(databaseName)));
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'select 1');
    return;
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE) throw error;
  }
  try {
    await runMaintenanceStatement(
      databaseUrl,
      (name) => `create database ${name} template template0 encoding 'UTF8'`,
    );
  } catch (error) {
    if (!DUPLICATE_DATABASE_CODES.includes(error.code)) throw error;
  }
}
