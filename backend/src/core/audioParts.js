import { appendFile } from 'node:fs/promises';
import path from 'node:path';

const DOWNLOAD_CONCURRENCY = 8;

const getPartPath = (directory, partIndex) => path.join(directory, `part-${partIndex}`);

async function readObject(storage, objectKey) {
  const stream = await storage.openObject(objectKey);
  return Buffer.concat(await stream.toArray());
}

/** Appends each of `chunks` to the file of its part in `directory`. */
export async function appendChunks(storage, chunks, directory) {
  for (let startIndex = 0; startIndex < chunks.length; startIndex += DOWNLOAD_CONCURRENCY) {
    const batch = chunks.slice(startIndex, startIndex + DOWNLOAD_CONCURRENCY);
    const buffers = await Promise.all(batch.map(({ objectKey }) => readObject(storage, objectKey)));
    for (const [index, { partIndex }] of batch.entries()) {
      await appendFile(getPartPath(directory, partIndex), buffers[index]);
    }
  }
}

/** Groups `chunks`, which are sorted by offset, into parts. */
export function listParts(chunks, directory) {
  const parts = [];
  for (const { partIndex, offset, sizeBytes } of chunks) {
    parts[partIndex] ??= { path: getPartPath(directory, partIndex), offset, sizeBytes: 0 };
    parts[partIndex].sizeBytes += sizeBytes;
  }
  return parts;
}
