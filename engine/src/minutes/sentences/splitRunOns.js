import { findMatches } from '../text/patterns.js';
import { isVerb, isWord, splitBefore, trimTokens } from '../text/tokens.js';

const MIN_PART_LENGTH = 3;
const MIN_UNPUNCTUATED_LENGTH = 12;
const MIN_SPLICE_COMMA_COUNT = 3;
const MIN_LONG_SENTENCE_LENGTH = 22;
const LINKING_TAGS = ['SCONJ', 'CCONJ', 'DET', 'AUX'];

/** Where a new sentence starts in speech that was recognised without punctuation. */
function listSentenceStarts({ tokens, isTerminated }, { patterns, words }, isRecognized) {
  const minLength =
    isRecognized || !isTerminated ? MIN_UNPUNCTUATED_LENGTH : MIN_LONG_SENTENCE_LENGTH;
  const isRunOn = tokens.length >= minLength && tokens.every(isWord);
  return [
    ...findMatches(tokens, patterns.commandStart),
    ...(isRunOn ? findMatches(tokens, patterns.sentenceStart) : []),
  ]
    .map(({ start }) =>
      tokens[start - 1]?.party && tokens[start].pos === 'AUX' ? start - 1 : start,
    )
    .filter((start) => {
      const { pos, norm, lemma } = tokens[start - 1] ?? {};
      const isLinked =
        words.subjectConjunction.has(norm) ||
        words.stopVerb.has(lemma) ||
        words.questionWord.has(norm);
      return !LINKING_TAGS.includes(pos) && !isLinked;
    });
}

/** Where a sentence turns to another person's task: "I'll order it, and Sam will fit it". */
function listTaskStarts(tokens, { patterns }) {
  return findMatches(tokens, patterns.secondTask)
    .map(({ start }) => start)
    .filter((start) => tokens[start].pos === 'CCONJ' || tokens[start - 1]?.text === ',')
    .filter((start) => tokens.slice(0, start).some(isVerb) && tokens[0].pos !== 'SCONJ');
}

/** Where recognition put only a comma between two sentences, in a chain of many clauses. */
function listSplicedStarts(tokens, { patterns, words }, isRecognized) {
  const hasManyClauses = tokens.filter(({ text }) => text === ',').length >= MIN_SPLICE_COMMA_COUNT;
  return [
    ...(hasManyClauses ? findMatches(tokens, patterns.splicedStart) : []),
    ...(isRecognized && tokens.length >= MIN_LONG_SENTENCE_LENGTH
      ? findMatches(tokens, patterns.mainClauseStart)
      : []),
  ]
    .map(({ start }) => start)
    .filter((start) => !tokens.slice(0, start).some(({ norm }) => words.provisoWord.has(norm)));
}

/** Splits a sentence that holds several, so that each gets its own label. */
export function splitRunOns(sentence, lexicon, isRecognized) {
  const { tokens } = sentence;
  const starts = [
    ...listSentenceStarts(sentence, lexicon, isRecognized),
    ...listSplicedStarts(tokens, lexicon, isRecognized),
    ...listTaskStarts(tokens, lexicon),
  ];
  let previousStart = 0;
  const parts = splitBefore(tokens, (_, index) => {
    const isStart = starts.includes(index) && index - previousStart >= MIN_PART_LENGTH;
    if (isStart) previousStart = index;
    return isStart;
  });
  return parts.map((part) => ({ ...sentence, tokens: trimTokens(part, () => false) }));
}
