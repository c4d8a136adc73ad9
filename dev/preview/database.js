import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { adaptConnection } from '../../mobile/src/device/database.js';

// The browser build has no exclusive transactions. db/ serializes its writes, so plain ones serve.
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

  return { ...connection, withTransaction, close: () => sqlite.closeAsync() };
}

export const database = { open, remove: (name) => deleteDatabaseAsync(name) };
