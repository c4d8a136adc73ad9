import { isNounPhrase } from '../../compose/actionParts.js';
import { isPartyMention } from '../../sentences/attendees.js';
import { isNoun, isVerb, isWord } from '../../text/tokens.js';
import { measureLead } from '../splitConjuncts.js';
import { lexicon } from './lexicon.js';
import { analyzeTaskVerb, analyzeVerb } from './verbForms.js';
import { getNounClass } from './wordClasses.js';

const { maps, patterns } = lexicon;
export const RECIPIENTS = ['me', 'us', 'you'];

export const isParticiple = (token) =>
  token?.form === 'past' || (isVerb(token) && maps.irregularParticiple.has(token.norm));

const isDelegate = (token) =>
  isPartyMention(token) || getNounClass(token) === 'person' || token.pos === 'PROPN';

/** Whether the word at `index` says what is done to the words before it: "cleared", "redoing". */
function isResult(complement, index) {
  const [previous, token, next] = complement.slice(index - 1, index + 2);
  const form = analyzeTaskVerb(token.norm)?.form;
  const isGerund = form === 'gerund' && !token.isSiteNoun && !['DET', 'PRON'].includes(next?.pos);
  const isIrregular = maps.irregularParticiple.has(token.norm.replace(/^re-?/, ''));
  const followsObject = isNoun(previous) || ['PRON', 'NUM'].includes(previous.pos);
  return (
    !isNoun(next) &&
    (isParticiple(token) || form === 'past' || (followsObject && (isGerund || isIrregular)))
  );
}

/** Reads "have the joiner fix it" and "get riggers up to align it" as what those people are to do. */
function readDelegation(complement) {
  const verbIndex = measureLead(complement, patterns.delegation);
  const verb = complement[verbIndex];
  const isDelegated =
    verb &&
    analyzeTaskVerb(verb.norm)?.form === 'base' &&
    complement.slice(0, verbIndex).some(isDelegate);
  return isDelegated ? { verb: verb.norm, complement: complement.slice(verbIndex + 1) } : undefined;
}

/** Rewrites the "and the tarmac patched" that follows a passive step as "and patch the tarmac". */
export function toActiveSteps(complement) {
  const start = complement.findIndex(({ norm }) => norm === 'and') + 1;
  const index = complement.findIndex(
    (token, position) => position > start && !isNoun(token) && token.pos !== 'ADJ',
  );
  const isPassiveStep =
    start > 0 &&
    index > 0 &&
    isNounPhrase(complement.slice(start, index), lexicon) &&
    isResult(complement, index);
  if (!isPassiveStep) return complement;
  const { lemma } = analyzeVerb(complement[index]);
  const verb = { ...complement[index], text: lemma, norm: lemma, pos: 'VERB', form: 'base' };
  return complement.toSpliced(index, 1).toSpliced(start, 0, verb);
}

/** "Have the heap cleared" is "clear the heap"; "get me a price" is "provide a price". */
export function readCausative(verb, complement) {
  if (RECIPIENTS.includes(complement[0]?.norm))
    return { verb: 'provide', complement: complement.slice(1) };
  const delegation = readDelegation(complement);
  if (delegation) return delegation;
  const index = complement.findIndex(
    (_, position) => position > 0 && isResult(complement, position),
  );
  if (index < 0 || complement.slice(0, index).some((token) => !isWord(token) || isVerb(token)))
    return { verb: verb === 'get' ? verb : 'have', complement };
  return {
    verb: analyzeVerb(complement[index]).lemma,
    complement: toActiveSteps(complement.toSpliced(index, 1)),
  };
}
