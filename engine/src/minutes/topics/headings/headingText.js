import { formatLabel } from '../../compose/findSubject.js';
import { listWords } from '../../sentences/attendees.js';
import { capitalizeText } from '../../text/tokens.js';
import { getVocabulary } from '../vocabulary.js';

const MAX_HEADING_WORDS = 5;
const MIN_TERM_LENGTH = 3;
const DIGIT = /\d/;
// An abbreviation keeps its capitals.
const INITIAL_CAPITAL = /^\p{Lu}(?=\p{Ll})/u;

export const hasHeadingLength = (text) => text.split(' ').length <= MAX_HEADING_WORDS;

/** "Plot seven" is written "Plot 7". */
function convertToDigits(token, index) {
  const isSpelledLabel = index > 0 && token.kind === 'number' && !DIGIT.test(token.text);
  return isSpelledLabel && Number.isInteger(token.value)
    ? { ...token, text: String(token.value) }
    : token;
}

export function formatHeading(tokens, { language }) {
  return capitalizeText(formatLabel(tokens.map(convertToDigits), language));
}

/** Returns undefined if the result would be too long, or would repeat `separator`. */
export function joinHeadings(first, separator, second, context) {
  const secondText =
    getVocabulary(context).capitalizesNouns || second.isName
      ? second.text
      : second.text.replace(INITIAL_CAPITAL, (letter) => letter.toLowerCase());
  const text = first.text + separator + secondText;
  return hasHeadingLength(text) && text.split(separator).length === 2 ? text : undefined;
}

/** A key that the singular and the plural of a heading share. */
export function getHeadingKey(text, context) {
  return getVocabulary(context).getTermKey(
    text.toLowerCase().replace(/ies$/, 'y').replace(/s$/, ''),
  );
}

export function listHeadingTerms(text, { language: { lexicon, stemWord } }) {
  return listWords(text)
    .filter((word) => word.length >= MIN_TERM_LENGTH && !lexicon.words.danglingWord.has(word))
    .map(stemWord);
}
