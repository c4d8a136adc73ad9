import { getProbability } from '../classifier/labels.js';
import { findBest } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';

const MIN_SCORE = 0.6;
const EXCHANGE_LENGTH = 6;

/** Finds the date of the next meeting, with the sentences that fix it. */
export function findNextMeeting({ sentences, meetingDay, spontaneity }) {
  // In spontaneous speech, a bare "the first" is rarely a day.
  const isAhead = ({ dueDate }) =>
    dueDate?.date > meetingDay &&
    !(spontaneity > 0.5 && dueDate.rule === 'bareOrdinal' && !dueDate.weekday);
  const readExchange = (opening) => {
    const window = sentences.slice(opening.index, opening.index + EXCHANGE_LENGTH);
    const end = window.findIndex(
      (sentence) =>
        sentence !== opening &&
        sentence.nounTerms.length > 0 &&
        getProbability(sentence, 'request', 'commit', 'assign', 'topic') > 0.6,
    );
    return end < 0 ? window : window.slice(0, end);
  };
  const opening = findBest(
    sentences
      .filter(
        (sentence) => getProbability(sentence, 'next') > 0.2 || hasCue(sentence, 'nextMeeting'),
      )
      .filter((sentence) => readExchange(sentence).some(isAhead)),
    (sentence) =>
      getProbability(sentence, 'next') +
      (hasCue(sentence, 'nextMeeting') ? 0.4 : -0.2) +
      (0.3 * sentence.index) / sentences.length -
      getProbability(sentence, 'request', 'commit', 'assign') * 0.5,
    MIN_SCORE,
  );
  if (!opening) return { date: null, sentences: [] };
  const dated = readExchange(opening).filter(isAhead);
  const settled =
    dated.findLast(
      (sentence) =>
        getProbability(sentence, 'next', 'correct', 'accept', 'propose', 'agree', 'decide') > 0.5,
    ) ?? dated[0];
  return {
    date: settled.dueDate.date,
    sentences: sentences.slice(opening.index, settled.index + 1),
  };
}
