import { isNoun, isVerb } from '../text/tokens.js';
import { isAnaphor } from './cleanTokens.js';

const MODIFIER_TAGS = ['DET', 'ADJ', 'NUM'];

/** The words up to the next verb, comma or dependent clause. */
export function readFirstStep(complement) {
  const end = complement.findIndex(
    (token, index) =>
      isVerb(token) ||
      token.pos === 'PUNCT' ||
      (token.pos === 'SCONJ' && index > 0) ||
      (['CCONJ', 'PART'].includes(token.pos) && isVerb(complement[index + 1])),
  );
  return end < 0 ? complement : complement.slice(0, end);
}

/** A first noun phrase without its noun: "a new one", "all three", "die richtigen". */
function findMissingHead(step, { words }) {
  const isModifier = ({ pos, norm }, index) =>
    !words.proForm.has(norm) &&
    (MODIFIER_TAGS.includes(pos) ||
      words.quantifier.has(norm) ||
      (words.anaphor.has(norm) && words.quantifier.has(step[index + 1]?.norm)));
  const end = [...step, {}].findIndex((token, index) => !isModifier(token, index));
  const modifiers = step.slice(0, end);
  const hasProForm = words.proForm.has(step[end]?.norm);
  if (
    isNoun(step[hasProForm ? end + 1 : end]) ||
    ['of', 'von'].includes(step[hasProForm ? end + 1 : end]?.norm)
  )
    return undefined;
  const isCounted = modifiers.some(({ pos, norm }) => pos === 'NUM' || words.quantifier.has(norm));
  const isDescribed =
    modifiers[0]?.pos === 'DET' &&
    words.article.has(modifiers[0].norm) &&
    modifiers.at(-1).pos === 'ADJ';
  if (!isCounted && !isDescribed && !(hasProForm && end > 0)) return undefined;
  const [pluralAnaphor] = words.pluralAnaphor;
  const anaphor = isCounted ? { norm: pluralAnaphor } : undefined;
  return { index: end, length: Number(hasProForm), isHeadOnly: true, anaphor };
}

/** Where the complement leaves its object out: "a new one", "fix it", or nothing. */
function findGap({ verb, complement }, { lexicon, getVerbClass }) {
  const step = readFirstStep(complement);
  const missingHead = findMissingHead(step, lexicon);
  if (missingHead) return missingHead;
  const isThing = (token) => isNoun(token) || token.party;
  const index = step.findIndex((_, position) => isAnaphor(complement, position, lexicon));
  const prepositionIndex = step.findIndex(
    ({ pos, norm }, position) =>
      pos === 'ADP' && !(position === 0 && lexicon.words.directionParticle?.has(norm)),
  );
  const object = step.slice(0, prepositionIndex < 0 ? undefined : prepositionIndex);
  const hasObject = object.some(({ isSubjectNoun }) => isSubjectNoun);
  // "Melde das der Haftpflicht".
  const isBeforeRecipient = index === 0 && step[1]?.pos === 'DET' && /e[mr]$/.test(step[1].norm);
  if (index >= 0 && (!hasObject || isBeforeRecipient))
    return { index, length: 1, anaphor: step[index] };
  const isIntransitive =
    lexicon.words.intransitiveVerb.has(verb) ||
    ['addressing', 'travelling'].includes(getVerbClass(verb));
  const startsClause =
    lexicon.words.questionWord.has(complement[0]?.norm) || complement[0]?.pos === 'SCONJ';
  const isBare = !object.some((token) => isThing(token) || token.pos === 'PRON');
  return isBare &&
    !isIntransitive &&
    !startsClause &&
    countNounPhrases(step) <= countPrepositions(step)
    ? { index: 0, length: 0 }
    : undefined;
}

const countPrepositions = (tokens) => tokens.filter(({ pos }) => pos === 'ADP').length;
const countNounPhrases = (tokens) =>
  tokens.filter((token, index) => isNoun(token) && !isNoun(tokens[index + 1])).length;

/** The query with which `rankReferents` finds an action's missing object, if one is missing. */
export function createObjectQuery(action, sentence, language) {
  const { verb, complement, clauseIndex, dependentClause } = action;
  const gap = findGap(action, language);
  // In "prüfen, ob es passt", the clause is the object.
  if (
    !gap ||
    (gap.length === 0 && language.lexicon.words.questionWord.has(dependentClause?.[0].norm))
  )
    return undefined;
  const spokenIndex = sentence.tokens.indexOf(gap.anaphor);
  const tokenIndex =
    spokenIndex >= 0
      ? spokenIndex
      : sentence.tokens.findIndex((token) => token.clauseIndex === clauseIndex);
  return {
    ...gap,
    verb,
    lineTokens: complement,
    tokenIndex: tokenIndex < 0 ? Infinity : tokenIndex,
  };
}
