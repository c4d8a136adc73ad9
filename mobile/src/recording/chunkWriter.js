import { CHUNK_DURATION_SEC } from '@chalkline/domain/limits';
import { concatBytes } from '@noble/hashes/utils.js';
import { saveCheckpoint } from '../db/activeRecordings.js';
import { addRecordingChunk } from '../db/recordingChunks.js';
import { getChunkPath } from './recordingPaths.js';

/**
 * Copies the native recorder's growing source file into chunk files. Each chunk is committed
 * together with the checkpoint, so a writer that is created from a stored checkpoint continues at
 * the exact byte.
 */
export function createChunkWriter({ database, mediaDirectory, device }, initialCheckpoint) {
  const { files, microphone } = device;
  const chunkSizeBytes = CHUNK_DURATION_SEC * microphone.bytesPerSecond;
  let checkpoint = initialCheckpoint;
  // The incomplete chunk is held in memory, because iOS can overwrite the source after a call.
  let buffer = new Uint8Array();

  async function commitCheckpoint(changes, chunk) {
    const nextCheckpoint = { ...checkpoint, ...changes };
    await database.runTransaction(async (transaction) => {
      if (chunk) await addRecordingChunk(transaction, chunk);
      await saveCheckpoint(transaction, nextCheckpoint);
    });
    checkpoint = nextCheckpoint;
  }

  async function flushBuffer() {
    if (buffer.length === 0) return;
    const { recordingId, partIndex, chunkCount, sourceOffset, sizeBytes } = checkpoint;
    const path = getChunkPath(mediaDirectory, recordingId, chunkCount);
    await files.writeBytes(path, buffer);
    await commitCheckpoint(
      {
        chunkCount: chunkCount + 1,
        sourceOffset: sourceOffset + buffer.length,
        sizeBytes: sizeBytes + buffer.length,
      },
      { recordingId, partIndex, path, sizeBytes: buffer.length },
    );
    buffer = new Uint8Array();
  }

  async function endPart(nextSourcePath) {
    await flushBuffer();
    const isPartEmpty = checkpoint.sourceOffset === 0;
    await commitCheckpoint({
      sourcePath: nextSourcePath,
      sourceOffset: 0,
      partIndex: isPartEmpty ? checkpoint.partIndex : checkpoint.partIndex + 1,
    });
  }

  const getReadOffset = () => checkpoint.sourceOffset + buffer.length;

  /** Reads the bytes that the source has gained, and writes each chunk that they complete. */
  async function readSource() {
    const { sourcePath } = checkpoint;
    const sourceSize = (await files.getSize(sourcePath)) ?? 0;
    const isSourceOverwritten = sourceSize < getReadOffset();
    if (isSourceOverwritten) await endPart(sourcePath);

    while (getReadOffset() < sourceSize) {
      const offset = getReadOffset();
      const length = Math.min(sourceSize - offset, chunkSizeBytes - buffer.length);
      const bytes = await files.readBytes(sourcePath, { offset, length });
      // The source was truncated after getSize(). The next call starts a new part.
      if (bytes.length < length) return;
      buffer = concatBytes(buffer, bytes);
      if (buffer.length === chunkSizeBytes) await flushBuffer();
    }
  }

  /** Saves the rest of the source and deletes it. The native recorder must have stopped. */
  async function closeSource() {
    const { sourcePath } = checkpoint;
    if (!sourcePath) return;
    await readSource();
    await flushBuffer();
    // Only the checkpoint names the source, so a kill in the other order would leave it permanently.
    await files.removeFile(sourcePath);
    await endPart(null);
  }

  return {
    openSource: (sourcePath) => commitCheckpoint({ sourcePath }),
    readSource,
    flushBuffer,
    closeSource,
    saveGaps: (gaps) => commitCheckpoint({ gaps }),
    getCheckpoint: () => checkpoint,
    getSizeBytes: () => checkpoint.sizeBytes + buffer.length,
  };
}
