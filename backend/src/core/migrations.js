import { readdir, readFile } from 'node:fs/promises';
import { runMigrations } from 'graphile-worker';
import { Migrator, sql } from 'kysely';
import { createQueueLogger } from './logger.js';

const MIGRATION_DIRECTORY = new URL('../../migrations/', import.meta.url);

function createMigration(fileName) {
  return {
    async up(database) {
      const statements = await readFile(new URL(fileName, MIGRATION_DIRECTORY), 'utf8');
      await sql.raw(statements).execute(database);
    },
  };
}

async function getMigrations() {
  const fileNames = (await readdir(MIGRATION_DIRECTORY)).filter((name) => name.endsWith('.sql'));
  return Object.fromEntries(fileNames.map((fileName) => [fileName, createMigration(fileName)]));
}

/**
 * Advances `changeSequence` to a value derived from the clock. A database restored from a backup
 * would otherwise issue numbers below the devices' cursors, and they would skip those changes.
 */
async function advanceChangeSequence(database) {
  await sql`
    select setval('"changeSequence"', "clockValue")
    from "changeSequence",
      cast(extract(epoch from date_trunc('second', clock_timestamp())) * 100000 as bigint) as "clockValue"
    where last_value < "clockValue"
  `.execute(database);
}

/** Migrates the tables and the job queue. An advisory lock serializes concurrent processes. */
export async function migrateDatabase({ database, pool, logger }) {
  await database.transaction().execute(async (lockTransaction) => {
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(lockTransaction);
    await sql`select pg_advisory_xact_lock(hashtext('migrations'))`.execute(lockTransaction);
    await runMigrations({ pgPool: pool, logger: createQueueLogger(logger) });
    const migrator = new Migrator({ db: database, provider: { getMigrations } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
    await advanceChangeSequence(database);
  });
}
