import { getProbability } from '../classifier/labels.js';
import { isNoun } from '../text/tokens.js';
import { getVocabulary } from './vocabulary.js';

const MIN_COMPOUND_PART_LENGTH = 4;
const MIN_REMAINDER_LENGTH = 3;

const subjectsBySentence = new WeakMap();

/** The subject of the longest known first or last part of a compound. */
function findCompoundSubject(stem, subjectsByKeyword) {
  for (
    let length = stem.length - MIN_REMAINDER_LENGTH;
    length >= MIN_COMPOUND_PART_LENGTH;
    length--
  ) {
    const subject =
      subjectsByKeyword.get(stem.slice(0, length)) ?? subjectsByKeyword.get(stem.slice(-length));
    if (subject) return subject;
  }
  return undefined;
}

/** The trades and building elements that `tokens` mention, once for each mention. */
export function listSubjects(tokens, context) {
  const { siteSubjects, generalSubjects, hasCompounds, getTermKey } = getVocabulary(context);
  const subjectsByKeyword = context.isAboutSite ? siteSubjects : generalSubjects;
  return tokens.flatMap((token, index) => {
    if (token.party) return [];
    if (hasCompounds) {
      const stem = getTermKey(token.norm);
      return (
        (isNoun(token) &&
          (subjectsByKeyword.get(stem) ?? findCompoundSubject(stem, subjectsByKeyword))) ||
        []
      );
    }
    const { norm, lemma } = token;
    const next = tokens[index + 1];
    const keyword = [`${norm} ${next?.norm}`, `${norm} ${next?.lemma}`, norm, lemma].find((key) =>
      subjectsByKeyword.has(key),
    );
    return subjectsByKeyword.get(keyword) ?? [];
  });
}

export function getSubjects(sentence, context) {
  if (!subjectsBySentence.has(sentence))
    subjectsBySentence.set(sentence, listSubjects(sentence.tokens, context));
  return subjectsBySentence.get(sentence);
}

/** The probability that a sentence is neither small talk nor about the next meeting. */
export const getRelevance = (sentence) => 1 - getProbability(sentence, 'chat', 'next');

/** Maps each key that `listKeys` gives for a sentence to the summed relevance of its sentences. */
export function weighKeys(sentences, listKeys) {
  const weights = new Map();
  for (const sentence of sentences) {
    const weight = getRelevance(sentence);
    for (const key of listKeys(sentence)) weights.set(key, (weights.get(key) ?? 0) + weight);
  }
  return weights;
}

/** Maps each subject to how often `sentences` mention it outside small talk. */
export function weighSubjects(sentences, context) {
  return weighKeys(sentences, (sentence) => getSubjects(sentence, context));
}

/** A vector of the nouns and subjects of `sentences`, for measureSimilarity. */
export function createProfile(sentences, context) {
  return weighKeys(sentences, (sentence) => [
    ...sentence.nounTerms,
    ...getSubjects(sentence, context),
  ]);
}

/** The cosine similarity of two profiles. */
export function measureSimilarity(first, second) {
  let product = 0;
  for (const [key, weight] of first) product += weight * (second.get(key) ?? 0);
  return product && product / Math.hypot(...first.values()) / Math.hypot(...second.values());
}
