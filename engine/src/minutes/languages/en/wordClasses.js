import { memoizeByObject } from '../../text/memoize.js';
import { isNoun } from '../../text/tokens.js';
import { createClassLookup } from '../createClassLookup.js';
import { lexicon } from './lexicon.js';

const PLURAL_FORM = /(?:[^sua']|[^g]a)s$|^(?:men|people|children|staff)$/;

const findNounClass = createClassLookup(lexicon.classes.noun);
const findVerbClass = createClassLookup(lexicon.classes.verb);

export const isPluralNoun = (token) => isNoun(token) && PLURAL_FORM.test(token.norm);

/** The `[noun.CLASS]` of the lexicon that lists a noun, if any. */
export const getNounClass = memoizeByObject(({ lemma, norm }) =>
  findNounClass([norm.replace(/s$/, ''), lemma]),
);

/** The `[verb.CLASS]` of the lexicon that lists an action's verb, if any. */
export const getVerbClass = (verb) => findVerbClass(verb.replace('-', '').split(' '));
