import { findBest, listUnique } from '../../minutes/text/collections.js';
import { listContentWords } from './words.js';

export const BRACKETED_CONTEXT = / \([^()]+\)$/;
const STEM_LENGTH = 5;
const MIN_REPEATED_SHARE = 0.6;

function listStems(text, vocabulary) {
  const words = listContentWords(text.replace(/[()]/g, ''), vocabulary);
  return listUnique(words.map((word) => word.toLowerCase().slice(0, STEM_LENGTH)));
}

export function countSharedWords(firstText, secondText, vocabulary) {
  const stems = listStems(firstText, vocabulary);
  return listStems(secondText, vocabulary).filter((stem) => stems.includes(stem)).length;
}

function listCitedSentences(line, sentences) {
  return sentences.filter(({ segmentIndexes }) =>
    segmentIndexes.some((index) => line.segmentIndexes.includes(index)),
  );
}

/** A drafted line cites whole segments. This finds the sentence that its wording comes from. */
export function findSourceSentence(line, { sentences, vocabulary }) {
  const wording = (line.title ?? line.text).replace(BRACKETED_CONTEXT, '');
  return findBest(listCitedSentences(line, sentences), ({ text }) =>
    countSharedWords(wording, text, vocabulary),
  );
}

/** Lists the sentences of which one of `lines` repeats most. */
export function listRepeatedSentences(lines, context) {
  const { vocabulary } = context;
  return lines.flatMap((line) => {
    const sentence = findSourceSentence(line, context);
    if (!sentence) return [];
    const sharedWordCount = countSharedWords(line.title ?? line.text, sentence.text, vocabulary);
    return sharedWordCount >= MIN_REPEATED_SHARE * listStems(sentence.text, vocabulary).length
      ? sentence
      : [];
  });
}

/** `sources` are sentences or lines. */
export function mergeSegmentIndexes(sources) {
  const indexes = sources.flatMap(({ segmentIndexes }) => segmentIndexes);
  return listUnique(indexes).sort((first, second) => first - second);
}
