import { expect, test } from 'vitest';
import { classifySentences } from '../../src/minutes/classifier/classifySentences.js';
import { createExamples, parseDocument } from '../../src/training/parseDocument.js';
import { readCorpus } from '../../src/training/readCorpus.js';
import { trainClassifier } from '../../src/training/trainClassifier.js';

function createLines(nouns) {
  return nouns.flatMap((noun) => [
    { speaker: 'A', label: 'report', text: `The ${noun} is cracked.` },
    { speaker: 'B', label: 'commit', text: `I'll replace the ${noun} tomorrow.` },
  ]);
}

async function trainSmallClassifier() {
  const document = await parseDocument(
    { lines: createLines(['pane', 'tile', 'beam', 'kerb']) },
    'en',
  );
  return trainClassifier([createExamples(document)]);
}

test('a trained classifier labels sentences whose nouns are not in its training data', async () => {
  const { context } = await parseDocument({ lines: createLines(['gutter']) }, 'en');
  const classified = classifySentences(context.sentences, await trainSmallClassifier());
  expect(classified.map(({ probabilities, line }) => probabilities[line.label] > 0.5)).toEqual([
    true,
    true,
  ]);
});

test('training gives the same weights every time', async () => {
  expect(await trainSmallClassifier()).toEqual(await trainSmallClassifier());
});

test.each(['en', 'de'])(
  'the %s corpus has at least 6,000 different sentences',
  async (language) => {
    const texts = (await readCorpus(language)).flatMap(({ lines }) =>
      lines.map(({ text }) => text),
    );
    expect(new Set(texts).size).toBeGreaterThanOrEqual(6000);
  },
);
