import { getProbability, hasLikelyLabel } from '../classifier/labels.js';
import { listRejectedDates } from '../dates/listRejectedDates.js';
import { restatesDate } from '../dates/restatesDate.js';
import { findBest, getMaximum } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms, getCoverage, getNounTerms } from '../text/terms.js';
import { scoreCorrectionTarget } from './scoreCorrectionTarget.js';

const LEAD_IN_LENGTH = 3;
const MIN_EVIDENCE = 0.2;
const MIN_TARGET_CONFIDENCE = 0.3;
const MIN_SCORE = 2.6;
const MAX_UNRELATED_PROBABILITY = 0.6;
const CORRECTION_CUE_EVIDENCE = 0.35;
const EVIDENCE_WEIGHT = 1.5;
const MIN_RETAINED_CONFIDENCE = 0.8;
const REPETITION_WINDOW = 2;

/** The sentence with those that lead up to it: "That drawing. I said Monday. Make it Friday." */
function readLeadIn(sentence, sentences, isMonologue) {
  const turn = sentences
    .slice(Math.max(0, sentence.index - LEAD_IN_LENGTH), sentence.index + 1)
    .filter(({ turnIndex, segmentIndexes }) =>
      isMonologue
        ? segmentIndexes.includes(sentence.segmentIndexes[0])
        : turnIndex === sentence.turnIndex,
    );
  return turn.slice(
    Math.max(
      0,
      turn.findLastIndex((other) => hasCue(other, 'interruption')),
    ),
  );
}

/** How clearly the lead-in says that a date changes, from 0 to 1. */
function measureEvidence(leadIn, nextMeeting) {
  const sentence = leadIn.at(-1);
  const unrelatedLabels = [
    'hypothetical',
    'done',
    ...(sentence.nounTerms.length > 0 ? [] : ['next']),
  ];
  if (
    hasCue(sentence, 'nextMeeting') ||
    getProbability(sentence, ...unrelatedLabels) > MAX_UNRELATED_PROBABILITY
  )
    return 0;
  // "Monday, then." reopens the date that was just given.
  const isBareDate = sentence.terms.length === 0;
  const rejectsDate = leadIn.flatMap(listRejectedDates).length > 0;
  const isPlainReport =
    hasLikelyLabel(sentence, 'report') && !hasCue(sentence, 'correction') && !rejectsDate;
  const hasCorrectionCue =
    rejectsDate || leadIn.some((other) => hasCue(other, 'correction', 'interruption', 'absence'));
  if (isBareDate && !hasCorrectionCue && sentence.dueDate.date === nextMeeting.date) return 0;
  const cueEvidence = hasCorrectionCue || isBareDate ? CORRECTION_CUE_EVIDENCE : 0;
  return Math.min(
    1,
    getMaximum(leadIn, (other) => getProbability(other, 'correct', 'moved')) +
      (isPlainReport ? 0 : MIN_EVIDENCE + cueEvidence),
  );
}

/** A correction may name a task by any noun of its exchange, and not only by those of its line. */
function addRelatedTerms(line, sentences) {
  const exchange = sentences.slice(line.sentences[0].index, line.sentences.at(-1).index + 1);
  const tokens = [...exchange, ...line.sources].flatMap((sentence) => sentence.tokens);
  return {
    ...line,
    relatedTerms: [
      ...line.subjectTerms,
      ...getNounTerms(tokens.filter((token) => !token.isPlaceNoun)),
    ],
  };
}

/** Whether the lead-in names a task and rules out its date: "Friday's no good for the seam." */
function withdrawsDueDate(leadIn, target) {
  const { dueDate } = leadIn.at(-1);
  return leadIn.some(
    ({ tokens, terms }) =>
      countSharedTerms(terms, [...target.terms, ...target.relatedTerms]) > 0 &&
      tokens.some(
        (token) => token !== dueDate && token.date && token.date === target.dueDate?.date,
      ),
  );
}

/** Whether `containingLine`, the line that a dated sentence already belongs to, is a separate task. */
function isDistinct(containingLine, target, leadIn) {
  if (!containingLine || containingLine.confidence < MIN_TARGET_CONFIDENCE) return false;
  if (
    containingLine.kind === 'update' ||
    containingLine.isCommand ||
    !leadIn.includes(containingLine.sentences[0])
  )
    return true;
  if (withdrawsDueDate(leadIn, target)) return false;
  if (
    !containingLine.hasOwnObject &&
    containingLine.verbTerms.length > 0 &&
    containingLine.action?.source?.index > target.sentences.at(-1).index &&
    countSharedTerms(containingLine.terms, target.terms) === 0
  )
    return true;
  const hasOtherVerb =
    containingLine.verbTerms.length > 0 &&
    countSharedTerms(containingLine.verbTerms, [...target.verbTerms, ...target.terms]) === 0;
  return (
    containingLine.hasOwnObject &&
    hasOtherVerb &&
    getCoverage(containingLine.terms, target.terms) < 1
  );
}

/** "Monday." in reply to "Make it Monday" confirms that date, and corrects no other. */
function isRepeatedDate({ index, terms, dueDate, speaker }, sentences) {
  const before = sentences.slice(Math.max(0, index - REPETITION_WINDOW), index);
  return (
    terms.length === 0 &&
    before.some(
      (other) =>
        other.speaker !== speaker &&
        (other.dueDate?.date === dueDate.date || restatesDate(dueDate, other.dueDate)),
    )
  );
}

/** Gives a task or an earlier item the date that a later remark corrects it to. */
export function applyCorrections(spokenLines, nextMeeting, { sentences, parties, isMonologue }) {
  let lines = spokenLines.map((line) => addRelatedTerms(line, sentences));
  const remarks = sentences.filter(
    (sentence) =>
      sentence.dueDate &&
      !nextMeeting.sentences.includes(sentence) &&
      !isRepeatedDate(sentence, sentences),
  );
  for (const sentence of remarks) {
    const leadIn = readLeadIn(sentence, sentences, isMonologue);
    const evidence = measureEvidence(leadIn, nextMeeting);
    if (evidence < MIN_EVIDENCE) continue;
    const dated = lines.filter(({ kind }) => kind !== 'decision');
    const containingLine = dated.find((line) => line.sentences.includes(sentence));
    const candidates = dated.filter(
      (line) =>
        line.confidence >= MIN_TARGET_CONFIDENCE && line.sentences.at(-1).index < sentence.index,
    );
    const target = findBest(
      candidates.reverse(),
      (line) =>
        scoreCorrectionTarget(line, leadIn, parties) +
        EVIDENCE_WEIGHT * evidence +
        line.confidence -
        1,
      MIN_SCORE,
    );
    if (!target || isDistinct(containingLine, target, leadIn)) continue;
    const corrected = {
      ...target,
      ...(target.item && { change: 'moved' }),
      dueDate: restatesDate(sentence.dueDate, target.dueDate) ? target.dueDate : sentence.dueDate,
      correction: sentence.dueDate.date === target.dueDate?.date ? target.correction : sentence,
      // A corrected date is evidence that the line is a task.
      confidence: Math.sqrt(target.confidence),
      sources: [...target.sources, sentence],
    };
    const isReplaced = (line) =>
      line === containingLine ||
      (line !== target &&
        line.kind !== 'update' &&
        line.confidence < MIN_RETAINED_CONFIDENCE &&
        leadIn.includes(line.statement));
    lines = lines
      .filter((line) => !isReplaced(line))
      .map((line) => (line === target ? corrected : line));
  }
  return lines;
}
