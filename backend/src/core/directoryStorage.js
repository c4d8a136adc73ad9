import { randomUUID } from 'node:crypto';
import { constants } from 'node:fs';
import { access, mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

async function syncDirectory(directory) {
  // Windows cannot flush a directory.
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

async function createDurableDirectory(directory) {
  const firstCreated = await mkdir(directory, { recursive: true, mode: 0o700 });
  if (!firstCreated) return;
  for (let created = directory; created.startsWith(firstCreated); created = path.dirname(created)) {
    await syncDirectory(path.dirname(created));
  }
}

/** Stores each object as a file. A write resolves once the object would survive a power cut. */
export async function createDirectoryStorage(rootDirectory) {
  const getPath = (key) => path.resolve(rootDirectory, key);
  await createDurableDirectory(path.resolve(rootDirectory));

  return {
    /** `body` is a buffer or a stream. */
    async writeObject(key, { body }) {
      const objectPath = getPath(key);
      const temporaryPath = `${objectPath}.${randomUUID()}.tmp`;
      await createDurableDirectory(path.dirname(objectPath));
      try {
        await writeFile(temporaryPath, body, { flush: true });
        await rename(temporaryPath, objectPath);
      } catch (error) {
        await rm(temporaryPath, { force: true });
        throw error;
      }
      await syncDirectory(path.dirname(objectPath));
    },

    /** `range` is `{ start, end }`, both inclusive. */
    async openObject(key, range) {
      const handle = await open(getPath(key));
      return handle.createReadStream(range);
    },

    /** `prefix` is the key of one object, or ends with a slash. */
    removeObjects: (prefix) => rm(getPath(prefix), { recursive: true, force: true }),

    checkAccess: () => access(rootDirectory, constants.W_OK),
  };
}
