import { addHours } from 'date-fns/addHours';
import ICAL from 'ical.js';
import { convertToTimestamp } from './localDateTime.js';
import { formatMinutesName } from './pdf/titles.js';
import { joinParts, splitLines } from './text.js';

const MEETING_DURATION_HOURS = 1;

const formatInstant = (time) => new Date(time).toISOString().replace(/\.\d+/, '');
const joinLines = (text) => splitLines(text).join(', ');

function buildTimeProperties({ nextMeetingDate, nextMeetingTime, timeZone }) {
  if (!nextMeetingTime) return [['dtstart', {}, 'date', nextMeetingDate]];
  const startsAt = convertToTimestamp(`${nextMeetingDate}T${nextMeetingTime}`, timeZone);
  return [
    ['dtstart', {}, 'date-time', formatInstant(startsAt)],
    ['dtend', {}, 'date-time', formatInstant(addHours(startsAt, MEETING_DURATION_HOURS))],
  ];
}

/**
 * Returns the next meeting of `snapshot` as iCalendar text, or null where it names none. A later
 * issue of the same minutes updates the recipient's event instead of adding a second one.
 */
export function buildCalendarEvent(snapshot, sentAt) {
  const { minutesId, projectName, sequenceNumber, place, issue, nextMeetingDate } = snapshot;
  if (!nextMeetingDate) return null;
  const meetingName = formatMinutesName({ ...snapshot, sequenceNumber: sequenceNumber + 1 });
  const eventProperties = [
    ['uid', {}, 'text', minutesId],
    ['sequence', {}, 'integer', issue.revision - 1],
    ['dtstamp', {}, 'date-time', formatInstant(sentAt)],
    ...buildTimeProperties(snapshot),
    ['summary', {}, 'text', joinLines(joinParts(projectName, meetingName))],
    place && ['location', {}, 'text', joinLines(place)],
  ].filter(Boolean);
  const calendarProperties = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', '-//Chalkline//Minutes//EN'],
  ];
  return ICAL.stringify(['vcalendar', calendarProperties, [['vevent', eventProperties, []]]]);
}
