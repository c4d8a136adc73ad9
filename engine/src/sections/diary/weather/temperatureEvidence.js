import { endsWithCue, startsWithCue } from '../../text/cues.js';
import {
  getSurroundingText,
  hasKind,
  joinTexts,
  listWordsAfter,
  listWordsBefore,
} from '../words/spans.js';
import { isAirTemperature, isNearWeather } from './airEvidence.js';

const CLAUSE_WORD_COUNT = 7;
const STATEMENT_WORD_COUNT = 14;
// The maximum distance to another word of the same weather report.
const REPORT_WORD_COUNT = 22;
const TOPIC_KINDS = ['trade', 'person', 'group', 'firm', 'name', 'place'];

const isExplicit = (word) =>
  hasKind(word, 'degree') || (hasKind(word, 'number') && word.text.startsWith('-'));

function describeNumber(words, index) {
  const clauseBefore = listWordsBefore(words, index, CLAUSE_WORD_COUNT, ['separator']);
  const hasUnit = hasKind(words[index + 1], 'degree');
  const lastIndex = hasUnit ? index + 1 : index;
  const clauseAfter = listWordsAfter(words, lastIndex, CLAUSE_WORD_COUNT, ['separator']);
  return {
    word: words[index],
    hasUnit,
    clauseBefore,
    clauseAfter,
    textBefore: joinTexts(clauseBefore),
    textAfter: joinTexts(clauseAfter),
    statementBefore: listWordsBefore(words, index, STATEMENT_WORD_COUNT),
    // Without punctuation, a sentence may span several subjects.
    subjectWords: listWordsBefore(
      words,
      index,
      words[index].isCased ? index : STATEMENT_WORD_COUNT,
    ),
    statementText: getSurroundingText(words, index, STATEMENT_WORD_COUNT),
    reportWords: words.slice(Math.max(0, index - REPORT_WORD_COUNT), index + REPORT_WORD_COUNT),
  };
}

/** "Foggy till about 10", "8 till 1", "gusts of 40", "week 3" and "3 men" are no temperatures. */
function hasOtherMeaning({ clauseBefore, clauseAfter: [next], textBefore, textAfter }, vocabulary) {
  const { timePrefix, weatherDuration, windSpeed, timeRangeEnd, extreme } = vocabulary;
  if (endsWithCue(textBefore, extreme)) return false;
  const isEventTime =
    endsWithCue(textBefore, vocabulary.weatherEventTime) &&
    !startsWithCue(textAfter, vocabulary.readingTime);
  const hasOwnNoun =
    hasKind(next, 'measure', 'person', 'month', 'own', 'trade') ||
    (next?.isCased && hasKind(next, 'other'));
  return (
    isEventTime ||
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
  if (!isAirTemperature(number, vocabulary)) return undefined;
  return Object.keys(PROOF_TESTS).find((proof) => PROOF_TESTS[proof](number, vocabulary));
}
