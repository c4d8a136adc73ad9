import { capitalizeText } from '../../minutes/text/tokens.js';
import { equalsCue } from './cues.js';
import { isContentWord, startsWithCapital } from './words.js';

const MAX_NAME_WORDS = 4;

/** Whether `word` marks a name as a firm's or a trade's: "Roofing", "GmbH", "plumbers". */
export function isFirmWord(word, { language, vocabulary }) {
  if (!isContentWord(word, vocabulary)) return false;
  return (
    language.lexicon.words.firmWord.has(word.toLowerCase()) ||
    equalsCue(word, vocabulary.trade) ||
    equalsCue(word, vocabulary.firmWord)
  );
}

function continuesName(words, start, index, context) {
  const word = words[index];
  if (['and', 'und', '&'].includes(word)) {
    return word === '&' || equalsCue(words[index + 1], context.vocabulary.firmPartner);
  }
  if (!isContentWord(word, context.vocabulary)) return false;
  if (isFirmWord(word, context) || startsWithCapital(word)) return true;
  // "The timber frame crew"
  if (
    equalsCue(words[start - 1], context.vocabulary.definiteArticle) &&
    equalsCue(words[index + 1], context.vocabulary.groupSuffix)
  )
    return true;
  // Without capitals, a trade that opens the name is followed by its owner: "elektro sauter".
  return (
    context.vocabulary.isTradeFirst &&
    index === start + 1 &&
    !startsWithCapital(words[start]) &&
    isFirmWord(words[start], context)
  );
}

/** Returns the words of the name that begins at `start`. */
export function readName(words, start, context) {
  if (!isContentWord(words[start], context.vocabulary)) return [];
  let end = start + 1;
  while (end - start < MAX_NAME_WORDS && continuesName(words, start, end, context)) end += 1;
  return words.slice(start, end);
}

/** Returns the project's spelling of the one firm that `nameWords` can stand for. */
function findKnownFirm(nameWords, context) {
  const { attendees = [], glossary = [] } = context.meeting;
  if (nameWords.every((word) => isFirmWord(word, context))) return undefined;
  const names = new Set([...attendees.map(({ company }) => company), ...glossary].filter(Boolean));
  const matches = [...names].filter((name) =>
    nameWords.every((word) => name.toLowerCase().split(' ').includes(word.toLowerCase())),
  );
  return matches.length === 1 ? matches[0] : undefined;
}

export function formatFirmName(nameWords, context) {
  const capitalizeWord = (word) =>
    isContentWord(word, context.vocabulary) ? capitalizeText(word) : word;
  return (
    findKnownFirm(nameWords, context) ?? nameWords.map(capitalizeWord).join(' ').replace(/'s$/, '')
  );
}
