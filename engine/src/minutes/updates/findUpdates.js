import { getProbability, TASK_LABELS } from '../classifier/labels.js';
import { getSpeakerParty, isSameParty } from '../sentences/attendees.js';
import { findBest, getMaximum, sumBy } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms } from '../text/terms.js';
import { describeItems, scoreMention } from './describeItems.js';

const MIN_MENTION_SCORE = 0.65;
const MIN_PASSAGE_SCORE = 0.4;
const MAX_PASSAGE_SENTENCES = 10;
const MAX_PASSAGE_TURNS = 4;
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
      (sentence.opensTopic && index > 1)
    );
  });
  return end < 0 ? window : window.slice(0, end);
}

function measureDone(sentence) {
  if (sentence.isQuestion) return 0;
  const isPlain =
    hasCue(sentence, 'finished') &&
    !hasCue(sentence, 'negation', 'unfinished') &&
    getProbability(sentence, 'accept', 'moved', ...TASK_LABELS) < 0.5;
  return getProbability(sentence, 'done') + (isPlain ? 0.35 : 0);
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

function assessPassage(passage, item, { parties }) {
  const sumDecayed = (measure) =>
    sumBy(passage, (sentence, index) => measure(sentence) * DISTANCE_DECAY ** index);
  const [done, moved] = [sumDecayed(measureDone), sumDecayed(measureMoved)];
  const isOwnerHeard = passage.some(({ speaker }) =>
    isSameParty(getSpeakerParty(speaker, parties), item.party),
  );
  const mention = Math.min(
    getMaximum(passage.slice(0, 1), (sentence) => scoreMention(sentence, item)),
    2,
  );
  const isDone = done > moved;
  const last = passage.findLast(
    (sentence) => (isDone ? measureDone(sentence) : measureMoved(sentence)) > 0.25,
  );
  return {
    change: isDone ? 'done' : 'moved',
    dueDate: isDone ? undefined : passage.findLast(isPromise)?.dueDate,
    sentences: passage.slice(0, passage.indexOf(last) + 1),
    score:
      mention *
      Math.min(Math.max(done, moved), 1.2) *
      (isOwnerHeard ? 1.2 : 1) *
      Number(Boolean(last)),
  };
}

/** Finds what was said about each open item of earlier meetings. An item that nobody mentions yields nothing. */
export function findUpdates(sentences, context) {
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
        assessPassage(readPassage(anchor, item, { sentences, mentionedItems }), item, context),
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
          sources: [],
          confidence: 1,
        }
      : [];
  });
}
