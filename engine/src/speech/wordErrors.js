import { distance } from 'fastest-levenshtein';
import numberToWords from 'number-to-words';

/** "25" and "twenty five" are the same words when spoken, and so are "Mr" and "mister". */
function normalizeEnglishText(text) {
  return text
    .replace(/\b\d{1,9}\b/g, (digits) => numberToWords.toWords(digits))
    .replace(/\bmr\b/gi, 'mister')
    .replace(/\bmrs\b/gi, 'missus');
}

function splitWords(text, language) {
  const spokenText = language === 'en' ? normalizeEnglishText(text) : text;
  return (
    spokenText
      .toLowerCase()
      .replaceAll('’', "'")
      .match(/[\p{L}\p{N}]+(?:'\p{L}+)*/gu) ?? []
  );
}

/** Counts the substitutions, insertions and deletions that turn `expected` into `actual`. */
export function countWordErrors(expected, actual, language = 'en') {
  const expectedWords = splitWords(expected, language);
  const actualWords = splitWords(actual, language);
  // The library compares characters, so each distinct word becomes one character.
  const vocabulary = [...new Set([...expectedWords, ...actualWords])];
  const characters = new Map(vocabulary.map((word, index) => [word, String.fromCharCode(index)]));
  const encodeWords = (words) => words.map((word) => characters.get(word)).join('');
  return {
    errorCount: distance(encodeWords(expectedWords), encodeWords(actualWords)),
    wordCount: expectedWords.length,
  };
}
