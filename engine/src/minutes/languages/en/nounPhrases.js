import { isAnaphor } from '../../compose/cleanTokens.js';
import { createToken, isCapitalized, isNoun } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';
import { isPluralNoun } from './wordClasses.js';

const { maps, words } = lexicon;
const ACRONYM_OR_CODE = /^\p{Lu}(?:$|.*[\p{Lu}\d])/u;

/** What a pronoun has to agree with: `singular` or `plural`. */
export function getAgreement({ tokens }) {
  return isPluralNoun(tokens.findLast(isNoun)) ? 'plural' : 'singular';
}

export function canReferTo(anaphor, phrase) {
  const isPlural = getAgreement(phrase) === 'plural';
  return words.proForm.has(anaphor.norm) || isPlural === words.pluralAnaphor.has(anaphor.norm);
}

/** Lower-cases a word that only had its capital from starting a sentence. */
export function toMidSentence(token, index, tokens) {
  const isName =
    token.party ||
    (isCapitalized(tokens[index + 1]) && isNoun(token) && isNoun(tokens[index + 1])) ||
    ACRONYM_OR_CODE.test(token.text) ||
    token.pos === 'DATE' ||
    ['weekday', 'month'].includes(token.kind);
  return token.isSentenceStart && !isName ? { ...token, text: token.norm } : token;
}

/** Writes "that wall" and "my drawing" as "the wall" and "the drawing". */
export function neutralizeDeterminer(token, index, tokens) {
  return token.pos === 'DET' &&
    !isAnaphor(tokens, index, lexicon) &&
    !words.afterKeptDeterminer.has(tokens[index + 1]?.norm) &&
    words.determinerToReplace.has(token.norm) &&
    !words.questionWord.has(token.norm)
    ? { ...token, text: 'the' }
    : token;
}

/** Drops a phrase's determiners and empty adjectives: "the whole gate" becomes "gate". */
export function toLabelPhrase(tokens) {
  const isEmptyModifier = ({ pos, norm }) =>
    pos === 'DET' || (pos === 'ADJ' && words.stopAdjective.has(norm) && !maps.ordinal.has(norm));
  const start = tokens.findIndex((token) => !isEmptyModifier(token));
  return start < 0 ? tokens : tokens.slice(start);
}

/** Fits a noun phrase from an earlier sentence into the position of an object. */
export function toObjectPhrase({ tokens }) {
  const label = toLabelPhrase(tokens);
  const headIndex = label.findIndex((token, index) => isNoun(token) && !isNoun(label[index + 1]));
  // "Plot seven" and "Gary's drawing" take no article.
  const isName =
    label[headIndex + 1]?.pos === 'NUM' ||
    (label[0].form === 'possessive' && label[0] === tokens[0]);
  return isName || label.some(({ norm }) => norm === 'more')
    ? label
    : [createToken('the', { pos: 'DET' }), ...label];
}

/** A noun phrase from an earlier sentence, after `preposition`. */
export function toPrepositionalPhrase(preposition, phrase) {
  return [createToken(preposition, { pos: 'ADP' }), ...toObjectPhrase(phrase)];
}

export const toPersonPhrase = toObjectPhrase;
