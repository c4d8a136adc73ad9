import { formatISO } from 'date-fns/formatISO';

// @date-fns/tz needs Intl polyfills on Hermes. Numeric formatting in a time zone does not.

const FORMAT_OPTIONS = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};

// Creating a formatter costs far more than using it.
const formattersByTimeZone = new Map();

function getFormatter(timeZone) {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { ...FORMAT_OPTIONS, timeZone });
  // The system's time zone can change while the app runs.
  if (timeZone) formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Returns "YYYY-MM-DDTHH:mm" for `timestamp` in `timeZone`, which defaults to the system's. */
export function convertToLocalDateTime(timestamp, timeZone) {
  const text = getFormatter(timeZone).format(new Date(timestamp));
  const [month, day, year, hour, minute] = text.match(/\d+/g);
  // Hermes on Android counts the hours from 1 to 24, whatever `hourCycle` says.
  const time = `${hour === '24' ? '00' : hour}:${minute}`;
  return `${year.padStart(4, '0')}-${month}-${day}T${time}`;
}

/** Returns "YYYY-MM-DD" for `timestamp` in `timeZone`, which defaults to the system's. */
export function convertToLocalDate(timestamp, timeZone) {
  return convertToLocalDateTime(timestamp, timeZone).split('T')[0];
}

/** Returns "YYYY-MM-DD" for a Date in the system's time zone, such as a result of date-fns. */
export function formatIsoDate(date) {
  return formatISO(date, { representation: 'date' });
}

/** Returns the ISO timestamp at which the clocks of `timeZone` show `localDateTime`. */
export function convertToTimestamp(localDateTime, timeZone) {
  const localTimeMs = Date.parse(`${localDateTime}Z`);
  const getOffsetMs = (timeMs) =>
    Date.parse(`${convertToLocalDateTime(timeMs, timeZone)}Z`) - timeMs;
  // The estimate can lie on the other side of a daylight-saving change, so read the offset again.
  const estimateMs = localTimeMs - getOffsetMs(localTimeMs);
  return new Date(localTimeMs - getOffsetMs(estimateMs)).toISOString();
}
