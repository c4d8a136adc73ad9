import { findMatches } from '../text/patterns.js';
import {
  countWords,
  isCapitalized,
  isWord,
  splitBefore,
  tokenizeText,
  trimTokens,
} from '../text/tokens.js';
import { removeDisfluencies } from './removeDisfluencies.js';
import { splitRunOn } from './splitRunOn.js';

const TERMINATORS = ['.', '!', '?', ';', '…', '...'];
const CUT_OFF_MARKS = ['—', '–', '-', '…', '...'];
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

/** A segment's untagged tokens, with contractions expanded and disfluencies removed. */
export function tokenizeSegment(segment, segmentIndex, language) {
  const spoken = tokenizeText(segment.text ?? '').map((token) => ({ ...token, segmentIndex }));
  return removeDisfluencies(
    language.expandContractions(joinAbbreviations(spoken, language.lexicon)),
    language,
  );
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
  const { lexicon } = language;
  const passages = [];
  transcript.forEach((segment, segmentIndex) => {
    const tokens = tokenizeSegment(segment, segmentIndex, language);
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

function startsAsQuestion(tokens, { patterns, words }) {
  const opening = trimTokens(
    tokens,
    ({ norm }) => words.discourseMarker.has(norm),
    () => false,
  );
  return findMatches(opening, patterns.questionStart).some(({ start }) => start === 0);
}

function tagSentence(untaggedTokens, isRecognized, { lexicon, tagTokens }) {
  const lastToken = untaggedTokens.at(-1);
  const tokens = tagTokens(trimTokens(untaggedTokens, () => false));
  return {
    tokens,
    // Recognition loses about every second question mark.
    isQuestion: lastToken.text === '?' || (isRecognized && startsAsQuestion(tokens, lexicon)),
    isCutOff: CUT_OFF_MARKS.includes(lastToken.text),
  };
}

/** Splits a transcript into sentences of tagged tokens, each of which knows its segment. */
export function splitSentences(transcript, context) {
  // Only recognition sets `isUnderstood`, and its full stops are fewer than a writer's.
  const isRecognized = transcript.some(({ isUnderstood }) => isUnderstood);
  return collectPassages(transcript, context.language).flatMap(({ speaker, tokens }) =>
    splitBefore(tokens, (token, index) => isTerminator(tokens[index - 1]) && !isTerminator(token))
      .flatMap((sentence) => splitBefore(sentence, (_, index) => index % MAX_SENTENCE_TOKENS === 0))
      .flatMap((sentence) => splitRunOn(sentence, isRecognized, context))
      .filter((sentence) => sentence.some(isWord))
      .map((sentence) => ({ speaker, ...tagSentence(sentence, isRecognized, context.language) })),
  );
}
