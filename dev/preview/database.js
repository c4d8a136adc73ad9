import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { adaptConnection } from '../../mobile/src/device/database.js';
import { makeInterceptable } from './makeInterceptable.js';

// The browser build has no exclusive transactions. db/ serializes its writes, so plain ones suffice.
async function open(name) {
  const sqlite = await openDatabaseAsync(name);
  const connection = adaptConnection(sqlite);

  async function withTransaction(callback) {
    let result;
    await sqlite.withTransactionAsync(async () => {
      result = await callback(connection);
    });
    return result;
  }

  return {
    ...connection,
    getAll: makeInterceptable(connection.getAll),
    getFirst: makeInterceptable(connection.getFirst),
    withTransaction,
    close: () => sqlite.closeAsync(),
  };
}

export const database = { open, remove: (name) => deleteDatabaseAsync(name) };
