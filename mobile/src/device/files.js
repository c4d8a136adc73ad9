import { Directory, File, FileMode, Paths } from 'expo-file-system';

// Expo's modules leave a copy of each picked, resized or printed file in these.
const CACHE_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

// Paths are relative to the document directory, because iOS moves that directory on an update.
const getFile = (path) => new File(Paths.document, path);

function prepareDestination(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

export const files = {
  async readBytes(path, range) {
    if (!range) return getFile(path).bytes();
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = range.offset;
      return handle.readBytes(range.length);
    } finally {
      handle.close();
    }
  },

  async writeBytes(path, bytes) {
    prepareDestination(path).write(bytes);
  },

  /** Adds `bytes` to the existing file at `path`. */
  async appendBytes(path, bytes) {
    getFile(path).write(bytes, { append: true });
  },

  /** Returns null if `path` does not exist. */
  async getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  async importFile(uri, path) {
    await new File(uri).copy(prepareDestination(path), { overwrite: true });
  },

  async getUri(path) {
    return getFile(path).uri;
  },

  async removeFile(path) {
    deleteIfPresent(getFile(path));
  },

  async removeDirectory(path) {
    deleteIfPresent(new Directory(Paths.document, path));
  },

  async clearCache() {
    CACHE_DIRECTORY_NAMES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));
  },

  async getFreeBytes() {
    return Paths.availableDiskSpace;
  },
};
