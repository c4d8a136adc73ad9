import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { getNativeState } from './nativeState.js';

export function createCachePath(moduleName, extension) {
  const directory = path.join(getNativeState().cacheDirectory, moduleName);
  mkdirSync(directory, { recursive: true });
  return path.join(directory, `${randomUUID()}${extension}`);
}

/** Consumes `pickerPaths`. Like the system's pickers, it returns copies in the cache directory. */
export function consumePickerResult(moduleName) {
  const sourcePaths = getNativeState().pickerPaths.splice(0);
  if (sourcePaths.length === 0) return { canceled: true, assets: null };
  const assets = sourcePaths.map((sourcePath) => {
    const cachePath = createCachePath(moduleName, path.extname(sourcePath));
    copyFileSync(sourcePath, cachePath);
    const { size } = statSync(cachePath);
    return { uri: pathToFileURL(cachePath).href, name: path.basename(sourcePath), size };
  });
  return { canceled: false, assets };
}
