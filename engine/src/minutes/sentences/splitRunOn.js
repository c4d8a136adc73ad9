import { findBest, weighFeatures } from '../text/collections.js';
import { countWords, isWord } from '../text/tokens.js';
import { describeGap } from './describeGap.js';

const MIN_RECOGNIZED_WORD_COUNT = 5;
const MIN_UNPUNCTUATED_WORD_COUNT = 12;
const MIN_PART_WORD_COUNT = 2;
const MIN_LOG_ODDS = 0;

function mayBeRunOn(tokens, isRecognized) {
  if (isRecognized) return countWords(tokens) >= MIN_RECOGNIZED_WORD_COUNT;
  return tokens.length >= MIN_UNPUNCTUATED_WORD_COUNT && tokens.every(isWord);
}

/** Whether a cut before `tokens[index]` would part a condition from what it limits. */
function separatesCondition(tokens, index, { words }) {
  const clauseStart = tokens.slice(0, index - 1).findLastIndex((token) => !isWord(token)) + 1;
  return tokens.slice(clauseStart, index + 2).some(({ norm }) => words.provisoWord.has(norm));
}

function findSentenceStart(tokens, lexicon, weights) {
  const wordIndexes = tokens.flatMap((token, index) => (isWord(token) ? index : []));
  return findBest(
    wordIndexes
      .slice(MIN_PART_WORD_COUNT, wordIndexes.length - MIN_PART_WORD_COUNT + 1)
      .filter((index) => !separatesCondition(tokens, index, lexicon))
      .filter((index) => !lexicon.words.commandWord.has(tokens[index - 1].norm)),
    (index) => weighFeatures(describeGap(tokens, index, lexicon), weights),
    MIN_LOG_ODDS,
  );
}

function splitAtBestGap(tokens, lexicon, weights) {
  const start = findSentenceStart(tokens, lexicon, weights);
  if (start === undefined) return [tokens];
  return [tokens.slice(0, start), tokens.slice(start)].flatMap((part) =>
    splitAtBestGap(part, lexicon, weights),
  );
}

/** Cuts untagged tokens into sentences where recognition put a comma, or nothing, between them. */
export function splitRunOn(tokens, isRecognized, { language, weights }) {
  return mayBeRunOn(tokens, isRecognized)
    ? splitAtBestGap(tokens, language.lexicon, weights.sentenceEnds)
    : [tokens];
}
