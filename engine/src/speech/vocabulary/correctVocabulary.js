import { applyMatches } from '../applyMatches.js';
import { findVocabularyMatches } from './findVocabularyMatches.js';
import { encodePhonemes } from './soundSimilarity.js';
import { createTermIndex, loadVocabulary } from './termIndex.js';

const WORD_PATTERN = /[\p{L}\p{N}'’-]+/gu;
// At the start of a sentence, a shorter unknown word is taken for a name: "Lori", "Curtis".
const MAX_NAME_LENGTH = 7;

function classifyWord(text, dictionary) {
  if (dictionary.has(text)) return 'dictionaryWord';
  // The dictionary lacks the less frequent inflections of its words.
  const stem = text.replace(/(e?s|ed|ing|ers?|ly)$/, '');
  const stems = [stem, `${stem}e`, stem.replace(/(.)\1$/, '$1'), stem.replace(/i$/, 'y')];
  return stem !== text && stems.some(dictionary.has) ? 'rareWord' : 'nonWord';
}

function splitWords(text, { dictionary, isProtected, isTerm }) {
  return [...text.matchAll(WORD_PATTERN)].map(({ 0: spelling, index: start }) => {
    const word = spelling.toLowerCase();
    const precedingText = text.slice(Math.max(0, start - 5), start);
    const startsSentence = /^$|(?<!\b(Mrs?|Ms|Dr))[.?!] $/.test(precedingText);
    const kind = classifyWord(word, dictionary);
    const mayBeName =
      spelling !== word && (!startsSentence || (word.length <= MAX_NAME_LENGTH && !isTerm(word)));
    return {
      text: word,
      sounds: encodePhonemes(word),
      start,
      end: start + spelling.length,
      kind,
      followsWord: /\p{L} $/u.test(precedingText),
      isTerm: isTerm(word),
      isProtected: mayBeName || isProtected(word) || !/^[a-z]{2,}$/.test(word),
    };
  });
}

/** Lists the unprotected words, and each pair of them that is adjacent. */
function listMentions(words) {
  return words.flatMap((word, index) => {
    if (word.isProtected) return [];
    const previous = words[index - 1];
    const isPair = word.followsWord && !previous.isProtected;
    return isPair ? [word.text, `${previous.text} ${word.text}`] : [word.text];
  });
}

/**
 * Corrects near misses of English construction terms in `texts`, the segments of one recording.
 * `projectWords`, the lower-case words of the glossary and the attendees' names, are never changed.
 */
export async function correctVocabulary(texts, { meeting, dictionary, projectWords }) {
  const { termIndex, protectedWords } = await loadVocabulary();
  const isProtected = (word) => protectedWords.has(word) || projectWords.has(word);

  const titles = (meeting.previousOpenItems ?? []).map(({ title }) => title);
  const agendaTexts = [...titles, ...(meeting.standingAgenda ?? [])].flatMap((title) =>
    listMentions(splitWords(title, { dictionary, isProtected, isTerm: termIndex.hasWord })),
  );
  const agendaIndex = createTermIndex(agendaTexts);
  const isTerm = (word) => termIndex.hasWord(word) || agendaIndex.hasWord(word);

  const wordsByText = texts.map((text) => splitWords(text, { dictionary, isProtected, isTerm }));
  const recognizedTerms = wordsByText.flatMap(listMentions).filter(termIndex.hasTerm);
  const mentionIndex = createTermIndex([...agendaTexts, ...recognizedTerms]);

  const context = {
    isTerm,
    isProtected,
    isCollocation: termIndex.hasTerm,
    isMentioned: mentionIndex.hasTerm,
    listMentionedCandidates: mentionIndex.listCandidates,
    listCandidates: (sounds) =>
      termIndex.listCandidates(sounds).concat(agendaIndex.listCandidates(sounds)),
    listCollocations: (word) =>
      termIndex.listCollocations(word).concat(agendaIndex.listCollocations(word)),
  };
  return texts.map((text, index) =>
    applyMatches(text, findVocabularyMatches(wordsByText[index], context)),
  );
}
