import { containsCue, endsWithCue, listCueMatches, replaceCues } from '../text/cues.js';
import { listContentWords } from '../text/words.js';

/** "We started" and "the lads started" concern the site's hours, and "the pour started" does not. */
export function concernsWholeSite(phrase, vocabulary) {
  const { generalSubject, workStart, workEnd, workingTime, hoursWord, degreeUnit } = vocabulary;
  // Without punctuation, the weather and the head counts run straight into the hours.
  const boundary = listCueMatches(phrase, [generalSubject, degreeUnit, vocabulary.person]).at(-1);
  const clause = phrase.slice(boundary?.index);
  const cues = [workEnd, workStart, generalSubject, workingTime, hoursWord, degreeUnit];
  const remainder = replaceCues(clause, [...cues, vocabulary.temperatureWord], '');
  // "Did not start until 8" gives a start, despite its negation.
  const isNegated =
    containsCue(clause, vocabulary.negation) && !endsWithCue(clause, vocabulary.rangeWord);
  return (
    !isNegated &&
    !containsCue(remainder, vocabulary.otherSubject) &&
    listContentWords(remainder, vocabulary).length === 0
  );
}

/** Returns the words before a time, less those that belong to the weather or to a count. */
export function getSubjectText({ before, followsFigure }, vocabulary) {
  const { trade, condition, ambiguousCondition, workingTime } = vocabulary;
  const { conditionSuffix, temperatureTopic, workStart } = vocabulary;
  const text = replaceCues(
    before,
    [
      `^.*(?:${condition}|${ambiguousCondition})(?: (?:${conditionSuffix}))*(?= .*(?:${workingTime}))`,
      // Unlike rain, these cannot be what started.
      `^.*(?:${temperatureTopic}|${conditionSuffix})(?= (?:${workStart}))`,
    ],
    '',
  );
  return followsFigure ? replaceCues(text, `^(?:\\p{L}+ )?(?:${trade})`, '') : text;
}
