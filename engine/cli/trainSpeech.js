import { countNgrams, splitWords, writeNgramCounts } from '../src/models/moonshine/ngramCounts.js';
import { readConstructionTerms } from '../src/speech/vocabulary/termIndex.js';
import { readCorpus } from '../src/training/readCorpus.js';

// A recognised copy would teach the recognizer its own errors.
const documents = (await readCorpus('en')).filter(({ name }) => !name.includes('recognized'));
const texts = documents.map(({ lines }) => lines.map(({ text }) => text).join(' '));
const ngrams = countNgrams([...texts, ...(await readConstructionTerms())].map(splitWords));
await writeNgramCounts(ngrams);
console.log(`${ngrams.length} n-grams from ${texts.join(' ').split(' ').length} words`);
