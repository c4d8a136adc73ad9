import path from 'node:path';
import lockfile from 'proper-lockfile';
import { markModelActive, readActiveModel } from './activeModels.js';
import { fetchModel } from './fetchModel.js';
import { describeModel, findModelFiles } from './modelFiles.js';
import { installSearch } from './moonshine/installSearch.js';
import { isSearchMissing } from './moonshine/searchFiles.js';
import { runSelfTest } from './runSelfTest.js';

const LOCK_OPTIONS = {
  realpath: false,
  stale: 30_000,
  // The default throws from a timer and ends the process. Releasing a lost lock rejects instead.
  onCompromised: () => {},
  // Waits for up to two hours, since another process may be downloading a large model.
  retries: { retries: 14_400, factor: 1, minTimeout: 500 },
};

async function activateModel(model, { modelDirectory, onProgress }) {
  const relativePaths = await findModelFiles(model, modelDirectory);
  if (!relativePaths) {
    throw new Error(`${model.source.fileName} lacks one of ${Object.values(model.files)}`);
  }
  onProgress({ step: 'testing' });
  await runSelfTest(describeModel(model, modelDirectory, relativePaths));
  await markModelActive(model, modelDirectory, relativePaths);
}

/** Activates the existing files. If they fail the self-test, a download may replace them. */
async function activateOrReplaceModel(model, options) {
  try {
    await activateModel(model, options);
  } catch (selfTestError) {
    if (!options.shouldDownload) throw selfTestError;
    await fetchModel(model, options).catch(() => Promise.reject(selfTestError));
    await activateModel(model, options);
  }
}

async function installFiles(model, options) {
  if (await findModelFiles(model, options.modelDirectory)) {
    await activateOrReplaceModel(model, options);
  } else {
    await fetchModel(model, options);
    await activateModel(model, options);
  }
}

/**
 * Fetches the model unless its files exist, and activates it if it passes the self-test.
 * Moonshine then gets its beam search.
 */
export async function installModel(model, options) {
  const { modelDirectory, onProgress } = options;
  const releaseLock = await lockfile.lock(path.join(modelDirectory, `.${model.id}`), LOCK_OPTIONS);
  try {
    if (!(await readActiveModel(model, modelDirectory))) await installFiles(model, options);
    if (isSearchMissing(model, modelDirectory)) {
      onProgress({ step: 'building' });
      await installSearch(await readActiveModel(model, modelDirectory), modelDirectory);
    }
  } finally {
    await releaseLock();
  }
}
