import { hasCue } from '../text/patterns.js';
import { countSharedTerms, getNounTerms } from '../text/terms.js';
import { measureOverlap } from './describeAgreement.js';
import { MAX_EXCHANGE_GAP } from './thread.js';

// These bound the work for each sentence, so that drafting stays linear in the meeting's length.
export const MAX_THREAD_LOOKBACK = 150;
const MAX_REACHABLE_COUNT = 10;
const MAX_THREAD_LENGTH = 16;
const MIN_RESUMABLE_PROBABILITY = 0.2;
export const MIN_OVERLAP = 0.5;

function namesDate({ tokens }, { sentences }) {
  return tokens.some(({ date }) => date && sentences.some(({ dueDate }) => dueDate?.date === date));
}

/** Whether a sentence joins other work, with its own day, to the one before: "and fit the door Friday". */
function isSecondTask({ index, tokens, action, dueDate, nounTerms, speaker }, thread) {
  const last = thread.sentences.at(-1);
  const continuesLast =
    tokens[0].pos === 'CCONJ' && index === last.index + 1 && speaker === last.speaker;
  const areBothDatedWork = dueDate && last.dueDate && action && last.action;
  return (
    Boolean(continuesLast && areBothDatedWork) &&
    getNounTerms(action.complement).length > 0 &&
    countSharedTerms(nounTerms, thread.terms) === 0
  );
}

/** Whether a sentence asks for the date of a further thing: "And the rebar drawing, by when?" */
function asksForSecondDate(sentence, thread) {
  return (
    sentence.tokens[0].pos === 'CCONJ' &&
    hasCue(sentence, 'whenQuestion') &&
    thread.sentences.some(({ dueDate }) => dueDate) &&
    sentence.nounTerms.length > 0 &&
    countSharedTerms(sentence.nounTerms, thread.terms) === 0
  );
}

/** Beyond `MAX_EXCHANGE_GAP`, a remark links to a thread only by one of its rarer words or its date. */
function isReachable(thread, { sentence, leadIn }, context) {
  if (thread.sentences.length >= MAX_THREAD_LENGTH || isSecondTask(sentence, thread)) return false;
  if (asksForSecondDate(sentence, thread)) return false;
  if (sentence.index - thread.sentences.at(-1).index <= MAX_EXCHANGE_GAP) return true;
  if (thread.probability < MIN_RESUMABLE_PROBABILITY) return false;
  const sharesWords = (terms, otherTerms) =>
    measureOverlap(terms, otherTerms, context) >= MIN_OVERLAP;
  if (!sentence.tokens.some(({ date }) => date)) return sharesWords(sentence.terms, thread.terms);
  return [...leadIn, sentence].some(
    (other) =>
      sharesWords(other.terms, thread.terms) ||
      sharesWords(other.nounTerms, thread.leadInTerms) ||
      namesDate(other, thread),
  );
}

export function listReachableThreads(threads, remark, context) {
  return threads
    .slice(-MAX_THREAD_LOOKBACK)
    .filter((thread) => isReachable(thread, remark, context))
    .slice(-MAX_REACHABLE_COUNT);
}
