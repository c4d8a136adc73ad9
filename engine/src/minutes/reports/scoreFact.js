import { getProbability, hasLikelyLabel } from '../classifier/labels.js';
import { isPersonalPronoun } from '../compose/cleanTokens.js';
import { SPONTANEITY_THRESHOLD } from '../describeMeeting.js';
import { applyFactors, weighFeatures } from '../text/collections.js';
import { hasCue, hasMatch } from '../text/patterns.js';
import { getNounTerms } from '../text/terms.js';
import { countWords, isVerb } from '../text/tokens.js';
import { isFigure } from './readFactTokens.js';
import { getSubjects } from '../topics/subjects.js';
import { hasVocabularyCue } from '../topics/vocabulary.js';

const MAX_WORD_COUNT = 40;
export const MAX_LABEL_WORD_COUNT = 7;
const MIN_TOKEN_COUNT = 2;
const MIN_CLAUSE_WORD_COUNT = 5;
const MAX_NOUN_COUNT = 3;
const MIN_PROPOSAL_PROBABILITY = 0.6;
const TOPIC_LABEL_WEIGHT = 0.7;
const SUBJECT_START_TAGS = ['DET', 'NOUN', 'PROPN', 'NUM', 'ADJ', 'PRON'];

const INFORMATION_WEIGHTS = { bias: 0.55, nounCount: 0.15, hasFigure: 0.3, isFinding: 0.4 };
const PENALTY_FACTORS = {
  personalPronoun: 0.7,
  deicticWord: 0.6,
  fragment: 0.3,
  falseStart: 0.3,
  offSitePlan: 0.5,
  offSiteRemark: 0.6,
  conversational: 0.4,
  missingSubject: 0.5,
};

/** Whether a sentence reports a defect, which the classifier may have taken for a decision. */
export function reportsDefect(sentence) {
  return (
    hasCue(sentence, 'defect') &&
    !hasCue(sentence, 'negation', 'settled') &&
    hasLikelyLabel(sentence, 'report', 'topic', 'decide')
  );
}

const isFalseStart = ({ pos, norm }) => pos === 'INTJ' || /^[b-df-hj-np-tv-xz]h?$/.test(norm);

function isReportable(sentence, tokens, context) {
  const previous = context.sentences[sentence.index - 1];
  const elaboratesProposal =
    previous?.turnIndex === sentence.turnIndex &&
    getProbability(previous, 'propose', 'hypothetical') > MIN_PROPOSAL_PROBABILITY &&
    !sentence.isPast;
  return !(
    tokens.length < MIN_TOKEN_COUNT ||
    countWords(tokens) > MAX_WORD_COUNT ||
    sentence.isQuestion ||
    elaboratesProposal ||
    (sentence.isCutOff && tokens.at(-1).norm === sentence.tokens.at(-1).norm) ||
    hasCue(sentence, 'topicCommand', 'minuting', 'absence', 'anecdote') ||
    hasMatch(sentence.tokens, context.language.lexicon.patterns.tentative)
  );
}

function isAnnouncement(sentence, { tokens, hasFigure, isFinding, isOffSite }, context) {
  if (hasVocabularyCue(sentence.tokens, 'raising', context)) return true;
  if (hasVocabularyCue(sentence.tokens, 'meetingTitle', context)) return true;
  if (isFinding || hasCue(sentence, 'negation')) return false;
  if (countWords(tokens) <= MAX_LABEL_WORD_COUNT) return true;
  const isSiteStatement = !isOffSite && sentence.phrases.length > 1 && tokens.some(isVerb);
  return !hasFigure && !isSiteStatement;
}

function isConversational(sentence, tokens, lexicon) {
  return (
    hasCue(sentence, 'discourseFiller') ||
    !tokens.some(isVerb) ||
    tokens.some(({ norm }) => lexicon.words.speakerPronoun.has(norm))
  );
}

function listPenalties(sentence, { tokens, hasFigure, isFinding, isOffSite }, context) {
  const { lexicon } = context.language;
  const isSpontaneous = context.spontaneity > SPONTANEITY_THRESHOLD;
  const hasPronoun = tokens.some((token) => isPersonalPronoun(token, lexicon));
  const isDeictic = tokens.some(({ norm }) => context.language.lexicon.words.deicticWord.has(norm));
  const isFragment = tokens[0].pos === 'ADP' && countWords(tokens) < MIN_CLAUSE_WORD_COUNT;
  return [
    [PENALTY_FACTORS.personalPronoun, hasPronoun && !hasFigure],
    [PENALTY_FACTORS.deicticWord, isDeictic],
    [PENALTY_FACTORS.fragment, isFragment && !isFinding],
    [PENALTY_FACTORS.falseStart, isSpontaneous && tokens.some(isFalseStart)],
    [PENALTY_FACTORS.offSitePlan, isOffSite && tokens.some(({ kind }) => kind === 'futureDate')],
    [PENALTY_FACTORS.offSiteRemark, isOffSite && !hasFigure && !isFinding],
    [PENALTY_FACTORS.conversational, isSpontaneous && isConversational(sentence, tokens, lexicon)],
    [PENALTY_FACTORS.missingSubject, isSpontaneous && !SUBJECT_START_TAGS.includes(tokens[0].pos)],
  ];
}

/** The information in `tokens`, times the probability that `sentence` states a fact. */
export function scoreFact(sentence, tokens, context) {
  if (!isReportable(sentence, tokens, context)) return 0;
  const hasFigure = tokens.some((token) => isFigure(token, context.language.lexicon));
  const isFinding = hasCue(sentence, 'defect', 'incident');
  const isOffSite =
    context.isAboutSite && sentence.siteNounCount + getSubjects(sentence, context).length === 0;
  const fact = { tokens, hasFigure, isFinding, isOffSite };
  const nounCount = Math.min(getNounTerms(tokens).length, MAX_NOUN_COUNT);
  const information = weighFeatures(
    { bias: 1, nounCount, hasFigure, isFinding },
    INFORMATION_WEIGHTS,
  );
  // A choice or promise that did not become a line was uncertain or withdrawn, so it is no fact.
  const probability =
    getProbability(sentence, 'report', 'done', 'moved', 'object') +
    (reportsDefect(sentence) ? getProbability(sentence, 'decide') : 0) +
    (isAnnouncement(sentence, fact, context)
      ? 0
      : TOPIC_LABEL_WEIGHT * getProbability(sentence, 'topic'));
  return applyFactors(information * probability, listPenalties(sentence, fact, context));
}
