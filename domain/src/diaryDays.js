import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { formatIsoDate } from './localDateTime.js';

export function getMonthRange(date) {
  const day = parseISO(date);
  return { fromDate: formatIsoDate(startOfMonth(day)), toDate: formatIsoDate(endOfMonth(day)) };
}

/**
 * Lists the days from `fromDate` to `toDate` that lack a diary: Monday to Friday, after the first
 * of all `diaryDates`, and before `today`.
 */
export function listMissingDays(diaryDates, { fromDate, toDate, today }) {
  const [firstDate] = [...diaryDates].sort();
  if (!firstDate || fromDate > toDate) return [];
  return eachDayOfInterval({ start: parseISO(fromDate), end: parseISO(toDate) })
    .filter((day) => !isWeekend(day))
    .map(formatIsoDate)
    .filter((date) => date > firstDate && date < today && !diaryDates.includes(date));
}
