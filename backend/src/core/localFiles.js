import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

export const createTemporaryDirectory = () => mkdtemp(path.join(os.tmpdir(), 'chalkline-'));

export const removeDirectory = (directory) => rm(directory, { recursive: true, force: true });

export async function withTemporaryDirectory(callback) {
  const directory = await createTemporaryDirectory();
  try {
    return await callback(directory);
  } finally {
    await removeDirectory(directory);
  }
}

export async function hashFile(filePath) {
  const hash = createHash('sha256');
  for await (const bytes of createReadStream(filePath)) hash.update(bytes);
  return hash.digest('hex');
}

/** Streams a local file into `storage`, and returns its size. */
export async function storeLocalFile(storage, objectKey, filePath) {
  const { size: sizeBytes } = await stat(filePath);
  const body = createReadStream(filePath);
  try {
    await storage.writeObject(objectKey, { body, sizeBytes });
  } finally {
    body.destroy();
  }
  return sizeBytes;
}
