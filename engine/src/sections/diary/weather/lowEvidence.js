import { containsCue, replaceCues } from '../../text/cues.js';
import { joinTexts, listWordsAfter, listWordsBefore } from '../words/spans.js';

const PHRASE_WORD_COUNT = 5;
const CLAUSE_WORD_COUNT = 9;

/** Removes "sunny all day" and "tagsüber Regen", whose time of day is not the temperature's. */
function removeTimedConditions(text, vocabulary) {
  const { condition, ambiguousCondition, highMarker, laterMarker, lowMarker } = vocabulary;
  const weather = `(?:${condition}|${ambiguousCondition})`;
  const marker = `(?:${highMarker}|${laterMarker}|${lowMarker})`;
  const gap = String.raw`(?: \p{L}{1,4}){0,2} `;
  const weatherFirst = `${weather}${gap}${marker}`;
  const markerFirst = `${marker}${gap}(?!${weatherFirst}$)${weather}`;
  return replaceCues(text, [markerFirst, weatherFirst], '');
}

/** Removes "we started at 7" and "it started raining", but keeps "when we started at 7". */
function removeUnrelatedStart(text, { workStart, timePrefix, timeConjunction, condition }) {
  if (containsCue(text, timeConjunction)) return text;
  return replaceCues(text, String.raw`(?:${workStart}) (?:${timePrefix}|${condition}|\d).*`, '');
}

/** Whether the temperature at `index` is the night's or the morning's. The narrowest scope decides. */
export function isLowReading(words, index, vocabulary) {
  const { lowMarker, startOfDay, highMarker, laterMarker, night, extremeLink } = vocabulary;
  const getScopeText = (beforeCount, afterCount, boundaryKinds) => {
    const before = joinTexts(listWordsBefore(words, index, beforeCount, boundaryKinds));
    const after = joinTexts(listWordsAfter(words, index, afterCount, boundaryKinds));
    return `${before} ${words[index].text} ${removeUnrelatedStart(after, vocabulary)}`;
  };
  // Without punctuation, a clause has no visible boundary.
  const clauseWordCount = words[index].isCased ? CLAUSE_WORD_COUNT : PHRASE_WORD_COUNT;
  const clause = getScopeText(clauseWordCount, PHRASE_WORD_COUNT, ['separator']);
  const markedScope = [
    removeTimedConditions(clause, vocabulary),
    getScopeText(PHRASE_WORD_COUNT, 0),
    getScopeText(PHRASE_WORD_COUNT, PHRASE_WORD_COUNT),
  ].find((text) => containsCue(text, [lowMarker, startOfDay, highMarker, laterMarker]));
  if (!markedScope) return false;
  const reachesNightLow = containsCue(clause, night) && containsCue(clause, extremeLink);
  const markerText = reachesNightLow ? replaceCues(markedScope, extremeLink, '') : markedScope;
  return (
    containsCue(markerText, [lowMarker, startOfDay]) &&
    !containsCue(markerText, [highMarker, laterMarker])
  );
}
