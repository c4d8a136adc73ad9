import { readdir, readFile, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';

const WEIGHT_DIRECTORY_URL = new URL('../../../classifiers/weights/', import.meta.url);

const getWeightUrl = (modelName) => new URL(`${modelName}.json`, WEIGHT_DIRECTORY_URL);

export function writeWeights(modelName, weights) {
  return writeFile(getWeightUrl(modelName), `${JSON.stringify(weights, null, 2)}\n`);
}

async function parseWeightFiles() {
  const weightsByModel = {};
  for (const fileName of await readdir(WEIGHT_DIRECTORY_URL)) {
    const modelName = basename(fileName, '.json');
    weightsByModel[modelName] = JSON.parse(await readFile(getWeightUrl(modelName), 'utf8'));
  }
  return weightsByModel;
}

let weightsPromise;

/** Reads, once, the weights of each model that runs after the classifier, by the model's name. */
export function readWeights() {
  weightsPromise ??= parseWeightFiles();
  return weightsPromise;
}
