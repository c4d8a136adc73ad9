import { readFile, rename, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MODEL_CATALOGUE } from './catalogue.js';
import { describeModel, getDefaultModelDirectory } from './modelFiles.js';
import { preferSearch } from './moonshine/searchFiles.js';

function getMarkerPath(model, modelDirectory) {
  return path.join(modelDirectory, `${model.id}.active.json`);
}

/** A file that is replaced after its self-test changes the fingerprint, and so deactivates. */
async function computeFingerprint({ paths }) {
  const statistics = await Promise.all(Object.values(paths).map((filePath) => stat(filePath)));
  return statistics.map(({ size, mtimeMs }) => `${size}@${Math.floor(mtimeMs / 1000)}`).join();
}

export async function markModelActive(model, modelDirectory, relativePaths) {
  const fingerprint = await computeFingerprint(describeModel(model, modelDirectory, relativePaths));
  const markerPath = getMarkerPath(model, modelDirectory);
  await writeFile(`${markerPath}.tmp`, JSON.stringify({ relativePaths, fingerprint }));
  await rename(`${markerPath}.tmp`, markerPath);
}

/** Returns the model's description if its present files passed the self-test, else null. */
export async function readActiveModel(model, modelDirectory) {
  try {
    const marker = JSON.parse(await readFile(getMarkerPath(model, modelDirectory), 'utf8'));
    const description = describeModel(model, modelDirectory, marker.relativePaths);
    return (await computeFingerprint(description)) === marker.fingerprint ? description : null;
  } catch (error) {
    if (error.code === 'ENOENT' || error instanceof SyntaxError) return null;
    throw error;
  }
}

/** Lists the active models, best first within each job. */
export async function listActiveModels({ modelDirectory = getDefaultModelDirectory() } = {}) {
  const models = await Promise.all(
    MODEL_CATALOGUE.map((model) => readActiveModel(model, modelDirectory)),
  );
  return models.filter(Boolean).map((description) => preferSearch(description, modelDirectory));
}

export async function listActiveLanguages(options) {
  const models = await listActiveModels(options);
  if (!models.some(({ job }) => job === 'voiceActivity')) return [];
  return [...new Set(models.filter(({ job }) => job === 'speech').map(({ language }) => language))];
}
