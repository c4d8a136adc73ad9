import { readdir } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

export function getDefaultModelDirectory() {
  return process.env.MODEL_DIRECTORY || path.join(os.homedir(), '.cache', 'chalkline', 'models');
}

/** Returns each file's path relative to `modelDirectory`, by role, or null if one is missing. */
export async function findModelFiles(model, modelDirectory) {
  const entries = await readdir(modelDirectory, { recursive: true });
  // Unfinished downloads are in hidden directories.
  const visiblePaths = entries.filter((entry) => !/(^|[\\/])\./.test(entry)).sort();
  const downloadedPaths = visiblePaths.filter((entry) => path.dirname(entry) === model.id);
  const matches = Object.entries(model.files).map(([role, pattern]) => [
    role,
    [...downloadedPaths, ...visiblePaths].find((entry) => pattern.test(entry)),
  ]);
  return matches.every(([, match]) => match) ? Object.fromEntries(matches) : null;
}

/** Returns what the inference process needs to load `model`. */
export function describeModel(model, modelDirectory, relativePaths) {
  const { id, job, language, architecture } = model;
  const paths = Object.entries(relativePaths).map(([role, relativePath]) => [
    role,
    path.resolve(modelDirectory, relativePath),
  ]);
  return { id, job, language, architecture, paths: Object.fromEntries(paths) };
}
