import { measureLead } from '../languages/splitConjuncts.js';
import { isNoun, isVerb } from '../text/tokens.js';
import { getFirstVerb, readDirectObject, readFirstStep } from './actionParts.js';
import { isAnaphor } from './cleanTokens.js';
import { isTaskVerb } from './selectAction.js';

const MODIFIER_TAGS = ['DET', 'ADJ', 'NUM'];

const isPreposition = (token) => token.pos === 'ADP';
const endsNounPhrase = (token, index, tokens) => isNoun(token) && !isNoun(tokens[index + 1]);

/** A first noun phrase without its noun: "a new one", "all three", "die richtigen". */
function findMissingHead(step, { words }) {
  const isCount = ({ pos, norm }) => pos === 'NUM' || words.quantifier.has(norm);
  const isModifier = (token) =>
    !words.proForm.has(token.norm) && (MODIFIER_TAGS.includes(token.pos) || isCount(token));
  // "Those nine" starts with a word that is otherwise a pronoun.
  const start = Number(
    words.pluralAnaphor.has(step[0]?.norm) && step.length > 1 && isCount(step[1]),
  );
  const otherIndex = step.findIndex((token, position) => position >= start && !isModifier(token));
  const modifiers = otherIndex < 0 ? step : step.slice(0, otherIndex);
  const index = modifiers.length;
  const length = Number(words.proForm.has(step[index]?.norm));
  const next = step[index + length];
  const hasHead =
    isNoun(next) || words.attributeLead.has(next?.norm) || words.anaphor.has(next?.norm);
  if (index === 0 || hasHead) return undefined;
  const [pluralAnaphor] = words.pluralAnaphor;
  const anaphor = modifiers.some(isCount) ? { norm: pluralAnaphor } : undefined;
  const isDescribed =
    words.article.has(step[0].norm) && modifiers.at(-1).pos === 'ADJ' && step[0].pos === 'DET';
  return anaphor || isDescribed || length > 0
    ? { index, length, isHeadOnly: true, anaphor }
    : undefined;
}

/** The "it" of "fix it", and the "das" of "melde das der Haftpflicht". */
function findObjectPronoun(complement, lexicon) {
  const step = readFirstStep(complement);
  const { proForm, attributeLead } = lexicon.words;
  // "One of those surveys" names its noun.
  const isPartitive = (position) =>
    proForm.has(step[position].norm) && attributeLead.has(step[position + 1]?.norm);
  const index = step.findIndex(
    (_, position) => isAnaphor(complement, position, lexicon) && !isPartitive(position),
  );
  const isBeforeRecipient = index === 0 && lexicon.words.dativeDeterminer?.has(step[1]?.norm);
  const hasObject = readDirectObject(step, lexicon).some(({ isSubjectNoun }) => isSubjectNoun);
  // A noun after the "it" of "run it past the engineer" is no second object.
  const isCertainObject = index === 0 && lexicon.words.objectPronoun.has(step[0].norm);
  if (index < 0 || (hasObject && !isBeforeRecipient && !isCertainObject)) return undefined;
  return { index, length: 1, anaphor: step[index] };
}

/** The "that thing" of "level that thing", unlike "the lot of bricks". */
function findVagueObject(complement, { patterns, words }) {
  const length = measureLead(complement, patterns.vagueObject);
  return length > 0 && !words.attributeLead.has(complement[length]?.norm)
    ? { index: 0, length }
    : undefined;
}

/** Whether a verb that takes an object has none: "order this week", "in beiden Zimmern nachkleben". */
function lacksObject({ verb, complement, dependentClause = [] }, { lexicon, getVerbClass }) {
  const { words } = lexicon;
  const step = readFirstStep(complement);
  const hasObjectClause =
    complement[0]?.pos === 'SCONJ' ||
    [complement[0], dependentClause[0]].some((token) => words.questionWord.has(token?.norm));
  const isObjectWord = (token) =>
    isNoun(token) ||
    token.party ||
    ['PRON', 'NUM'].includes(token.pos) ||
    words.negativeDeterminer.has(token.norm);
  const hasObject =
    readDirectObject(step, lexicon).some(isObjectWord) ||
    step.filter(endsNounPhrase).length > step.filter(isPreposition).length;
  const isIntransitive = words.intransitiveVerb.has(verb) || getVerbClass(verb) === 'travelling';
  const isKnownVerb = isTaskVerb(verb, lexicon) || words.lightVerb.has(verb) || getVerbClass(verb);
  return isKnownVerb && !isIntransitive && !hasObject && !hasObjectClause;
}

/** Where the complement leaves its object out, as `index` and `length`. */
function findGap(action, language) {
  // What "ask them" and "das den Statiker fragen" leave out is a person or the subject.
  if (language.getVerbClass(getFirstVerb(action)) === 'addressing') return undefined;
  // The "do" of "do not remove" takes no object.
  const [first, second] = action.complement;
  if (language.lexicon.words.negatingAdverb.has(first?.norm) && isVerb(second)) return undefined;
  return (
    findVagueObject(action.complement, language.lexicon) ??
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
    verb: getFirstVerb(action),
    lineTokens: action.complement,
    tokenIndex: tokenIndex < 0 ? Infinity : tokenIndex,
  };
}
