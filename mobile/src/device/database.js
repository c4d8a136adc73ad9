import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { createSerialQueue } from '../core/serialQueue.js';

/**
 * Adapts an expo-sqlite connection to the calls that db/ makes. They run one at a time: a query
 * spans several native calls, and one that overlaps it would read its snapshot and miss a commit.
 */
export function adaptConnection(sqlite) {
  const enqueueCall = createSerialQueue();
  return {
    getAll: (sql, params = []) => enqueueCall(() => sqlite.getAllAsync(sql, params)),
    getFirst: (sql, params = []) => enqueueCall(() => sqlite.getFirstAsync(sql, params)),
    run: (sql, params = []) => enqueueCall(() => sqlite.runAsync(sql, params)),
    exec: (sql) => enqueueCall(() => sqlite.execAsync(sql)),
    close: () => enqueueCall(() => sqlite.closeAsync()),
  };
}

// SQLite rolls back automatically on a full disk. withExclusiveTransactionAsync then reports the
// failure of its own ROLLBACK, and not the cause.
async function runTransaction(name, callback) {
  const transaction = adaptConnection(await openDatabaseAsync(name, { useNewConnection: true }));
  try {
    await transaction.exec('PRAGMA busy_timeout = 5000; BEGIN IMMEDIATE');
    const result = await callback(transaction);
    await transaction.exec('COMMIT');
    return result;
  } finally {
    // Closing rolls an uncommitted transaction back.
    await transaction.close();
  }
}

export const database = {
  async open(name) {
    const connection = adaptConnection(await openDatabaseAsync(name));
    return { ...connection, withTransaction: (callback) => runTransaction(name, callback) };
  },

  remove: (name) => deleteDatabaseAsync(name),
};
