import { readdir, readFile } from 'node:fs/promises';

/** Reads the annotated diaries of engine/corpus/diaries/LANGUAGE/, one from each line. */
export async function readDiaryCorpus(languageCode) {
  const directoryUrl = new URL(`../../../corpus/diaries/${languageCode}/`, import.meta.url);
  const names = (await readdir(directoryUrl)).filter((name) => name.endsWith('.txt')).sort();
  const contents = await Promise.all(
    names.map((name) => readFile(new URL(name, directoryUrl), 'utf8')),
  );
  return contents.flatMap((content) => content.split('\n')).filter((line) => line.trim());
}
