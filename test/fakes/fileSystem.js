import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { getNativeState } from './nativeState.js';

export const FileMode = { ReadOnly: 'r' };

function assertFreeSpace(sizeBytes) {
  if (sizeBytes > getNativeState().freeBytes) throw new Error('ENOSPC (No space left on device)');
}

class Entry {
  constructor(parent, ...segments) {
    this.path = path.join(fileURLToPath(parent.uri ?? parent), ...segments);
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  get parentDirectory() {
    return new Directory(this, '..');
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (idempotent && this.exists) return;
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  write(content, { append = false } = {}) {
    assertFreeSpace(content.length);
    fs.writeFileSync(this.path, content, { flag: append ? 'a' : 'w' });
  }

  async copy(destination, { overwrite = false } = {}) {
    assertFreeSpace(this.size);
    fs.copyFileSync(this.path, destination.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }

  open(mode) {
    const descriptor = fs.openSync(this.path, mode);
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        const byteCount = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += byteCount;
        return bytes.slice(0, byteCount);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const Paths = {
  get document() {
    return new Directory(pathToFileURL(getNativeState().documentDirectory).href);
  },
  get cache() {
    return new Directory(pathToFileURL(getNativeState().cacheDirectory).href);
  },
  get availableDiskSpace() {
    return getNativeState().freeBytes;
  },
};
