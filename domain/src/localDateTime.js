// @date-fns/tz needs Intl polyfills on Hermes. Numeric formatting in a time zone does not.

/** Returns "YYYY-MM-DDTHH:mm" for `timestamp` in `timeZone`, which defaults to the system's. */
export function convertToLocalDateTime(timestamp, timeZone) {
  const [month, day, year, hour, minute] = new Date(timestamp)
    .toLocaleString('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    })
    .match(/\d+/g);
  return `${year.padStart(4, '0')}-${month}-${day}T${hour}:${minute}`;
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
