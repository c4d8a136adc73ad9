import { listUnique, sortByDescending } from '../text/collections.js';
import { compareByPosition, isConfident } from './confidence.js';
import { findMarkedLine } from './findMarkedLine.js';

const MIN_SUGGESTION_CONFIDENCE = 0.08;

/** Keeps the first of `candidates` with each text, unless one of `draftLines` has that text. */
function removeRepeatedLines(candidates, draftLines) {
  const texts = new Set(draftLines.map(({ text }) => text));
  const distinctLines = [];
  for (const line of candidates) {
    if (!texts.has(line.text)) distinctLines.push(line);
    texts.add(line.text);
  }
  return distinctLines;
}

/** The likeliest uncertain lines, no more than the draft has lines, and one for each marked moment. */
export function selectSuggestions(lines, context) {
  const draftLines = lines.filter(isConfident);
  const draftLineCount = draftLines.filter(({ kind }) => kind !== 'update').length;
  // A short note would otherwise lose the one thing that it was recorded for.
  const isDictatedNote = context.isShortNote && context.isMonologue;
  const maxCount = isDictatedNote ? Math.max(1, draftLineCount) : draftLineCount;
  const covered = new Set(draftLines.flatMap((line) => [line.statement, line.action?.source]));
  const uncertain = lines.filter(
    (line) =>
      !isConfident(line) &&
      line.confidence >= MIN_SUGGESTION_CONFIDENCE &&
      line.terms.length + line.subjectTerms.length > 0 &&
      !covered.has(line.statement),
  );
  const suggestions = removeRepeatedLines(
    sortByDescending(uncertain, ({ confidence }) => confidence),
    draftLines,
  ).slice(0, maxCount);
  for (const offsetSec of context.meeting.markerOffsetsSec ?? []) {
    const line = findMarkedLine(offsetSec, [...lines, ...suggestions], context);
    if (line && !isConfident(line)) suggestions.push(line);
  }
  return listUnique(suggestions).sort(compareByPosition);
}
