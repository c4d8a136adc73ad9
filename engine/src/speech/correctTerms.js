import { loadDictionary } from './dictionary.js';
import { countEdits, describePhrase, isSameText, scoreFuzzyMatch } from './scoreFuzzyMatch.js';

const MAX_PHRASE_WORDS = 3;
const MIN_TERM_LETTERS = 4;
// "Block A" and "Level 2" differ from their neighbours by one character, so they are not matched.
const IDENTIFIER_PATTERN = /\p{N}|(^|\s)\p{L}(\s|$)/u;

function listTerms({ attendees, glossary }) {
  const names = (attendees ?? []).flatMap(({ name, company }) => [name, company]).filter(Boolean);
  const texts = [...(glossary ?? []), ...names, ...names.flatMap((name) => name.split(/[\s,]+/))];
  return [...new Set(texts.map((text) => text.normalize().trim()))]
    .filter((text) => !IDENTIFIER_PATTERN.test(text))
    .map(describePhrase)
    .filter(({ letters }) => letters.length >= MIN_TERM_LETTERS);
}

/** Lists each run of up to three words with no punctuation between them. */
function listPhrases(text, isKnownWord) {
  const words = [...text.matchAll(/\p{L}+/gu)].map(({ 0: word, index }) => ({
    start: index,
    end: index + word.length,
    isInDictionary: isKnownWord(word),
  }));
  return words.flatMap(({ start, isInDictionary }, firstIndex) => {
    const run = words.slice(firstIndex, firstIndex + MAX_PHRASE_WORDS);
    const phrases = run.map(({ end }, lastIndex) => ({
      ...describePhrase(text.slice(start, end)),
      start,
      end,
      isDictionaryWord: lastIndex === 0 && isInDictionary,
      hasNonWord: run.slice(0, lastIndex + 1).some((word) => word.isInDictionary === false),
    }));
    return phrases.filter((phrase) => /^[\p{L} -]+$/u.test(phrase.text));
  });
}

/** Replacing "no drainage" by "drainage" would delete a word: a part of the phrase is as near. */
function hasExtraWord({ phrase, term }, phrases) {
  return phrases
    .filter((part) => part !== phrase && part.start >= phrase.start && part.end <= phrase.end)
    .some((part) => countEdits(part, term) <= countEdits(phrase, term));
}

/** Returns the best `{ phrase, term }` matches that don't overlap. */
function findMatches(phrases, terms) {
  const matches = phrases
    .flatMap((phrase) =>
      terms
        .filter((term) => scoreFuzzyMatch(phrase, term) > 0)
        .map((term) => ({ phrase, term, score: scoreFuzzyMatch(phrase, term) })),
    )
    .filter((match) => !hasExtraWord(match, phrases))
    .sort(
      (first, second) =>
        second.score - first.score ||
        countEdits(first.phrase, first.term) - countEdits(second.phrase, second.term),
    );

  const accepted = [];
  for (const match of matches) {
    const { start, end } = match.phrase;
    if (accepted.every(({ phrase }) => phrase.end <= start || end <= phrase.start)) {
      accepted.push(match);
    }
  }
  return accepted;
}

function correctText(text, terms, isKnownWord) {
  const matches = findMatches(listPhrases(text, isKnownWord), terms);
  let corrected = text;
  // From the end, so that a replacement leaves the earlier positions valid.
  matches.sort((first, second) => second.phrase.start - first.phrase.start);
  for (const { phrase, term } of matches) {
    if (isSameText(phrase, term)) continue;
    const initial = /^\p{Lu}/u.test(phrase.text) ? term.text[0].toUpperCase() : term.text[0];
    const replacement = initial + term.text.slice(1);
    corrected = corrected.slice(0, phrase.start) + replacement + corrected.slice(phrase.end);
  }
  return corrected;
}

/**
 * Replaces fuzzy matches of the meeting's glossary, attendee names and firms ("brainage").
 * A changed segment keeps the model's words in `recognizedText`.
 */
export async function correctTerms(segments, meeting) {
  const terms = listTerms(meeting);
  if (terms.length === 0) return segments;
  const dictionary = await loadDictionary(meeting.language);
  const termWords = new Set(terms.flatMap(({ text }) => text.toLowerCase().split(/\P{L}+/u)));
  // undefined where the language has no dictionary
  const isKnownWord = (word) => termWords.has(word.toLowerCase()) || dictionary?.has(word);
  return segments.map((segment) => {
    const text = correctText(segment.text, terms, isKnownWord);
    return text === segment.text ? segment : { ...segment, text, recognizedText: segment.text };
  });
}
