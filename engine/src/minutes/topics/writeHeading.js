import { getProbability } from '../classifier/labels.js';
import { cleanTokens } from '../compose/cleanTokens.js';
import { formatLabel } from '../compose/findSubject.js';
import { readArgument } from '../lines/readCommands.js';
import { isLabel } from '../sentences/findNounPhrases.js';
import { findBest } from '../text/collections.js';
import { findCue } from '../text/patterns.js';
import { getTerms } from '../text/terms.js';
import { capitalizeText, isVerb, splitClauses } from '../text/tokens.js';

const MAX_HEADING_LENGTH = 6;
const MAX_CANDIDATE_SENTENCES = 100;

/** A phrase with what is attached to it or joined by "and", as far as a heading has room. */
function widenPhrase(phrase, { tokens, phrases }) {
  const joined = phrases.find(
    ({ start }) => start === phrase.end + 1 && tokens[phrase.end].pos === 'CCONJ',
  );
  const widened = joined ? tokens.slice(phrase.start, joined.end) : phrase.extendedTokens;
  return widened.length <= MAX_HEADING_LENGTH ? widened : phrase.tokens;
}

function scorePhrase(phrase, sentence, passage, { spontaneity, sentenceCountsByTerm }) {
  const position = sentence.index - passage[0].index;
  const mentionCount = passage.filter(
    ({ terms }) => terms.includes(phrase.terms.at(-1)) && terms.includes(phrase.terms[0]),
  ).length;
  const isAnnounced =
    sentence.opensTopic ||
    (position === 1 && passage[0].opensTopic && passage[0].phrases.length === 0);
  const factors = [
    [4 - 2.5 * spontaneity, isAnnounced],
    [2 - spontaneity, phrase.tokens.some((token) => token.isSiteNoun && !token.isGenericNoun)],
    [1.4, phrase.terms.length > 1],
    [0.5, phrase.isAttached],
    [0.4, phrase.tokens.slice(0, -1).some(({ pos }) => pos === 'NUM')],
    [0.4, phrase.tokens.length === 1 && phrase.tokens[0].isPlaceNoun && sentence.tokens.length > 4],
  ];
  // What is spoken of all through the meeting does not tell one topic from another.
  const distinctiveness =
    mentionCount /
    Math.sqrt(Math.min(...phrase.terms.map((term) => sentenceCountsByTerm.get(term))));
  const earliness =
    (0.93 ** position * 0.8 ** sentence.phrases.indexOf(phrase)) ** (1 - spontaneity);
  const score =
    (1 - getProbability(sentence, 'chat', 'next')) *
    distinctiveness ** spontaneity *
    Math.sqrt(mentionCount) ** (1 - spontaneity) *
    earliness;
  return factors.reduce(
    (product, [factor, applies]) => (applies ? product * factor : product),
    score,
  );
}

function findMainPhrase(passage, context) {
  const candidates = passage
    .slice(0, MAX_CANDIDATE_SENTENCES)
    .flatMap((sentence) => sentence.phrases.map((phrase) => ({ phrase, sentence })));
  const best = findBest(candidates, ({ phrase, sentence }) =>
    scorePhrase(phrase, sentence, passage.slice(0, MAX_CANDIDATE_SENTENCES), context),
  );
  return best && widenPhrase(best.phrase, best.sentence);
}

function readSpokenHeading([opening], context) {
  const cue = findCue(opening, 'topicCommand');
  const standard = findCue(opening, 'standardHeading');
  if (standard && !cue) return opening.tokens.slice(standard.start, standard.end);
  const argument = cue && readArgument(opening, cue.end, context).argument;
  if (!argument) return undefined;
  const tokens = cleanTokens(argument.tokens, context.language.lexicon);
  const isHeading = (candidate) =>
    candidate?.length > 0 &&
    candidate.length <= MAX_HEADING_LENGTH &&
    !candidate.slice(1).some(isVerb);
  return [tokens, splitClauses(tokens)[0]].find(isHeading);
}

/** Names a passage by what was announced, or else by the thing most spoken of. */
export function writeHeading(passage, context) {
  const { wording } = context.language.lexicon.maps;
  const tokens = readSpokenHeading(passage, context) ?? findMainPhrase(passage, context);
  if (!tokens) return { heading: wording.get('general'), headingTerms: [] };
  return {
    heading: capitalizeText(formatLabel(tokens, context.language)),
    headingTerms: getTerms(tokens.filter(({ isPlaceNoun }) => !isPlaceNoun)),
    hasLabel: tokens.some(isLabel),
  };
}
