import { removeMatches } from '../text/patterns.js';
import { isWord, splitClauses, trimTokens } from '../text/tokens.js';

export function isPersonalPronoun(token, { words }) {
  return (
    words.speakerPronoun.has(token.norm) ||
    words.groupPronoun.has(token.norm) ||
    isListenerPronoun(token, { words })
  );
}

// German tells "Sie" (you) from "sie" (they) by its capital.
export function isListenerPronoun(token, { words }) {
  return words.listenerPronoun.has(token.norm) || words.listenerPronoun.has(token.text);
}

/** Whether the token at `index` stands for a thing that was named earlier. */
export function isAnaphor(tokens, index, { words }) {
  const token = tokens[index];
  if (!words.anaphor.has(token.norm)) return false;
  const isModified =
    ['ADJ', 'DET', 'NOUN'].includes(tokens[index - 1]?.pos) && words.proForm.has(token.norm);
  return (
    !isModified &&
    (token.pos === 'PRON' ||
      !['NOUN', 'PROPN', 'ADJ', 'NUM', 'DET', 'PRON'].includes(tokens[index + 1]?.pos))
  );
}

/** A clause that only addresses someone or fills a pause: "okay", "Gary". */
function isEmptyClause(clause) {
  return clause.every(
    (token) =>
      !isWord(token) || token.isDiscourseMarker || token.pos === 'INTJ' || token.party?.isPerson,
  );
}

export function trimPhrase(tokens, { words }) {
  return trimTokens(
    tokens,
    (token) => token.isDiscourseMarker && token.pos !== 'ADJ',
    (token) => words.danglingWord.has(token.text) || token.pos === 'CCONJ',
  );
}

/** Removes what belongs to speech and not to minutes: padding, tag questions, terms of address. */
export function cleanTokens(tokens, lexicon) {
  const unpadded = removeMatches(tokens, lexicon.patterns.padding);
  return trimPhrase(
    splitClauses(unpadded)
      .filter((clause) => !isEmptyClause(clause))
      .flat(),
    lexicon,
  );
}
