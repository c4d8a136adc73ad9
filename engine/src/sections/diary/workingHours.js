import {
  applyRules,
  containsCue,
  endsWithCue,
  listCueMatches,
  startsWithCue,
} from '../text/cues.js';
import { FIGURE, splitWords } from '../text/words.js';
import { formatTime, listTimeMentions } from './timeMentions.js';
import { concernsWholeSite, getSubjectText } from './timeSubjects.js';

// Without a start to compare with, "finished at 5" means the afternoon.
const DEFAULT_START_TIME = '09:00';
const MAX_WORDS_TO_VERB = 8;
const DAY_SHIFT = { earliestStart: '05:00', latestStart: '10:00', earliestEnd: '14:00' };

/** Returns 'startTime' or 'endTime' for a time whose verb is about the whole site, or null. */
function classifyTime(mention, vocabulary) {
  const { workStart, workEnd, verbNegation } = vocabulary;
  const before = getSubjectText(mention, vocabulary);
  const hasLeadingVerb = containsCue(before, [workStart, workEnd]);
  // A verb between two figures belongs to the second, unless a preposition introduces the first.
  const ownsNextVerb = !mention.precedesFigure || endsWithCue(before, vocabulary.timePrefix);
  const [trailingMatch] = ownsNextVerb
    ? listCueMatches(
        mention.after,
        `^(?:\\S+ ){0,${MAX_WORDS_TO_VERB}}?(?:${workStart}|${workEnd})`,
      )
    : [];
  const textAfter =
    trailingMatch?.[0] ?? splitWords(mention.after).slice(0, MAX_WORDS_TO_VERB).join(' ');
  const phrase = hasLeadingVerb ? before : `${before} ${textAfter}`;
  const verb = listCueMatches(phrase, `(?<end>${workEnd})|${workStart}`).at(-1);
  if (!verb || !concernsWholeSite(phrase, vocabulary) || startsWithCue(mention.after, verbNegation))
    return null;
  return verb.groups.end ? 'endTime' : 'startTime';
}

function isRange([start, end], { rangeWord, temperatureChange }) {
  return (
    start.sentence === end?.sentence &&
    start.nextIndex === end.startIndex &&
    endsWithCue(start.after, `(?:${rangeWord})(?: \\S+){0,2}`) &&
    (end.isExplicit || !containsCue(start.after, temperatureChange))
  );
}

/** "8 till 5" and "7:30 to 16" need no verb, unlike the temperatures "7 to 16". */
function spansDayShift([start, end], vocabulary) {
  const { degreeUnit, temperatureTopic } = vocabulary;
  const startTime = formatTime(start, vocabulary);
  const crossesNoon =
    Number(end.hour) <= Number(start.hour) &&
    !containsCue(start.sentence.text, [degreeUnit, temperatureTopic]);
  return (
    (start.isExplicit || end.isExplicit || crossesNoon) &&
    startTime >= DAY_SHIFT.earliestStart &&
    startTime <= DAY_SHIFT.latestStart &&
    formatTime(end, vocabulary, startTime) >= DAY_SHIFT.earliestEnd
  );
}

/** A range is the site's hours if it is said of the work, or has no subject and spans a day shift. */
function isShift([start, end], vocabulary) {
  const { workingTime, workStart, workEnd, interruption } = vocabulary;
  const phrases = [getSubjectText(start, vocabulary), start.after];
  const text = [...phrases, end.precedesFigure ? '' : end.after].join(' ');
  return (
    phrases.every((phrase) => concernsWholeSite(phrase, vocabulary)) &&
    !containsCue(end.after, interruption) &&
    (containsCue(text, [workingTime, workStart, workEnd]) ||
      spansDayShift([start, end], vocabulary))
  );
}

/** Rewrites "Hours, 7-16" and "hours between 7 and 16" in the form of "Hours 7 to 16". */
function normalizeHours(text, vocabulary) {
  const { rangeWord, workingTime, workStart, workEnd, today } = vocabulary;
  const { between, timeSuffix, conjunction } = vocabulary;
  const heading = `^(\\D*(?:${workingTime}|${workStart}|${workEnd})(?: (?:${today}))?),`;
  const dash = /(?<=\d|[\d ][ap]m)(?:[-–]| [-–] )(?=\d)/gi;
  const [link] = rangeWord.split('|');
  return applyRules(text.replace(dash, ` ${link} `), [
    [heading, '$1'],
    [`((?:${between}) ${FIGURE}(?: (?:${timeSuffix}))?) (?:${conjunction})`, `$1 ${link}`],
  ]);
}

/** Returns the start and the end that were given apart. A time after its verb is the more certain. */
function findLoneTimes(mentions, vocabulary) {
  const followsVerb = ({ before }) =>
    containsCue(before, [vocabulary.workStart, vocabulary.workEnd]);
  // "The pour started at 9 and finished at 2."
  const inheritsOtherSubject = ({ sentence, before }) => {
    const first = mentions.find((mention) => mention.sentence === sentence && followsVerb(mention));
    return (
      startsWithCue(before, vocabulary.workEnd) &&
      !containsCue(before, vocabulary.generalSubject) &&
      !classifyTime(first, vocabulary)
    );
  };
  // "The mobile crane, on at 7, away at 3."
  const describesVisitor = ({ sentence, before }) =>
    containsCue(
      sentence.text,
      `(?:${vocabulary.visitingSubject}) … (?:${vocabulary.bareTimeVerb})`,
    ) && startsWithCue(before, vocabulary.bareTimeVerb);
  return ['startTime', 'endTime'].map((fieldKey) => {
    const candidates = mentions.filter(
      (mention) =>
        classifyTime(mention, vocabulary) === fieldKey &&
        !inheritsOtherSubject(mention) &&
        !describesVisitor(mention),
    );
    return candidates.find(followsVerb) ?? candidates[0];
  });
}

export function extractWorkingHours(section, { sentences, vocabulary }) {
  const mentions = sentences.flatMap((sentence) =>
    listTimeMentions(normalizeHours(sentence.figureText, vocabulary), vocabulary).map(
      (mention) => ({ ...mention, sentence }),
    ),
  );
  // A stated range outranks a lone time, which may be another figure after "started".
  const shift = mentions
    .map((mention, index) => [mention, mentions[index + 1]])
    .find((pair) => isRange(pair, vocabulary) && isShift(pair, vocabulary));
  const [start, end] = shift ?? findLoneTimes(mentions, vocabulary);
  const startTime = start && formatTime(start, vocabulary);
  const endTime = end && formatTime(end, vocabulary, startTime ?? DEFAULT_START_TIME);
  return [
    { fieldKey: 'startTime', value: startTime, sentences: [start?.sentence] },
    { fieldKey: 'endTime', value: endTime, sentences: [end?.sentence] },
  ];
}
