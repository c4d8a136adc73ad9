import { applyMatches } from './applyMatches.js';
import { loadDictionary } from './dictionary.js';
import { countEdits, describePhrase, scoreFuzzyMatch } from './scoreFuzzyMatch.js';
import { correctVocabulary } from './vocabulary/correctVocabulary.js';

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

/** Returns the `{ phrase, term }` matches, best first. */
function findMatches(phrases, terms) {
  return phrases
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
}

function correctProjectTerms(text, terms, isKnownWord) {
  if (terms.length === 0) return text;
  return applyMatches(text, findMatches(listPhrases(text, isKnownWord), terms));
}

/** The recognizer's language model ignores case, so it can spell a name in lower case. */
function restoreCapitals(texts, terms, dictionary) {
  const spellings = new Map(terms.map(({ text }) => [text.toLowerCase(), text]));
  const restoreWord = (word) =>
    spellings.has(word) && !dictionary.has(word) ? spellings.get(word) : word;
  return texts.map((text) => text.replace(/\p{L}+/gu, restoreWord));
}

/**
 * Replaces fuzzy matches of the meeting's glossary, attendee names and firms, and then, in English,
 * of general construction terms. A changed segment keeps the model's words in `recognizedText`.
 */
export async function correctTerms(segments, meeting) {
  const terms = listTerms(meeting);
  const dictionary = await loadDictionary(meeting.language);
  const projectWords = new Set(terms.flatMap(({ text }) => text.toLowerCase().split(/\P{L}+/u)));
  // undefined where the language has no dictionary
  const isKnownWord = (word) => projectWords.has(word.toLowerCase()) || dictionary?.has(word);

  let texts = segments.map(({ text }) => correctProjectTerms(text, terms, isKnownWord));
  if (meeting.language === 'en') {
    texts = restoreCapitals(texts, terms, dictionary);
    texts = await correctVocabulary(texts, { meeting, dictionary, projectWords });
  }
  return segments.map((segment, index) => {
    const text = texts[index];
    return text === segment.text ? segment : { ...segment, text, recognizedText: segment.text };
  });
}
