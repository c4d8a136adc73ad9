import { isPluralNoun } from './wordClasses.js';

/** Whether the subject `pronoun` can stand for `phrase`. "It is the valve" identifies, and cannot. */
export function agreesWithPronoun(phrase, pronoun, [verb, complement]) {
  const head = phrase.tokens.findLast(({ isSubjectNoun }) => isSubjectNoun);
  const isIdentifying = verb.lemma === 'be' && ['DET', 'PRON', 'NOUN'].includes(complement?.pos);
  // With any other verb, "they" is as likely to mean people.
  const isPluralReferent =
    pronoun.norm === 'they' && verb.lemma === 'be' && complement?.form !== 'gerund';
  return !isIdentifying && (isPluralNoun(head) ? isPluralReferent : pronoun.norm === 'it');
}
