import { hasCue } from '../text/patterns.js';
import { isWord } from '../text/tokens.js';
import { createDateToken, MIN_UNMARKED_DAY } from './markDates.js';

const MAX_LOOKBACK = 3;

function findLoneOrdinal({ tokens }) {
  const words = tokens.filter((token) => isWord(token) && !token.isDiscourseMarker);
  return words.length === 1 && words[0].kind === 'ordinal' && words[0].value >= MIN_UNMARKED_DAY
    ? words[0]
    : undefined;
}

/** Reads a lone "Twenty-seventh" as a day of the month where a date is being negotiated. */
export function markOrdinalReplies(sentences, { meetingDay, language: { lexicon } }) {
  return sentences.map((sentence, index) => {
    const ordinal = findLoneOrdinal(sentence);
    if (!ordinal) return sentence;
    const dueDate = createDateToken(
      [ordinal],
      { name: 'bareOrdinal', slots: { ordinal: ordinal.value } },
      { meetingDay, lexicon },
    );
    const preceding = sentences.slice(Math.max(0, index - MAX_LOOKBACK), index);
    const isNegotiation = preceding.some((other) => other.dueDate || hasCue(other, 'whenQuestion'));
    const isRepetition = preceding.some((other) => other.dueDate?.date === dueDate.date);
    if (!dueDate.date || !isNegotiation || isRepetition) return sentence;
    const dateToken = { ...dueDate, clauseIndex: ordinal.clauseIndex, terms: [] };
    const tokens = sentence.tokens.map((token) => (token === ordinal ? dateToken : token));
    return { ...sentence, tokens, terms: [], dueDate: dateToken };
  });
}
