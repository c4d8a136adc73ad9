import { containsCue, equalsCue, startsWithCue } from '../../text/cues.js';
import { hasKind, joinTexts } from '../words/spans.js';

/** Lists the words after the last one about the weather, which ends any earlier subject. */
function listSubjectWords(words, { outdoors, condition, weatherTopic }) {
  const index = words.findLastIndex(({ norm }) =>
    equalsCue(norm, [outdoors, condition, weatherTopic]),
  );
  return words.slice(index + 1);
}

/** Whether the degrees are those of a material, a room, an angle or a limit. */
function hasNonAirSubject(number, vocabulary) {
  const { word, clauseBefore, subjectWords, textBefore, textAfter } = number;
  const { material, otherMeasure, temperatureLimit, outdoors, indoors, dayPart } = vocabulary;
  const hasSubject = (words, cues) =>
    containsCue(joinTexts(listSubjectWords(words, vocabulary)), cues);
  if (
    hasSubject(clauseBefore, [otherMeasure, temperatureLimit]) ||
    startsWithCue(textAfter, indoors)
  ) {
    return true;
  }
  // A project's name, such as "Water Lane", may run into the weather.
  const opensDiary =
    word.sentence.index === 0 && containsCue(`${textBefore} ${textAfter}`, dayPart);
  return hasSubject(subjectWords, material) && !opensDiary && !startsWithCue(textAfter, outdoors);
}

export function isNearWeather({ reportWords }, { temperatureTopic, outdoors }) {
  return (
    reportWords.some((word) => hasKind(word, 'weather')) ||
    containsCue(joinTexts(reportWords), [temperatureTopic, outdoors])
  );
}

/** Degrees are the air's near words about the weather, at a time of day, or if said of nothing. */
export function isAirTemperature(number, vocabulary) {
  if (hasNonAirSubject(number, vocabulary)) return false;
  const clause = [...number.clauseBefore, ...number.clauseAfter];
  const { dayPart, startOfDay, lowMarker, highMarker, temperatureChange } = vocabulary;
  return (
    isNearWeather(number, vocabulary) ||
    containsCue(number.statementText, [
      dayPart,
      startOfDay,
      lowMarker,
      highMarker,
      temperatureChange,
    ]) ||
    !clause.some((word) => hasKind(word, 'other', 'place'))
  );
}
