import { cleanTokens } from '../compose/cleanTokens.js';
import { limitWords } from '../compose/limitWords.js';
import { writeStatement } from '../compose/writeStatement.js';
import { getProbability } from '../classifier/labels.js';
import { findBest, listUnique, sortByDescending } from '../text/collections.js';
import { compareByPosition, isConfident } from './confidence.js';

const MIN_SUGGESTION_CONFIDENCE = 0.08;
// People tap "mark this" after hearing something, so the words before a marker count for more.
const MARKER_LOOKBACK_SEC = 12;
const MARKER_LOOKAHEAD_SEC = 4;
const MAX_MARKER_DISTANCE = 2;
const MAX_COUNTED_NOUNS = 2;
const NOUN_WEIGHT = 0.3;
const SMALL_TALK_PENALTY = 0.5;

/** The distance of a segment from a marker, where 1 is the edge of what the marker covers. */
function measureDistance({ startSec, endSec }, offsetSec) {
  return Math.max(
    0,
    (offsetSec - endSec) / MARKER_LOOKBACK_SEC,
    (startSec - offsetSec) / MARKER_LOOKAHEAD_SEC,
  );
}

function quoteSentence(sentence, context) {
  const cleaned = cleanTokens(sentence.tokens, context.language.lexicon);
  const text = limitWords(
    writeStatement(cleaned.length > 0 ? cleaned : sentence.tokens, sentence.speaker, context),
    context.language.lexicon,
  );
  return {
    kind: 'openItem',
    text,
    dueDate: sentence.dueDate,
    confidence: 0,
    sentences: [sentence],
    sources: [],
  };
}

/** Where nothing near a marker was understood, the user still gets the audio to listen to. */
function createBlankLine(offsetSec, nearestSentence, transcript, { lexicon }) {
  const segment = findBest(transcript, (candidate) => -measureDistance(candidate, offsetSec));
  const position = {
    index: nearestSentence?.index ?? 0,
    segmentIndexes: [transcript.indexOf(segment)],
  };
  return (
    segment && {
      kind: 'openItem',
      text: lexicon.maps.wording.get('marker'),
      confidence: 0,
      sentences: [position],
      sources: [],
    }
  );
}

/** The line for a marked moment: the likeliest candidate there, or else what was said. */
function findMarkedLine(offsetSec, lines, { sentences, transcript, ...context }) {
  const getDistance = ({ segmentIndexes }) =>
    Math.min(...segmentIndexes.map((index) => measureDistance(transcript[index], offsetSec)));
  const sentence = findBest(
    sentences,
    (candidate) =>
      Math.min(candidate.nounTerms.length, MAX_COUNTED_NOUNS) * NOUN_WEIGHT -
      getProbability(candidate, 'chat', 'topic') * SMALL_TALK_PENALTY -
      getDistance(candidate),
  );
  if (!sentence || getDistance(sentence) > MAX_MARKER_DISTANCE)
    return createBlankLine(offsetSec, sentence, transcript, context.language);
  const isMarked = (other) => other === sentence || getDistance(other) === 0;
  const candidates = lines.filter(
    (line) => line.kind !== 'update' && [...line.sentences, ...line.sources].some(isMarked),
  );
  return findBest(candidates, ({ confidence }) => confidence) ?? quoteSentence(sentence, context);
}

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
  const maxCount = context.isShortNote ? Math.max(1, draftLineCount) : draftLineCount;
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
