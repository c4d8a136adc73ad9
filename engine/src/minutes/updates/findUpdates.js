import { getProbability, TASK_LABELS } from '../classifier/labels.js';
import { getSpeakerParty, isSameParty } from '../sentences/attendees.js';
import { findBest, sumBy } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms, getCoverage } from '../text/terms.js';
import { describeItems, scoreMention } from './describeItems.js';

const MIN_MENTION_SCORE = 0.65;
const MIN_PASSAGE_SCORE = 0.4;
const MAX_PASSAGE_SENTENCES = 10;
const MAX_PASSAGE_TURNS = 4;
const REVIEW_DISTANCE = 9;
const MIN_ANCHOR_SCORE = 0.85;
const DISTANCE_DECAY = 0.85;

/** The sentences from a mention of `item` up to where the talk turns to something else. */
function readPassage(anchor, item, { sentences, mentionedItems }) {
  const window = sentences
    .slice(anchor.index, anchor.index + MAX_PASSAGE_SENTENCES)
    .filter(({ turnIndex }) => turnIndex - anchor.turnIndex <= MAX_PASSAGE_TURNS);
  const end = window.findIndex((sentence, index) => {
    const mentioned = mentionedItems[sentence.index];
    if (index === 0 || mentioned.includes(item)) return false;
    const isAnswered = window
      .slice(0, index)
      .some((other) => (other.dueDate && !other.isQuestion) || getProbability(other, 'done') > 0.5);
    const isNewMatter =
      sentence.nounTerms.length > 0 &&
      countSharedTerms(sentence.nounTerms, item.terms) === 0 &&
      getProbability(sentence, 'question', 'topic', ...TASK_LABELS) > 0.5;
    return (
      mentioned.length > 0 ||
      (isAnswered && (isNewMatter || sentence.opensTopic)) ||
      (index > 1 && (sentence.opensMatter || getProbability(sentence, 'topic') > 0.8))
    );
  });
  return end < 0 ? window : window.slice(0, end);
}

function measureDone(sentence, item) {
  if (sentence.isQuestion) return 0;
  const isPlain =
    hasCue(sentence, 'finished') &&
    !hasCue(sentence, 'negation', 'unfinished') &&
    getProbability(sentence, 'accept', 'moved', ...TASK_LABELS) < 0.5;
  const tellsOfPast =
    sentence.isPast ||
    sentence.tokens.some(
      ({ kind, pos, terms }) =>
        kind === 'pastDate' || (pos === 'VERB' && countSharedTerms(terms, item.terms) > 0),
    );
  const isGoodNews = !sentence.dueDate && !hasCue(sentence, 'negation', 'unfinished', 'defect');
  return (
    getProbability(sentence, 'done') +
    (isPlain ? 0.35 : 0) +
    Number(isGoodNews) * getProbability(sentence, 'report') * (tellsOfPast ? 0.5 : 0.3)
  );
}

const isPromise = (sentence) => sentence.dueDate && getProbability(sentence, 'done', 'next') < 0.5;

function measureMoved(sentence) {
  const promise = isPromise(sentence)
    ? 0.3 + getProbability(sentence, 'accept', 'correct', ...TASK_LABELS)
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

function assessPassage(passage, item, { parties, sentences, mentionedItems }) {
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
  const isAskedAbout = getProbability(anchor, 'topic', 'question', 'done', 'moved');
  const mention =
    Math.min(scoreMention(anchor, item), 2) -
    0.5 * foreignShare +
    0.4 * isAskedAbout +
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

/** Finds what was said about each open item of earlier meetings. An item that nobody mentions yields nothing. */
export function findUpdates(context) {
  const { sentences } = context;
  const items = describeItems(context);
  const mentionedItems = sentences.map((sentence) => {
    const scores = items.map((item) => scoreMention(sentence, item));
    const minScore = Math.max(MIN_MENTION_SCORE, 0.6 * Math.max(...scores));
    return items.filter((_, index) => scores[index] >= minScore);
  });
  return items.flatMap((item) => {
    const assessments = sentences
      .filter(({ index }) => mentionedItems[index].includes(item))
      .map((anchor) =>
        assessPassage(readPassage(anchor, item, { sentences, mentionedItems }), item, {
          ...context,
          mentionedItems,
        }),
      );
    const best = findBest(
      assessments,
      ({ score }, index) => score * 0.9 ** index,
      MIN_PASSAGE_SCORE,
    );
    return best
      ? {
          ...best,
          kind: 'update',
          item,
          owner: item.party,
          terms: item.terms,
          subjectTerms: [],
          verbTerms: [],
          sources: [],
          confidence: 1,
        }
      : [];
  });
}
