import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { getProbability, hasLikelyLabel } from '../classifier/labels.js';
import { toLogOdds } from '../lines/confidence.js';
import { selectChoice } from '../lines/rankChoices.js';
import {
  describeLabels,
  getBucket,
  getWordClass,
  toPrefixedFlags,
} from '../lines/sentenceFeatures.js';
import { getMaximum } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { describeSpokenDate } from './describeSpokenDate.js';

const EXCHANGE_LENGTH = 4;
const CLOSING_LENGTH = 12;
const MIN_MEETING_LENGTH = 15;
const MIN_LABEL_PROBABILITY = 0.1;

const measureEvidence = (sentence) =>
  (getProbability(sentence, 'next') + Number(hasCue(sentence, 'nextMeeting'))) / 2;

function listNeighbors({ index }, sentences) {
  return {
    before: sentences.slice(Math.max(0, index - EXCHANGE_LENGTH), index),
    after: sentences.slice(index + 1, index + 1 + EXCHANGE_LENGTH),
  };
}

/** The sentences left until the end. A short recording has no closing part. */
const countRemaining = ({ index }, { length }) =>
  length < MIN_MEETING_LENGTH ? Infinity : length - 1 - index;

function describeChoice(token, sentence, { sentences, meetingDay, language, ...context }) {
  const { before, after } = listNeighbors(sentence, sentences);
  const dayCount = differenceInCalendarDays(parseISO(token.date), parseISO(meetingDay));
  const laterConflicts = after.filter(({ dueDate }) => dueDate && dueDate.date !== token.date);
  return {
    bias: 1,
    ...describeSpokenDate(token, sentence, language),
    ...describeLabels('label', sentence),
    ...toPrefixedFlags('word', sentence.tokens.map(getWordClass)),
    [`remaining ${getBucket(countRemaining(sentence, sentences), [2, 5, CLOSING_LENGTH])}`]: true,
    [`days ${getBucket(dayCount, [1, 6, 35])}`]: true,
    isWholeWeeksAway: dayCount % 7 === 0,
    labelLogOdds: toLogOdds(getProbability(sentence, 'next')),
    isCued: hasCue(sentence, 'nextMeeting'),
    isInCuedClause: sentence.cues.some(
      ({ name, start }) =>
        name === 'nextMeeting' && sentence.tokens[start].clauseIndex === token.clauseIndex,
    ),
    precedingEvidence: getMaximum(before, measureEvidence),
    laterConflictEvidence: getMaximum(laterConflicts, measureEvidence),
    hasLaterConflict: laterConflicts.length > 0,
    repeatsDate: before.some(({ dueDate }) => dueDate?.date === token.date),
    hasSiteNoun: sentence.siteNounCount > 0,
    isMonologue: context.isMonologue,
    spontaneity: context.spontaneity,
  };
}

/** The choices of the `nextMeeting` model: none, or a day spoken in closing or in talk of meeting. */
export function listNextMeetingChoices(context) {
  const { sentences, meetingDay } = context;
  const isCandidate = (sentence) =>
    countRemaining(sentence, sentences) <= CLOSING_LENGTH ||
    [...listNeighbors(sentence, sentences).before, sentence].some(
      (other) => measureEvidence(other) >= MIN_LABEL_PROBABILITY,
    );
  const choices = sentences.filter(isCandidate).flatMap((sentence) =>
    sentence.tokens
      .filter(({ date }) => date > meetingDay)
      .map((token) => ({
        date: token.date,
        sentence,
        features: describeChoice(token, sentence, context),
      })),
  );
  return [{ date: null, features: {} }, ...choices];
}

/** Finds the date of the next meeting, with the sentences that fix it. */
export function findNextMeeting(context) {
  const { date, sentence } = selectChoice(
    listNextMeetingChoices(context),
    context.weights.nextMeeting,
    (choice) => choice.date,
  );
  if (!date) return { date, sentences: [] };
  const { before, after } = listNeighbors(sentence, context.sentences);
  const isAboutMeeting = (other) =>
    other === sentence ||
    hasLikelyLabel(other, 'next') ||
    (other.dueDate?.date === date && other.terms.length === 0);
  return { date, sentences: [...before, sentence, ...after].filter(isAboutMeeting) };
}
