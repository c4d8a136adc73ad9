import { isNoun, isVerb } from '../text/tokens.js';
import { isAnaphor } from './cleanTokens.js';

/** Where the complement leaves its object out: "a new one", "die richtigen", "fix it", or nothing. */
function findGap({ verb, complement }, lexicon) {
  const nounIndex = complement.findIndex(({ isSubjectNoun }) => isSubjectNoun);
  // In "ask them to fix it", "them" are people.
  const isPerson = (norm, index) =>
    index === 0 &&
    norm === 'them' &&
    (lexicon.words.addressingVerb.has(verb) || complement[1]?.pos === 'PART');
  const anaphorIndex = complement.findIndex(
    ({ norm }, index) => isAnaphor(complement, index, lexicon) && !isPerson(norm, index),
  );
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
  const firstStep = complement.slice(0, complement.findIndex(isVerb) + 1 || undefined);
  const isBare = !firstStep.some((token) => isNoun(token) || token.party || token.pos === 'PRON');
  return isBare ? { index: 0, length: 0 } : undefined;
}

/** The query with which `rankReferents` finds an action's missing object, if one is missing. */
export function createObjectQuery(action, sentence, lexicon) {
  const { complement, clauseIndex } = action;
  const gap = findGap(action, lexicon);
  const tokenIndex = sentence.tokens.findIndex((token) => token.clauseIndex === clauseIndex);
  return (
    gap && { ...gap, lineTokens: complement, tokenIndex: tokenIndex < 0 ? Infinity : tokenIndex }
  );
}
