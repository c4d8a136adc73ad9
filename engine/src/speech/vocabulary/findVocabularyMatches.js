import { distance } from 'fastest-levenshtein';
import { hasSameConsonants, measureSoundSimilarity } from './soundSimilarity.js';

// Added to the similarity of a term that this meeting uses elsewhere.
const CONTEXT_BONUS = 0.06;
// The minimum score, by the other evidence for a correction. Outside a collocation, a dictionary
// word must be a homophone of a term that this meeting uses.
const MIN_SCORE = {
  collocation: 0.75,
  nonWord: 0.84,
  rareWord: 0.94,
  dictionaryWord: 1 + CONTEXT_BONUS,
};
// Shorter terms have too many neighbours to be matched on their own.
const MIN_TERM_SOUNDS = 5;
const MAX_LENGTH_DIFFERENCE = 2;
const NEGATIVE_AFFIX_PATTERN = /^(un|non|dis|mis|de(?=.{6}))|less$/;

function createMatch(words, term, score) {
  return { phrase: { start: words[0].start, end: words.at(-1).end }, term, score };
}

function getContextBonus(term, context) {
  const singular = term.text.replace(/s$/, '');
  return [singular, `${singular}s`].some(context.isMentioned) ? CONTEXT_BONUS : 0;
}

/** "Regrouted" and "ungalvanized" are not recognition errors: they differ in meaning from their stems. */
function isDerivedForm(text, term) {
  return (
    text.includes(term.text.replace(/(e|e?s|ing|ed|er)$/, '')) ||
    term.text.includes(text) ||
    NEGATIVE_AFFIX_PATTERN.test(text) !== NEGATIVE_AFFIX_PATTERN.test(term.text)
  );
}

/** So many terms end in "ing" that sharing this ending is no evidence. */
function measureStemSimilarity(first, second) {
  const end = first.endsWith('ing') && second.endsWith('ing') ? -'ing'.length : undefined;
  return measureSoundSimilarity(first.slice(0, end), second.slice(0, end));
}

function getMinScore(words) {
  return Math.min(...words.map(({ kind }) => MIN_SCORE[kind]));
}

/** Matches one or two words, as a whole, with the terms that sound like them: "borhoe". */
function matchSounds(words, context) {
  if (words.some(({ isTerm }) => isTerm)) return [];
  const text = words.map((word) => word.text).join(' ');
  const sounds = words.map((word) => word.sounds).join('');
  if (sounds.length < MIN_TERM_SOUNDS) return [];
  const minScore = getMinScore(words);
  const candidates =
    minScore > 1 ? context.listMentionedCandidates(sounds) : context.listCandidates(sounds);
  const [best, ...others] = candidates
    .filter(
      (term) =>
        term.sounds.length >= MIN_TERM_SOUNDS &&
        Math.abs(term.sounds.length - sounds.length) <= MAX_LENGTH_DIFFERENCE &&
        distance(term.sounds, sounds) < sounds.length / 2 &&
        !isDerivedForm(text, term),
    )
    .map((term) => {
      const similarity = measureStemSimilarity(sounds, term.sounds);
      return createMatch(words, term, similarity + getContextBonus(term, context));
    })
    .filter(({ score }) => score >= minScore)
    .sort((first, second) => second.score - first.score);
  const isAmbiguous = others.some(
    ({ score, term }) => score === best.score && term.text !== best.term.text,
  );
  return best && !isAmbiguous ? [best] : [];
}

/** Matches a term that was written as two words: "way leave". */
function matchSplitWord(pair, context) {
  if (context.isCollocation(`${pair[0].text} ${pair[1].text}`)) return [];
  const text = pair[0].text + pair[1].text;
  return context.isTerm(text) ? [createMatch(pair, { text }, 1 + CONTEXT_BONUS)] : [];
}

/**
 * Matches a collocation of which the word at `anchorIndex` was recognized: "rising mean". Of a real
 * word only the vowels may change, so that "side entrance" does not become "site entrance".
 */
function matchCollocation(pair, anchorIndex, context) {
  const wordIndex = 1 - anchorIndex;
  const [anchor, word] = [pair[anchorIndex], pair[wordIndex]];
  if (word.isProtected || word.isTerm) return [];
  return context
    .listCollocations(anchor.text)
    .filter(({ words }) => words[anchorIndex] === anchor.text)
    .filter(
      ({ wordSounds }) =>
        word.kind === 'nonWord' || hasSameConsonants(word.sounds, wordSounds[wordIndex]),
    )
    .map((collocation) => {
      const text = collocation.words[wordIndex];
      const similarity = measureStemSimilarity(word.sounds, collocation.wordSounds[wordIndex]);
      return createMatch([word], { text }, similarity + getContextBonus(collocation, context));
    })
    .filter(({ score, term }) => score >= MIN_SCORE.collocation && !isDerivedForm(word.text, term));
}

/** Returns every `{ phrase, term, score }` for the `words` of one segment, best first. */
export function findVocabularyMatches(words, context) {
  const matches = words.flatMap((word, index) => {
    const wordMatches = word.isProtected ? [] : matchSounds([word], context);
    if (!words[index + 1]?.followsWord) return wordMatches;
    const pair = [word, words[index + 1]];
    wordMatches.push(...matchCollocation(pair, 0, context), ...matchCollocation(pair, 1, context));
    if (pair.some(({ isProtected }) => isProtected)) return wordMatches;
    return [...wordMatches, ...matchSplitWord(pair, context), ...matchSounds(pair, context)];
  });
  return matches
    .filter(({ term }) => !term.text.split(' ').some(context.isProtected))
    .sort((first, second) => second.score - first.score);
}
