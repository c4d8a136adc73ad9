import { format } from 'date-fns/format';
import { formatDuration } from 'date-fns/formatDuration';
import { parseISO } from 'date-fns/parseISO';
import { de } from './labels/de.js';
import { en } from './labels/en.js';

function addDateFormatters({ locale, datePattern, shortDatePattern, timePattern, ...labels }) {
  const createFormatter = (pattern) => (value) => format(parseISO(value), pattern, { locale });
  return {
    ...labels,
    formatMonths: (months) =>
      formatDuration(months % 12 === 0 ? { years: months / 12 } : { months }, { locale }),
    formatDate: createFormatter(datePattern),
    formatShortDate: createFormatter(shortDatePattern),
    formatWeekdayDate: createFormatter(`EEEE, ${datePattern}`),
    formatWeekdayDateTime: createFormatter(`EEEE, ${datePattern}, ${timePattern}`),
  };
}

const LABELS = { en: addDateFormatters(en), de: addDateFormatters(de) };

/** Returns a document's own words. Its date formatters take "YYYY-MM-DD" or "YYYY-MM-DDTHH:mm". */
export function getLabels(language) {
  return LABELS[language];
}
