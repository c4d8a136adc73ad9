import { isDate, isNoun } from '../text/tokens.js';
import { readFirstStep } from './actionParts.js';
import { isAnaphor, trimPhrase } from './cleanTokens.js';

/** Only a date that tells which thing is meant belongs in the line: "the test on Friday". */
function isDetachedDate(tokens, index, { dueDate }) {
  const [previous, token, next] = [-1, 0, 1].map((offset) => tokens[index + offset]);
  const isAttached =
    (dueDate && isNoun(previous) && token.norm.includes(' ')) ||
    ['ADP', 'SCONJ', 'DET'].includes(previous?.pos);
  return isDate(token) && !isAttached && !(isNoun(next) && token.norm.endsWith("'s"));
}

/** The span of the "for it" or "dafür" that stands for a line's subject, with its `preposition`. */
function findSubjectPronoun({ complement }, lexicon) {
  const { maps, words } = lexicon;
  const step = readFirstStep(complement);
  const adverbIndex = step.findIndex(
    ({ norm, pos }) => pos !== 'PRON' && words.proAdverb.has(norm),
  );
  if (adverbIndex >= 0)
    return {
      index: adverbIndex,
      length: 1,
      preposition: maps.subjectPreposition.get(step[adverbIndex].norm),
    };
  const index = step.findIndex(
    ({ norm }, position) =>
      (words.attachingPreposition.has(norm) || words.topicPreposition.has(norm)) &&
      step.slice(0, position).some((token) => isNoun(token) || token.party) &&
      !words.particle.has(step[position + 2]?.norm) &&
      position + 1 < step.length &&
      isAnaphor(complement, position + 1, lexicon),
  );
  // In "send the plan to them", the pronoun is a recipient and no subject.
  const preposition = words.recipientPreposition.has(step[index]?.norm)
    ? undefined
    : step[index]?.norm;
  return index < 0 ? undefined : { index, length: 2, preposition };
}

/** Removes dates, and the "for it" that the subject will replace. */
export function cleanAction(action, sentence, lexicon) {
  const pronoun = !action.uncertainObject && findSubjectPronoun(action, lexicon);
  const tokens = pronoun
    ? action.complement.toSpliced(pronoun.index, pronoun.length)
    : action.complement;
  const undatedTokens = tokens.filter((_, index) => !isDetachedDate(tokens, index, sentence));
  return {
    ...action,
    subjectPreposition: pronoun ? pronoun.preposition : undefined,
    complement: trimPhrase(undatedTokens, lexicon, () => false),
  };
}
