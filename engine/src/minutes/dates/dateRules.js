import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getISODay } from 'date-fns/getISODay';
import { getISOWeek } from 'date-fns/getISOWeek';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { setDate } from 'date-fns/setDate';

const [MONDAY, WEDNESDAY, FRIDAY, SUNDAY] = [1, 3, 5, 7];
// A month or week number further ahead than this is read as one that has just passed.
const MAX_MONTHS_AHEAD = 9;
const MAX_WEEKS_AHEAD = 40;

const listOffsets = (maxOffset) => Array.from({ length: maxOffset + 1 }, (_, offset) => offset);

export function getDayInWeek(today, weekOffset, weekday = FRIDAY) {
  return addDays(today, weekOffset * 7 + weekday - getISODay(today));
}

export function getComingWeekday(today, weekday) {
  return getDayInWeek(today, weekday > getISODay(today) ? 0 : 1, weekday);
}

const getWeekdayFrom = (firstDay, weekday) => getComingWeekday(addDays(firstDay, -1), weekday);

function getDayInCalendarWeek(today, { weekday, number, ordinal }) {
  return listOffsets(MAX_WEEKS_AHEAD)
    .map((weekOffset) => getDayInWeek(today, weekOffset, weekday))
    .find((date) => getISOWeek(date) === (number ?? ordinal));
}

/** The first days of the coming months, or of the one named `month` (1 to 12). */
function listMonthStarts(today, { month, year }) {
  if (month && year) return [new Date(year, month - 1, 1)];
  return listOffsets(MAX_MONTHS_AHEAD)
    .map((offset) => addMonths(setDate(today, 1), offset))
    .filter((date) => !month || date.getMonth() === month - 1);
}

function getDayOfMonth(today, slots) {
  const day = slots.ordinal ?? slots.number;
  const dates = listMonthStarts(today, slots)
    .map((monthStart) => setDate(monthStart, day))
    .filter((date) => date.getDate() === day && date >= today);
  if (!slots.weekday || slots.month) return dates[0];
  return dates.slice(0, 2).find((date) => getISODay(date) === slots.weekday) ?? dates[0];
}

/**
 * One function for each `[date.RULE]` section of the lexicons. Each takes the meeting's day and the
 * values in the phrase, and returns a day, or undefined where the phrase names none.
 */
export const DATE_RULES = {
  past: () => undefined,
  vague: () => undefined,
  today: (today) => today,
  timeOfDay: (today) => today,
  thisMorning: (today) => today,
  nextMorning: (today) => addDays(today, 1),
  tomorrow: (today) => addDays(today, 1),
  dayAfterTomorrow: (today) => addDays(today, 2),
  weekday: (today, { weekday }) => getComingWeekday(today, weekday),
  thisWeek: (today, { weekday = FRIDAY }) => getWeekdayFrom(today, weekday),
  middleOfWeek: (today) => getWeekdayFrom(today, WEDNESDAY),
  weekend: (today) => getWeekdayFrom(today, SUNDAY),
  nextWeek: (today, { weekday }) => getDayInWeek(today, 1, weekday),
  startOfNextWeek: (today) => getDayInWeek(today, 1, MONDAY),
  middleOfNextWeek: (today) => getDayInWeek(today, 1, WEDNESDAY),
  weekAfterNext: (today, { weekday }) => getDayInWeek(today, 2, weekday),
  startOfWeekAfterNext: (today) => getDayInWeek(today, 2, MONDAY),
  weekAfterWeekday: (today, { weekday }) => addDays(getComingWeekday(today, weekday), 7),
  weeksAfterWeekday: (today, { weekday, number = 1 }) =>
    addDays(getComingWeekday(today, weekday), number * 7),
  weeksAfterTomorrow: (today, { number = 1 }) => addDays(today, number * 7 + 1),
  inHours: (today, { number }) => addDays(today, Math.floor(number / 24)),
  inDays: (today, { number = 1 }) => addDays(today, number),
  inTwoDays: (today) => addDays(today, 2),
  inWorkingDays: (today, { number }) => addBusinessDays(today, number),
  inWeeks: (today, { number = 1 }) => addDays(today, number * 7),
  inFortnight: (today, { weekday }) =>
    addDays(weekday ? getComingWeekday(today, weekday) : today, 14),
  weekdayInWeeks: (today, { weekday, number }) => getDayInWeek(today, number, weekday),
  inMonths: (today, { number = 1 }) => addMonths(today, number),
  calendarWeek: getDayInCalendarWeek,
  startOfCalendarWeek: (today, slots) => getDayInCalendarWeek(today, { ...slots, weekday: MONDAY }),
  middleOfCalendarWeek: (today, slots) =>
    getDayInCalendarWeek(today, { ...slots, weekday: WEDNESDAY }),
  weekOfDay: (today, slots) => getDayInWeek(getDayOfMonth(today, slots), 0),
  weekOfMonth: (today, { month, ordinal, weekday = FRIDAY }) =>
    getWeekdayFrom(addDays(listMonthStarts(today, { month })[0], (ordinal - 1) * 7), weekday),
  dayOfNextMonth: (today, slots) => getDayOfMonth(addMonths(setDate(today, 1), 1), slots),
  dayOfMonth: getDayOfMonth,
  bareOrdinal: getDayOfMonth,
  startOfMonth: (today, { month }) => getDayOfMonth(addDays(today, 1), { month, ordinal: 1 }),
  middleOfMonth: (today, { month }) => getDayOfMonth(today, { month, ordinal: 15 }),
  endOfMonth: (today, slots) => listMonthStarts(today, slots).map((day) => lastDayOfMonth(day))[0],
  endOfNextMonth: (today) => lastDayOfMonth(addMonths(today, 1)),
  // Resolved by anchorDates, from the date that was spoken before.
  sameDay: () => undefined,
  precedingDay: () => undefined,
  followingDay: () => undefined,
  followingWeek: () => undefined,
  followingWeekday: () => undefined,
  // Resolved once the next meeting's date is known.
  nextMeeting: () => undefined,
};
