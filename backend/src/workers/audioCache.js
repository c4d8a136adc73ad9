import { appendChunks, listParts } from '../core/audioParts.js';
import { createTemporaryDirectory, removeDirectory } from '../core/localFiles.js';

const MAX_IDLE_MS = 5 * 60 * 1000;

/** Keeps local copies of recordings, so that each run of a live meeting fetches only new chunks. */
export function createAudioCache(storage) {
  // An entry is removed from this map while it is in use, so that it cannot be evicted.
  const idleEntries = new Map();

  async function evictEntry(recordingId) {
    const entry = idleEntries.get(recordingId);
    idleEntries.delete(recordingId);
    if (entry) await removeDirectory(entry.directory);
  }

  async function takeEntry(recordingId, chunks) {
    const entry = idleEntries.get(recordingId);
    // Chunks that failed their checksum are uploaded again under new keys.
    if (entry?.chunks.every(({ objectKey }, index) => objectKey === chunks[index]?.objectKey)) {
      idleEntries.delete(recordingId);
      return entry;
    }
    await evictEntry(recordingId);
    return { directory: await createTemporaryDirectory(), chunks: [] };
  }

  return {
    /** Returns the result of `callback(parts)`, where `parts` are local files made of `chunks`. */
    async withParts(recordingId, chunks, callback) {
      const { directory, chunks: cachedChunks } = await takeEntry(recordingId, chunks);
      try {
        await appendChunks(storage, chunks.slice(cachedChunks.length), directory);
        const result = await callback(listParts(chunks, directory));
        idleEntries.set(recordingId, { directory, chunks, usedAtMs: Date.now() });
        return result;
      } catch (error) {
        await removeDirectory(directory);
        throw error;
      }
    },

    evictEntry,

    async evictIdleEntries() {
      for (const [recordingId, { usedAtMs }] of idleEntries) {
        if (Date.now() - usedAtMs > MAX_IDLE_MS) await evictEntry(recordingId);
      }
    },

    evictAllEntries: () => Promise.all([...idleEntries.keys()].map(evictEntry)),
  };
}
