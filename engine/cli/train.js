import { classifyTranscript } from '../src/minutes/analyzeTranscript.js';
import { writeClassifier } from '../src/minutes/classifier/classifierFile.js';
import { writeWeights } from '../src/minutes/classifier/weightFiles.js';
import { LANGUAGE_CODES } from '../src/minutes/createContext.js';
import { addFoldClassifiers } from '../src/training/addFoldClassifiers.js';
import { crossValidate } from '../src/training/crossValidate.js';
import { listModels } from '../src/training/listModels.js';
import { createExamples, parseCorpus } from '../src/training/parseDocument.js';
import { trainClassifier } from '../src/training/trainClassifier.js';
import { trainSentenceEnds } from '../src/training/trainSentenceEnds.js';

const USAGE = 'Usage: npm run train [-- --cross-validate]';

/** Trains and writes a language's classifier, and returns its documents for the later models. */
async function trainLanguage(languageCode) {
  const documents = await parseCorpus(languageCode);
  const examples = documents.map(createExamples);
  console.log(`${languageCode}: ${examples.flat().length} sentences in ${documents.length} files`);
  await writeClassifier(languageCode, trainClassifier(examples));
  return addFoldClassifiers(documents);
}

async function trainModels() {
  // Parsing the corpus reads this file.
  await writeWeights('sentenceEnds', await trainSentenceEnds());
  const documents = [];
  for (const languageCode of LANGUAGE_CODES) documents.push(...(await trainLanguage(languageCode)));
  const models = await listModels();
  // Every model starts empty, so that the result does not depend on the stored weights.
  const weights = Object.fromEntries(models.map(({ name }) => [name, {}]));
  const classifiedDocuments = documents.map((document) => ({
    ...document,
    context: classifyTranscript({ ...document.context, weights }, document.classifier),
  }));
  for (const { name, trainWeights } of models) {
    weights[name] = trainWeights(classifiedDocuments);
    console.log(`${name}: ${Object.keys(weights[name]).length} weights`);
    await writeWeights(name, weights[name]);
  }
}

async function printCrossValidation() {
  for (const languageCode of LANGUAGE_CODES) {
    console.log(languageCode);
    for (const [name, value] of Object.entries(crossValidate(await parseCorpus(languageCode))))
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
