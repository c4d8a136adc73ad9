import { memoizeByObject } from '../../text/memoize.js';
import { createClassLookup, listCompoundHeads } from '../createClassLookup.js';
import { lexicon } from './lexicon.js';
import { removeUmlauts } from './stems.js';

const FEMININE_ENDING = /(?:e|ung|heit|keit|schaft|ion|tät|ei|ik|ur|erin)$/;
const PLURAL_SUFFIXES = [/[ens]$/, /e[nr]$/, /ern$/];
const FINAL_UMLAUT = /ä[^aeiou]+$/;
const PLURAL_ENDING = /(?:en|[lr]n|[aeiouy]s|[äöü]\p{L}{1,3}er)$/u;

const SIMPLE_NOUN_CLASSES = ['measure', 'aside'];

const findNounClass = createClassLookup(lexicon.classes.noun, removeUmlauts);
const findVerbClass = createClassLookup(lexicon.classes.verb);
const findGender = createClassLookup(lexicon.classes.gender);

/** The `[verb.CLASS]` of the lexicon that lists an action's verb, if any. */
export const getVerbClass = (verb) => findVerbClass(verb.split(' '));

/** "Pläne", "Wände" and "Oberlichter" have no ending that only plurals have, but their singular is listed. */
function isListedPlural(norm) {
  const [, stem, ending] = norm.match(/^(.+?)(er?)$/) ?? [];
  if (!stem) return false;
  const singular = removeUmlauts(stem);
  const gender = findGender([...listCompoundHeads(stem), ...listCompoundHeads(singular)]);
  if (gender === 'feminine') return ending === 'e' && FINAL_UMLAUT.test(stem);
  return gender === 'neuter' || (gender === 'masculine' && ending === 'e');
}

/** `masculine`, `feminine`, `neuter` or `plural`, as far as the lexicon or the ending shows it. */
export function getGender({ norm }) {
  const gender = findGender(listCompoundHeads(norm));
  if (gender) return gender;
  if (PLURAL_ENDING.test(norm) || isListedPlural(norm)) return 'plural';
  return FEMININE_ENDING.test(norm) ? 'feminine' : undefined;
}

function classifyNoun(norm) {
  const word = removeUmlauts(norm);
  const singulars =
    getGender({ norm }) === 'plural'
      ? PLURAL_SUFFIXES.map((suffix) => word.replace(suffix, ''))
      : [];
  const forms = [word, ...singulars];
  const nounClass = findNounClass(forms.flatMap(listCompoundHeads));
  // "Einsatz" is no "Satz", and "Manometer" no "Meter".
  return SIMPLE_NOUN_CLASSES.includes(nounClass) ? findNounClass(forms) : nounClass;
}

/** The `[noun.CLASS]` of the lexicon that lists a noun or the last part of a compound, if any. */
export const getNounClass = memoizeByObject(({ norm }) => classifyNoun(norm));
