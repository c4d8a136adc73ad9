import { getProbability, LIKELY_PROBABILITY, TASK_LABELS } from '../classifier/labels.js';
import { restatesDate } from '../dates/restatesDate.js';
import { getSpeakerParty, isSameParty } from '../sentences/attendees.js';
import { sumBy, weighFeatures } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms, getCoverage, includesTerm } from '../text/terms.js';
import { scoreMention } from './describeItems.js';

const MAX_RARE_COUNT = 3;
const REVIEW_DISTANCE = 9;
const MIN_ANCHOR_SCORE = 0.85;
const DISTANCE_DECAY = 0.85;
const MAX_MENTION_SCORE = 2;
const MIN_SENTENCE_SCORE = 0.25;
const MAX_STATUS_SCORE = 1.2;
const OWNER_FACTOR = 1.2;

const STATUS_WEIGHTS = {
  finishedCue: 0.35,
  pastReport: 0.5,
  presentReport: 0.3,
  promise: 0.3,
  unfinishedCue: 0.2,
};
const ANCHOR_WEIGHTS = {
  mentionScore: 1,
  foreignShare: -0.5,
  statusProbability: 0.4,
  isRareMentionWithOwner: 0.45,
  isInReview: 0.2,
  isOutsideReview: -0.3,
};

function scoreCompletion(sentence, item) {
  if (sentence.isQuestion) return 0;
  const statesCompletion =
    hasCue(sentence, 'finished') &&
    !hasCue(sentence, 'negation', 'unfinished') &&
    getProbability(sentence, 'accept', 'moved', ...TASK_LABELS) < LIKELY_PROBABILITY;
  const isPastEvent =
    sentence.isPast ||
    sentence.tokens.some(
      ({ kind, pos, terms }) =>
        kind === 'pastDate' || (pos === 'VERB' && countSharedTerms(terms, item.terms) > 0),
    );
  const isAffirmative = !sentence.dueDate && !hasCue(sentence, 'negation', 'unfinished', 'defect');
  const reportWeight = isPastEvent ? STATUS_WEIGHTS.pastReport : STATUS_WEIGHTS.presentReport;
  return (
    getProbability(sentence, 'done') +
    (statesCompletion ? STATUS_WEIGHTS.finishedCue : 0) +
    (isAffirmative ? getProbability(sentence, 'report') * reportWeight : 0)
  );
}

const isPromise = (sentence) =>
  sentence.dueDate && getProbability(sentence, 'done', 'next') < LIKELY_PROBABILITY;

function scorePostponement(sentence) {
  const promiseScore = isPromise(sentence)
    ? STATUS_WEIGHTS.promise +
      getProbability(sentence, 'accept', 'correct', 'decide', ...TASK_LABELS)
    : 0;
  return (
    getProbability(sentence, 'moved') +
    promiseScore +
    (hasCue(sentence, 'unfinished') && !sentence.isQuestion ? STATUS_WEIGHTS.unfinishedCue : 0)
  );
}

function findNewDueDate(passage) {
  const dates = passage.filter(isPromise).map(({ dueDate }) => dueDate);
  return dates.findLast(
    (date, index) => !dates.slice(0, index).some((earlier) => restatesDate(date, earlier)),
  );
}

/** Earlier items are usually reviewed consecutively. Elsewhere one shared term is weak evidence. */
function isInReview(anchor, item, mentionedItems, sentences) {
  const start = Math.max(0, anchor.index - REVIEW_DISTANCE);
  const isNearOtherItem = mentionedItems
    .slice(start, anchor.index + REVIEW_DISTANCE)
    .some((items) => items.some((other) => other !== item));
  return (
    isNearOtherItem ||
    sentences.slice(start, anchor.index + 1).some((sentence) => hasCue(sentence, 'review'))
  );
}

/** How strongly `anchor`, the first sentence of a passage, refers to `item`. */
function scoreAnchor(anchor, item, isOwnerSpeaking, context) {
  const { sentences, mentionedItems, sentenceCountsByTerm } = context;
  const foreignShare = 1 - getCoverage(anchor.nounTerms, item.terms);
  const isRareMention = anchor.nounTerms.some(
    (term) => includesTerm(item.terms, term) && sentenceCountsByTerm.get(term) <= MAX_RARE_COUNT,
  );
  const statusProbability = getProbability(anchor, 'topic', 'question', 'done', 'moved');
  const isReviewed = isInReview(anchor, item, mentionedItems, sentences);
  const features = {
    mentionScore: Math.min(scoreMention(anchor, item), MAX_MENTION_SCORE),
    foreignShare,
    statusProbability,
    isRareMentionWithOwner: isOwnerSpeaking && isRareMention,
    isInReview: isReviewed,
    isOutsideReview: !isReviewed,
  };
  return weighFeatures(features, ANCHOR_WEIGHTS);
}

/** Reads a passage as "done" or "moved", with a `score` for how surely it is about the item at all. */
export function assessPassage(passage, item, context) {
  const sumDecayedScores = (scoreSentence) =>
    sumBy(passage, (sentence, index) => scoreSentence(sentence) * DISTANCE_DECAY ** index);
  const [doneScore, movedScore] = [
    sumDecayedScores((sentence) => scoreCompletion(sentence, item)),
    sumDecayedScores(scorePostponement),
  ];
  const isOwnerSpeaking = passage.some(({ speaker }) =>
    isSameParty(getSpeakerParty(speaker, context.parties), item.party),
  );

  const anchorScore = scoreAnchor(passage[0], item, isOwnerSpeaking, context);
  const isDone = doneScore > movedScore;
  const last = passage.findLast(
    (sentence) =>
      (isDone ? scoreCompletion(sentence, item) : scorePostponement(sentence)) > MIN_SENTENCE_SCORE,
  );
  const statusScore = Math.min(Math.max(doneScore, movedScore), MAX_STATUS_SCORE);
  const speakerFactor = isOwnerSpeaking ? OWNER_FACTOR : 1;
  return {
    change: isDone ? 'done' : 'moved',
    dueDate: isDone ? undefined : findNewDueDate(passage),
    sentences: passage.slice(0, passage.indexOf(last) + 1),
    score: last && anchorScore >= MIN_ANCHOR_SCORE ? anchorScore * statusScore * speakerFactor : 0,
  };
}
