import { getProbability } from '../classifier/labels.js';
import { cleanTokens, isAnaphor, isListenerPronoun } from '../compose/cleanTokens.js';
import { writeStatement } from '../compose/writeStatement.js';
import { getSpeakerParty } from '../sentences/attendees.js';
import { sortByDescending } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { capitalizeText, countWords, isVerb, joinTokens } from '../text/tokens.js';

const MIN_REPORT_SCORE = 0.4;
const MIN_SENTENCE_COUNT = 5;
const SENTENCES_PER_REPORTED = 12;
const MAX_WORD_COUNT = 40;

function isObjection(sentence) {
  const isExplicit = hasCue(sentence, 'objection', 'notice');
  return (
    !sentence.isQuestion &&
    getProbability(sentence, 'object') > (isExplicit ? 0.25 : 0.6) &&
    (isExplicit || sentence.terms.length > 1)
  );
}

/** How much a sentence tells a reader who was not there. */
function scoreSentence(sentence, lexicon) {
  const tokens = cleanTokens(sentence.tokens, lexicon);
  const hasFigure = tokens.some(
    ({ pos, norm }) => (pos === 'NUM' && !lexicon.words.proForm.has(norm)) || pos === 'DATE',
  );
  if (
    sentence.isQuestion ||
    sentence.isCutOff ||
    sentence.nounTerms.length === 0 ||
    tokens.length < 2
  )
    return 0;
  if (
    countWords(tokens) > MAX_WORD_COUNT ||
    tokens.some((token) => isListenerPronoun(token, lexicon))
  )
    return 0;
  const isAnnouncement =
    !hasFigure && (!tokens.some(isVerb) || hasCue(sentence, 'topicLead', 'topicCommand'));
  return (
    (getProbability(sentence, 'report', 'done', 'moved', 'object', 'decide', 'assign') +
      getProbability(sentence, 'topic') * (isAnnouncement ? 0 : 0.5)) *
    (0.55 +
      0.15 * Math.min(sentence.nounTerms.length, 3) +
      (hasFigure ? 0.3 : 0) +
      (hasCue(sentence, 'defect') ? 0.2 : 0)) *
    (isAnaphor(tokens, 0, lexicon) ? 0.55 : 1) *
    (tokens.some(isVerb) || hasFigure || hasCue(sentence, 'negation') ? 1 : 0.5)
  );
}

/** An objection names who raised it. Words addressed to someone are quoted, since "you" is not known. */
function writeObjection(sentence, tokens, context) {
  const { lexicon } = context.language;
  const { name } = getSpeakerParty(sentence.speaker, context.parties);
  const kind = ['objection', 'notice'].find((cueName) => hasCue(sentence, cueName)) ?? 'concern';
  const isAddressed = tokens.some((token) => isListenerPronoun(token, lexicon));
  const text = isAddressed
    ? `"${capitalizeText(joinTokens(tokens))}"`
    : writeStatement(tokens, sentence.speaker, context);
  return !isAddressed && text.includes(name)
    ? text
    : `${name} ${lexicon.maps.wording.get(kind)}: ${text}`;
}

/** Writes a topic's facts and every objection in the third person, in the order spoken. */
export function writeReport(sentences, context) {
  const { lexicon } = context.language;
  const scores = new Map(sentences.map((sentence) => [sentence, scoreSentence(sentence, lexicon)]));
  const facts = sortByDescending(
    sentences.filter((sentence) => scores.get(sentence) >= MIN_REPORT_SCORE),
    (sentence) => scores.get(sentence),
  ).slice(0, MIN_SENTENCE_COUNT + Math.floor(sentences.length / SENTENCES_PER_REPORTED));
  return sentences
    .filter((sentence) => facts.includes(sentence) || isObjection(sentence))
    .map((sentence) => {
      const tokens = cleanTokens(sentence.tokens, lexicon);
      return `${isObjection(sentence) ? writeObjection(sentence, tokens, context) : writeStatement(tokens, sentence.speaker, context)}.`;
    })
    .join(' ');
}
