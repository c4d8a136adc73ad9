import { readdir, readFile } from 'node:fs/promises';
import { LABELS } from '../minutes/classifier/labels.js';

/** Reads the optional fourth field, `OBJECT;SUBJECT`: earlier words that the sentence leaves unsaid. */
function parseReferents(field) {
  const [objectWords, subjectWords = []] = field
    .split(';')
    .map((words) => words.split(',').filter(Boolean));
  return { objectWords, subjectWords };
}

function parseLine(line, location) {
  const [speaker, label, text, referents] = line.split('|');
  if (!LABELS.includes(label) || !text) {
    throw new Error(
      `${location}: line (${line}) must be SPEAKER|label|sentence with a known label`,
    );
  }
  return { speaker, label, text, referents: referents && parseReferents(referents) };
}

/** Reads engine/corpus/LANGUAGE/ as one document for each file: `{ name, lines }`. */
export async function readCorpus(languageCode) {
  const directoryUrl = new URL(`../../corpus/${languageCode}/`, import.meta.url);
  const names = (await readdir(directoryUrl)).filter((name) => name.endsWith('.txt')).sort();
  return Promise.all(
    names.map(async (name) => {
      const content = await readFile(new URL(name, directoryUrl), 'utf8');
      const lines = content
        .split('\n')
        .flatMap((line, index) =>
          line.trim() ? parseLine(line.trim(), `${name}:${index + 1}`) : [],
        );
      return { name, lines };
    }),
  );
}
