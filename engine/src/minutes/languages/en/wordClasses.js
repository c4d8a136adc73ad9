import { createClassLookup } from '../createClassLookup.js';
import { lexicon } from './lexicon.js';

const findNounClass = createClassLookup(lexicon.classes.noun);
const findVerbClass = createClassLookup(lexicon.classes.verb);

/** The `[noun.CLASS]` of the lexicon that lists a noun, if any. */
export const getNounClass = ({ lemma, norm }) => findNounClass([norm.replace(/s$/, ''), lemma]);

/** The `[verb.CLASS]` of the lexicon that lists an action's verb, if any. */
export const getVerbClass = (verb) => findVerbClass(verb.replace('-', '').split(' '));
