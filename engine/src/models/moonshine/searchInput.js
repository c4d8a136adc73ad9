import { splitWords } from './ngramCounts.js';

export const KEY_LENGTH = 24;
// Up to the end of Unicode's Latin Extended-B.
export const CHARACTER_COUNT = 0x250;
// Every step of the search compares its candidates with all keys.
const MAX_WORD_COUNT = 200;
const ALPHABETIC_WORD = /^\p{L}{2,}$/u;

const listCharacterCodes = (text) => [...text].map((character) => character.codePointAt(0));

/** Lists the texts whose words a meeting is likely to use, the most important first. */
function listMeetingTexts({ attendees, glossary, previousOpenItems, standingAgenda }) {
  return [
    attendees?.flatMap(({ name, company }) => [name, company]),
    glossary,
    previousOpenItems?.map(({ title }) => title),
    standingAgenda,
  ]
    .flat()
    .filter(Boolean);
}

function canEncodeWord(word) {
  const isLatin = listCharacterCodes(word).every((code) => code < CHARACTER_COUNT);
  return isLatin && ALPHABETIC_WORD.test(word) && word.length < KEY_LENGTH;
}

/** Lists the language model's keys of `word`: "a", "an", "ann" and "ann ". */
function listWordKeys(word) {
  const prefixes = Array.from(word, (_, index) => word.slice(0, index + 1));
  return [...prefixes, `${word} `];
}

export function listMeetingKeys(meeting) {
  const words = new Set(listMeetingTexts(meeting).flatMap((text) => splitWords(text.normalize())));
  const keys = [...words].filter(canEncodeWord).slice(0, MAX_WORD_COUNT).flatMap(listWordKeys);
  return [...new Set(keys)];
}

/**
 * sherpa-onnx passes only samples to a graph, so the beam search gets `meetingKeys` in the same
 * array: the number of their character codes, the codes padded with zeros, and then the samples.
 */
export function packSearchInput(samples, meetingKeys) {
  const codeCount = meetingKeys.length * KEY_LENGTH;
  const input = new Float32Array(1 + codeCount + samples.length);
  input[0] = codeCount;
  meetingKeys.forEach((key, index) => input.set(listCharacterCodes(key), 1 + index * KEY_LENGTH));
  input.set(samples, 1 + codeCount);
  return input;
}
