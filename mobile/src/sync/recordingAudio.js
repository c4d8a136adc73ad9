import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { assertNotAborted } from '../core/assertions.js';
import { createSerialQueue } from '../core/serialQueue.js';
import { findChunkAtOffset, listRecordingChunks } from '../db/recordingChunks.js';
import { removeUpload } from '../db/recordingUploads.js';
import { removeFiles } from './accountStorage.js';

// Hashing blocks the JavaScript thread, so it proceeds in small steps.
const HASH_BLOCK_BYTES = 64 * 1024;

/** Reads up to `maxBytes` of one chunk, from `offset` of the joined parts. Null past the end. */
export async function readAudio({ database, device }, recordingId, { offset, maxBytes }) {
  const chunk = await findChunkAtOffset(database, recordingId, offset);
  if (!chunk) return null;
  const fileOffset = offset - chunk.offsetBytes;
  // What a power failure cut from a file is sent as zeros, so the rest of the meeting still arrives.
  const bytes = new Uint8Array(Math.min(maxBytes, chunk.sizeBytes - fileOffset));
  const fileSize = (await device.files.getSize(chunk.path)) ?? 0;
  const length = Math.min(bytes.length, fileSize - fileOffset);
  if (length > 0)
    bytes.set(await device.files.readBytes(chunk.path, { offset: fileOffset, length }));
  return { offset, partIndex: chunk.partIndex, bytes };
}

async function listDamagedPartIndexes({ database, device }, recordingId) {
  const partIndexes = [];
  for (const { partIndex, path, sizeBytes } of await listRecordingChunks(database, recordingId)) {
    if (((await device.files.getSize(path)) ?? 0) < sizeBytes) partIndexes.push(partIndex);
  }
  return partIndexes;
}

/** Hashes the parts of a recording as it grows, so that Stop leaves only the last chunk. */
export function createPartHasher(context, recordingId) {
  const enqueueTask = createSerialQueue();
  const parts = [];
  let hashedBytes = 0;

  async function hashBlocks(endOffset) {
    while (hashedBytes < endOffset) {
      assertNotAborted(context.signal);
      const range = { offset: hashedBytes, maxBytes: HASH_BLOCK_BYTES };
      const block = await readAudio(context, recordingId, range);
      if (!block) return;
      parts[block.partIndex] ??= { sizeBytes: 0, hash: sha256.create() };
      parts[block.partIndex].hash.update(block.bytes);
      parts[block.partIndex].sizeBytes += block.bytes.length;
      hashedBytes += block.bytes.length;
    }
  }

  const hashToOffset = (endOffset) => enqueueTask(() => hashBlocks(endOffset));

  async function listParts() {
    await hashToOffset(Infinity);
    const damagedIndexes = await listDamagedPartIndexes(context, recordingId);
    return parts.map(({ sizeBytes, hash }, partIndex) => ({
      sizeBytes,
      // A hash over zeros would make the server drop audio that it received before the damage.
      sha256: damagedIndexes.includes(partIndex) ? null : bytesToHex(hash.clone().digest()),
    }));
  }

  return { hashToOffset, listParts };
}

export async function removeAudio({ database, device }, recordingId) {
  const chunks = await listRecordingChunks(database, recordingId);
  const paths = chunks.map(({ path }) => path);
  await removeFiles(device, paths);
  await database.runTransaction((transaction) => removeUpload(transaction, recordingId));
}
