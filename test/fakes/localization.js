import { getNativeState } from './nativeState.js';

export function getLocales() {
  const { languageTag } = getNativeState();
  const [languageCode, regionCode] = languageTag.split('-');
  return [{ languageTag, languageCode, regionCode }];
}

export function getCalendars() {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return [{ calendar: 'gregory', timeZone, uses24hourClock: true, firstWeekday: 2 }];
}

export { getLocales as useLocales, getCalendars as useCalendars };
