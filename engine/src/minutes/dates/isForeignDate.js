import { hasLikelyLabel } from '../classifier/labels.js';
import { listPreceding } from '../lines/sentenceFeatures.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms, getNounTerms, getTerms, listSpecificTerms } from '../text/terms.js';
import { isDate, isVerb } from '../text/tokens.js';
import { getOpeningProbability, splitExchanges } from '../threads/thread.js';

const LEAD_IN_LENGTH = 3;
const MIN_LIST_DATE_COUNT = 3;
const MIN_NEW_TASK_PROBABILITY = 0.5;
/** In sentences. The reason for a delay often precedes an earlier item's new date. */
export const REVIEW_LOOKAHEAD = 8;

const getDateClause = (dueDate, { tokens }) =>
  tokens.filter(({ clauseIndex }) => clauseIndex === dueDate.clauseIndex);

/** Whether there are `terms`, and the thread has none of them outside `sentence`. */
function areForeignTerms(terms, sentence, thread) {
  const taskTerms = thread.sentences
    .filter((other) => other !== sentence)
    .flatMap((other) => other.terms);
  return terms.length > 0 && countSharedTerms(terms, [...taskTerms, ...thread.leadInTerms]) === 0;
}

/** "The crane arrives on Thursday" reports on something else, however soon after the task. */
function isUnrelatedReport({ dueDate, sentence, isInThread }, thread) {
  if (sentence === thread.sentences[0]) return false;
  const followsOwnDate = thread.sentences.some(
    (other) => other.dueDate && other.index < sentence.index && other.speaker === sentence.speaker,
  );
  const subjectTerms =
    isInThread || sentence.nounTerms.length > 0 ? sentence.nounTerms : sentence.terms;
  const isAside =
    followsOwnDate &&
    dueDate.kind !== 'deadline' &&
    !hasLikelyLabel(sentence, 'accept', 'commit', 'correct', 'moved');
  return (
    (isAside || hasLikelyLabel(sentence, 'report')) &&
    areForeignTerms(subjectTerms, sentence, thread)
  );
}

/** In a closing list such as "Resin Thursday, and I'll see to the lift", a date is its own entry's. */
function isOtherListEntry({ dueDate, sentence, isInThread }, thread) {
  if (!isInThread || splitExchanges(thread)[0].includes(sentence)) return false;
  const clause = getDateClause(dueDate, sentence);
  if (sentence.tokens.filter(isDate).length >= MIN_LIST_DATE_COUNT)
    return areForeignTerms(getTerms(clause), sentence, thread);
  return !clause.some(isVerb) && areForeignTerms(getNounTerms(clause), sentence, thread);
}

/** Whether a speaker replaces the date that they gave: "Oh, the bank holiday, then Wednesday." */
function replacesOwnDate({ dueDate, sentence }, thread, { words }) {
  const clause = getDateClause(dueDate, sentence);
  return (
    getNounTerms(clause).length === 0 &&
    (hasCue(sentence, 'correction') ||
      clause.some(({ norm }) => words.consequenceMarker.has(norm))) &&
    thread.sentences.some((other) => other.dueDate && other.speaker === sentence.speaker)
  );
}

/** Whether another subject or task starts between a thread and a date after it. */
function followsSubjectChange({ sentence, isInThread }, thread, threads, { sentences }) {
  if (isInThread) return false;
  const last = thread.sentences.findLast(({ index }) => index < sentence.index);
  const isBetween = ({ index }) => index > last.index && index < sentence.index;
  const dateThread = threads.find((other) => other.sentences.includes(sentence));
  const passage = [...(dateThread?.sentences.filter(isBetween) ?? []), sentence];
  const crossesTask = threads.some(
    (other) =>
      isBetween(other.sentences[0]) &&
      getOpeningProbability(other) >= MIN_NEW_TASK_PROBABILITY &&
      areForeignTerms(other.sentences[0].nounTerms, sentence, thread),
  );
  const nounTerms = passage.flatMap((other) => other.nounTerms);
  const isAcceptance =
    sentence.speaker !== sentences[sentence.index - 1].speaker &&
    hasLikelyLabel(sentence, 'accept', 'commit');
  return (
    (crossesTask && !hasCue(last, 'whenQuestion')) ||
    dateThread?.correction === sentence ||
    (!isAcceptance && areForeignTerms(nounTerms, sentence, thread))
  );
}

/** Whether a date belongs to other work, assigned long after an earlier item was reviewed. */
function isLaterAssignment({ sentence }, { item, sentences: [mention] }, { sentences }) {
  const isLater = sentence.index - mention.index > REVIEW_LOOKAHEAD;
  if (!isLater || !hasLikelyLabel(sentence, 'assign')) return false;
  const passage = [...listPreceding(sentence, LEAD_IN_LENGTH, sentences), sentence];
  return countSharedTerms(listSpecificTerms(passage), item.terms) === 0;
}

/** Whether a `date` spoken in or near `thread` is that of another task or of an event. */
export function isForeignDate(date, thread, threads, context) {
  if (thread.item) return isLaterAssignment(date, thread, context);
  return (
    isUnrelatedReport(date, thread) ||
    isOtherListEntry(date, thread) ||
    (followsSubjectChange(date, thread, threads, context) &&
      !replacesOwnDate(date, thread, context.language.lexicon))
  );
}
