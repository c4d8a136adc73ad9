import { convertToLocalDateTime, formatIsoDate } from '@chalkline/domain/localDateTime';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

const LOCALES = { en: enGB, de };
// No-break spaces keep a date on one line.
const DATE_PATTERNS = { en: 'd\u00a0MMM\u00a0yyyy', de: 'd.\u00a0MMM\u00a0yyyy' };

/** Returns the phone's calendar day, "YYYY-MM-DD". */
export function getToday() {
  return formatIsoDate(new Date());
}

/** Returns "04:07", or "1:04:07" from one hour on. */
export function formatDuration(durationSec) {
  const hourCount = Math.floor(durationSec / 3600);
  const minutesAndSeconds = [(durationSec / 60) % 60, durationSec % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
  return hourCount > 0 ? `${hourCount}:${minutesAndSeconds}` : minutesAndSeconds;
}

/**
 * Each formatter takes an ISO timestamp and an optional time zone, or a calendar day, which no time
 * zone shifts.
 */
export function createDateFormatters(language) {
  const locale = LOCALES[language];
  const datePattern = DATE_PATTERNS[language];
  const createFormatter = (pattern) => (value, timeZone) => {
    const needsConversion = timeZone && value.endsWith('Z');
    const localValue = needsConversion ? convertToLocalDateTime(value, timeZone) : value;
    return format(parseISO(localValue), pattern, { locale });
  };
  return {
    locale,
    formatDate: createFormatter(datePattern),
    formatWeekdayDate: createFormatter(`EEE, ${datePattern}`),
    formatDateTime: createFormatter(`${datePattern}, HH:mm`),
    formatTime: createFormatter('HH:mm'),
    formatMonth: createFormatter('LLLL yyyy'),
  };
}
