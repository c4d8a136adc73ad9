import { TZDate } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { findMatches, replaceMatches } from '../text/patterns.js';
import { isNoun, mergeTokens } from '../text/tokens.js';
import { DATE_RULES } from './dateRules.js';

// A lower ordinal with no article or month more often counts floors or agenda items.
export const MIN_UNMARKED_DAY = 6;
const MIN_YEAR = 2000;
const UNDATED_RULES = [
  'vague',
  'nextMeeting',
  'sameDay',
  'precedingDay',
  'followingDay',
  'followingWeek',
  'followingWeekday',
];
const WEEK_RULES = ['thisWeek', 'nextWeek'];

export const formatDay = (date) => formatISO(date, { representation: 'date' });

/** The meeting's calendar day at the site. Without `timeZone`, the offset of `heldAt` applies. */
export function getMeetingDay({ heldAt, timeZone }) {
  const instant = new Date(heldAt);
  if (Number.isNaN(instant.getTime())) throw new RangeError(`heldAt (${heldAt}) is not a date`);
  if (!timeZone && typeof heldAt === 'string') return heldAt.slice(0, 10);
  return formatDay(new TZDate(instant, timeZone ?? 'UTC'));
}

function readSlots(tokens) {
  const slots = {};
  for (const { kind, value, norm } of tokens) {
    if (kind === 'numericDate') {
      const [ordinal, month, year] = norm.split('.').map(Number);
      Object.assign(slots, { ordinal, month, year: year ? MIN_YEAR + (year % 100) : undefined });
    } else if (kind === 'ordinal' && slots.ordinal) slots.month = value;
    else if (kind) slots[kind] ??= value;
  }
  return slots;
}

/** "The second" is a date, but not in "the second lift" or "the first of the panels". */
function isAttributive(tokens, { name, start, end }, lexicon) {
  if (name !== 'bareOrdinal') return false;
  const next = tokens[end];
  const isLow = tokens[end - 1].value < MIN_UNMARKED_DAY;
  if (isLow && end - start === 1) return true;
  if (!next || (next.pos === 'CCONJ' && !isLow && tokens[end + 1]?.kind !== 'ordinal'))
    return false;
  if (tokens[end - 1].isNominalized || lexicon.words.afterDateOrdinal.has(next.norm)) return false;
  return isNoun(next) || next.pos === 'ADJ' || lexicon.words.afterAttributiveOrdinal.has(next.norm);
}

/** "This morning" and "in the morning" lie ahead only as the first date of a promise. */
function resolveMorning(match, isFirstDate, tokens, { words }) {
  if (match.name !== 'thisMorning' && match.name !== 'nextMorning') return match;
  const isPromise =
    isFirstDate &&
    tokens.slice(0, match.start).some(({ norm }) => words.futureDateMarker.has(norm));
  if (isPromise) return match;
  return match.name === 'thisMorning' ? { ...match, name: 'past' } : [];
}

/** Widens a match over its prepositions and times of day: "by first thing on Friday morning". */
function widenMatch(match, prefixes, suffixes) {
  const prefix = prefixes.find(({ end }) => end === match.start);
  const suffix = suffixes.find(({ start }) => start === match.end);
  if (!prefix && !suffix) return match;
  const widened = { ...match, start: prefix?.start ?? match.start, end: suffix?.end ?? match.end };
  return widenMatch(widened, prefixes, suffixes);
}

export function createDateToken(phrase, { name, slots }, { meetingDay, lexicon }) {
  const includesWord = (words) => phrase.some(({ norm }) => words.has(norm));
  const resolved = DATE_RULES[name](parseISO(meetingDay), slots);
  const day = resolved && !Number.isNaN(resolved.getTime()) ? formatDay(resolved) : null;
  const isFuture = day !== null && day >= meetingDay && !includesWord(lexicon.words.pastMarker);
  const futureKind = includesWord(lexicon.words.deadlineMarker) ? 'deadline' : 'futureDate';
  const isWholeWeek =
    WEEK_RULES.includes(name) && !slots.weekday && !includesWord(lexicon.words.endOfWeekMarker);
  const isBareWeekday = name === 'weekday' && !includesWord(lexicon.words.thisWeekMarker);
  return mergeTokens(phrase, {
    pos: 'DATE',
    kind: isFuture || UNDATED_RULES.includes(name) ? futureKind : 'pastDate',
    date: isFuture ? day : null,
    rule: name,
    weekday: slots.weekday,
    isInexact: isWholeWeek || isBareWeekday,
  });
}

/** Merges each spoken date into one DATE token, whose `date` counts from `meetingDay`. */
export function markDates(tokens, context) {
  const { lexicon } = context;
  const matches = findMatches(tokens, lexicon.dates)
    .filter((match) => !isAttributive(tokens, match, lexicon))
    .flatMap((match, index) => resolveMorning(match, index === 0, tokens, lexicon));
  if (matches.length === 0) return tokens;
  const prefixes = findMatches(tokens, lexicon.patterns.datePrefix);
  const suffixes = findMatches(tokens, lexicon.patterns.dateSuffix);
  const widened = matches
    .map((match) => ({ ...match, slots: readSlots(tokens.slice(match.start, match.end)) }))
    .map((match) => widenMatch(match, prefixes, suffixes));
  return replaceMatches(tokens, widened, (phrase, match) => [
    createDateToken(phrase, match, context),
  ]);
}
