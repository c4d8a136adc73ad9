import { containsCue, endsWithCue, equalsCue, startsWithCue } from '../text/cues.js';
import {
  getSurroundingText,
  hasKind,
  joinTexts,
  listWordsAfter,
  listWordsBefore,
} from './words/spans.js';

const CLAUSE_WORD_COUNT = 7;
const STATEMENT_WORD_COUNT = 14;
// How far the rest of a weather report may be.
const REPORT_WORD_COUNT = 22;
const TOPIC_KINDS = ['trade', 'person', 'group', 'firm', 'name', 'place'];

const isExplicit = (word) =>
  hasKind(word, 'degree') || (hasKind(word, 'number') && word.text.startsWith('-'));

/** Lists the words after the last one about the weather, which ends any earlier subject. */
function listSubjectWords(words, { outdoors, condition, weatherTopic }) {
  const index = words.findLastIndex(({ norm }) =>
    equalsCue(norm, [outdoors, condition, weatherTopic]),
  );
  return words.slice(index + 1);
}

function describeNumber(words, index) {
  const clauseBefore = listWordsBefore(words, index, CLAUSE_WORD_COUNT, ['separator']);
  const hasUnit = hasKind(words[index + 1], 'degree');
  const clauseAfter = listWordsAfter(words, index + Number(hasUnit), CLAUSE_WORD_COUNT, [
    'separator',
  ]);
  return {
    word: words[index],
    hasUnit,
    clauseBefore,
    clauseAfter,
    textBefore: joinTexts(clauseBefore),
    textAfter: joinTexts(clauseAfter),
    statementBefore: listWordsBefore(words, index, STATEMENT_WORD_COUNT),
    statementText: getSurroundingText(words, index, STATEMENT_WORD_COUNT),
    reportWords: words.slice(Math.max(0, index - REPORT_WORD_COUNT), index + REPORT_WORD_COUNT),
  };
}

/** Whether the degrees are those of a material, a room, an angle or a limit. */
function measuresSomethingElse(number, vocabulary) {
  const { word, clauseBefore, statementBefore, textBefore, textAfter } = number;
  const { material, otherMeasure, temperatureLimit, outdoors, indoors, dayPart } = vocabulary;
  const hasSubject = (words, cues) =>
    containsCue(joinTexts(listSubjectWords(words, vocabulary)), cues);
  if (
    hasSubject(clauseBefore, [otherMeasure, temperatureLimit]) ||
    startsWithCue(textAfter, indoors)
  )
    return true;
  // A project's name, such as "Water Lane", may run into the weather.
  const opensDiary =
    word.sentence.index === 0 && containsCue(`${textBefore} ${textAfter}`, dayPart);
  return (
    hasSubject(statementBefore, material) && !opensDiary && !startsWithCue(textAfter, outdoors)
  );
}

function isNearWeather({ reportWords }, { temperatureTopic, outdoors }) {
  return (
    reportWords.some((word) => hasKind(word, 'weather')) ||
    containsCue(joinTexts(reportWords), [temperatureTopic, outdoors])
  );
}

/** Degrees are the air's near words about the weather, at a time of day, or if said of nothing. */
function isAirTemperature(number, vocabulary) {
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

/** "Foggy till about 10", "8 till 1", "gusts of 40", "week 3" and "3 men" are no temperatures. */
function hasOtherMeaning({ clauseBefore, clauseAfter: [next], textBefore, textAfter }, vocabulary) {
  const { timePrefix, weatherDuration, windSpeed, timeRangeEnd, extreme } = vocabulary;
  if (endsWithCue(textBefore, extreme)) return false;
  const hasOwnNoun =
    hasKind(next, 'measure', 'person', 'month', 'own') ||
    (next?.isCased && hasKind(next, 'other', 'trade'));
  return (
    endsWithCue(textBefore, [timePrefix, weatherDuration, windSpeed]) ||
    startsWithCue(textAfter, timeRangeEnd) ||
    hasKind(clauseBefore.at(-1), 'place', 'trade', 'firm', 'person') ||
    (hasOwnNoun && !startsWithCue(textAfter, vocabulary.temperatureSuffix))
  );
}

/** "Up to 12" and "12 by noon", within a weather report. */
function isInTemperaturePhrase(number, vocabulary) {
  const { textBefore, textAfter, reportWords } = number;
  const isNearDegrees = reportWords.some(isExplicit);
  const hasPhrase =
    endsWithCue(textBefore, vocabulary.temperaturePrefix) ||
    startsWithCue(textAfter, vocabulary.temperatureSuffix);
  return (
    hasPhrase &&
    (isNearDegrees || isNearWeather(number, vocabulary)) &&
    !hasOtherMeaning(number, vocabulary)
  );
}

/** In "9 degrees early, and 12 when it cleared", the second figure shares the first one's unit. */
function sharesUnit(number, vocabulary) {
  const { word, statementBefore, textBefore } = number;
  const unitIndex = statementBefore.findLastIndex(isExplicit);
  if (unitIndex < 0 || hasOtherMeaning(number, vocabulary)) return false;
  const staysOnTopic = !statementBefore
    .slice(unitIndex)
    .some((linkWord) => hasKind(linkWord, ...TOPIC_KINDS));
  // Without punctuation, only a linking word shows that the statement goes on.
  return (
    staysOnTopic &&
    (word.isCased || endsWithCue(textBefore, `(?:${vocabulary.sequence})${vocabulary.hedge}`))
  );
}

/** "4 to 9 degrees", unlike "fog till 10 and 5 degrees later". */
function opensDegreeRange({ textBefore, textAfter }, { degreeRangeEnd, timePrefix, hedge }) {
  return (
    startsWithCue(textAfter, degreeRangeEnd) &&
    !endsWithCue(textBefore, `(?:${timePrefix})${hedge}`)
  );
}

const PROOF_TESTS = {
  unit: ({ hasUnit }) => hasUnit,
  sign: ({ word, clauseBefore }) =>
    word.text.startsWith('-') && !hasKind(clauseBefore.at(-1), 'place'),
  range: opensDegreeRange,
  phrase: isInTemperaturePhrase,
  sharedUnit: sharesUnit,
};

/** Names what proves that the number at `index` is the air's temperature, or returns undefined. */
export function findTemperatureProof(words, index, vocabulary) {
  const number = describeNumber(words, index);
  if (measuresSomethingElse(number, vocabulary) || !isAirTemperature(number, vocabulary))
    return undefined;
  return Object.keys(PROOF_TESTS).find((proof) => PROOF_TESTS[proof](number, vocabulary));
}
