import { AppError } from '@chalkline/domain/errors';
import { createSerialQueue } from '../core/serialQueue.js';
import { migrateDatabase } from './migrate.js';

const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL/i;

async function openConnection(device, name) {
  const connection = await device.database.open(name);
  try {
    // Transactions use a second connection, which would lock out readers in any other journal mode.
    await connection.exec('PRAGMA journal_mode = WAL; PRAGMA busy_timeout = 5000');
    await migrateDatabase(connection);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** Opens and migrates the SQLite file `name`. */
export async function openDatabase(device, name) {
  const connection = await openConnection(device, name);
  const enqueueTask = createSerialQueue();
  const listeners = new Set();

  async function executeTransaction(callback) {
    const changedTags = new Set();
    let result;
    try {
      await connection.withTransaction(async (transaction) => {
        result = await callback({
          ...createReader(transaction),
          run: (sql, params = []) => transaction.run(sql, params),
          markChanged: (tag) => changedTags.add(tag),
          createId: () => device.random.createUuid(),
        });
      });
    } catch (error) {
      if (!DISK_FULL_PATTERN.test(error.message)) throw error;
      throw new AppError('DEVICE_STORAGE_FULL', `database (${name}): ${error.message}`);
    }
    if (changedTags.size > 0) listeners.forEach((listener) => listener([...changedTags]));
    return result;
  }

  return {
    ...createReader(connection),
    /** Runs `callback(transaction)` atomically, after all earlier writes. Calls must not nest. */
    runTransaction: (callback) => enqueueTask(() => executeTransaction(callback)),
    /** Calls `listener(tags)` after each commit that marked a tag as changed. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close() {
      listeners.clear();
      return enqueueTask(() => connection.close());
    },
  };
}

function createReader(connection) {
  return {
    getAll: (sql, params = []) => connection.getAll(sql, params),
    getFirst: async (sql, params = []) => (await connection.getFirst(sql, params)) ?? null,
  };
}
