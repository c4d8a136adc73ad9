import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { AppError } from '@chalkline/domain/errors';
import { hashFile, storeLocalFile, withTemporaryDirectory } from '../core/localFiles.js';
import { getFileObjectKey, getFilePrefix } from '../core/objectKeys.js';
import { findFile, insertFile } from '../repositories/files.js';
import { enqueueJob } from '../repositories/jobs.js';
import { authorizeFileKey, createNotFoundError, withAccountLock } from './access.js';
import { assertStorageQuota } from './quotas.js';

function assertBodySize(byteCount, maxBytes) {
  if (byteCount > maxBytes) {
    const message = `byteCount (${byteCount}) of the body exceeds maxBytes (${maxBytes})`;
    throw new AppError('PAYLOAD_TOO_LARGE', message, { maxBytes });
  }
}

async function* limitBytes(stream, maxBytes) {
  let byteCount = 0;
  // Destroying the request would close the connection before the error is sent.
  for await (const bytes of stream.iterator({ destroyOnReturn: false })) {
    byteCount += bytes.length;
    assertBodySize(byteCount, maxBytes);
    yield bytes;
  }
}

/** Stores `stream` under `key`. A key's bytes never change, so a repeat has no effect. */
export function uploadFile({ storage, settings }, account, { key, format, stream, declaredBytes }) {
  assertBodySize(declaredBytes, format.maxBytes);
  return withTemporaryDirectory(async (directory) => {
    const storedFile = await authorizeFileKey(account, key);
    const filePath = path.join(directory, 'upload');
    await writeFile(filePath, limitBytes(stream, format.maxBytes));
    if (storedFile) return;

    await assertStorageQuota(settings, account);
    const contentType = await format.detectContentType(filePath);
    const file = { key, contentType, sha256: await hashFile(filePath) };
    const sizeBytes = await storeLocalFile(storage, getFileObjectKey(file), filePath);
    await withAccountLock(account, (lockedAccount) =>
      insertFile(lockedAccount, { ...file, sizeBytes }),
    );
  });
}

export async function getFile(account, key) {
  const file = await authorizeFileKey(account, key);
  if (!file) throw createNotFoundError('file', key);
  return { ...file, objectKey: getFileObjectKey(file) };
}

export function enqueueFileRemoval(transaction, key) {
  return enqueueJob(transaction, 'removeFile', { key });
}

/** Removes the object of an erased file, unless a device has uploaded it again since. */
export async function removeFile({ database, storage }, key) {
  if (await findFile(database, key)) return;
  await storage.removeObjects(getFilePrefix(key));
}
