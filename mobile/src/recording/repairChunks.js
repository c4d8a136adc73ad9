import { listRecordingChunks } from '../db/recordingChunks.js';

const getSize = async (files, path) => (await files.getSize(path)) ?? 0;

async function hasCommonPrefix(files, firstPath, secondPath) {
  const length = Math.min(await getSize(files, firstPath), await getSize(files, secondPath));
  if (length === 0) return true;
  const firstBytes = await files.readBytes(firstPath, { offset: 0, length });
  const secondBytes = await files.readBytes(secondPath, { offset: 0, length });
  return firstBytes.every((byte, index) => byte === secondBytes[index]);
}

/**
 * Files cannot be flushed to the disk, so a power failure can truncate both the source and its
 * chunks after their checkpoint was committed. This copies what the chunks lack from the source.
 */
export async function repairChunks({ database, device: { files } }, checkpoint) {
  const { recordingId, partIndex, sourcePath, sourceOffset } = checkpoint;
  const chunks = (await listRecordingChunks(database, recordingId)).filter(
    (chunk) => chunk.partIndex === partIndex,
  );
  // A source with another start was overwritten with new audio, which becomes the next part.
  if (chunks.length === 0 || !(await hasCommonPrefix(files, sourcePath, chunks[0].path))) return;

  const sourceSize = await getSize(files, sourcePath);
  for (const { path, offsetBytes, sizeBytes } of chunks) {
    const offset = offsetBytes - chunks[0].offsetBytes;
    const length = Math.min(sizeBytes, sourceSize - offset);
    if (length > (await getSize(files, path))) {
      await files.writeBytes(path, await files.readBytes(sourcePath, { offset, length }));
    }
  }
  // The chunk writer would take a truncated source for an overwritten one, and save it twice.
  if (sourceSize < sourceOffset) await files.removeFile(sourcePath);
}
