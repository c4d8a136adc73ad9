import { listPreceding } from '../lines/sentenceFeatures.js';
import { listUnique } from '../text/collections.js';
import { getNounTerms } from '../text/terms.js';
import { splitBefore } from '../text/tokens.js';

/** Sentences of one thread that are further apart than this are in separate exchanges. */
export const MAX_EXCHANGE_GAP = 6;
const LEAD_IN_LENGTH = 5;

export function addRemark(thread, remark) {
  thread.remarks.push(remark);
  thread.sentences.push(remark.sentence);
  thread.terms = listUnique([...thread.terms, ...remark.sentence.terms]);
  thread.probability = Math.max(thread.probability, remark.probability);
}

/** Adds a remark that may precede the thread's last. */
export function insertRemark(thread, remark) {
  addRemark(thread, remark);
  thread.remarks.sort((first, second) => first.sentence.index - second.sentence.index);
  thread.sentences = thread.remarks.map(({ sentence }) => sentence);
}

export function removeSentences(thread, sentences) {
  thread.remarks = thread.remarks.filter(({ sentence }) => !sentences.includes(sentence));
  thread.sentences = thread.remarks.map(({ sentence }) => sentence);
}

/** Opens a thread with its first remark. `leadInTerms` are the nouns spoken just before. */
export function createThread(remark, { item, mentionProbability, command }, { sentences }) {
  const { sentence, action, probability } = remark;
  const leadIn = item ? [] : listPreceding(sentence, LEAD_IN_LENGTH, sentences);
  const objectTerms = item?.terms ?? getNounTerms(action?.complement ?? []);
  return {
    item,
    mentionProbability,
    command,
    probability,
    remarks: [remark],
    sentences: [sentence],
    terms: listUnique([...sentence.terms, ...objectTerms]),
    leadInTerms: leadIn.flatMap(({ nounTerms }) => nounTerms),
  };
}

/** How surely a thread began something new. A command or the mention of an earlier item always does. */
export const getOpeningProbability = ({ remarks }) => remarks[0].openingProbability ?? 1;

/** Whether a speaker who has had a part in the thread comes back with only a date: "Monday, then." */
export function isCounteroffer({ index, dueDate, nounTerms, tokens, speaker }, thread, { words }) {
  return (
    Boolean(dueDate) &&
    nounTerms.length === 0 &&
    tokens.some(({ norm }) => words.consequenceMarker.has(norm)) &&
    thread.sentences.some((other) => other.speaker === speaker && other.index < index)
  );
}

/** Splits a thread's sentences at each gap longer than `MAX_EXCHANGE_GAP`. */
export function splitExchanges({ sentences }) {
  return splitBefore(
    sentences,
    ({ index }, position) => index - sentences[position - 1].index > MAX_EXCHANGE_GAP,
  );
}

/**
 * Where a thread's line stands and what it cites. `sentences` is its first exchange, and
 * `correction` the sentence that gave it a new date afterwards.
 */
export function citeThread(thread, dateSentence) {
  const [sentences, ...laterExchanges] = splitExchanges(thread);
  const laterSentences = laterExchanges.flat();
  return {
    sentences,
    sources: [...laterSentences, ...(dateSentence ? [dateSentence] : [])],
    correction: laterSentences.find((sentence) => sentence === dateSentence),
  };
}
