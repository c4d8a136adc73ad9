import { getProbability } from '../classifier/labels.js';
import { getSpeakerParty, isSameParty } from '../sentences/attendees.js';
import { findBest, getMaximum } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { countSharedTerms } from '../text/terms.js';
import { isConfident } from './confidence.js';

const LEAD_IN_LENGTH = 3;
const MIN_TARGET_SCORE = 1.9;
const NEARBY_DISTANCE = 5;

/** The sentence with those of its turn that lead up to it: "That drawing. I said Monday. Make it Friday." */
export function readLeadIn(sentence, sentences) {
  return sentences
    .slice(Math.max(0, sentence.index - LEAD_IN_LENGTH), sentence.index + 1)
    .filter(({ turnIndex }) => turnIndex >= sentence.turnIndex - 1);
}

function scoreTarget(line, sentence, leadIn, parties) {
  const remarks = leadIn.filter((other) => other.index > line.sentences.at(-1).index);
  const terms = remarks.flatMap((other) => other.terms);
  const tokens = remarks.flatMap((other) => other.tokens);
  const repeatsOldDate =
    line.dueDate &&
    tokens.some((token) => token !== sentence.dueDate && token.date === line.dueDate.date);
  const isByOwner =
    isSameParty(getSpeakerParty(sentence.speaker, parties), line.owner) ||
    line.owner?.sentence?.speaker === sentence.speaker;
  const isNearby = sentence.index - line.sentences.at(-1).index <= NEARBY_DISTANCE;
  return (
    1.5 * Math.min(countSharedTerms([...line.terms, ...(line.verbTerms ?? [])], terms), 2) +
    0.7 * Math.min(countSharedTerms(line.subjectTerms, terms), 1) +
    Number(Boolean(repeatsOldDate)) +
    Number(tokens.some(({ party }) => isSameParty(party, line.owner))) * 0.7 +
    Number(isByOwner) * 0.7 +
    Number(isNearby) * 1.3
  );
}

/** Gives a task or an earlier item the date that a later remark corrects it to. */
export function applyCorrections(spokenLines, sentences, { parties }) {
  let lines = spokenLines;
  for (const sentence of sentences.filter(({ dueDate }) => dueDate)) {
    const leadIn = readLeadIn(sentence, sentences);
    const ownTurn = leadIn.filter(({ turnIndex }) => turnIndex === sentence.turnIndex);
    const evidence = getMaximum(
      ownTurn,
      (other) =>
        getProbability(other, 'correct', 'moved') + (hasCue(other, 'correction') ? 0.35 : 0),
    );
    if (
      evidence < 0.35 ||
      hasCue(sentence, 'nextMeeting') ||
      getProbability(sentence, 'next') > 0.6
    )
      continue;
    const host = lines.find(
      (line) => line.kind !== 'decision' && line.sentences.includes(sentence),
    );
    const candidates = lines.filter(
      (line) =>
        line.kind !== 'decision' &&
        isConfident(line) &&
        line.sentences.at(-1).index < sentence.index,
    );
    const isHostDistinct =
      host &&
      isConfident(host) &&
      (host.kind === 'update' || host.hasOwnObject || !leadIn.includes(host.sentences[0]));
    if (isHostDistinct) continue;
    const target = findBest(
      candidates.reverse(),
      (line) => scoreTarget(line, sentence, leadIn, parties),
      MIN_TARGET_SCORE,
    );
    if (!target) continue;
    const corrected = {
      ...target,
      dueDate: sentence.dueDate,
      sources: [...target.sources, sentence],
      ...(target.item && { change: 'moved' }),
    };
    lines = lines
      .filter((line) => line !== host)
      .map((line) => (line === target ? corrected : line));
  }
  return lines;
}
