import { getProbability, hasLikelyLabel, TASK_LABELS } from '../classifier/labels.js';
import { findBest } from '../text/collections.js';
import { countSharedTerms } from '../text/terms.js';
import { assessPassage } from './assessPassage.js';
import { describeItems, scoreMention } from './describeItems.js';

const MIN_MENTION_SCORE = 0.65;
const MIN_PASSAGE_SCORE = 0.4;
const MAX_PASSAGE_SENTENCES = 10;
const MAX_PASSAGE_TURNS = 4;
const MIN_TOPIC_PROBABILITY = 0.8;
const MIN_RELATIVE_SCORE = 0.6;
const MENTION_DECAY = 0.9;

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
      .some((other) => (other.dueDate && !other.isQuestion) || hasLikelyLabel(other, 'done'));
    const isNewSubject =
      sentence.nounTerms.length > 0 &&
      countSharedTerms(sentence.nounTerms, item.terms) === 0 &&
      hasLikelyLabel(sentence, 'question', 'topic', ...TASK_LABELS);
    return (
      mentioned.length > 0 ||
      (isAnswered && (isNewSubject || sentence.opensTopic)) ||
      (index > 1 &&
        (sentence.opensSubtopic || getProbability(sentence, 'topic') > MIN_TOPIC_PROBABILITY))
    );
  });
  return end < 0 ? window : window.slice(0, end);
}

/** Finds what was said about each open item of earlier meetings. An item that nobody mentions yields nothing. */
export function findUpdates(context) {
  const { sentences } = context;
  const items = describeItems(context);
  const mentionedItems = sentences.map((sentence) => {
    const scores = items.map((item) => scoreMention(sentence, item));
    const minScore = Math.max(MIN_MENTION_SCORE, MIN_RELATIVE_SCORE * Math.max(...scores));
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
      ({ score }, index) => score * MENTION_DECAY ** index,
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
