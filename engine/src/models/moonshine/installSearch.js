import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runSelfTest } from '../runSelfTest.js';
import { createReplayGraph, createSearchGraph } from './createGraphs.js';
import { createLanguageModel } from './languageModel.js';
import { readNgramCounts } from './ngramCounts.js';
import { describeSearch, getSearchDirectory } from './searchFiles.js';
import { readWeights } from './weights.js';

/**
 * Builds the beam search from the released files of Moonshine's `description`, which stay as they
 * are. Its directory appears by one rename after the self-test passed, so it is whole or absent.
 */
export async function installSearch(description, modelDirectory) {
  const stagingDirectory = path.resolve(modelDirectory, '.beam-search.partial');
  const search = describeSearch(description, stagingDirectory);
  await mkdir(stagingDirectory, { recursive: true });
  try {
    const searchGraph = createSearchGraph({
      encoderWeights: readWeights(await readFile(description.paths.encoder)),
      decoderWeights: readWeights(await readFile(description.paths.mergedDecoder)),
      languageModel: createLanguageModel(await readNgramCounts()),
    });
    await writeFile(search.paths.encoder, searchGraph);
    await writeFile(search.paths.mergedDecoder, createReplayGraph());
    await runSelfTest(search);
    await rename(stagingDirectory, getSearchDirectory(modelDirectory));
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
