import { draftMinutes } from '../../src/minutes/draftMinutes.js';

// A Tuesday.
const HELD_AT = '2026-03-10T17:00:00+00:00';

/** A turn is its text, or `[speaker, text]`. */
export function draftTurns(type, language, turns, meetingFields = {}) {
  const transcript = turns.map((turn, index) => {
    const [speaker, text] = Array.isArray(turn) ? turn : ['Speaker 1', turn];
    return { speaker, text, startSec: index * 10, endSec: index * 10 + 9 };
  });
  return draftMinutes({
    transcript,
    meeting: { type, language, heldAt: HELD_AT, ...meetingFields },
  });
}

export function listValues({ sectionValues }, sectionKey) {
  return sectionValues.filter((entry) => entry.sectionKey === sectionKey).map(({ value }) => value);
}

export function findValue({ sectionValues }, fieldKey) {
  return sectionValues.find((entry) => entry.fieldKey === fieldKey)?.value ?? null;
}
