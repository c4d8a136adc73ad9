import { findMatches } from '../../text/patterns.js';
import { createToken, isNoun, isVerb, joinTokens } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';
import { neutralizeDeterminer, toMidSentence } from './nounPhrases.js';
import { selectPlainWording } from './selectPlainWording.js';
import { analyzeTaskVerb } from './verbForms.js';

const { words } = lexicon;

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

/** Writes what was chosen, after the `subject` that it was chosen for, if that was spoken. */
export function formatChoice(chosen, subject) {
  const choice = `proceed with ${joinTokens(chosen.map(neutralizeDeterminer))}`;
  return subject.length > 0 ? `${joinTokens(subject)}, ${choice}` : choice;
}

/** Turns "could the pipe run here" into "the pipe is to run here", and "let us not" into "do not". */
export function toAssertion(tokens, isQuestion) {
  const [prohibition] = findMatches(tokens, lexicon.patterns.prohibition);
  if (prohibition?.start === 0) return [createToken('do not'), ...tokens.slice(prohibition.end)];
  if (!isQuestion || tokens[0]?.pos !== 'AUX') return tokens;
  const verbIndex = tokens.findIndex(
    (token, index) =>
      index > 1 &&
      (isVerb(token) ||
        (index > 2 &&
          words.taskVerb.has(token.norm) &&
          !isNoun(tokens[index + 1]) &&
          !isVerb(tokens[index + 1]))),
  );
  if (verbIndex < 0) return tokens;
  const isModal = words.modal.has(tokens[0].norm);
  const link = isModal
    ? `${/[^s]s$|^they$/.test(tokens[verbIndex - 1].norm) ? 'are' : 'is'} to`
    : tokens[0].norm;
  return [...tokens.slice(1, verbIndex), createToken(link), ...tokens.slice(verbIndex)];
}
