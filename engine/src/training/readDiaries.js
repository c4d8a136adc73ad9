import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { listMeetingFiles } from '../evaluation/evaluateMeetings.js';
import { LANGUAGE_CODES } from '../minutes/createContext.js';
import { readMeetingFile } from '../minutes/readMeetingFile.js';

const DIARY_DIRECTORY_URL = new URL('../../meetings/diaries/', import.meta.url);
// A Tuesday.
const EXCERPT_HELD_AT = '2026-03-10T17:00:00+00:00';
const PUNCTUATION = /[,.:;!?](?= |$)/g;

function parseCrewLabel(label) {
  const [stems, headCount] = label.split('=');
  return { firm: stems.trim().split(','), headCount: Number(headCount) };
}

/** Reads `SEGMENT / SEGMENT|LOW;HIGH|STEM,STEM=COUNT;STEM=COUNT` as `readMeetingFile` reads a file. */
function parseExcerpt(line, language) {
  const [text, temperatures = '', crews = ''] = line.split('|');
  const [minTemperature, maxTemperature] = temperatures
    .split(';')
    .map((label) => label || undefined);
  const workforce = crews.split(';').filter(Boolean).map(parseCrewLabel);
  return {
    transcript: text
      .split(' / ')
      .map((segmentText) => ({ speaker: 'Speaker 1', text: segmentText })),
    meeting: { type: 'site_diary', language, heldAt: EXCERPT_HELD_AT },
    expected: { sections: { weather: { minTemperature, maxTemperature }, workforce } },
  };
}

async function readExcerpts(language) {
  const content = await readFile(new URL(`excerpts/${language}.txt`, DIARY_DIRECTORY_URL), 'utf8');
  return content
    .trim()
    .split('\n')
    .map((line) => parseExcerpt(line, language));
}

/** Copies a diary without punctuation and capitals, as recognition often writes it. */
function removePunctuation(diary) {
  const transcript = diary.transcript.map((segment) => ({
    ...segment,
    text: segment.text.replace(PUNCTUATION, '').toLowerCase(),
  }));
  return { ...diary, transcript };
}

/** Reads the labelled diaries and excerpts, each followed by its copy without punctuation. */
export async function readDiaries() {
  const paths = await listMeetingFiles(fileURLToPath(DIARY_DIRECTORY_URL));
  const diaries = await Promise.all([
    ...paths.map(readMeetingFile),
    ...LANGUAGE_CODES.map(readExcerpts),
  ]);
  return diaries.flat().flatMap((diary) => [diary, removePunctuation(diary)]);
}
