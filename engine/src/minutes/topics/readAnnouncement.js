import { getProbability } from '../classifier/labels.js';
import { cleanTokens } from '../compose/cleanTokens.js';
import { readArgument } from '../lines/readCommands.js';
import { isLabel } from '../sentences/findNounPhrases.js';
import { findCue, hasCue } from '../text/patterns.js';
import { countSharedTerms } from '../text/terms.js';
import { isVerb, splitClauses } from '../text/tokens.js';
import { MAX_HEADING_LENGTH, widenPhrase } from './findMainPhrase.js';
import { listSubjects } from './subjects.js';
import { hasVocabularyCue } from './vocabulary.js';

const MIN_TOPIC_PROBABILITY = 0.15;

/** The heading that a command or a standard word gives: "Next item: roof", "Deliveries". */
export function readSpokenHeading([opening], context) {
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

function isAnnouncement(sentence, context) {
  if (hasVocabularyCue(sentence.tokens, 'meetingTitle', context)) return false;
  return (
    sentence.opensTopic ||
    hasVocabularyCue(sentence.tokens, 'raising', context) ||
    (sentence.phrases.length === 1 && getProbability(sentence, 'topic') > MIN_TOPIC_PROBABILITY)
  );
}

/**
 * The phrase with which a passage is announced, if it names a part of the works, a place, or
 * something that the passage goes on to discuss. `isPlain` if the sentence does nothing else.
 */
export function readAnnouncement([opening, ...following], context) {
  if (!isAnnouncement(opening, context)) return undefined;
  const laterTerms = following.flatMap(({ nounTerms }) => nounTerms);
  const isFragment = !opening.tokens.some(isVerb);
  const namesWorks = ({ tokens }) =>
    listSubjects(tokens, context).length > 0 ||
    tokens.some(({ isSiteNoun, isPlaceNoun }) => isSiteNoun || isPlaceNoun);
  const isKnown = ({ terms }) => terms.length > 1 || context.sentenceCountsByTerm.get(terms[0]) > 1;
  const phrases = opening.phrases.filter(({ tokens }) => {
    const nounIndex = tokens.findIndex((token) => token.isSubjectNoun && !token.isGenericNoun);
    return nounIndex >= 0 && !tokens.slice(0, nounIndex).some(isLabel);
  });
  const phrase = phrases.find(
    (candidate) =>
      (isFragment && isKnown(candidate)) ||
      namesWorks(candidate) ||
      countSharedTerms(candidate.terms, laterTerms) > 0,
  );
  return (
    phrase && {
      tokens: widenPhrase(phrase, opening),
      isPlain:
        isFragment ||
        hasCue(opening, 'topicLead') ||
        hasVocabularyCue(opening.tokens, 'raising', context),
    }
  );
}
