import { isNoun, isVerb } from '../text/tokens.js';
import { isAnaphor } from './cleanTokens.js';

const MODIFIER_TAGS = ['DET', 'ADJ', 'NUM'];

const isPreposition = (token) => token.pos === 'ADP';
const endsNounPhrase = (token, index, tokens) => isNoun(token) && !isNoun(tokens[index + 1]);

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
  const isCount = ({ pos, norm }) => pos === 'NUM' || words.quantifier.has(norm);
  const isModifier = (token) =>
    !words.proForm.has(token.norm) && (MODIFIER_TAGS.includes(token.pos) || isCount(token));
  const otherIndex = step.findIndex((token) => !isModifier(token));
  const modifiers = otherIndex < 0 ? step : step.slice(0, otherIndex);
  const index = modifiers.length;
  const length = Number(words.proForm.has(step[index]?.norm));
  const next = step[index + length];
  if (index === 0 || isNoun(next) || words.attributeLead.has(next?.norm)) return undefined;
  const [pluralAnaphor] = words.pluralAnaphor;
  const anaphor = modifiers.some(isCount) ? { norm: pluralAnaphor } : undefined;
  const isDescribed =
    words.article.has(step[0].norm) && modifiers.at(-1).pos === 'ADJ' && step[0].pos === 'DET';
  return anaphor || isDescribed || length > 0
    ? { index, length, isHeadOnly: true, anaphor }
    : undefined;
}

/** The words before the first preposition. The "up" of "put up the sign" is none. */
function readDirectObject(step, { words }) {
  const end = step.findIndex(
    (token, index) =>
      isPreposition(token) && !(index === 0 && words.directionParticle?.has(token.norm)),
  );
  return end < 0 ? step : step.slice(0, end);
}

/** The "it" of "fix it", and the "das" of "melde das der Haftpflicht". */
function findObjectPronoun(complement, lexicon) {
  const step = readFirstStep(complement);
  const index = step.findIndex((_, position) => isAnaphor(complement, position, lexicon));
  const isBeforeRecipient = index === 0 && lexicon.words.dativeDeterminer?.has(step[1]?.norm);
  const hasObject = readDirectObject(step, lexicon).some(({ isSubjectNoun }) => isSubjectNoun);
  if (index < 0 || (hasObject && !isBeforeRecipient)) return undefined;
  return { index, length: 1, anaphor: step[index] };
}

/** Whether a verb that takes an object has none: "order this week", "in beiden Zimmern nachkleben". */
function lacksObject({ verb, complement, dependentClause = [] }, { lexicon, getVerbClass }) {
  const { words } = lexicon;
  const step = readFirstStep(complement);
  const hasObjectClause =
    complement[0]?.pos === 'SCONJ' ||
    [complement[0], dependentClause[0]].some((token) => words.questionWord.has(token?.norm));
  const hasObject =
    readDirectObject(step, lexicon).some(
      (token) => isNoun(token) || token.party || token.pos === 'PRON',
    ) || step.filter(endsNounPhrase).length > step.filter(isPreposition).length;
  const isIntransitive = words.intransitiveVerb.has(verb) || getVerbClass(verb) === 'travelling';
  return !hasObject && !hasObjectClause && !isIntransitive;
}

/** Where the complement leaves its object out, as `index` and `length`. */
function findGap(action, language) {
  // What "ask them" and "das den Statiker fragen" leave out is a person or the subject.
  if (language.getVerbClass(action.verb) === 'addressing') return undefined;
  return (
    findMissingHead(readFirstStep(action.complement), language.lexicon) ??
    findObjectPronoun(action.complement, language.lexicon) ??
    (lacksObject(action, language) ? { index: 0, length: 0 } : undefined)
  );
}

/** The query with which `rankReferents` finds an action's missing object, if one is missing. */
export function createObjectQuery(action, { tokens }, language) {
  const gap = findGap(action, language);
  if (!gap) return undefined;
  const tokenIndex = tokens.includes(gap.anaphor)
    ? tokens.indexOf(gap.anaphor)
    : tokens.findIndex(({ clauseIndex }) => clauseIndex === action.clauseIndex);
  return {
    ...gap,
    verb: action.verb,
    lineTokens: action.complement,
    tokenIndex: tokenIndex < 0 ? Infinity : tokenIndex,
  };
}
