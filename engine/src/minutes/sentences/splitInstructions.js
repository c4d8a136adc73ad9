import { findMatches } from '../text/patterns.js';
import { isNoun, isVerb, isWord, splitBefore, trimTokens } from '../text/tokens.js';

const MIN_PART_LENGTH = 3;

/** Where a spoken command follows other words with no punctuation between them. */
function listCommandStarts(tokens, { patterns, words }) {
  return findMatches(tokens, patterns.commandStart)
    .map(({ start }) => start)
    .filter((start) => !words.stopVerb.has(tokens[start - 1]?.lemma));
}

/** Where a sentence turns to another person's task: "I'll order it, and Sam will fit it". */
function listTaskStarts(tokens, { patterns }) {
  return findMatches(tokens, patterns.secondTask)
    .map(({ start }) => start)
    .filter((start) => tokens[start].pos === 'CCONJ' || tokens[start - 1]?.text === ',')
    .filter((start) => tokens.slice(0, start).some(isVerb) && tokens[0].pos !== 'SCONJ');
}

/** Where "and" joins two pieces of work, each with its day: "Price it today and fit the door Friday". */
function listDatedTaskStarts(tokens, { words }) {
  const isDatedWork = (part) => part.some(isVerb) && part.some(({ date }) => date);
  const start = tokens.findIndex(({ norm }, index) => {
    if (!words.taskConjunction.has(norm)) return false;
    const [clause] = splitBefore(tokens.slice(index), (token) => !isWord(token));
    return isDatedWork(tokens.slice(0, index)) && isDatedWork(clause) && clause.some(isNoun);
  });
  return start < 0 || tokens[0].pos === 'SCONJ' ? [] : [start];
}

/** Splits a sentence that holds several tasks or commands, so that each gets its own label. */
export function splitInstructions(sentence, lexicon) {
  const { tokens } = sentence;
  const starts = [
    ...listCommandStarts(tokens, lexicon),
    ...listTaskStarts(tokens, lexicon),
    ...listDatedTaskStarts(tokens, lexicon),
  ];
  let previousStart = 0;
  const parts = splitBefore(tokens, (_, index) => {
    const isStart = starts.includes(index) && index - previousStart >= MIN_PART_LENGTH;
    if (isStart) previousStart = index;
    return isStart;
  });
  return parts.map((part) => ({ ...sentence, tokens: trimTokens(part, () => false) }));
}
