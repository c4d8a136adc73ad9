import { del, delMany, get, keys, set, update } from 'idb-keyval';

// Each file is a Blob in IndexedDB, keyed by its path.

export async function getBlob(path) {
  const blob = await get(path);
  if (!blob) throw new Error(`path (${path}) does not exist`);
  return blob;
}

export function appendBytes(path, bytes) {
  return update(path, (blob) => new Blob(blob ? [blob, bytes] : [bytes]));
}

export const files = {
  async readBytes(path, range) {
    const blob = await getBlob(path);
    const slice = range ? blob.slice(range.offset, range.offset + range.length) : blob;
    return new Uint8Array(await slice.arrayBuffer());
  },
  writeBytes: (path, bytes) => set(path, new Blob([bytes])),
  appendBytes,
  getSize: async (path) => (await get(path))?.size ?? null,
  async importFile(uri, path) {
    const response = await fetch(uri);
    await set(path, await response.blob());
  },
  getUri: async (path) => URL.createObjectURL(await getBlob(path)),
  removeFile: (path) => del(path),
  async removeDirectory(path) {
    const paths = await keys();
    await delMany(paths.filter((filePath) => filePath.startsWith(`${path}/`)));
  },
  // The browser holds picked files in memory only.
  async clearCache() {},
  async getFreeBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },
};
