import fs from 'node:fs';
import path from 'node:path';
import { createNodeDevice } from '../../support/nodeDevice.js';
import { createFakeMicrophone } from './microphone.js';

/** Like the keychain, it survives a kill and replaces a value atomically. */
function createFileStore(directory) {
  fs.mkdirSync(directory, { recursive: true });
  const getPath = (key) => path.join(directory, key);
  return {
    getItem: async (key) =>
      fs.existsSync(getPath(key)) ? fs.readFileSync(getPath(key), 'utf8') : null,
    async setItem(key, value) {
      fs.writeFileSync(getPath('temporary'), value);
      fs.renameSync(getPath('temporary'), getPath(key));
    },
    removeItem: async (key) => fs.rmSync(getPath(key), { force: true }),
  };
}

/** A device that keeps all its state in `directory`, and whose disk can be full for some writes. */
export function createPersistentDevice(directory) {
  const device = createNodeDevice({ directory });
  let writeFailures = [];
  const takeWriteFailure = () => writeFailures.shift();

  async function writeBytes(filePath, bytes) {
    if (!takeWriteFailure()) return device.files.writeBytes(filePath, bytes);
    await device.files.writeBytes(filePath, bytes.subarray(0, bytes.length / 2));
    throw new Error('ENOSPC: no space left on device');
  }

  async function openDatabase(name) {
    const connection = await device.database.open(name);
    const withTransaction = (callback) =>
      connection.withTransaction(async (transaction) => {
        await callback(transaction);
        if (takeWriteFailure()) throw new Error('database or disk is full');
      });
    return { ...connection, withTransaction };
  }

  return {
    ...device,
    database: { ...device.database, open: openDatabase },
    files: { ...device.files, writeBytes },
    microphone: createFakeMicrophone(directory),
    notifications: { async scheduleNotification() {}, async cancelNotification() {} },
    preferences: createFileStore(path.join(directory, 'preferences')),
    secrets: createFileStore(path.join(directory, 'secrets')),
    fillDisk({ allowedWriteCount, failedWriteCount }) {
      writeFailures = Array(allowedWriteCount + failedWriteCount).fill(true, allowedWriteCount);
    },
  };
}
