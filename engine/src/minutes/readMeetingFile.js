import { readFile } from 'node:fs/promises';
import { z } from 'zod';

const WORDS_PER_SECOND = 2.5;
const BYTE_ORDER_MARK = /^\uFEFF/;

const meetingFileSchema = z.looseObject({
  language: z.enum(['en', 'de']).default('en'),
  type: z.string().default('site_meeting'),
  heldAt: z.string().refine((value) => !Number.isNaN(Date.parse(value)), 'Invalid ISO date'),
  timeZone: z.string().optional(),
  attendees: z.array(z.looseObject({ name: z.string() })).default([]),
  previousOpenItems: z.array(z.looseObject({ number: z.string(), title: z.string() })).default([]),
  turns: z.array(
    z.object({
      speaker: z.string(),
      text: z.string(),
      start: z.number().nullish(),
      end: z.number().nullish(),
    }),
  ),
});

/** Converts turns to transcript segments. Missing times are estimated from the word count. */
function createTranscript(turns) {
  let endSec = 0;
  return turns.map(({ speaker, text, start, end }) => {
    const startSec = start ?? endSec;
    endSec = end ?? startSec + Math.ceil(text.split(/\s+/).length / WORDS_PER_SECOND);
    return { speaker, startSec, endSec, text };
  });
}

function parseMeetingFile(content, path) {
  try {
    return meetingFileSchema.parse(JSON.parse(content.replace(BYTE_ORDER_MARK, '')));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    throw new Error(`path (${path}) is not a valid meeting file: ${reason}`, { cause: error });
  }
}

/** Reads a meeting file as the input of `draftMinutes`, with its labels apart in `expected`. */
export async function readMeetingFile(path) {
  const { turns, expected, ...meeting } = parseMeetingFile(await readFile(path, 'utf8'), path);
  return { transcript: createTranscript(turns), meeting, expected };
}
