import {
  containsCue,
  endsWithCue,
  equalsCue,
  getTextAround,
  listCueMatches,
  startsWithCue,
} from '../text/cues.js';
import { hasFigure, isContentWord, listContentWords, splitWords } from '../text/words.js';

const TIME = String.raw`(?:[01]?\d|2[0-3])(?:[:.]?[0-5]\d)?(?![:.]?\d)`;
const FEW_WORDS = String.raw`(?<gap>(?: \p{L}+\.?){0,4}?)[,:]? `;
// Without a start to compare with, "finished at 5" means the afternoon.
const DEFAULT_START_TIME = '09:00';

function formatTime(spokenTime, earliestTime = '') {
  const [, hourText, minute = '00'] = spokenTime.match(/^(\d\d??)[:.]?(\d\d)?(?![\d:]|\.\d)/);
  const hour = Number(hourText);
  const format = (hourOfDay) => `${String(hourOfDay).padStart(2, '0')}:${minute}`;
  const isImpliedAfternoon =
    !/^0|a\.?m/i.test(spokenTime) &&
    format(hour) <= earliestTime &&
    format(hour + 12) > earliestTime;
  return format(hour < 12 && (/p\.?m/i.test(spokenTime) || isImpliedAfternoon) ? hour + 12 : hour);
}

/** "We started at 7" gives the site's hours, and "the pour started at 9" does not. */
function concernsWholeSite(match, vocabulary) {
  const { before, after } = getTextAround(match);
  const { generalSubject, person, degreeUnit, trade } = vocabulary;
  const endsInNumber = /[ –-]\d+$/.test(match[0]);
  if (endsInNumber && equalsCue(splitWords(after)[0], [person, degreeUnit, ...trade])) return false;
  const { gap } = match.groups;
  // In "5 degrees when we started, 13 by noon", the comma ends the clause.
  if (match[0].includes(',') && hasFigure(before.split(',').at(-1))) return false;
  if (listContentWords(gap, vocabulary).length > 0 || containsCue(gap, vocabulary.conjunction))
    return false;
  if (
    endsWithCue(before, `(?:${vocabulary.negation})(?: \\p{L}+){0,2}`) ||
    startsWithCue(after, `(?<=^ )(?:\\p{L}+ )?(?:${vocabulary.verbNegation})`)
  )
    return false;
  const subject = [...splitWords(before.split(',').at(-1)), splitWords(match[0])[0]].findLast(
    (word) => isContentWord(word, vocabulary) || equalsCue(word, generalSubject),
  );
  // Without punctuation, the weather runs straight into the hours.
  return !subject || equalsCue(subject, [generalSubject, degreeUnit, vocabulary.temperatureWord]);
}

/** "Finished 4 walls" has a count where "finished at 4" has a time. */
function isCount(match, vocabulary) {
  const [nextWord] = splitWords(getTextAround(match).after);
  return (
    / \d+$/.test(match[0]) &&
    (isContentWord(nextWord, vocabulary) || nextWord === 'of') &&
    !containsCue(match[0], [vocabulary.timePrefix, vocabulary.rangeWord])
  );
}

/** "8 till 5" and "7 to 16 hours" need no verb, since they cannot be a range of anything else. */
function isLoneTimeRange(text, rangeCue, vocabulary) {
  const [match] = listCueMatches(text, rangeCue);
  if (!match || listContentWords(text, vocabulary).length > 0) return false;
  const { startTime, endTime } = match.groups;
  return (
    match[0].includes(':') ||
    containsCue(match[0], vocabulary.timeSuffix) ||
    Number(endTime) < Number(startTime)
  );
}

function listTimeMatches(sentence, vocabulary) {
  const { workingTime, workStart, workEnd, rangeWord, timeSuffix, timePrefix } = vocabulary;
  const captureTime = (name) => `(?<${name}>${TIME}(?: ?(?:${timeSuffix}))?)`;
  const listCues = (name, verb) => [
    `(?:${verb})${FEW_WORDS}${captureTime(name)}`,
    `(?:${timePrefix}) ${captureTime(name)}(?<gap>(?: (?!${vocabulary.conjunction})\\p{L}+){0,3}?) (?:${verb})`,
  ];
  const range = `${captureTime('startTime')}(?<gap>(?: \\p{L}+){0,3}?)(?: (?:${rangeWord}) (?:\\p{L}+ )?| ?[-–] ?)${captureTime('endTime')}`;
  const isAboutHours =
    containsCue(sentence.figureText, [workingTime, workStart, workEnd]) ||
    isLoneTimeRange(sentence.figureText, range, vocabulary);
  if (!isAboutHours) return [];
  return [range, ...listCues('startTime', workStart), ...listCues('endTime', workEnd)]
    .flatMap((cue) => listCueMatches(sentence.figureText, cue))
    .filter((match) => concernsWholeSite(match, vocabulary) && !isCount(match, vocabulary))
    .map(({ groups }) => ({ ...groups, sentences: [sentence] }));
}

export function extractWorkingHours(section, { sentences, vocabulary }) {
  const matches = sentences.flatMap((sentence) => listTimeMatches(sentence, vocabulary));
  // A stated range outranks a lone time, which may be another figure after "started".
  const range = matches.find(({ startTime, endTime }) => startTime && endTime);
  const start = range ?? matches.find(({ startTime }) => startTime);
  const end = range ?? matches.find(({ endTime }) => endTime);
  const startTime = start && formatTime(start.startTime);
  const endTime = end && formatTime(end.endTime, startTime ?? DEFAULT_START_TIME);
  return [
    { fieldKey: 'startTime', value: startTime, sentences: start?.sentences },
    { fieldKey: 'endTime', value: endTime, sentences: end?.sentences },
  ];
}
