import { acceptance } from './minutesTypes/acceptance.js';
import { meeting } from './minutesTypes/meeting.js';
import { other } from './minutesTypes/other.js';
import { siteDiary } from './minutesTypes/siteDiary.js';
import { siteMeeting } from './minutesTypes/siteMeeting.js';

// In the order in which the app offers them. minutesTypes/defineType.js lists the properties.
const DESCRIPTIONS = [siteMeeting, siteDiary, acceptance, meeting, other];

export const MINUTES_TYPES = DESCRIPTIONS.map(({ key }) => key);

/** Returns the description of `type`. A type that only a newer release knows gets the plain form. */
export function getMinutesType(type) {
  return DESCRIPTIONS.find(({ key }) => key === type) ?? other;
}
