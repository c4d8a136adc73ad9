import { getProbability } from '../classifier/labels.js';
import { restatesDate } from '../dates/restatesDate.js';
import { getSpeakerParty, isSameParty } from '../sentences/attendees.js';
import { findBest, getMaximum, sumBy } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import {
  countSharedTerms,
  getCoverage,
  getNounTerms,
  getTerms,
  includesTerm,
} from '../text/terms.js';

const LEAD_IN_LENGTH = 3;
const MIN_EVIDENCE = 0.2;
const MIN_TARGET_CONFIDENCE = 0.3;
const MIN_SCORE = 2.6;
const NEARBY_DISTANCE = 7;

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
function measureEvidence(leadIn) {
  const sentence = leadIn.at(-1);
  if (
    hasCue(sentence, 'nextMeeting') ||
    getProbability(sentence, 'next', 'hypothetical', 'done') > 0.6
  )
    return 0;
  // "Monday, then." reopens the date that was just given.
  const isBareDate = sentence.terms.length === 0;
  const isPlainReport = getProbability(sentence, 'report') > 0.5 && !hasCue(sentence, 'correction');
  const hasCorrectionCue = leadIn.some((other) =>
    hasCue(other, 'correction', 'interruption', 'absence'),
  );
  return Math.min(
    1,
    getMaximum(leadIn, (other) => getProbability(other, 'correct', 'moved')) +
      (isPlainReport ? 0 : MIN_EVIDENCE + 0.35 * (hasCorrectionCue || isBareDate)),
  );
}

function addRelatedTerms(line) {
  const tokens = [...line.sentences, ...line.sources].flatMap((sentence) => sentence.tokens);
  return {
    ...line,
    relatedTerms: [
      ...line.subjectTerms,
      ...getNounTerms(tokens.filter((token) => !token.isPlaceNoun)),
    ],
  };
}

/** In a list such as "Resin Thursday, and I'll see the creamery", a date concerns only its own clause. */
function getDatedTerms(sentence) {
  const { tokens, terms, dueDate } = sentence;
  if (!dueDate || hasCue(sentence, 'correction', 'supersededDate', 'negation')) return terms;
  const clause = tokens.filter(({ clauseIndex }) => clauseIndex === dueDate.clauseIndex);
  return getNounTerms(clause).length > 0 ? getTerms(clause) : terms;
}

function scoreTarget(line, leadIn, parties) {
  const sentence = leadIn.at(-1);
  const lastIndex = Math.max(line.sentences.at(-1).index, line.correction?.index ?? 0);
  const remarks = leadIn.filter(({ index }) => index > lastIndex);
  const countShared = (terms) =>
    terms.filter((term) => remarks.some((remark) => includesTerm(getDatedTerms(remark), term)))
      .length;
  const hasToken = (isMatch) => remarks.some(({ tokens }) => tokens.some(isMatch));
  const reference = sumBy(
    [
      [1.5, Math.min(countShared(line.terms) + countShared(line.verbTerms), 1.5)],
      [1, Math.min(countShared(line.relatedTerms), 1)],
      [
        1.2,
        hasToken(
          (token) => token !== sentence.dueDate && token.date && token.date === line.dueDate?.date,
        ),
      ],
      [0.7, hasToken(({ party }) => isSameParty(party, line.owner))],
      [
        1.1,
        sentence.index - lastIndex <= NEARBY_DISTANCE &&
          remarks.every(({ siteNounCount }) => siteNounCount === 0),
      ],
    ],
    ([weight, value]) => weight * value,
  );
  const isByPromiser =
    line.sentences.find(({ dueDate }) => dueDate)?.speaker === sentence.speaker ||
    isSameParty(getSpeakerParty(sentence.speaker, parties), line.owner);
  return reference + (reference > 0 && isByPromiser ? 0.8 : -0.3) - (line.dueDate ? 0 : 0.5);
}

/** Whether the lead-in names a task and rules out its date: "Friday's no good for the seam." */
function withdrawsDueDate(leadIn, target) {
  return leadIn.some(
    ({ tokens, terms, dueDate }) =>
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
  const before = sentences.slice(Math.max(0, index - 2), index);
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
  let lines = spokenLines.map(addRelatedTerms);
  const remarks = sentences.filter(
    (sentence) =>
      sentence.dueDate &&
      !nextMeeting.sentences.includes(sentence) &&
      !isRepeatedDate(sentence, sentences),
  );
  for (const sentence of remarks) {
    const leadIn = readLeadIn(sentence, sentences, isMonologue);
    const evidence = measureEvidence(leadIn);
    if (evidence < MIN_EVIDENCE) continue;
    const dated = lines.filter(({ kind }) => kind !== 'decision');
    const containingLine = dated.find((line) => line.sentences.includes(sentence));
    const candidates = dated.filter(
      (line) =>
        line.confidence >= MIN_TARGET_CONFIDENCE && line.sentences.at(-1).index < sentence.index,
    );
    const target = findBest(
      candidates.reverse(),
      (line) => scoreTarget(line, leadIn, parties) + 1.5 * evidence + line.confidence - 1,
      MIN_SCORE,
    );
    if (!target || isDistinct(containingLine, target, leadIn)) continue;
    const corrected = {
      ...target,
      ...(target.item && { change: 'moved' }),
      dueDate: restatesDate(sentence.dueDate, target.dueDate) ? target.dueDate : sentence.dueDate,
      correction: sentence,
      // A corrected date is evidence that the line is a task.
      confidence: Math.sqrt(target.confidence),
      sources: [...target.sources, sentence],
    };
    const isReplaced = (line) =>
      line === containingLine ||
      (line !== target &&
        line.kind !== 'update' &&
        line.confidence < 0.8 &&
        leadIn.includes(line.statement));
    lines = lines
      .filter((line) => !isReplaced(line))
      .map((line) => (line === target ? corrected : line));
  }
  return lines;
}
