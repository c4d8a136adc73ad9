import { getProbability, LIKELY_PROBABILITY } from '../classifier/labels.js';
import { prefixFeatures } from '../classifier/features.js';
import { toLogOdds } from '../lines/confidence.js';
import { listFollowing } from '../lines/sentenceFeatures.js';
import { getMaximum, listUnique } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { splitExchanges } from '../threads/thread.js';
import { isCompletionInDoubt } from './isCompletionInDoubt.js';

const MAX_ANSWER_DISTANCE = 2;
const MIN_CLEAR_MENTION_PROBABILITY = 0.75;
const MIN_LABEL_PROBABILITY = 0.1;

/** The first exchange about an earlier item, with the answer to its mention whatever that says. */
function listStatusSentences(thread, { sentences }) {
  const [exchange] = splitExchanges(thread);
  return listUnique([...exchange, ...listFollowing(exchange[0], 1, sentences)]).filter(
    ({ isQuestion }) => !isQuestion,
  );
}

function describeStatus(thread, { dueDate, sentence: dateSentence }, answers) {
  const measureLabel = (label) =>
    getMaximum(answers, (answer) => Math.sqrt(getProbability(answer, label)));
  const hasAnswerCue = (name) => answers.some((answer) => hasCue(answer, name));
  return {
    bias: 1,
    done: measureLabel('done'),
    moved: measureLabel('moved'),
    hasFinishedCue: hasAnswerCue('finished'),
    hasUnfinishedCue: hasAnswerCue('unfinished'),
    hasNegation: hasAnswerCue('negation'),
    isPast: answers.some(({ isPast }) => isPast),
    ...(dueDate && {
      isDateOffered: dateSentence.dueDate === dueDate,
      isDateOfCompletion: getProbability(dateSentence, 'done'),
      isDateBare: dateSentence.terms.length === 0,
      isDateInThread: thread.sentences.includes(dateSentence),
      isDatePromised: getProbability(dateSentence, 'accept', 'commit', 'correct', 'moved'),
      // "Friday" and "on the ninth" may as well have passed.
      isDateAhead:
        dueDate.kind === 'deadline' || !['weekday', 'bareOrdinal'].includes(dueDate.rule),
      isDateNearby: dateSentence.index - thread.sentences[0].index <= MAX_ANSWER_DISTANCE,
      isDateInStatus: dateSentence === answers[0],
    }),
  };
}

/** Closing an item wrongly loses it, so a new date or an `unfinished` cue rules that out. */
function mayBeDone(status, answers, { mentionProbability }) {
  const isRedated =
    status.isDateOffered &&
    status.isDateInThread &&
    !status.isDateInStatus &&
    status.isDatePromised > Math.max(status.isDateOfCompletion, MIN_LABEL_PROBABILITY);
  if (isRedated) return false;
  const probability = getMaximum(answers, (answer) => getProbability(answer, 'done'));
  const [answer] = answers;
  if (!answer) return false;
  if (hasCue(answer, 'unfinished')) return probability > LIKELY_PROBABILITY;
  const isAffirmative = !status.hasUnfinishedCue && (answer.isPast || !status.hasNegation);
  return (
    probability >= MIN_LABEL_PROBABILITY ||
    status.hasFinishedCue ||
    (isAffirmative && mentionProbability >= MIN_CLEAR_MENTION_PROBABILITY)
  );
}

/** A date that is only recalled, or spoken well after the answer, moves an item only if that is said to be late. */
function mayBeMoved(status, answers) {
  const isLate =
    status.hasUnfinishedCue ||
    (status.hasNegation && status.isDateOffered) ||
    answers.some((answer) => getProbability(answer, 'moved') >= MIN_LABEL_PROBABILITY);
  return isLate || (status.isDateOffered && (status.isDateInThread || status.isDateNearby));
}

/** The choices of the `itemChanges` model. An item can only be moved to a `date` that was spoken. */
export function listChangeChoices(thread, date, context) {
  const answers = listStatusSentences(thread, context);
  const features = describeStatus(thread, date, answers);
  const changes = [
    mayBeDone(features, answers, thread) &&
      !isCompletionInDoubt(answers, thread.item, context) &&
      'done',
    date.dueDate && mayBeMoved(features, answers) && 'moved',
  ].filter(Boolean);
  const unchanged = { bias: 1, mentionLogOdds: toLogOdds(thread.mentionProbability) };
  return [
    { features: prefixFeatures('unchanged', unchanged) },
    ...changes.map((change) => ({
      change,
      features: prefixFeatures(change, features),
    })),
  ];
}
