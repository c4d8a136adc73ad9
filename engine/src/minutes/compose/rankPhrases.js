import { getProbability } from '../classifier/labels.js';
import { sortByDescending } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms } from '../text/terms.js';

const MAX_LOOKBACK = 12;
const DECAY_AFTER_PHRASE = 0.72;
const DECAY_AFTER_REMARK = 0.95;
const DECAY_AFTER_BOUNDARY = 0.2;

function scorePhrase(phrase, sentence, window) {
  const isGeneric = phrase.extendedTokens.every(
    (token) => !token.isSubjectNoun || token.isGenericNoun,
  );
  const mentionCount = window.filter(
    ({ terms }) => countSharedTerms(phrase.terms, terms) > 0,
  ).length;
  const isTopic = sentence.opensTopic && !phrase.isAttached;
  return (
    (1 -
      0.85 * getProbability(sentence, 'chat', 'next', 'accept', 'correct') -
      0.4 * getProbability(sentence, 'hypothetical', 'reject')) *
    (phrase.preposition && !isTopic ? 0.55 : 1) *
    (phrase.isAttached ? 0.7 : 1) *
    0.85 ** sentence.phrases.indexOf(phrase) *
    (isGeneric ? 0.85 : 1) *
    (phrase.terms.length > 1 || phrase.terms[0].length > 8 ? 1.15 : 1) *
    (hasCue(sentence, 'defect') ? 1.25 : 1) *
    (1 + 0.2 * Math.min(mentionCount - 1, 2))
  );
}

/**
 * Ranks the things that were spoken of up to `tokenIndex` of `anchor`, most salient first. Salience
 * fades with each sentence, and nearly ends where a topic opens or `isBoundary(sentence)` holds.
 */
export function rankPhrases(
  sentences,
  anchor,
  { tokenIndex = Infinity, isBoundary = () => false } = {},
) {
  const window = [
    ...sentences.slice(Math.max(0, anchor.index - MAX_LOOKBACK), anchor.index),
    anchor,
  ];
  let weight = 1;
  const ranked = window.toReversed().flatMap((sentence) => {
    if (isBoundary(sentence)) weight *= DECAY_AFTER_BOUNDARY ** 0.5;
    const phrases = sentence.phrases
      .filter(({ end }) => sentence !== anchor || end <= tokenIndex)
      .map((phrase) => ({
        ...phrase,
        sentence,
        score: weight * scorePhrase(phrase, sentence, window),
      }));
    const isRemark = phrases.length === 0 || getProbability(sentence, 'chat') > 0.6;
    weight *= isRemark ? DECAY_AFTER_REMARK : DECAY_AFTER_PHRASE;
    if (sentence.opensTopic) weight *= DECAY_AFTER_BOUNDARY;
    return phrases;
  });
  return sortByDescending(ranked, ({ score }) => score);
}
