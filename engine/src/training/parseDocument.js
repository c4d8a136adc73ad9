import { parseTranscript } from '../minutes/analyzeTranscript.js';
import { extractFeatures } from '../minutes/classifier/extractFeatures.js';
import { LABELS } from '../minutes/classifier/labels.js';
import { memoizeByObject } from '../minutes/text/memoize.js';
import { readCorpus } from './readCorpus.js';
import { toMeetingFile } from './toMeetingFile.js';

// A file of excerpts has no date of its own. From an early day, most months lie ahead.
const EXCERPT_HELD_AT = '2026-02-03T09:00:00Z';
// Lines this far apart are never joined into one sentence.
const LINE_INTERVAL_SEC = 60;

/**
 * Parses a corpus file as drafting parses a transcript. Each sentence of the `context` keeps its
 * corpus `line`. Only a whole meeting has `expected` minutes.
 */
export async function parseDocument({ name, lines, annotations = [] }, languageCode) {
  const { expected, ...meeting } =
    annotations.length > 0
      ? toMeetingFile({ lines, annotations })
      : { language: languageCode, heldAt: EXCERPT_HELD_AT };
  const transcript = lines.map(({ speaker, text }, index) => ({
    speaker,
    text,
    startSec: index * LINE_INTERVAL_SEC,
    endSec: index * LINE_INTERVAL_SEC,
  }));
  const context = await parseTranscript(transcript, meeting);
  const sentences = context.sentences.map((sentence) => ({
    ...sentence,
    line: lines[sentence.segmentIndexes[0]],
  }));
  return { name, expected, context: { ...context, sentences } };
}

export async function parseCorpus(languageCode) {
  const corpusFiles = await readCorpus(languageCode);
  return Promise.all(corpusFiles.map((corpusFile) => parseDocument(corpusFile, languageCode)));
}

/** The classifier's training examples: each sentence's features with its label. */
export const createExamples = memoizeByObject(({ context: { sentences } }) => {
  return extractFeatures(sentences).map((example, index) => ({
    ...example,
    labelIndex: LABELS.indexOf(sentences[index].line.label),
  }));
});

/** The documents that are whole meetings, and not excerpts. */
export const selectMeetings = (documents) => documents.filter(({ expected }) => expected);
