import { getProbability, TASK_LABELS } from '../classifier/labels.js';
import { getSpeakerParty, isSameParty } from '../sentences/attendees.js';
import { sumBy } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms, getCoverage, includesTerm } from '../text/terms.js';
import { scoreMention } from './describeItems.js';

const MAX_RARE_COUNT = 3;
const REVIEW_DISTANCE = 9;
const MIN_ANCHOR_SCORE = 0.85;
const DISTANCE_DECAY = 0.85;

function measureDone(sentence, item) {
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

function measureMoved(sentence) {
  const promise = isPromise(sentence)
    ? 0.3 + getProbability(sentence, 'accept', 'correct', 'decide', ...TASK_LABELS)
    : 0;
  return (
    getProbability(sentence, 'moved') +
    promise +
    (hasCue(sentence, 'unfinished') && !sentence.isQuestion ? 0.2 : 0)
  );
}

/** Earlier items are mostly gone through in a row. Elsewhere one shared word may well be chance. */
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
  const sumDecayed = (measure) =>
    sumBy(passage, (sentence, index) => measure(sentence) * DISTANCE_DECAY ** index);
  const [done, moved] = [
    sumDecayed((sentence) => measureDone(sentence, item)),
    sumDecayed(measureMoved),
  ];
  const isOwnerHeard = passage.some(({ speaker }) =>
    isSameParty(getSpeakerParty(speaker, parties), item.party),
  );
  const [anchor] = passage;
  const foreignShare = 1 - getCoverage(anchor.nounTerms, item.terms);
  const isRareMention = anchor.nounTerms.some(
    (term) => includesTerm(item.terms, term) && sentenceCountsByTerm.get(term) <= MAX_RARE_COUNT,
  );
  const isAskedAbout = getProbability(anchor, 'topic', 'question', 'done', 'moved');
  const mention =
    Math.min(scoreMention(anchor, item), 2) -
    0.5 * foreignShare +
    0.4 * isAskedAbout +
    0.45 * (isOwnerHeard && isRareMention) +
    (isInReview(anchor, item, mentionedItems, sentences) ? 0.2 : -0.3);
  const isDone = done > moved;
  const last = passage.findLast(
    (sentence) => (isDone ? measureDone(sentence, item) : measureMoved(sentence)) > 0.25,
  );
  return {
    change: isDone ? 'done' : 'moved',
    dueDate: isDone ? undefined : passage.findLast(isPromise)?.dueDate,
    sentences: passage.slice(0, passage.indexOf(last) + 1),
    score:
      mention *
      Math.min(Math.max(done, moved), 1.2) *
      (isOwnerHeard ? 1.2 : 1) *
      Number(Boolean(last) && mention >= MIN_ANCHOR_SCORE),
  };
}
