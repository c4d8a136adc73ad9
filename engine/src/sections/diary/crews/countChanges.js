import { equalsCue } from '../../text/cues.js';
import { hasKind } from '../words/spans.js';
import { readChangedCount } from './changedCount.js';
import { getCrewKey } from './crewNames.js';

const MAX_GAP_WORD_COUNT = 30;
const MAX_ORIGIN_WORD_COUNT = 3;

/** Lists the mentions up to the end of the next sentence, or up to the name of another crew. */
function listLaterMentions({ mention, name, additions, sentence }, diary, vocabulary) {
  const { words, names, mentions } = diary;
  const { end } = additions.at(-1) ?? mention;
  const crewKeys = [name, mention.countedName].filter(Boolean).map(getCrewKey);
  const isOtherCrew = (other) => !crewKeys.includes(getCrewKey(other));
  // "The apprentice" and "a second gang" are parts of the crew.
  const isPart = (other) =>
    equalsCue(other.text, vocabulary.supportingRole) ||
    equalsCue(`${other.text} ${words[other.end].norm}`, vocabulary.joining);
  const nextCrew = names.find(
    (other) => other.start >= end && isOtherCrew(other) && !isPart(other),
  );
  const limit = Math.min(nextCrew?.start ?? Infinity, end + MAX_GAP_WORD_COUNT);
  return mentions.filter(
    (later) =>
      later.start >= end &&
      later.start < limit &&
      hasKind(words[later.start], 'number') &&
      words[later.start].sentence.index <= sentence.index + 1 &&
      !(later.countedName && isOtherCrew(later.countedName)) &&
      !belongsToNextCrew(later, nextCrew, words),
  );
}

/** "2 more from Voltec". */
function belongsToNextCrew({ end }, nextCrew, words) {
  return (
    Boolean(nextCrew) &&
    nextCrew.start - end <= MAX_ORIGIN_WORD_COUNT &&
    words.slice(end, nextCrew.start).every((word) => hasKind(word, 'common'))
  );
}

/**
 * Raises the `count` of a crew that grows during the day: "plus 2 more", "7 after lunch", "so that
 * made 9". The mentions that say so are appended to its `additions`.
 */
export function applyCountChanges(reading, diary, vocabulary) {
  return listLaterMentions(reading, diary, vocabulary).reduce((current, mention) => {
    const count = readChangedCount(current, mention, diary.words, vocabulary);
    return count >= current.count
      ? { ...current, count, additions: [...current.additions, mention] }
      : current;
  }, reading);
}
