import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { formatIsoDate } from './localDateTime.js';
import { getMinutesType } from './minutesTypes.js';

// A series is the minutes of one project and type.

/** Minutes of a recurring type take over attendees, open items and objections from the last ones. */
export function isRecurringType(type) {
  return getMinutesType(type).isRecurring;
}

/**
 * The main series has the project's standing agenda, and carries the items that no minutes raised.
 * Other series stay apart from it, so that a talk with the client does not reach every contractor.
 */
export const MAIN_SERIES_TYPE = 'site_meeting';

export function isMainSeries(type) {
  return type === MAIN_SERIES_TYPE;
}

/** Returns the last day for objections to minutes issued on `issueDate`, or null without a period. */
export function getObjectionDeadline(issueDate, objectionPeriodDays) {
  if (!objectionPeriodDays) return null;
  return formatIsoDate(addDays(parseISO(issueDate), objectionPeriodDays));
}
