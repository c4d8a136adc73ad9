import { getProbability, LIKELY_PROBABILITY } from '../classifier/labels.js';
import { toLogOdds } from '../lines/confidence.js';
import { listFollowing, prefixFeatures } from '../lines/sentenceFeatures.js';
import { getMaximum, listUnique } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { splitExchanges } from '../threads/thread.js';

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
      isDateInStatus: dateSentence === answers[0],
    }),
  };
}

/** Closing an item wrongly loses it, so a new date or a word against rules that out. */
function mayBeDone(status, answers) {
  const isRedated =
    status.isDateOffered &&
    status.isDateInThread &&
    !status.isDateInStatus &&
    status.isDatePromised > Math.max(status.isDateOfCompletion, MIN_LABEL_PROBABILITY);
  if (isRedated) return false;
  const probability = getMaximum(answers, (answer) => getProbability(answer, 'done'));
  if (status.hasUnfinishedCue) return probability > LIKELY_PROBABILITY;
  return probability >= MIN_LABEL_PROBABILITY || status.hasFinishedCue || !status.hasNegation;
}

/** A date that is only recalled, or spoken nearby, moves an item only if that is said to be late. */
function mayBeMoved({ isDateOffered, isDateInThread, hasUnfinishedCue, hasNegation, moved, done }) {
  return (isDateOffered && isDateInThread) || hasUnfinishedCue || hasNegation || moved > done;
}

/** The choices of the `itemChanges` model. An item can only be moved to a `date` that was spoken. */
export function listChangeChoices(thread, date, context) {
  const answers = listStatusSentences(thread, context);
  const features = describeStatus(thread, date, answers);
  const changes = [
    mayBeDone(features, answers) && 'done',
    date.dueDate && mayBeMoved(features) && 'moved',
  ].filter(Boolean);
  const unchanged = { ...features, mentionLogOdds: toLogOdds(thread.mentionProbability) };
  return [
    { features: prefixFeatures('unchanged', unchanged) },
    ...changes.map((change) => ({
      change,
      features: prefixFeatures(change, features),
    })),
  ];
}
