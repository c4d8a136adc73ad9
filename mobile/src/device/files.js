import { Directory, File, FileMode, Paths } from 'expo-file-system';

// Paths are relative to the document directory, because iOS moves that directory on an update.
const getFile = (path) => new File(Paths.document, path);

function prepareDestination(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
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
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  async removeDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },

  async getFreeBytes() {
    return Paths.availableDiskSpace;
  },
};
