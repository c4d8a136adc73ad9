import { readdir, readFile } from 'node:fs/promises';
import { parseCorpusFile } from './parseCorpusFile.js';

/** Reads engine/corpus/LANGUAGE/ as `{ name, lines, annotations }` for each file. */
export async function readCorpus(languageCode) {
  const directoryUrl = new URL(`../../corpus/${languageCode}/`, import.meta.url);
  const names = await readdir(directoryUrl, { recursive: true });
  return Promise.all(
    names
      .filter((name) => name.endsWith('.txt'))
      .sort()
      .map(async (name) => ({
        name,
        ...parseCorpusFile(await readFile(new URL(name, directoryUrl), 'utf8'), name),
      })),
  );
}
