import { getProbability } from '../classifier/labels.js';
import { addProbabilities } from '../lines/rankChoices.js';
import { describeLabels, getBucket, getLogProbability } from '../lines/sentenceFeatures.js';
import { getSpeakerParty, isSameParty } from '../sentences/attendees.js';
import { findBest, getMaximum } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { getCoverage } from '../text/terms.js';
import { describeItems, scoreMention } from './describeItems.js';
import { listSounds } from './soundSimilarity.js';

// Low, since the `itemChanges` model can still find that nothing was said of the item.
const MIN_MENTION_PROBABILITY = 0.15;
const MIN_CLEAR_SCORE = 0.65;
const MAX_SCORE = 2;
const ANSWER_LENGTH = 3;
const REVIEW_DISTANCE = 8;

const namesOwner = (sentence, item) =>
  Boolean(sentence?.tokens.some(({ party }) => isSameParty(party, item.party)));

/** Whether the owner speaks here. Where no speaker is known to be the owner, that says nothing. */
function describeOwner(sentence, item, { sentences, parties }) {
  const isOwner = (other) =>
    Boolean(other) && isSameParty(getSpeakerParty(other.speaker, parties), item.party);
  const answer = sentences
    .slice(sentence.index + 1, sentence.index + 1 + ANSWER_LENGTH)
    .find(({ speaker }) => speaker !== sentence.speaker);
  const isPresent = parties.some((party) => party.speaker && isSameParty(party, item.party));
  return {
    namesOwner: namesOwner(sentence, item),
    followsOwnerName: namesOwner(sentences[sentence.index - 1], item),
    isByOwner: isOwner(sentence),
    isAnsweredByOwner: isOwner(answer),
    isOwnerSilent: isPresent && !isOwner(sentence) && !isOwner(answer),
  };
}

/** Earlier items are usually gone through one after the other, in the order of their list. */
function describeReview({ index }, itemIndex, scoresByItem, sentences) {
  const start = Math.max(0, index - REVIEW_DISTANCE);
  const isMentioned = (scores, from, to) =>
    Boolean(scores?.slice(from, to).some((score) => score >= MIN_CLEAR_SCORE));
  const otherScores = scoresByItem.toSpliced(itemIndex, 1);
  return {
    followsPreviousItem: isMentioned(scoresByItem[itemIndex - 1], start, index),
    precedesNextItem: isMentioned(scoresByItem[itemIndex + 1], index + 1, index + REVIEW_DISTANCE),
    isNearOtherItem: otherScores.some((scores) =>
      isMentioned(scores, start, index + REVIEW_DISTANCE),
    ),
    fitsOtherItemBetter: otherScores.some(
      (scores) => scores[index] > scoresByItem[itemIndex][index],
    ),
    followsReviewCue: sentences.slice(start, index + 1).some((other) => hasCue(other, 'review')),
  };
}

function describeStatus(sentence, sentences) {
  const passage = sentences.slice(sentence.index, sentence.index + 1 + ANSWER_LENGTH);
  return {
    ...describeLabels('label', sentence),
    ...describeLabels('next', passage[1]),
    logStatus: getLogProbability(sentence, 'done', 'moved'),
    logNextStatus: getLogProbability(passage[1], 'done', 'moved'),
    status: getMaximum(passage, (other) => getProbability(other, 'done', 'moved')),
    hasStatusCue: passage.slice(0, 2).some((other) => hasCue(other, 'finished', 'unfinished')),
    hasDueDate: passage.some(({ dueDate }) => dueDate),
    isPast: sentence.isPast,
    isQuestion: sentence.isQuestion,
  };
}

/** For each earlier item, the sentences that could open the talk about it, after the choice of none. */
export function listMentionChoices(context) {
  const { sentences } = context;
  const items = describeItems(context);
  // Only recognition sets `isUnderstood`. In typed text, a similar word is another word.
  const mayBeMisheard =
    items.length > 0 && context.transcript.some(({ isUnderstood }) => isUnderstood);
  const sounds = sentences.map((sentence) => (mayBeMisheard ? listSounds(sentence) : []));
  const scoresByItem = items.map((item) =>
    sentences.map((sentence) =>
      Math.min(MAX_SCORE, scoreMention(sentence, sounds[sentence.index], item)),
    ),
  );
  return items.map((item, itemIndex) => {
    const scores = scoresByItem[itemIndex];
    const maxScore = getMaximum(scores, (score) => score);
    const firstClearIndex = scores.findIndex((score) => score >= MIN_CLEAR_SCORE);
    const describeMention = (sentence, { index } = sentence) => ({
      score: scores[index],
      [`score ${getBucket(scores[index], [0, 0.5, 0.9, 1.4])}`]: true,
      isBestScore: maxScore > 0 && scores[index] === maxScore,
      isFirstClear: index === firstClearIndex,
      precedingScore: Math.max(0, ...scores.slice(Math.max(0, index - ANSWER_LENGTH), index)),
      followingScore: Math.max(0, ...scores.slice(index + 1, index + ANSWER_LENGTH)),
      coverage: getCoverage(sentence.nounTerms, item.terms),
      position: index / sentences.length,
      ...describeStatus(sentence, sentences),
      ...describeOwner(sentence, item, context),
      ...describeReview(sentence, itemIndex, scoresByItem, sentences),
    });
    const mayOpenMention = (sentence) =>
      scores[sentence.index] > 0 ||
      (namesOwner(sentence, item) && (mayBeMisheard || scores[sentence.index + 1] > 0));
    const mentions = sentences
      .filter(mayOpenMention)
      .map((sentence) => ({ sentence, features: describeMention(sentence) }));
    return { item, choices: [{ features: { none: true } }, ...mentions] };
  });
}

/** Finds the `sentence` that opens the talk about each earlier `item`, if anybody speaks of it. */
export function findItemMentions(context) {
  return listMentionChoices(context).flatMap(({ item, choices }) => {
    const [none, ...mentions] = addProbabilities(choices, context.weights.itemMentions);
    const mentionProbability = 1 - none.probability;
    if (mentionProbability < MIN_MENTION_PROBABILITY) return [];
    const { sentence } = findBest(mentions, ({ probability }) => probability);
    return { item, sentence, mentionProbability };
  });
}
