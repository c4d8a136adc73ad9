import { findBest } from '../text/collections.js';
import { countSharedTerms, getNounTerms } from '../text/terms.js';
import { isNoun, isVerb } from '../text/tokens.js';
import { isAnaphor } from './cleanTokens.js';
import { rankPhrases } from './rankPhrases.js';

const MIN_ANTECEDENT_SCORE = 0.06;
const NUMBER_MISMATCH_FACTOR = 0.45;

/** Where the complement leaves its object out: "a new one", "die richtigen", "fix it", or nothing. */
function findGap(complement, lexicon) {
  const nounIndex = complement.findIndex(({ isSubjectNoun }) => isSubjectNoun);
  const anaphorIndex = complement.findIndex((_, index) => isAnaphor(complement, index, lexicon));
  const refersWithin =
    nounIndex >= 0 &&
    nounIndex < anaphorIndex &&
    complement.slice(nounIndex, anaphorIndex + 2).some(isVerb);
  if (anaphorIndex >= 0 && !refersWithin)
    return { index: anaphorIndex, length: 1, anaphor: complement[anaphorIndex] };
  const hasObject =
    nounIndex >= 0 && !complement.slice(0, nounIndex).some(({ pos }) => pos === 'ADP');
  const proFormIndex = complement.findIndex(({ norm }) => lexicon.words.proForm.has(norm));
  if (hasObject) return undefined;
  if (proFormIndex > 0) return { index: proFormIndex, length: 1, isHeadOnly: true };
  const adjectiveIndex = complement.findIndex(
    ({ pos }, index) =>
      pos === 'ADJ' &&
      complement[index - 1]?.pos === 'DET' &&
      !complement.slice(index, index + 3).some(isNoun),
  );
  if (adjectiveIndex > 0) return { index: adjectiveIndex + 1, length: 0, isHeadOnly: true };
  if (complement[0]?.pos === 'NUM' && !isNoun(complement[1]))
    return { index: 1, length: 0, isHeadOnly: true };
  const isBare = !complement.some((token) => isNoun(token) || token.party || isVerb(token));
  return isBare ? { index: 0, length: 0 } : undefined;
}

/** Fills in the object that an action only refers to, and records its `antecedent`. */
export function resolveAction(action, sentence, { sentences, language, isBoundary }) {
  const gap = findGap(action.complement, language.lexicon);
  if (!gap) return action;
  const clauseStart = sentence.tokens.findIndex(
    ({ clauseIndex }) => clauseIndex === action.clauseIndex,
  );
  const ownTerms = getNounTerms(action.complement);
  const isPluralAnaphor = gap.anaphor && language.lexicon.words.pluralAnaphor.has(gap.anaphor.norm);
  const antecedent = findBest(
    rankPhrases(sentences, sentence, {
      tokenIndex: clauseStart < 0 ? Infinity : clauseStart,
      isBoundary,
    }).filter(({ terms }) => countSharedTerms(terms, ownTerms) === 0),
    ({ tokens, score }) =>
      score *
      (gap.anaphor && language.isPlural(tokens) === !isPluralAnaphor ? NUMBER_MISMATCH_FACTOR : 1),
    MIN_ANTECEDENT_SCORE,
  );
  if (!antecedent) return action;
  const { extendedTokens, preposition } = antecedent;
  const object = gap.isHeadOnly
    ? extendedTokens.slice(extendedTokens.findIndex(isNoun))
    : language.toObjectPhrase(extendedTokens, Boolean(preposition));
  return {
    ...action,
    antecedent,
    complement: action.complement.toSpliced(gap.index, gap.length, ...object),
  };
}
