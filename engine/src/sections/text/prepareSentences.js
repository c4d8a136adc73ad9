import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';
import { listUnique } from '../../minutes/text/collections.js';
import { isWord, joinTokens, splitBefore } from '../../minutes/text/tokens.js';
import { applyFigureCorrections, joinCorrectionMarkers } from './corrections.js';
import { equalsCue } from './cues.js';
import { joinFragments } from './joinFragments.js';
import { findAnnouncedWeekday, separateToday } from './otherDays.js';

const MIN_PART_LENGTH = 2;

/** Where recognition set no full stop, the pause between two segments is the best boundary. */
function splitAtPauses(sentence, vocabulary) {
  const { tokens } = sentence;
  const countTokens = ({ segmentIndex }) =>
    tokens.filter((token) => token.segmentIndex === segmentIndex).length;
  const isBoundary = (token, index) =>
    token.segmentIndex !== tokens[index - 1].segmentIndex &&
    [token, tokens[index - 1]].every(
      (neighbor) => isWord(neighbor) && countTokens(neighbor) >= MIN_PART_LENGTH,
    ) &&
    !equalsCue(tokens[index - 1].text, vocabulary.unfinishedEnding);
  return splitBefore(tokens, isBoundary).map((part) => ({
    ...sentence,
    tokens: part,
    segmentIndexes: listUnique(part.map(({ segmentIndex }) => segmentIndex)).filter(
      Number.isInteger,
    ),
  }));
}

/** Gives each sentence its `text`, with figures as digits and corrected, and the texts of today. */
export function prepareSentences({ sentences, transcript, language, meetingDay }, vocabulary) {
  const written = sentences
    .flatMap((sentence) => splitAtPauses(sentence, vocabulary))
    .map((sentence) => ({
      ...sentence,
      text: vocabulary.writeFigures(joinTokens(sentence.tokens), language.lexicon.maps.number),
    }));
  const weekdayIndex = findAnnouncedWeekday(written, vocabulary) ?? getDay(parseISO(meetingDay));
  const joined = joinCorrectionMarkers(joinFragments(written, transcript, vocabulary), vocabulary);
  return applyFigureCorrections(joined, vocabulary).map((sentence, index) => ({
    ...sentence,
    index,
    ...separateToday(sentence.text, weekdayIndex, vocabulary),
  }));
}
