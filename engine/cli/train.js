import { writeClassifier, writeReferentWeights } from '../src/minutes/classifier/classifierFile.js';
import { LANGUAGE_CODES } from '../src/minutes/createContext.js';
import { crossValidate } from '../src/training/crossValidate.js';
import { createExamples, parseDocument } from '../src/training/parseDocument.js';
import { readCorpus } from '../src/training/readCorpus.js';
import { trainClassifier } from '../src/training/trainClassifier.js';
import {
  createReferentExamples,
  trainReferentRanker,
} from '../src/training/trainReferentRanker.js';

const USAGE = 'Usage: npm run train [-- --cross-validate]';

// A recognised copy would leak its original from one fold into another.
const isOriginal = ({ name }) => !name.startsWith('recognized-');

async function loadDocuments(languageCode, isIncluded = () => true) {
  const corpus = (await readCorpus(languageCode)).filter(isIncluded);
  console.log(
    `${languageCode}: ${corpus.flatMap(({ lines }) => lines).length} sentences in ${corpus.length} files`,
  );
  return Promise.all(corpus.map((document) => parseDocument(document, languageCode)));
}

async function trainModels() {
  const referentExamples = [];
  for (const languageCode of LANGUAGE_CODES) {
    const documents = await loadDocuments(languageCode);
    const classifier = trainClassifier(documents.map(createExamples));
    await writeClassifier(languageCode, classifier);
    referentExamples.push(
      ...documents.flatMap((document) => createReferentExamples(document, classifier)),
    );
  }
  console.log(`referents: ${referentExamples.length} sentences`);
  await writeReferentWeights(trainReferentRanker(referentExamples));
}

async function printCrossValidation() {
  for (const languageCode of LANGUAGE_CODES) {
    const figures = crossValidate(
      (await loadDocuments(languageCode, isOriginal)).map(createExamples),
    );
    for (const [name, value] of Object.entries(figures))
      console.log(`  ${name} ${value.toFixed(2)}`);
  }
}

const option = process.argv.slice(2).join(' ');
if (option === '') await trainModels();
else if (option === '--cross-validate') await printCrossValidation();
else {
  console.error(USAGE);
  process.exitCode = 1;
}
