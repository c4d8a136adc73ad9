import { isCapitalized, isWord } from '../text/tokens.js';

const MAX_REPEATED_WORDS = 4;
const RESTART_WINDOW = 4;
// What is left of a word that was broken off at once. "x" is kept for dimensions.
const LONE_CONSONANTS = /^(?:[b-df-hj-ln-w]|th|wh|sh)$/;
const UNITS = ['mm', 'm', 't', 'l', 'g', 'h', 'w', 'v'];

function removeFillers(tokens, { lexicon: { maps, words }, isUnknownWord }) {
  // After a figure, "mm" is a unit.
  const isUnit = ({ norm }, index) => {
    const figure = tokens[index - 1]?.norm.split('-').at(-1);
    return UNITS.includes(norm) && (/^\d|^hundred$/.test(figure) || maps.number.has(figure));
  };
  const isWordFragment = ({ text, norm }, index) =>
    /^\p{Ll}+$/u.test(text) &&
    tokens
      .slice(index + 1, index + 1 + RESTART_WINDOW)
      .some((other) => other.norm.length > norm.length + 1 && other.norm.startsWith(norm)) &&
    isUnknownWord(norm) &&
    !words.siteNoun.has(norm);
  const fillerFlags = tokens.map(
    (token, index) =>
      (words.filler.has(token.norm) ||
        LONE_CONSONANTS.test(token.text) ||
        isWordFragment(token, index)) &&
      !isUnit(token, index),
  );
  // The comma before a filler stays only where a new clause may follow.
  const isPause = (index) =>
    fillerFlags[index + 1] &&
    (words.stutterWord.has(tokens[index - 1]?.norm) ||
      !(words.subjectPronoun.has(tokens[index + 3]?.norm) || isCapitalized(tokens[index + 3])));
  return tokens.filter(
    (token, index) =>
      !fillerFlags[index] && !(token.text === ',' && (fillerFlags[index - 1] || isPause(index))),
  );
}

function startsWithPhrase(tokens, start, phrase) {
  return phrase.every(({ norm }, offset) => norm === tokens[start + offset]?.norm);
}

function removeRepetitions(spokenTokens, { words }) {
  const tokens = [...spokenTokens];
  for (let index = 0; index < tokens.length; index++) {
    // Repeated figures ("four four seven") are meant, so only function words start a stutter.
    if (!words.stutterWord.has(tokens[index].norm)) continue;
    for (let length = 1; length <= MAX_REPEATED_WORDS; length++) {
      const end = index + length;
      const phrase = tokens.slice(index, end);
      // "Fix it, it leaks" repeats nothing.
      const isLoneAnaphor = length === 1 && words.anaphor.has(tokens[index].norm);
      const restartsAfterComma =
        tokens[end]?.text === ',' &&
        phrase.every(isWord) &&
        startsWithPhrase(tokens, end + 1, phrase);
      if (restartsAfterComma && !isLoneAnaphor) tokens.splice(end, 1);
      while (startsWithPhrase(tokens, end, phrase)) tokens.splice(end, length);
    }
  }
  return tokens;
}

/** Removes "um" with its commas, a word that was broken off, and the second of "on the on the". */
export function removeDisfluencies(tokens, language) {
  return removeRepetitions(removeFillers(tokens, language), language.lexicon);
}
