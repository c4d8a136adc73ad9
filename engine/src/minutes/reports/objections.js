import { getProbability } from '../classifier/labels.js';
import { cleanTokens, isListenerPronoun } from '../compose/cleanTokens.js';
import { writeStatement } from '../compose/writeStatement.js';
import { isConditionalAssent } from '../decisions/linkExchanges.js';
import { SPONTANEITY_THRESHOLD } from '../describeMeeting.js';
import { getSpeakerParty } from '../sentences/attendees.js';
import { hasCue, hasMatch } from '../text/patterns.js';
import { capitalizeText, countWords, joinTokens } from '../text/tokens.js';
import { hasDependentOpener } from './contextDependence.js';
import { replaceSpokenWords } from './toReportStyle.js';

const MIN_CUED_OBJECTION_PROBABILITY = 0.15;
const MIN_OBJECTION_PROBABILITY = 0.65;
const MAX_OBJECTION_WORDS = 45;
const REPLY_LENGTH = 2;

export function isObjection(sentence, { spontaneity }) {
  const probability = getProbability(sentence, 'object');
  if (sentence.isQuestion) return false;
  if (hasCue(sentence, 'formalObjection')) return true;
  if (
    isConditionalAssent(sentence) &&
    sentence.nounTerms.length > 0 &&
    spontaneity < SPONTANEITY_THRESHOLD
  )
    return true;
  if (hasCue(sentence, 'objection', 'notice'))
    return probability > MIN_CUED_OBJECTION_PROBABILITY + spontaneity / 2;
  return (
    probability > MIN_OBJECTION_PROBABILITY + spontaneity / 2 &&
    sentence.terms.length > 1 &&
    countWords(sentence.tokens) <= MAX_OBJECTION_WORDS
  );
}

/** The reason for an objection is reported with it, even if it is an "if". */
export function explainsObjection(sentence, { sentences, language }) {
  const previous = sentences[sentence.index - 1];
  if (previous?.turnIndex !== sentence.turnIndex || !hasCue(previous, 'formalObjection'))
    return false;
  return (
    sentence.nounTerms.length > 0 &&
    !sentence.isQuestion &&
    !sentence.tokens.some((token) => isListenerPronoun(token, language.lexicon))
  );
}

/** An objection names who raised it. Words that a report cannot use, such as "you", are quoted. */
export function writeObjection(sentence, context) {
  const { lexicon } = context.language;
  const tokens = cleanTokens(sentence.tokens, lexicon);
  const { name } = getSpeakerParty(sentence.speaker, context.parties);
  const kind =
    ['objection', 'notice', 'condition'].find((cueName) => hasCue(sentence, cueName)) ?? 'concern';
  const isQuoted =
    tokens.some((token) => isListenerPronoun(token, lexicon)) ||
    hasMatch(tokens, context.language.lexicon.patterns.informal) ||
    (tokens.length > 0 && hasDependentOpener(tokens, context));
  const text = isQuoted
    ? `"${capitalizeText(joinTokens(tokens))}"`
    : writeStatement(replaceSpokenWords(tokens, context), sentence.speaker, context);
  return !isQuoted && (text.includes(name) || context.isMonologue)
    ? text
    : `${name} ${lexicon.maps.wording.get(kind)}: ${text}`;
}

/** Whether an objection follows right after a sentence, which makes it one side's claim. */
export function isContested(sentence, context) {
  return context.sentences
    .slice(sentence.index + 1, sentence.index + 1 + REPLY_LENGTH)
    .some((reply) => hasCue(reply, 'objection', 'formalObjection') && isObjection(reply, context));
}
