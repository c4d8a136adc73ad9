import { findMatches } from '../../text/patterns.js';
import { isCapitalized, isNoun, splitBefore } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';

const { words, patterns } = lexicon;
const COMMON_WORDS = [words.vagueNoun, words.discourseMarker, words.trade];
const PLURAL_OR_GERUND_ENDING = /(?:[^s]s|ing)$/;
const LOWER_CASE_LETTER = /\p{Ll}/u;

function isNamePart(token, next, previous) {
  if (token.text === '&') return true;
  if (!isCapitalized(token) || token.kind || COMMON_WORDS.some((list) => list.has(token.lemma)))
    return false;
  const precedesFirmWord = isCapitalized(next) && words.firmWord.has(next.norm);
  return (
    isNoun(token) ||
    words.honorific.has(token.norm) ||
    (['ADJ', 'VERB'].includes(token.pos) &&
      (precedesFirmWord || token.isUnknownWord || (isCapitalized(previous) && isNoun(previous))) &&
      !token.form?.startsWith('poss'))
  );
}

function isName(run, tokens, lowerCaseWords) {
  const start = tokens.indexOf(run[0]);
  const end = start + run.length;
  if (words.honorific.has(run[0].norm)) return run.length > 1;
  if (run.some(({ norm }) => words.placeWord.has(norm)) || tokens[start - 1]?.pos === 'DET')
    return false;
  if (run.length > 1 && words.firmWord.has(run.at(-1).norm)) return true;
  if (run.length === 1 && (run[0].text.length < 2 || lowerCaseWords.has(run[0].norm))) return false;
  const precedesPredicate = findMatches(tokens, patterns.afterName).some(
    (match) => match.start === end,
  );
  // The first word of a sentence is capitalized anyway: "Lintels are coming" names no firm.
  if (start === 0 && run.length === 1)
    return (
      precedesPredicate &&
      !PLURAL_OR_GERUND_ENDING.test(run[0].norm) &&
      (run[0].isUnknownWord || run[0].pos === 'PROPN')
    );
  const isProductName =
    isNoun(tokens[end]) ||
    tokens[end]?.pos === 'NUM' ||
    run.some(({ text }) => !LOWER_CASE_LETTER.test(text));
  return precedesPredicate || (start > 0 && !isProductName);
}

/** Lists the token runs that name a person or firm, judged by capitals and position. */
export function findNames(sentences) {
  const lowerCaseWords = new Set(sentences.flatMap(({ tokens }) => tokens.map(({ text }) => text)));
  return sentences.flatMap(({ tokens }) => {
    const namePartFlags = tokens.map((token, index) =>
      isNamePart(token, tokens[index + 1], tokens[index - 1]),
    );
    return splitBefore(
      tokens,
      (_, index) => !namePartFlags[index] || !namePartFlags[index - 1],
    ).filter((run) => namePartFlags[tokens.indexOf(run[0])] && isName(run, tokens, lowerCaseWords));
  });
}
