import { getProbability } from '../classifier/labels.js';
import { applyFactors, findBest } from '../text/collections.js';
import { hasVocabularyCue } from './vocabulary.js';

export const MAX_HEADING_LENGTH = 6;
const MAX_CANDIDATE_SENTENCES = 100;

/** A phrase with what is attached to it or joined by "and", up to MAX_HEADING_LENGTH tokens. */
export function widenPhrase(phrase, { tokens, phrases, cues }) {
  const joined = phrases.find(
    ({ start }) =>
      start === phrase.end + 1 &&
      tokens[phrase.end].pos === 'CCONJ' &&
      !cues.some((cue) => cue.name === 'negation' && cue.start === start),
  );
  const widened = joined ? tokens.slice(phrase.start, joined.end) : phrase.extendedTokens;
  return widened.length <= MAX_HEADING_LENGTH ? widened : phrase.tokens;
}

function scorePhrase(phrase, sentence, passage, context) {
  const { spontaneity, sentenceCountsByTerm } = context;
  const position = sentence.index - passage[0].index;
  const mentionCount = passage.filter(
    ({ terms }) => terms.includes(phrase.terms.at(-1)) && terms.includes(phrase.terms[0]),
  ).length;
  const isAnnounced =
    sentence.opensTopic ||
    (position === 1 && passage[0].opensTopic && passage[0].phrases.length === 0);
  const factors = [
    [1.5, isAnnounced],
    [2 - spontaneity, phrase.tokens.some((token) => token.isSiteNoun && !token.isGenericNoun)],
    [0.4, phrase.tokens.at(-1).isGenericNoun],
    [1.4, phrase.terms.length > 1],
    [0.5, phrase.isAttached],
    [0.3, hasVocabularyCue(sentence.tokens, 'meetingTitle', context)],
    [0.4, phrase.tokens.slice(0, -1).some(({ pos }) => pos === 'NUM')],
    [0.4, phrase.tokens.length === 1 && phrase.tokens[0].isPlaceNoun && sentence.tokens.length > 4],
  ];
  // What is spoken of all through the meeting does not tell one topic from another.
  const distinctiveness =
    mentionCount /
    Math.sqrt(Math.min(...phrase.terms.map((term) => sentenceCountsByTerm.get(term))));
  const positionDecay =
    (0.93 ** position * 0.8 ** sentence.phrases.indexOf(phrase)) ** (1 - spontaneity);
  const score =
    (1 - getProbability(sentence, 'chat', 'next')) *
    distinctiveness ** spontaneity *
    mentionCount ** (0.75 * (1 - spontaneity)) *
    positionDecay;
  return applyFactors(score, factors);
}

/** The tokens of the thing that a passage speaks of most. */
export function findMainPhrase(passage, context) {
  const candidates = passage
    .slice(0, MAX_CANDIDATE_SENTENCES)
    .flatMap((sentence) => sentence.phrases.map((phrase) => ({ phrase, sentence })));
  const best = findBest(candidates, ({ phrase, sentence }) =>
    scorePhrase(phrase, sentence, passage.slice(0, MAX_CANDIDATE_SENTENCES), context),
  );
  return best && widenPhrase(best.phrase, best.sentence);
}
