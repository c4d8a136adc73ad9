import { parseArgs } from 'node:util';
import { writeClassifier } from '../src/minutes/classifier/classifierFile.js';
import { LANGUAGE_CODES } from '../src/minutes/createContext.js';
import { createExamples } from '../src/training/createExamples.js';
import { crossValidate } from '../src/training/crossValidate.js';
import { readCorpus } from '../src/training/readCorpus.js';
import { trainClassifier } from '../src/training/trainClassifier.js';

const USAGE = `Usage: npm run train -- [${LANGUAGE_CODES.join('|')}] [--cross-validate]`;

async function trainLanguage(languageCode, options) {
  const corpus = await readCorpus(languageCode);
  const documents = await Promise.all(
    corpus.map((document) => createExamples(document, languageCode)),
  );
  console.log(`${languageCode}: ${documents.flat().length} sentences in ${documents.length} files`);
  if (options['cross-validate']) {
    for (const [name, value] of Object.entries(crossValidate(documents))) {
      console.log(`  ${name} ${value.toFixed(3)}`);
    }
  } else await writeClassifier(languageCode, trainClassifier(documents));
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { 'cross-validate': { type: 'boolean' } },
});
if (positionals.every((languageCode) => LANGUAGE_CODES.includes(languageCode))) {
  for (const languageCode of positionals.length > 0 ? positionals : LANGUAGE_CODES) {
    await trainLanguage(languageCode, values);
  }
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
