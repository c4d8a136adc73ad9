import { containsCue } from '../../text/cues.js';
import { hasKind, joinTexts, listWordsAfter, listWordsBefore } from '../words/spans.js';

const PHRASE_WORD_COUNT = 5;
const CONTEXT_WORD_COUNT = 12;
const PHRASE_BOUNDARIES = ['separator', 'number'];

/** Stands for a word in a feature: a common word as itself, and any other by its kind. */
export const getSymbol = (word) =>
  hasKind(word, 'common') ? word.norm : `<${word?.kind ?? 'stop'}>`;

/** Groups sizes by their power of two. */
export const getMagnitude = (size) => Math.ceil(Math.log2(Math.abs(size) + 1));

/** Describes the words around the span of a number, and which cues of `cueNames` they contain. */
export function listNumberFeatures({ start, end }, words, cueNames, vocabulary) {
  const thirdLast = getSymbol(words[start - 3]);
  const secondLast = getSymbol(words[start - 2]);
  const last = getSymbol(words[start - 1]);
  const next = getSymbol(words[end]);
  const secondNext = getSymbol(words[end + 1]);
  const phrases = {
    phraseBefore: listWordsBefore(words, start, PHRASE_WORD_COUNT, PHRASE_BOUNDARIES),
    phraseAfter: listWordsAfter(words, end - 1, PHRASE_WORD_COUNT, PHRASE_BOUNDARIES),
  };
  const contexts = {
    contextBefore: listWordsBefore(words, start, CONTEXT_WORD_COUNT),
    contextAfter: listWordsAfter(words, end - 1, CONTEXT_WORD_COUNT),
  };
  return [
    `last ${last}`,
    `last ${secondLast} ${last}`,
    `last ${thirdLast} ${secondLast} ${last}`,
    `next ${next}`,
    `next ${next} ${secondNext}`,
    `between ${last} ${next}`,
    `lastWord ${words[start - 1]?.norm}`,
    `nextWord ${words[end].norm}`,
    ...Object.entries(phrases).flatMap(([range, rangeWords]) =>
      rangeWords.map(({ norm }) => `${range} ${norm}`),
    ),
    ...Object.entries({ ...phrases, ...contexts }).flatMap(([range, rangeWords]) => [
      ...rangeWords.map(({ kind }) => `${range} <${kind}>`),
      ...cueNames
        .filter((name) => containsCue(joinTexts(rangeWords), vocabulary[name]))
        .map((name) => `${range} [${name}]`),
    ]),
  ];
}
