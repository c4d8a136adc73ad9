import { AppError } from '@chalkline/domain/errors';
import { Zip, ZipPassThrough } from 'fflate';
import { assertFreeSpace } from '../core/assertions.js';
import { yieldToEventLoop } from '../core/eventLoop.js';

const CHUNK_BYTES = 512 * 1024;
// fflate writes no ZIP64. The margin below 4 GiB is for the directory at the end.
const MAX_ARCHIVE_BYTES = 4_200_000_000;
const MAX_ENTRY_COUNT = 65_535;

/**
 * Writes a ZIP file at `path`, holding one chunk in memory at a time. Nothing is compressed, since
 * PDFs and photos already are.
 */
export function createZipWriter(files, path) {
  const pendingChunks = [];
  let sizeBytes = 0;
  let entryCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function assertCapacity(addedBytes) {
    if (sizeBytes + addedBytes > MAX_ARCHIVE_BYTES || entryCount > MAX_ENTRY_COUNT) {
      const message = `sizeBytes (${sizeBytes}) or entryCount (${entryCount}) needs ZIP64`;
      throw new AppError('ARCHIVE_TOO_LARGE', message);
    }
    // The share sheet takes a copy of the whole file.
    await assertFreeSpace(files, sizeBytes + 2 * addedBytes);
  }

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0).filter(({ length }) => length > 0)) {
      await assertCapacity(chunk.length);
      await (sizeBytes === 0 ? files.writeBytes(path, chunk) : files.appendBytes(path, chunk));
      sizeBytes += chunk.length;
    }
    // The file calls resolve as microtasks, which would block rendering and touch events.
    await yieldToEventLoop();
  }

  function startEntry(name) {
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    entryCount += 1;
    return entry;
  }

  return {
    addBytes(name, bytes) {
      startEntry(name).push(bytes, true);
      return flushChunks();
    },
    async addFile(name, sourcePath) {
      const entry = startEntry(name);
      const sourceBytes = await files.getSize(sourcePath);
      for (let offset = 0; offset < sourceBytes; offset += CHUNK_BYTES) {
        const length = Math.min(CHUNK_BYTES, sourceBytes - offset);
        entry.push(await files.readBytes(sourcePath, { offset, length }));
        await flushChunks();
      }
      entry.push(new Uint8Array(0), true);
    },
    finishArchive() {
      zip.end();
      return flushChunks();
    },
  };
}
