import { getCachedValue, setCachedValue } from '../db/cachedValues.js';
import { enqueueFileUpload, getFilePath, listFileUploads } from '../db/files.js';
import { insertEntry, listEntries } from '../db/outbox.js';
import {
  addRecordingChunk,
  finishRecordingUpload,
  listRecordingChunks,
} from '../db/recordingChunks.js';
import { listUploads, updateUpload } from '../db/recordingUploads.js';
import { getRecord } from '../db/records.js';
import { upsertRows } from '../db/rows.js';
import { openStorage, removeStorage } from './accountStorage.js';
import { GUEST_OWNER_ID } from './accountStore.js';

async function copyEntries(transaction, { source }) {
  for (const entry of await listEntries(source.database)) {
    const record = await getRecord(source.database, entry.entityName, entry.recordId);
    if (record) await upsertRows(transaction, entry.entityName, [record]);
    await insertEntry(transaction, entry);
  }
}

async function copyFile({ device, source, target }, sourcePath) {
  const targetPath = sourcePath.replace(source.mediaDirectory, target.mediaDirectory);
  if ((await device.files.getSize(sourcePath)) !== null) {
    await device.files.importFile(await device.files.getUri(sourcePath), targetPath);
  }
  return targetPath;
}

async function copyUploads(transaction, transfer) {
  const { database, mediaDirectory } = transfer.source;
  for (const upload of await listFileUploads(database)) {
    await copyFile(transfer, getFilePath(mediaDirectory, upload.key));
    await enqueueFileUpload(transaction, upload);
  }
  for (const { recordingId, uploadedBytes, isSubmitted } of await listUploads(database)) {
    for (const chunk of await listRecordingChunks(database, recordingId)) {
      await addRecordingChunk(transaction, {
        ...chunk,
        path: await copyFile(transfer, chunk.path),
      });
    }
    await finishRecordingUpload(transaction, recordingId);
    await updateUpload(transaction, recordingId, { uploadedBytes, isSubmitted });
  }
}

async function importStorage(device, storageId, target) {
  const source = await openStorage(device, storageId);
  const importedKey = `isImported.${storageId}`;
  try {
    await target.database.runTransaction(async (transaction) => {
      if (await getCachedValue(transaction, importedKey)) return;
      await copyEntries(transaction, { source });
      await copyUploads(transaction, { device, source, target });
      await setCachedValue(transaction, importedKey, true);
    });
  } finally {
    await source.database.close();
  }
  await removeStorage(device, storageId);
}

/** Moves the unsent work of the member's expired sessions into the open `storage`. */
export async function importInactiveStorage({ device, accountStore, storage }) {
  const { status, user } = accountStore.getAccount();
  if (status !== 'active' || !user || user.isGuest) return;
  for (const ownerId of [user.id, GUEST_OWNER_ID]) {
    const storageIds = await accountStore.listInactiveStorageIds(ownerId);
    for (const storageId of storageIds) {
      if (storageId !== storage.storageId) await importStorage(device, storageId, storage);
    }
    if (storageIds.length > 0) await accountStore.clearInactiveStorageIds(ownerId);
  }
}
