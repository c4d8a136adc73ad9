import { getISODay } from 'date-fns/getISODay';
import { isSameISOWeek } from 'date-fns/isSameISOWeek';
import { parseISO } from 'date-fns/parseISO';

/** Whether `token` only repeats `earlier` less exactly: "Thursday" after "Thursday the 19th". */
export function restatesDate(token, earlier) {
  if (!token?.isInexact || !earlier?.date || token.date === earlier.date) return false;
  const earlierDay = parseISO(earlier.date);
  return token.weekday
    ? getISODay(earlierDay) === token.weekday && earlier.date > token.date
    : isSameISOWeek(earlierDay, parseISO(token.date));
}
