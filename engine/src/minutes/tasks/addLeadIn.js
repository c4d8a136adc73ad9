import { isSpecificNoun } from '../compose/describePhrase.js';
import { formatLabel, isEligibleReferent, removeCount } from '../compose/findSubject.js';
import { countTextWords, MAX_LINE_WORDS } from '../compose/limitWords.js';
import { rankReferents } from '../compose/rankReferents.js';
import { isConfident } from '../lines/confidence.js';
import { countSharedTerms } from '../text/terms.js';

// Lower than for `selectSubject`, since the position of a lead-in is evidence of its own.
const MIN_LEAD_IN_PROBABILITY = 0.11;
const MAX_NOUN_COUNT = 2;

/** "Replace the pane" does not say which one, whereas "replace the pane in the porch" does. */
function needsSubject({ action, subjectTerms, isCommand, isInRecap }) {
  if (isCommand || isInRecap || !action || subjectTerms.length > 0) return false;
  const { complement } = action;
  const hasAttachedPhrase = complement
    .slice(complement.findIndex(isSpecificNoun), complement.findLastIndex(isSpecificNoun))
    .some(({ pos }) => pos === 'ADP');
  return !hasAttachedPhrase && complement.filter(isSpecificNoun).length <= MAX_NOUN_COUNT;
}

/** The index of the last sentence before `start` that belongs to a confident task, or -1. */
function findPreviousTaskIndex(start, tasks) {
  const indexes = tasks
    .filter(isConfident)
    .flatMap(({ sentences }) => sentences.map(({ index }) => index));
  return Math.max(-1, ...indexes.filter((index) => index < start.index));
}

/** Whether a phrase was spoken with the line's object, or is a site noun that opens its subtopic or turn. */
function isLeadIn({ sentence, distance, fit, features }, start) {
  if (distance.crossesTopic || distance.crossesSubtopic || features.isGeneric) return false;
  if (fit.sharesSentenceWithLine) return true;
  const isOpening = distance.opensCurrentTopic || distance.opensCurrentSubtopic;
  return features.isSiteNoun && (isOpening || sentence.turnIndex === start.turnIndex);
}

function findLeadIn({ action, statement, sentences: [start] }, tasks, context) {
  const previousTaskIndex = findPreviousTaskIndex(start, tasks);
  const query = { lineTokens: action.complement, verb: action.verb };
  return rankReferents(statement, query, context.weights.subjects, context).find(
    (referent) =>
      referent.probability >= MIN_LEAD_IN_PROBABILITY &&
      referent.sentence.index > previousTaskIndex &&
      isLeadIn(referent, start) &&
      isEligibleReferent(referent, context.language),
  );
}

/**
 * Names in brackets what led up to a short task that has no subject: "Fill the tie holes (settlement
 * tank)". What was said up to the previous one of `tasks` is that task's subject, and is left out.
 */
export function addLeadIn(task, tasks, context) {
  const leadIn = isConfident(task) && needsSubject(task) && findLeadIn(task, tasks, context);
  if (!leadIn || countSharedTerms(leadIn.terms, task.terms) > 0) return task;
  const text = `${task.text} (${formatLabel(removeCount(leadIn.tokens), context.language)})`;
  return countTextWords(text) > MAX_LINE_WORDS
    ? task
    : { ...task, text, sources: [...task.sources, leadIn.sentence] };
}
