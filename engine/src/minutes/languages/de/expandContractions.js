import { createToken, isCapitalized } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';

const { maps, words } = lexicon;
const JOINED_WORDS = [
  /^(\p{L}+tag|mittwoch)(früh|morgen|vormittag|mittag|nachmittag|abend)$/iu,
  /^(kw)(\d+)$/i,
];
const ORDINAL_DIGITS = /^\d\d?(?:\.\d\d?)?$/;
const SENTENCE_OPENERS = [
  words.article,
  words.pronoun,
  words.adverb,
  words.discourseMarker,
  words.preposition,
];

function expandToken({ text, norm }) {
  if (maps.contraction.has(norm)) return maps.contraction.get(norm).split(' ');
  if (norm.endsWith("'s")) return [...expandToken(createToken(text.slice(0, -2))), 'es'];
  return JOINED_WORDS.map((pattern) => text.match(pattern)?.slice(1)).find(Boolean) ?? [text];
}

/** Whether the full stop after the token at `index` marks an ordinal: "am 20.", "3. OG". */
function isOrdinal(tokens, index) {
  if (tokens[index + 1]?.text !== '.' || !ORDINAL_DIGITS.test(tokens[index]?.text)) return false;
  const next = tokens[index + 2]?.norm;
  return (
    tokens[index].text.includes('.') ||
    words.beforeOrdinal.has(tokens[index - 1]?.norm) ||
    maps.month.has(next) ||
    words.afterOrdinal.has(next)
  );
}

/** Writes contractions out, and joins an ordinal with its full stop. */
export function expandContractions(tokens) {
  return tokens.flatMap((token, index) => {
    const next = tokens[index + 1];
    const endsSentence =
      !next || (isCapitalized(next) && SENTENCE_OPENERS.some((list) => list.has(next.norm)));
    if (isOrdinal(tokens, index - 1) && !endsSentence) return [];
    const texts = isOrdinal(tokens, index) ? [`${token.text}.`] : expandToken(token);
    return texts.map((text) => createToken(text, { segmentIndex: token.segmentIndex }));
  });
}
