import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

/** Adapts an expo-sqlite database or transaction to the calls that db/ makes. */
export function adaptConnection(sqlite) {
  return {
    getAll: (sql, params = []) => sqlite.getAllAsync(sql, params),
    getFirst: (sql, params = []) => sqlite.getFirstAsync(sql, params),
    run: (sql, params = []) => sqlite.runAsync(sql, params),
    exec: (sql) => sqlite.execAsync(sql),
  };
}

async function open(name) {
  const sqlite = await openDatabaseAsync(name);

  async function withTransaction(callback) {
    let result;
    await sqlite.withExclusiveTransactionAsync(async (transaction) => {
      result = await callback(adaptConnection(transaction));
    });
    return result;
  }

  return { ...adaptConnection(sqlite), withTransaction, close: () => sqlite.closeAsync() };
}

export const database = { open, remove: (name) => deleteDatabaseAsync(name) };
