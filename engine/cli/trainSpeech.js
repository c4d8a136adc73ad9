import { countNgrams, splitWords, writeNgramCounts } from '../src/models/moonshine/ngramCounts.js';
import { readConstructionTerms } from '../src/speech/vocabulary/termIndex.js';
import { readDiaryCorpus } from '../src/training/diary/readDiaryCorpus.js';
import { readCorpus } from '../src/training/readCorpus.js';

// The "|mark]" of an annotation, "[text|mark]".
const ANNOTATION_MARK = /\|[^\]]*\]/g;

async function readMeetingTexts() {
  // A recognised copy would teach the recognizer its own errors.
  const documents = (await readCorpus('en')).filter(({ name }) => !name.includes('recognized'));
  return documents.map(({ lines }) => lines.map(({ text }) => text).join(' '));
}

async function readDiaryTexts() {
  return (await readDiaryCorpus('en')).map((line) => line.replace(ANNOTATION_MARK, ''));
}

const texts = [...(await readMeetingTexts()), ...(await readDiaryTexts())];
const ngrams = countNgrams([...texts, ...(await readConstructionTerms())].map(splitWords));
await writeNgramCounts(ngrams);
console.log(`${ngrams.length} n-grams from ${texts.join(' ').split(/\s+/).length} words`);
