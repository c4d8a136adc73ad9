import {
  countWords,
  isCapitalized,
  isWord,
  splitBefore,
  tokenizeText,
  trimTokens,
} from '../text/tokens.js';
import { removeDisfluencies } from './removeDisfluencies.js';

const TERMINATORS = ['.', '!', '?', ';', '…', '...'];
const MAX_BACKCHANNEL_WORDS = 2;
const MAX_INTERRUPTION_COUNT = 3;
const MAX_PAUSE_SEC = 4;
const MAX_SENTENCE_TOKENS = 120;

const isTerminator = (token) => TERMINATORS.includes(token?.text);

function joinAbbreviations(tokens, { words }) {
  const isAbbreviation = (index) =>
    words.abbreviation.has(tokens[index]?.norm) && tokens[index + 1]?.text === '.';
  return tokens.flatMap((token, index) => {
    if (isAbbreviation(index - 1)) return [];
    return isAbbreviation(index)
      ? { ...token, text: `${token.text}.`, norm: `${token.norm}.` }
      : token;
  });
}

/** Whether `tokens` go on with the sentence that a pause or an interjection cut off. */
function isContinuation(passage, segment, tokens, { words }) {
  if (segment.startSec - passage.endSec > MAX_PAUSE_SEC) return false;
  const last = passage.tokens.at(-1);
  if (last.text === '?') return false;
  if (words.danglingWord.has(passage.tokens.findLast(isWord).text)) return true;
  if (words.continuationWord.has(tokens[0].norm) && passage.isLatest) return true;
  return !isTerminator(last) && !isCapitalized(segment);
}

/** Joins the segments over which one speaker's sentence is spread. */
function collectPassages(transcript, language) {
  const { lexicon, expandContractions } = language;
  const passages = [];
  transcript.forEach((segment, segmentIndex) => {
    const spoken = tokenizeText(segment.text ?? '').map((token) => ({ ...token, segmentIndex }));
    const tokens = removeDisfluencies(
      expandContractions(joinAbbreviations(spoken, lexicon)),
      language,
    );
    if (!tokens.some(isWord)) return;
    const { speaker, endSec } = segment;
    const passage = passages
      .slice(-MAX_INTERRUPTION_COUNT - 1)
      .findLast(
        (other) => other.speaker === speaker || countWords(other.tokens) > MAX_BACKCHANNEL_WORDS,
      );
    const candidate = passage?.speaker === speaker && {
      ...passage,
      isLatest: passage === passages.at(-1),
    };
    if (candidate && isContinuation(candidate, segment, tokens, lexicon)) {
      if (isTerminator(passage.tokens.at(-1))) passage.tokens.pop();
      passage.tokens.push(...tokens);
      passage.endSec = endSec;
    } else passages.push({ speaker, endSec, tokens });
  });
  return passages;
}

/** Splits a transcript into sentences of tagged tokens, each of which knows its segment. */
export function splitSentences(transcript, language) {
  return collectPassages(transcript, language).flatMap(({ speaker, tokens }) =>
    splitBefore(tokens, (token, index) => isTerminator(tokens[index - 1]) && !isTerminator(token))
      .flatMap((sentence) => splitBefore(sentence, (_, index) => index % MAX_SENTENCE_TOKENS === 0))
      .filter((sentence) => sentence.some(isWord))
      .map((sentence) => ({
        speaker,
        isTerminated: isTerminator(sentence.at(-1)),
        isQuestion: sentence.at(-1).text === '?',
        isCutOff: ['—', '–', '-', '…', '...'].includes(sentence.at(-1).text),
        tokens: language.tagTokens(trimTokens(sentence, () => false)),
      })),
  );
}
