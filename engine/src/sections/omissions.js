import { isDate } from '../minutes/text/tokens.js';
import { containsCue, startsWithCue } from './text/cues.js';
import { countSharedWords } from './text/sources.js';
import { hasFigure, listContentWords } from './text/words.js';

const MIN_CONTENT_WORDS = 2;
// A dictation's opening line names the project and the day. A longer one reports something.
const MAX_FRAMING_WORDS = 8;
const MAX_SMALL_TALK_SITE_NOUNS = 1;
const MAX_CHAT_PROBABILITY = 0.4;

/** "Site diary for Tuesday" and "Mill Lane, Tuesday". */
function isFraming({ text, tokens, index }, vocabulary) {
  const namesDay =
    containsCue(text, vocabulary.weekdays) || tokens.some(({ kind }) => kind === 'month');
  const isTitle = index === 0 && namesDay && !containsCue(text, vocabulary.presenceVerb);
  const isShort = listContentWords(text, vocabulary).length <= MAX_FRAMING_WORDS;
  return isShort && (isTitle || containsCue(text, vocabulary.framing));
}

/** Whether `sentence` is small talk, speculation or the dictation's opening line. */
export function isAside(sentence, { vocabulary }) {
  const { text, tokens, siteNounCount, probabilities } = sentence;
  const isSubstantial = siteNounCount > 0 || hasFigure(text);
  return (
    containsCue(text, vocabulary.speculation) ||
    isFraming(sentence, vocabulary) ||
    (containsCue(text, vocabulary.smallTalk) && siteNounCount <= MAX_SMALL_TALK_SITE_NOUNS) ||
    tokens.every(({ pos }) => ['DATE', 'PUNCT'].includes(pos)) ||
    listContentWords(text, vocabulary).length < (siteNounCount > 0 ? 1 : MIN_CONTENT_WORDS) ||
    (!isSubstantial && probabilities.chat > MAX_CHAT_PROBABILITY)
  );
}

function listCitingLines({ segmentIndexes }, lines) {
  return lines.filter((line) =>
    line.segmentIndexes.some((index) => segmentIndexes.includes(index)),
  );
}

/**
 * Whether a decision or an open item states the outcome of `sentence`. Only that line follows
 * later changes, so a copy in a text section could keep a plan or a date that no longer holds.
 */
export function isCoveredByLine(sentence, { lines, lineSentences, vocabulary }) {
  const { text, dueDate, siteNounCount } = sentence;
  if (lineSentences.has(sentence)) return true;
  const citingLines = listCitingLines(sentence, lines);
  const setsDueDate = citingLines.some((line) => line.dueDate && line.dueDate === dueDate?.date);
  const isFollowUp = siteNounCount === 0 && startsWithCue(text, vocabulary.followUpOpener);
  return (
    citingLines.length > 0 &&
    (setsDueDate || isFollowUp || containsCue(text, vocabulary.openDetail))
  );
}

/** Whether `sentence` gives a plan that was dropped, or a date that its open item no longer has. */
export function isSuperseded(sentence, { lines, meetingDay, vocabulary }) {
  const dates = sentence.tokens
    .filter((token) => isDate(token) && token.date > meetingDay)
    .map(({ date }) => date);
  const dueDates = listCitingLines(sentence, lines)
    .filter(({ title }) => title && countSharedWords(title, sentence.text, vocabulary) > 0)
    .flatMap(({ dueDate }) => dueDate ?? []);
  const isMoved =
    dates.length > 0 && dueDates.length > 0 && !dates.some((date) => dueDates.includes(date));
  return isMoved || containsCue(sentence.text, vocabulary.abandonedPlan);
}
