import { extractFeatures } from '../minutes/classifier/extractFeatures.js';
import { LABELS } from '../minutes/classifier/labels.js';
import { createContext } from '../minutes/createContext.js';
import { parseSentences } from '../minutes/sentences/parseSentences.js';

// The corpus has no dates of its own. From an early day, most months lie ahead.
const HELD_AT = '2026-02-03T09:00:00Z';
// Lines this far apart are never joined into one sentence.
const LINE_INTERVAL_SEC = 60;

/** Parses a corpus document as drafting parses a transcript. Each sentence keeps its corpus `line`. */
export async function parseDocument({ lines }, languageCode) {
  const context = await createContext({ language: languageCode, heldAt: HELD_AT });
  const transcript = lines.map((line, index) => ({
    ...line,
    startSec: index * LINE_INTERVAL_SEC,
    endSec: index * LINE_INTERVAL_SEC,
  }));
  const sentences = parseSentences(transcript, context).map((sentence) => ({
    ...sentence,
    line: lines[sentence.segmentIndexes[0]],
  }));
  return { sentences, context };
}

/** The classifier's training examples: each sentence's features with its label. */
export function createExamples({ sentences }) {
  return extractFeatures(sentences).map((example, index) => ({
    ...example,
    labelIndex: LABELS.indexOf(sentences[index].line.label),
  }));
}
