import { readdir } from 'node:fs/promises';

const MODEL_DIRECTORY_URL = new URL('./models/', import.meta.url);
const MODEL_FILE_PATTERN = /^\d+-(\w+)\.js$/;

/**
 * Lists the models that run after the classifier, as `{ name, trainWeights }`. A file's number gives
 * its order, since a model is trained on the output of those before it.
 */
export async function listModels() {
  const fileNames = (await readdir(MODEL_DIRECTORY_URL)).sort();
  return Promise.all(
    fileNames.map(async (fileName) => {
      const { trainWeights } = await import(new URL(fileName, MODEL_DIRECTORY_URL));
      return { name: fileName.match(MODEL_FILE_PATTERN)[1], trainWeights };
    }),
  );
}
