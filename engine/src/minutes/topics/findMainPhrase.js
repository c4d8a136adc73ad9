import { getProbability } from '../classifier/labels.js';
import { applyFactors, findBest } from '../text/collections.js';
import { hasVocabularyCue } from './vocabulary.js';

export const MAX_HEADING_LENGTH = 6;
const MAX_CANDIDATE_SENTENCES = 100;
const MAX_FRAGMENT_LENGTH = 4;
const SENTENCE_DECAY = 0.93;
const PHRASE_DECAY = 0.8;
const MENTION_EXPONENT = 0.75;

const FACTORS = {
  announced: 1.5,
  siteNoun: 2,
  genericNoun: 0.4,
  compound: 1.4,
  attached: 0.5,
  meetingTitle: 0.3,
  quantity: 0.4,
  incidentalPlace: 0.4,
};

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
    [FACTORS.announced, isAnnounced],
    [
      FACTORS.siteNoun - spontaneity,
      phrase.tokens.some((token) => token.isSiteNoun && !token.isGenericNoun),
    ],
    [FACTORS.genericNoun, phrase.tokens.at(-1).isGenericNoun],
    [FACTORS.compound, phrase.terms.length > 1],
    [FACTORS.attached, phrase.isAttached],
    [FACTORS.meetingTitle, hasVocabularyCue(sentence.tokens, 'meetingTitle', context)],
    [FACTORS.quantity, phrase.tokens.slice(0, -1).some(({ pos }) => pos === 'NUM')],
    [
      FACTORS.incidentalPlace,
      phrase.tokens.length === 1 &&
        phrase.tokens[0].isPlaceNoun &&
        sentence.tokens.length > MAX_FRAGMENT_LENGTH,
    ],
  ];
  // What is spoken of all through the meeting does not tell one topic from another.
  const distinctiveness =
    mentionCount /
    Math.sqrt(Math.min(...phrase.terms.map((term) => sentenceCountsByTerm.get(term))));
  const positionDecay =
    (SENTENCE_DECAY ** position * PHRASE_DECAY ** sentence.phrases.indexOf(phrase)) **
    (1 - spontaneity);
  const score =
    (1 - getProbability(sentence, 'chat', 'next')) *
    distinctiveness ** spontaneity *
    mentionCount ** (MENTION_EXPONENT * (1 - spontaneity)) *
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
