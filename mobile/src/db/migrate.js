import { CREATE_RECORD_TABLES } from './migrations/001-records.js';
import { CREATE_SYNC_TABLES } from './migrations/002-sync.js';
import { CREATE_RECORDER_TABLES } from './migrations/003-recorder.js';
import { CREATE_OPEN_ITEM_INDEX } from './migrations/004-open-item-index.js';
import { CREATE_SEARCH_INDEX } from './migrations/005-search-index.js';

// Append only: SQLite's user_version counts the migrations that have run.
const MIGRATIONS = [
  CREATE_RECORD_TABLES,
  CREATE_SYNC_TABLES,
  CREATE_RECORDER_TABLES,
  CREATE_OPEN_ITEM_INDEX,
  CREATE_SEARCH_INDEX,
];

export async function migrateDatabase(connection) {
  const { user_version: version } = await connection.getFirst('PRAGMA user_version', []);
  if (version >= MIGRATIONS.length) return;
  await connection.withTransaction(async (transaction) => {
    for (const migration of MIGRATIONS.slice(version)) await transaction.exec(migration);
    await transaction.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
