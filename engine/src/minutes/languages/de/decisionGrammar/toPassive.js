import { hasMatch } from '../../../text/patterns.js';
import { createToken, isNoun } from '../../../text/tokens.js';
import { lexicon } from '../lexicon.js';
import { toPrepositionalPhrase } from '../nounPhrases.js';
import { analyzeVerb } from '../verbForms.js';
import { findObject, isDefinite } from './findObject.js';
import { isPluralPhrase, toNominative } from './readNounPhrase.js';

const { maps, patterns, words } = lexicon;
const REFLEXIVE_PRONOUNS = ['uns', 'mich', 'mir', 'sich'];

/** The finite verb in the singular and plural, and what ends the clause. */
function selectPredicate({ verb, complement, isLeft }) {
  if (verb === 'lassen' || (isLeft && words.positionVerb.has(verb)))
    return { finiteVerbs: { singular: 'bleibt', plural: 'bleiben' }, ending: isLeft ? verb : '' };
  if (verb === 'bleiben')
    return { finiteVerbs: { singular: 'bleibt', plural: 'bleibt' }, ending: '' };
  // "Neu machen" and "aus dem Verkauf nehmen" need their verb as it is.
  const isIdiom =
    verb === 'nehmen'
      ? hasMatch(complement, patterns.direction)
      : verb === 'machen' && complement.at(-1)?.pos === 'ADJ';
  const formalVerb = (!isIdiom && maps.formalVerb.get(verb)) || verb;
  if (words.activeOnlyVerb.has(formalVerb)) return {};
  return {
    finiteVerbs: { singular: 'wird', plural: 'werden' },
    ending: maps.participle.get(formalVerb) ?? analyzeVerb(formalVerb)?.participle,
  };
}

/** Writes a proposal without its agent, or returns undefined if its verb has no passive. */
export function toPassive(proposal, isContinuation) {
  const { finiteVerbs, ending } = selectPredicate(proposal);
  const { complement } = proposal;
  if (ending === undefined || complement.some(({ norm }) => REFLEXIVE_PRONOUNS.includes(norm)))
    return undefined;
  const object = findObject(complement);
  const rest = complement.filter((token) => !object.includes(token));
  const end = ending
    ? [createToken(ending, { kind: ending === 'gewählt' ? 'choice' : undefined })]
    : [];
  if (isContinuation && !object.some(isNoun)) return [...rest, ...end];
  const isPlural = isPluralPhrase(object.length > 0 ? object : complement.slice(0, 2));
  const finiteVerb = createToken(isPlural ? finiteVerbs.plural : finiteVerbs.singular);
  const subject = object.length > 0 ? toNominative(object) : [];
  const isCoordinated = complement[complement.indexOf(object.at(-1)) + 1]?.norm === 'und';
  // Moving the object out of "nicht die ganze Wand" would negate the verb instead.
  const isInScope = words.scopeWord.has(complement[complement.indexOf(object[0]) - 1]?.norm);
  if (isDefinite(object) && !isCoordinated && !isInScope)
    return [...subject, finiteVerb, ...rest, ...end];
  const middle = complement.map((token) => subject[object.indexOf(token)] ?? token);
  return [
    createToken('es'),
    isCoordinated && object.length > 0 ? createToken(finiteVerbs.plural) : finiteVerb,
    ...middle,
    ...end,
  ];
}

/** Says what a choice is for: "die Eiche wird für die Türen gewählt". */
export function addPurpose(tokens, verbIndex, phrase) {
  return tokens.toSpliced(verbIndex, 0, ...toPrepositionalPhrase('für', phrase));
}
