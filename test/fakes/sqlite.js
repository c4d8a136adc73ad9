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

  // expo-sqlite steps and finalizes a statement in separate native calls. Until the last open one
  // is finalized, the connection keeps its snapshot. The savepoint has the same effect.
  async function runQuery(sql, params) {
    await runOperation(() => sqlite.exec('SAVEPOINT openQuery'));
    try {
      const rows = await runOperation(() => selectRows(sql, params));
      await getNativeState().onQueryOpen();
      return rows;
    } finally {
      await runOperation(() => sqlite.exec('RELEASE openQuery'));
    }
  }

  function runStatement(sql, params = []) {
    const { changes, lastInsertRowid } = sqlite.prepare(sql).run(params.map(encodeParam));
    return { changes, lastInsertRowId: lastInsertRowid };
  }

  return {
    getAllAsync: runQuery,
    getFirstAsync: async (sql, params) => (await runQuery(sql, params))[0] ?? null,
    runAsync: (sql, params) => runOperation(() => runStatement(sql, params)),
    async execAsync(sql) {
      await runOperation(() => sqlite.exec(sql));
    },
    async closeAsync() {
      killSubscription.remove();
      sqlite.close();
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
