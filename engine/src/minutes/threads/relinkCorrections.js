import { hasLikelyLabel, TASK_LABELS } from '../classifier/labels.js';
import { isDeclined } from '../dates/listSpokenDates.js';
import { restatesDate } from '../dates/restatesDate.js';
import { findBest } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms } from '../text/terms.js';
import { measureOverlap } from './describeAgreement.js';
import { findRemark } from './readRemark.js';
import { MAX_THREAD_LOOKBACK, MIN_OVERLAP } from './resumption.js';
import { insertRemark, removeSentences } from './thread.js';

const MIN_TARGET_PROBABILITY = 0.4;

/** A dated sentence with the one that leads up to it: "The joiner can't do Monday. Wednesday." */
function readPassage(sentence, { sentences, isMonologue }) {
  const previous = sentences[sentence.index - 1];
  const isLeadIn = isMonologue
    ? previous?.segmentIndexes.includes(sentence.segmentIndexes[0])
    : previous?.turnIndex === sentence.turnIndex;
  return isLeadIn && !hasLikelyLabel(previous, ...TASK_LABELS) ? [previous, sentence] : [sentence];
}

/** How clearly `passage` replaces the date of `thread`, or 0 if it does not. */
function scoreTarget(thread, { sentence, verb }, passage, context) {
  const { dueDate, nounTerms, speaker } = sentence;
  const earlier = thread.sentences.filter(({ index }) => index < passage[0].index);
  const oldDate = earlier.findLast((other) => other.dueDate)?.dueDate;
  if (!oldDate?.date || oldDate.date === dueDate.date || restatesDate(dueDate, oldDate)) return 0;
  if (earlier.every((other) => other.speaker !== speaker)) return 0;

  const ownTerms = earlier.flatMap(({ terms }) => terms);
  const relatedTerms = [...ownTerms, ...thread.leadInTerms];
  const passageTerms = passage.flatMap((other) => other.nounTerms);
  const overlap = measureOverlap(passageTerms, relatedTerms, context);
  const namesTask = overlap >= MIN_OVERLAP;
  const quote = passage.find(({ tokens }) => tokens.some(({ date }) => date === oldDate.date));
  const rejectsDate = quote && hasCue(quote, 'negation', 'supersededDate', 'correction', 'absence');
  const namesOtherSubject = nounTerms.length > 0 && countSharedTerms(nounTerms, relatedTerms) === 0;
  const isOtherWork =
    verb &&
    hasLikelyLabel(sentence, ...TASK_LABELS) &&
    thread.remarks.every((other) => other.verb !== verb);
  const listsDates =
    quote === sentence && !rejectsDate && !hasLikelyLabel(sentence, 'correct', 'moved');
  const followsOtherDate = !quote && passage[0] !== sentence && passage[0].dueDate;
  if (namesOtherSubject || isOtherWork || listsDates || followsOtherDate) return 0;

  const isBareDate = nounTerms.length === 0 && !hasLikelyLabel(sentence, 'commit', 'report');
  const isCorrection = quote ? namesTask || (rejectsDate && isBareDate) : namesTask && isBareDate;
  if (!isCorrection) return 0;
  return (quote ? 1 : 0) + overlap + measureOverlap(passageTerms, ownTerms, context);
}

function relinkCorrection(remark, threads, context) {
  const { sentence } = remark;
  const passage = readPassage(sentence, context);
  const candidates = threads
    .filter(({ sentences }) => sentences[0]?.index <= sentence.index)
    .slice(-MAX_THREAD_LOOKBACK);
  const target = findBest(
    candidates.filter(({ probability }) => probability >= MIN_TARGET_PROBABILITY).reverse(),
    (thread) => scoreTarget(thread, remark, passage, context),
    MIN_OVERLAP,
  );
  if (!target) return;
  const otherThreads = candidates.filter(
    (thread) => thread !== target && passage.some((other) => thread.sentences.includes(other)),
  );
  const previous = context.sentences[passage[0].index - 1];
  const answersRequest = ({ sentences }) =>
    sentences.includes(previous) &&
    previous.speaker !== sentence.speaker &&
    (previous.isQuestion || hasLikelyLabel(previous, 'request', 'assign'));
  if (otherThreads.some((thread) => thread.item || thread.command || answersRequest(thread)))
    return;
  for (const thread of otherThreads) removeSentences(thread, passage);
  if (!target.sentences.includes(sentence)) insertRemark(target, { ...remark, linkProbability: 1 });
  target.correction = sentence;
}

/**
 * Moves each sentence that explicitly replaces a date into that date's thread, as its `correction`.
 * Linking reads one sentence at a time, whereas a correction often runs over two.
 */
export function relinkCorrections(threads, nextMeeting, context) {
  const remarksBySentence = new Map(
    threads.flatMap(({ remarks }) => remarks.map((remark) => [remark.sentence, remark])),
  );
  for (const sentence of context.sentences) {
    if (!sentence.dueDate?.date || nextMeeting.sentences.includes(sentence)) continue;
    const remark = remarksBySentence.get(sentence) ?? findRemark(sentence, context);
    if (!remark.isInRecap && !isDeclined(sentence, context))
      relinkCorrection(remark, threads, context);
  }
  return threads.filter(({ sentences }) => sentences.length > 0);
}
