import { findBest } from '../../minutes/text/collections.js';
import { containsCue, endsWithCue, startsWithCue } from '../text/cues.js';
import { hasUncertainSource, selectWords } from './tagger/selectWords.js';

const TIME = /^(?<hour>[01]?\d|2[0-4])(?:[:.]?(?<minute>[0-5]\d))?$/;
const NEIGHBOR_COUNT = 4;
const HALF_DAY_HOURS = 12;
const DAY_HOURS = 24;
// An hour that may be of either half of the day is the first one after these.
const EARLIEST_DAY_START = '03:59';
const EARLIEST_NIGHT_START = '15:59';
const DEFAULT_START_TIME = '09:00';

const joinNorms = (words) => words.map(({ norm }) => norm).join(' ');

/** Whether `cue` stands beside the time at `index`: "6 o'clock in the morning", "abends um 6". */
function isStatedAs(cue, { index }, { words, vocabulary: { timePrefix, timeSuffix } }) {
  const textBefore = joinNorms(words.slice(Math.max(0, index - NEIGHBOR_COUNT), index));
  const textAfter = joinNorms(words.slice(index + 1, index + 1 + NEIGHBOR_COUNT));
  return (
    startsWithCue(textAfter, `(?:(?:${timeSuffix}) )?(?:${cue})`) ||
    endsWithCue(textBefore, `(?:${cue})(?: (?:${timePrefix}))?`)
  );
}

/** Returns HH:MM. An hour of no stated half of the day is read as the first after `earliestTime`. */
function formatTime(word, earliestTime, context) {
  const { hour: hourText, minute = '00' } = word.norm.match(TIME).groups;
  const formatHour = (hour) => `${String(hour).padStart(2, '0')}:${minute}`;
  const hour = Number(hourText);
  if (hour > HALF_DAY_HOURS || hourText.startsWith('0')) return formatHour(hour % DAY_HOURS);

  const [morningTime, afternoonTime] = [0, HALF_DAY_HOURS].map((offset) =>
    formatHour((hour % HALF_DAY_HOURS) + offset),
  );
  if (isStatedAs(context.vocabulary.morning, word, context)) return morningTime;
  if (isStatedAs(context.vocabulary.afternoon, word, context)) return afternoonTime;
  return [morningTime, afternoonTime].find((time) => time > earliestTime) ?? morningTime;
}

function findTime(tag, words) {
  const times = selectWords(words, [tag]).filter(({ norm }) => TIME.test(norm));
  return findBest(times, ({ probability }) => probability);
}

export function extractWorkingHours(section, context) {
  const { words, sentences, vocabulary } = context;
  const [start, end] = ['startTime', 'endTime'].map((tag) => findTime(tag, words));
  const isNightShift = [sentences[0], start?.sentence].some(
    (sentence) => sentence && containsCue(sentence.todayText, vocabulary.nightShift),
  );
  const startTime =
    start && formatTime(start, isNightShift ? EARLIEST_NIGHT_START : EARLIEST_DAY_START, context);
  const endTime =
    end && formatTime(end, startTime ?? (isNightShift ? '' : DEFAULT_START_TIME), context);
  return [
    { word: start, value: startTime },
    { word: end, value: endTime },
  ]
    .filter(({ word }) => word)
    .map(({ word, value }) => ({
      fieldKey: word.tag,
      value,
      isProposed: hasUncertainSource([word]),
      sentences: [word.sentence],
    }));
}
