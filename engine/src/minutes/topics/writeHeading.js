import { getProbability } from '../classifier/labels.js';
import { cleanTokens } from '../compose/cleanTokens.js';
import { formatLabel } from '../compose/findSubject.js';
import { readArgument } from '../lines/readCommands.js';
import { isLabel } from '../sentences/findNounPhrases.js';
import { findBest } from '../text/collections.js';
import { findCue } from '../text/patterns.js';
import { countSharedTerms, getTerms } from '../text/terms.js';
import { capitalizeText, isVerb, splitClauses } from '../text/tokens.js';

const MAX_HEADING_LENGTH = 6;
const MAX_CANDIDATE_SENTENCES = 30;

/** A phrase with what is attached to it or joined by "and", as far as a heading has room. */
function widenPhrase(phrase, { tokens, phrases }) {
  const joined = phrases.find(
    ({ start }) => start === phrase.end + 1 && tokens[phrase.end].pos === 'CCONJ',
  );
  const widened = joined ? tokens.slice(phrase.start, joined.end) : phrase.extendedTokens;
  return widened.length <= MAX_HEADING_LENGTH ? widened : phrase.tokens;
}

function findMainPhrase(passage) {
  const candidates = passage.slice(0, MAX_CANDIDATE_SENTENCES).flatMap((sentence, index) =>
    sentence.phrases.map((phrase, phraseIndex) => {
      const mentionCount = passage.filter(
        ({ terms }) => countSharedTerms(phrase.terms, terms) > 0,
      ).length;
      const isAnnounced = sentence.opensTopic || (index === 1 && passage[0].phrases.length === 0);
      const score =
        (isAnnounced ? 4 : 1) *
        (phrase.tokens.some((token) => token.isSiteNoun && !token.isGenericNoun) ? 2 : 1) *
        (1 - getProbability(sentence, 'chat', 'next')) *
        Math.sqrt(mentionCount) *
        (phrase.terms.length > 1 ? 1.3 : 1) *
        (phrase.isAttached ? 0.5 : 1) *
        (phrase.tokens.some(
          ({ pos }, position) => pos === 'NUM' && position < phrase.tokens.length - 1,
        )
          ? 0.4
          : 1) *
        0.93 ** index *
        0.8 ** phraseIndex;
      return { tokens: widenPhrase(phrase, sentence), score };
    }),
  );
  return findBest(candidates, ({ score }) => score)?.tokens;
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
  const tokens = readSpokenHeading(passage, context) ?? findMainPhrase(passage);
  if (!tokens) return { heading: wording.get('general'), headingTerms: [] };
  return {
    heading: capitalizeText(formatLabel(tokens, context.language)),
    headingTerms: getTerms(tokens.filter(({ isPlaceNoun }) => !isPlaceNoun)),
    hasLabel: tokens.some(isLabel),
  };
}
