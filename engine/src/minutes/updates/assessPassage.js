import { getProbability, TASK_LABELS } from '../classifier/labels.js';
import { restatesDate } from '../dates/restatesDate.js';
import { getSpeakerParty, isSameParty } from '../sentences/attendees.js';
import { sumBy } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms, getCoverage, includesTerm } from '../text/terms.js';
import { scoreMention } from './describeItems.js';

const MAX_RARE_COUNT = 3;
const REVIEW_DISTANCE = 9;
const MIN_ANCHOR_SCORE = 0.85;
const DISTANCE_DECAY = 0.85;

function scoreCompletion(sentence, item) {
  if (sentence.isQuestion) return 0;
  const isPlain =
    hasCue(sentence, 'finished') &&
    !hasCue(sentence, 'negation', 'unfinished') &&
    getProbability(sentence, 'accept', 'moved', ...TASK_LABELS) < 0.5;
  const isPastEvent =
    sentence.isPast ||
    sentence.tokens.some(
      ({ kind, pos, terms }) =>
        kind === 'pastDate' || (pos === 'VERB' && countSharedTerms(terms, item.terms) > 0),
    );
  const isAffirmative = !sentence.dueDate && !hasCue(sentence, 'negation', 'unfinished', 'defect');
  return (
    getProbability(sentence, 'done') +
    (isPlain ? 0.35 : 0) +
    Number(isAffirmative) * getProbability(sentence, 'report') * (isPastEvent ? 0.5 : 0.3)
  );
}

const isPromise = (sentence) => sentence.dueDate && getProbability(sentence, 'done', 'next') < 0.5;

function scorePostponement(sentence) {
  const promiseScore = isPromise(sentence)
    ? 0.3 + getProbability(sentence, 'accept', 'correct', 'decide', ...TASK_LABELS)
    : 0;
  return (
    getProbability(sentence, 'moved') +
    promiseScore +
    (hasCue(sentence, 'unfinished') && !sentence.isQuestion ? 0.2 : 0)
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

/** Reads a passage as "done" or "moved", with a `score` for how surely it is about the item at all. */
export function assessPassage(
  passage,
  item,
  { parties, sentences, mentionedItems, sentenceCountsByTerm },
) {
  const sumDecayedScores = (scoreSentence) =>
    sumBy(passage, (sentence, index) => scoreSentence(sentence) * DISTANCE_DECAY ** index);
  const [doneScore, movedScore] = [
    sumDecayedScores((sentence) => scoreCompletion(sentence, item)),
    sumDecayedScores(scorePostponement),
  ];
  const isOwnerSpeaking = passage.some(({ speaker }) =>
    isSameParty(getSpeakerParty(speaker, parties), item.party),
  );
  const [anchor] = passage;
  const foreignShare = 1 - getCoverage(anchor.nounTerms, item.terms);
  const isRareMention = anchor.nounTerms.some(
    (term) => includesTerm(item.terms, term) && sentenceCountsByTerm.get(term) <= MAX_RARE_COUNT,
  );
  const statusProbability = getProbability(anchor, 'topic', 'question', 'done', 'moved');
  const mentionScore =
    Math.min(scoreMention(anchor, item), 2) -
    0.5 * foreignShare +
    0.4 * statusProbability +
    0.45 * (isOwnerSpeaking && isRareMention) +
    (isInReview(anchor, item, mentionedItems, sentences) ? 0.2 : -0.3);
  const isDone = doneScore > movedScore;
  const last = passage.findLast(
    (sentence) => (isDone ? scoreCompletion(sentence, item) : scorePostponement(sentence)) > 0.25,
  );
  return {
    change: isDone ? 'done' : 'moved',
    dueDate: isDone ? undefined : findNewDueDate(passage),
    sentences: passage.slice(0, passage.indexOf(last) + 1),
    score:
      mentionScore *
      Math.min(Math.max(doneScore, movedScore), 1.2) *
      (isOwnerSpeaking ? 1.2 : 1) *
      Number(Boolean(last) && mentionScore >= MIN_ANCHOR_SCORE),
  };
}
