import { createClassLookup, listCompoundHeads } from '../createClassLookup.js';
import { lexicon } from './lexicon.js';
import { stemWord } from './tagTokens.js';

const FEMININE_ENDING = /(?:e|ung|heit|keit|schaft|ion|tät|ei|ik|ur|erin)$/;
const PLURAL_ENDING = /(?:en|[lr]n|[aeiouy]s|[äöü]\p{L}{1,3}er)$/u;

const SIMPLE_NOUN_CLASSES = ['measure', 'aside'];

const findNounClass = createClassLookup(lexicon.classes.noun, stemWord);
const findVerbClass = createClassLookup(lexicon.classes.verb);
const findGender = createClassLookup(lexicon.classes.gender);

/** The `[noun.CLASS]` of the lexicon that lists a noun or the last part of a compound, if any. */
export function getNounClass({ norm }) {
  const stem = stemWord(norm);
  const nounClass = findNounClass(listCompoundHeads(stem));
  // "Einsatz" is no "Satz", and "Manometer" no "Meter".
  return SIMPLE_NOUN_CLASSES.includes(nounClass) ? findNounClass([stem]) : nounClass;
}

/** The `[verb.CLASS]` of the lexicon that lists an action's verb, if any. */
export const getVerbClass = (verb) => findVerbClass(verb.split(' '));

/** "Pläne" and "Rohre" end like a feminine noun, but their singular is listed. */
function isPluralWithE(norm) {
  const singular = norm.slice(0, -1).normalize('NFD').replace(/\p{M}/gu, '');
  return (
    norm.endsWith('e') && ['masculine', 'neuter'].includes(findGender(listCompoundHeads(singular)))
  );
}

/** `masculine`, `feminine`, `neuter` or `plural`, as far as the lexicon or the ending shows it. */
export function getGender({ norm }) {
  const gender = findGender(listCompoundHeads(norm));
  if (gender) return gender;
  if (PLURAL_ENDING.test(norm) || isPluralWithE(norm)) return 'plural';
  return FEMININE_ENDING.test(norm) ? 'feminine' : undefined;
}
