import {
  containsCue,
  endsWithCue,
  equalsCue,
  replaceCues,
  startsWithCue,
} from '../../text/cues.js';
import { listContentWords } from '../../text/words.js';
import {
  getSurroundingText,
  getTextAfter,
  getTextBefore,
  hasKind,
  joinTexts,
} from '../words/spans.js';
import { isAttendance } from './countEvidence.js';

const MAX_ADJACENT_WORD_COUNT = 10;
const CLAUSE_WORD_COUNT = 6;

/** In "4 joiners hung the doors, and 2 more", the second number may count the verb's object. */
function hasObject(gapWords, vocabulary) {
  const { placePreposition, laterInDay, earlierInDay, incrementPrefix, laterCountPrefix } =
    vocabulary;
  const cues = [
    `(?:${placePreposition})(?: \\p{L}+){1,2}`,
    laterCountPrefix,
    laterInDay,
    earlierInDay,
    incrementPrefix,
  ];
  return listContentWords(replaceCues(joinTexts(gapWords), cues, ''), vocabulary).length > 0;
}

/** Removes "at 10" and "ab 10 Uhr", whose numbers count nothing. */
function removeTimes(words, { timePrefix, timeSuffix }) {
  const isHour = (index) =>
    hasKind(words[index], 'number') && equalsCue(words[index - 1]?.norm, timePrefix);
  return words.filter((word, index) => !isHour(index) && !equalsCue(word.norm, timeSuffix));
}

/** "Another 2 from the water board" belong to another employer, unlike "another 2 from noon". */
function hasOtherOrigin(textAfter, { origin, laterInDay }) {
  return containsCue(replaceCues(textAfter, laterInDay, ''), origin);
}

function describeChange(previous, mention, words, vocabulary) {
  const gapWords = removeTimes(words.slice(previous.end, mention.start), vocabulary);
  const textAfter = getTextAfter(words, mention.end - 1);
  const hasOtherTopic = gapWords.some((word) => hasKind(word, 'number', 'weather', 'stop'));
  return {
    gapText: joinTexts(gapWords),
    textBefore: getTextBefore(words, mention.start),
    clause: getSurroundingText(words, mention.start, CLAUSE_WORD_COUNT, ['separator']),
    textAfter,
    hasOtherNoun:
      !mention.hasPersonNoun &&
      textAfter !== '' &&
      !startsWithCue(textAfter, vocabulary.bareCountSuffix),
    // "6 men" in a new sentence may be any crew's, or the sum of all crews.
    namesSameCrew:
      Boolean(mention.countedName) ||
      (mention.hasPersonNoun &&
        (!gapWords.some((word) => hasKind(word, 'stop')) ||
          containsCue(getTextBefore(words, mention.start), vocabulary.firmPronoun))),
    isAdjacent:
      gapWords.length <= MAX_ADJACENT_WORD_COUNT &&
      !hasOtherTopic &&
      !hasObject(gapWords, vocabulary),
    followsQuantity: gapWords.some(
      (word, index) => hasKind(word, 'number') && hasKind(gapWords[index + 1], 'measure', 'other'),
    ),
  };
}

/** "Hale had 3 men on the roof and 2 on the gutters". */
function isSecondGroup(reading, mention, change, { placePreposition, addition, laterInDay }) {
  return (
    reading.position === 'before' &&
    reading.hasConstruction &&
    !mention.countedName &&
    change.isAdjacent &&
    endsWithCue(change.gapText, addition) &&
    !containsCue(change.textAfter, laterInDay) &&
    [change.gapText, change.textAfter].every((text) =>
      startsWithCue(text, `(?:${placePreposition})(?= \\p{L})(?! site| and)`),
    )
  );
}

/** "Went up to 7", "4 in the morning and 7 after lunch", "4, then 7". */
function isLaterCount(mention, change, vocabulary) {
  const { gapText, textBefore, textAfter, clause, isAdjacent } = change;
  if (containsCue(clause, vocabulary.total)) return false;
  if (endsWithCue(textBefore, vocabulary.laterCountPrefix))
    return isAdjacent || change.namesSameCrew;
  const contrastsDayParts =
    containsCue(gapText, vocabulary.earlierInDay) &&
    startsWithCue(textAfter, vocabulary.laterInDay);
  const isNextStep = textAfter === '' && endsWithCue(textBefore, vocabulary.nextStep);
  return isAdjacent && (contrastsDayParts || isNextStep);
}

/** Returns the size of the crew of `reading` after `mention`, or 0 if `mention` does not change it. */
export function readChangedCount(reading, mention, words, vocabulary) {
  const previous = reading.additions.at(-1) ?? reading.mention;
  const change = describeChange(previous, mention, words, vocabulary);
  const countsOthers = change.hasOtherNoun || hasOtherOrigin(change.textAfter, vocabulary);
  if (countsOthers || !isAttendance({ mention }, words, vocabulary)) return 0;
  const mentionsJoining = (text) =>
    !change.followsQuantity && containsCue(text, vocabulary.joining);
  if (mention.isIncrement || isSecondGroup(reading, mention, change, vocabulary)) {
    const countsPeople =
      change.namesSameCrew || change.isAdjacent || mentionsJoining(change.clause);
    return countsPeople ? reading.count + mention.count : 0;
  }
  const hasGrown =
    (previous.isIncrement && !change.followsQuantity) || mentionsJoining(change.gapText);
  const isSum = hasGrown && endsWithCue(change.textBefore, vocabulary.sumPrefix);
  return isSum || isLaterCount(mention, change, vocabulary) ? mention.count : 0;
}
