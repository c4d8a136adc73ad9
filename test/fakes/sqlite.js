import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { addNativeListener, getNativeState } from './nativeState.js';

const getDatabasePath = (name) => path.join(getNativeState().documentDirectory, 'SQLite', name);
const encodeParam = (value) => (typeof value === 'boolean' ? Number(value) : (value ?? null));

function openConnection(databasePath) {
  const sqlite = new Sqlite(databasePath, { timeout: 0 });
  sqlite.pragma('synchronous = OFF');
  let isKilled = false;
  const killSubscription = addNativeListener('kill', () => {
    isKilled = true;
    sqlite.close();
  });

  // The addon's errors and rows belong to another realm, so they are copied into Jest's.
  async function runOperation(operation) {
    if (isKilled) return new Promise(() => {});
    try {
      return operation();
    } catch (error) {
      throw new Error(error.message);
    }
  }

  function selectRows(sql, params = []) {
    const rows = sqlite.prepare(sql).all(params.map(encodeParam));
    return rows.map((row) => ({ ...row }));
  }

  function runStatement(sql, params = []) {
    const { changes, lastInsertRowid } = sqlite.prepare(sql).run(params.map(encodeParam));
    return { changes, lastInsertRowId: lastInsertRowid };
  }

  return {
    getAllAsync: (sql, params) => runOperation(() => selectRows(sql, params)),
    getFirstAsync: (sql, params) => runOperation(() => selectRows(sql, params)[0] ?? null),
    runAsync: (sql, params) => runOperation(() => runStatement(sql, params)),
    async execAsync(sql) {
      await runOperation(() => sqlite.exec(sql));
    },
    async closeAsync() {
      killSubscription.remove();
      sqlite.close();
    },
    // As in expo-sqlite, the transaction has a connection of its own.
    async withExclusiveTransactionAsync(task) {
      const transaction = openConnection(databasePath);
      try {
        await transaction.execAsync('BEGIN');
        await task(transaction);
        await transaction.execAsync('COMMIT');
      } finally {
        // Closing rolls an uncommitted transaction back.
        await transaction.closeAsync();
      }
    },
  };
}

export async function openDatabaseAsync(name) {
  const databasePath = getDatabasePath(name);
  mkdirSync(path.dirname(databasePath), { recursive: true });
  return openConnection(databasePath);
}

export async function deleteDatabaseAsync(name) {
  rmSync(getDatabasePath(name));
}
