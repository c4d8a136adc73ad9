import { getMeetingDay } from './dates/markDates.js';
import { listKnownParties } from './sentences/attendees.js';

const LANGUAGE_LOADERS = {
  en: () => import('./languages/en/index.js'),
  de: () => import('./languages/de/index.js'),
};

export const LANGUAGE_CODES = Object.keys(LANGUAGE_LOADERS);

/** Loads a language's lexicon and grammar on first use. */
export function loadLanguage(languageCode) {
  if (!LANGUAGE_CODES.includes(languageCode)) {
    throw new RangeError(`language (${languageCode}) must be one of ${LANGUAGE_CODES.join(', ')}`);
  }
  return LANGUAGE_LOADERS[languageCode]();
}

/** Collects what every drafting step may ask about the meeting and its language. */
export async function createContext(meeting) {
  const language = await loadLanguage(meeting.language);
  return {
    meeting,
    language,
    meetingDay: getMeetingDay(meeting),
    parties: listKnownParties(meeting, language.lexicon),
  };
}
