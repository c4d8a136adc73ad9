import { openDatabase } from '../db/database.js';

const getDatabaseName = (storageId) => `account-${storageId}.db`;
const getMediaDirectory = (storageId) => `accounts/${storageId}`;

/** Opens one account's SQLite file, and names its media directory. */
export async function openStorage(device, storageId) {
  const database = await openDatabase(device, getDatabaseName(storageId));
  return { storageId, database, mediaDirectory: getMediaDirectory(storageId) };
}

/** Removes a closed storage. It can be repeated after an interruption. */
export async function removeStorage(device, storageId) {
  await device.files.removeDirectory(getMediaDirectory(storageId));
  await device.files.clearCache();
  // Removal fails for a missing file, and leaves the write-ahead log that closing deletes.
  const connection = await device.database.open(getDatabaseName(storageId));
  await connection.getFirst('PRAGMA user_version', []);
  await connection.close();
  await device.database.remove(getDatabaseName(storageId));
}

export async function removeFiles(device, paths) {
  for (const path of paths) await device.files.removeFile(path);
}
