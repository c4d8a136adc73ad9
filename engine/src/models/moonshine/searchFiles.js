import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY_URLS = [new URL('.', import.meta.url), new URL('../onnx/', import.meta.url)];

let sourceHash;

/** Hashes the files that define the search, so that a release that changes one builds it again. */
function computeSourceHash() {
  const hash = createHash('sha256');
  for (const directoryUrl of SOURCE_DIRECTORY_URLS) {
    for (const fileName of readdirSync(directoryUrl).sort()) {
      hash.update(readFileSync(new URL(fileName, directoryUrl)));
    }
  }
  return hash.digest('hex').slice(0, 12);
}

export function getSearchDirectory(modelDirectory) {
  sourceHash ??= computeSourceHash();
  return path.resolve(modelDirectory, `beam-search-${sourceHash}`);
}

/** Returns Moonshine's `description` with the graphs in `directory` instead of the released ones. */
export function describeSearch(description, directory) {
  const encoder = path.join(directory, 'search.onnx');
  const mergedDecoder = path.join(directory, 'replay.onnx');
  return {
    ...description,
    hasSearch: true,
    paths: { ...description.paths, encoder, mergedDecoder },
  };
}

export function isSearchMissing({ architecture }, modelDirectory) {
  return architecture === 'moonshine' && !existsSync(getSearchDirectory(modelDirectory));
}

/** Until its search is built, Moonshine runs from the released files, and decodes greedily. */
export function preferSearch(description, modelDirectory) {
  const directory = getSearchDirectory(modelDirectory);
  const hasSearch = description.architecture === 'moonshine' && existsSync(directory);
  return hasSearch ? describeSearch(description, directory) : description;
}
