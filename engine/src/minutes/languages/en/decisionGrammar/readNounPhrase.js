import { isNoun } from '../../../text/tokens.js';
import { lexicon } from '../lexicon.js';
import { getAgreement } from '../nounPhrases.js';

const { words } = lexicon;

const isHead = (token) => isNoun(token) || Boolean(token?.party) || words.proForm.has(token?.norm);
const isModifier = (token) => ['DET', 'ADJ', 'NUM'].includes(token?.pos);

function continuesPhrase(token, index, tokens) {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  if (['of', 'and'].includes(token.norm)) return index > 0 && (isHead(next) || isModifier(next));
  if (isHead(token)) return true;
  if (isHead(previous) && previous.form !== 'possessive')
    return token.pos === 'NUM'
      ? previous.isPlaceNoun || !next
      : token.pos === 'ADJ' && isNoun(next);
  const isAttribute =
    ['past', 'gerund'].includes(token.form) && (isHead(next) || next?.pos === 'ADJ');
  return isModifier(token) || isAttribute;
}

/** The noun phrase or pronoun that `tokens` start with. It is empty if they start with neither. */
export function readNounPhrase(tokens) {
  const end = tokens.findIndex((token, index) => !continuesPhrase(token, index, tokens));
  const phrase = end < 0 ? tokens : tokens.slice(0, end);
  if (phrase.some(isHead)) return phrase;
  return words.anaphor.has(tokens[0]?.norm) ? tokens.slice(0, 1) : [];
}

export function isPluralPhrase(phrase) {
  const end = phrase.findIndex(({ pos }) => pos === 'ADP');
  const tokens = end < 0 ? phrase : phrase.slice(0, end);
  const isCoordinated = tokens.some(
    ({ norm }, index) => norm === 'and' && isNoun(tokens[index - 1]),
  );
  return isCoordinated || (tokens.some(isNoun) && getAgreement({ tokens }) === 'plural');
}

/** The phrase that replaces a pronoun. English has no cases, so it is that of an object. */
export { toObjectPhrase as toDefinitePhrase } from '../nounPhrases.js';
