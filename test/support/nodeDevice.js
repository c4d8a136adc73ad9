import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import Sqlite from 'better-sqlite3';

function adaptConnection(sqlite) {
  return {
    getAll: async (sql, params = []) => sqlite.prepare(sql).all(params),
    getFirst: async (sql, params = []) => sqlite.prepare(sql).get(params) ?? null,
    run: async (sql, params = []) => sqlite.prepare(sql).run(params),
    exec: async (sql) => sqlite.exec(sql),
  };
}

// As on the phone, transactions have their own connection, so readers see only committed rows.
function openDatabase(path, { isDurable }) {
  const reader = new Sqlite(path);
  const writer = new Sqlite(path);
  if (!isDurable) [reader, writer].forEach((sqlite) => sqlite.pragma('synchronous = OFF'));
  return {
    ...adaptConnection(reader),
    async withTransaction(callback) {
      writer.exec('BEGIN');
      try {
        const result = await callback(adaptConnection(writer));
        writer.exec('COMMIT');
        return result;
      } finally {
        if (writer.inTransaction) writer.exec('ROLLBACK');
      }
    },
    close: async () => [writer, reader].forEach((sqlite) => sqlite.close()),
  };
}

function readRange(path, { offset, length }) {
  const descriptor = fs.openSync(path);
  try {
    const bytes = new Uint8Array(length);
    return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
  } finally {
    fs.closeSync(descriptor);
  }
}

function createFiles(resolvePath) {
  function prepareDestination(path) {
    fs.mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    readBytes: async (path, range) =>
      range
        ? readRange(resolvePath(path), range)
        : new Uint8Array(fs.readFileSync(resolvePath(path))),
    writeBytes: async (path, bytes) => fs.writeFileSync(prepareDestination(path), bytes),
    appendBytes: async (path, bytes) => fs.appendFileSync(resolvePath(path), bytes),
    getSize: async (path) =>
      fs.statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? null,
    importFile: async (uri, path) => fs.copyFileSync(fileURLToPath(uri), prepareDestination(path)),
    getUri: async (path) => pathToFileURL(resolvePath(path)).href,
    removeFile: async (path) => fs.rmSync(resolvePath(path), { force: true }),
    removeDirectory: async (path) => fs.rmSync(resolvePath(path), { force: true, recursive: true }),
    async clearCache() {},
    async getFreeBytes() {
      const { bavail, bsize } = fs.statfsSync(resolvePath('.'));
      return bavail * bsize;
    },
  };
}

function createKeyValueStore() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

function createObservable(initialState) {
  const listeners = new Set();
  let state = initialState;
  return {
    getState: async () => state,
    setState(nextState) {
      state = nextState;
      listeners.forEach((listener) => listener(state));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * The parts of `device` that db/ and sync/ use, on real SQLite and files in a temporary directory.
 * Tests call `network.setState`, `lifecycle.setState`, `backgroundTasks.runSync` and `dispose`.
 */
export function createNodeDevice({
  isDurable = false,
  directory = fs.mkdtempSync(join(tmpdir(), 'chalkline-device-')),
} = {}) {
  const resolvePath = (path) => join(directory, path);
  const backgroundTasks = {
    async registerSync(handler) {
      backgroundTasks.runSync = handler;
    },
  };
  return {
    directory,
    backgroundTasks,
    database: {
      open: async (name) => openDatabase(resolvePath(name), { isDurable }),
      remove: async (name) => fs.rmSync(resolvePath(name)),
    },
    files: createFiles(resolvePath),
    lifecycle: createObservable(true),
    network: createObservable({ isConnected: true, isWifi: true }),
    preferences: createKeyValueStore(),
    hashing: { computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex') },
    random: { createUuid: () => randomUUID() },
    secrets: createKeyValueStore(),
    dispose: () => fs.rmSync(directory, { force: true, recursive: true }),
  };
}
