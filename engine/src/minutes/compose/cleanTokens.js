import { removeMatches } from '../text/patterns.js';
import { isNoun, isVerb, isWord, splitClauses, trimTokens } from '../text/tokens.js';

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

/** "When I'm back" and "before we go home" tell of the speaker's day, and set no condition. */
export function isPersonalTiming(clause, lexicon) {
  const { words } = lexicon;
  const isWork = (token) =>
    token.isSiteNoun || (token.terms.length > 0 && words.taskVerb.has(token.lemma));
  return (
    words.timingWord.has(clause[0].norm) &&
    clause.some((token) => isPersonalPronoun(token, lexicon)) &&
    !clause.some(isWork)
  );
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

/** Removes "so" and "right" from the start of a phrase, and a dangling "the" or "and" from its end. */
export function trimPhrase(tokens, { words }, isLeading = (token) => token.isDiscourseMarker) {
  // German keeps a first word that the verb follows: "Dann bleibt die Wand".
  const isFronted = (token) =>
    words.frontedAdverb?.has(token.norm) && isVerb(tokens[tokens.indexOf(token) + 1]);
  const isAttribute = (token) => token.pos === 'ADJ' && isNoun(tokens[tokens.indexOf(token) + 1]);
  return trimTokens(
    tokens,
    (token) => isLeading(token) && !isAttribute(token) && !isFronted(token),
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
