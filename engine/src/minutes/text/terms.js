import { distance } from 'fastest-levenshtein';

const MIN_COMPOUND_PART_LENGTH = 4;
const MIN_FUZZY_LENGTH = 7;

/** Whether two stems name the same thing: equal, part of a compound, or one letter apart. */
export function isSameTerm(first, second) {
  if (first === second) return true;
  if (first[0] !== second[0] && first.at(-1) !== second.at(-1)) return false;
  const shorter = first.length < second.length ? first : second;
  const longer = shorter === first ? second : first;
  if (shorter.length < MIN_COMPOUND_PART_LENGTH) return false;
  if (longer.startsWith(shorter) || longer.endsWith(shorter)) return true;
  const isFuzzy = shorter.length >= MIN_FUZZY_LENGTH && longer.length - shorter.length <= 1;
  return isFuzzy && distance(first, second) <= 1;
}

/** The stems of all content words. */
export function getTerms(tokens) {
  const terms = new Set();
  for (const token of tokens) token.terms?.forEach((term) => terms.add(term));
  return [...terms];
}

/** The stems of the nouns that name a thing, as opposed to a person, a time or a vague notion. */
export function getNounTerms(tokens) {
  return getTerms(tokens.filter((token) => token.isSubjectNoun));
}

/** The noun stems of `sentences`, without the places and generic nouns that many subjects share. */
export function listSpecificTerms(sentences) {
  return getNounTerms(
    sentences
      .flatMap(({ tokens }) => tokens)
      .filter((token) => !token.isPlaceNoun && !token.isGenericNoun),
  );
}

export function includesTerm(terms, term) {
  return terms.some((candidate) => isSameTerm(candidate, term));
}

export function countSharedTerms(terms, otherTerms) {
  return terms.filter((term) => includesTerm(otherTerms, term)).length;
}

/** The share of `terms` that also occur in `otherTerms`. */
export function getCoverage(terms, otherTerms) {
  return terms.length === 0 ? 0 : countSharedTerms(terms, otherTerms) / terms.length;
}
