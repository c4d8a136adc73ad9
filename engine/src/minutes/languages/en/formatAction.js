import { createToken, isNoun, isVerb, joinTokens } from '../../text/tokens.js';
import { neutralizeDeterminer, toMidSentence } from './nounPhrases.js';
import { selectPlainWording } from './selectPlainWording.js';
import { analyzeTaskVerb } from './verbForms.js';

/** Writes the "relaid" of "dug up and relaid" as "relay", like the verb that it is joined to. */
function toImperative(token, index, tokens) {
  const verb = ['and', 'or'].includes(tokens[index - 1]?.norm) && analyzeTaskVerb(token.norm);
  const isStep =
    ['past', 'gerund'].includes(verb?.form) &&
    !token.isSiteNoun &&
    !isNoun(tokens[index + 1]) &&
    !tokens.slice(0, index).some(isVerb);
  return isStep ? { ...token, text: verb.lemma } : token;
}

/** The subject of "they need filling" becomes the object of "fill them". */
function toObjectCase(token, index, tokens) {
  return index === 0 && token.norm === 'they' && !isVerb(tokens[1])
    ? { ...token, text: 'them' }
    : token;
}

/** Writes an action as an instruction: verb first. */
export function formatAction({ verb, complement, dependentClause = [] }) {
  const tokens = [...complement, ...dependentClause]
    .map(toMidSentence)
    .map(neutralizeDeterminer)
    .map(toImperative)
    .map(toObjectCase);
  const [plainVerb, rest] = selectPlainWording(verb, tokens);
  return joinTokens([createToken(plainVerb), ...rest]);
}
