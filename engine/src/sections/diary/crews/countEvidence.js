import { containsCue, equalsCue } from '../../text/cues.js';
import { hasKind, joinTexts, listWordsAfter, listWordsBefore } from '../words/spans.js';
import { isAmongCrews, isListEntry, isUnambiguousCrew } from './nameEvidence.js';

const MAX_BARE_COUNT = 80;
const CLAUSE_WORD_COUNT = 8;
const CLAUSE_BOUNDARIES = ['separator', 'number', 'trade', 'firm'];

/** Visitors, absentees and the men whom a firm should send are people too, but no workforce. */
export function isAttendance({ mention: { start, end } }, words, vocabulary) {
  const { notAttendance, visitorCompanion } = vocabulary;
  const clause = [
    ...listWordsBefore(words, start, CLAUSE_WORD_COUNT, CLAUSE_BOUNDARIES),
    ...words.slice(start, end),
    ...listWordsAfter(words, end - 1, CLAUSE_WORD_COUNT, CLAUSE_BOUNDARIES),
  ];
  const subject = listWordsBefore(words, start, CLAUSE_WORD_COUNT, [...CLAUSE_BOUNDARIES, 'name']);
  return (
    !containsCue(joinTexts(clause), notAttendance) &&
    !containsCue(joinTexts(subject), visitorCompanion)
  );
}

/** One person is a crew only if listed or at work, unlike in "a driver hit the gate". */
function isPersonInEvent({ mention, position }, words, { addition }) {
  const { start, end, count, isAtWork } = mention;
  const endsList =
    equalsCue(words[start - 1]?.norm, addition) &&
    hasKind(words[start - 2], 'trade', 'person', 'number');
  const isListed = endsList || hasKind(words[end], 'stop', 'separator', 'number');
  return count === 1 && position === 'counted' && !isListed && !isAtWork;
}

/** "Hale had 2 deliveries", "Hale had 4 fitted" and "the tilers did 3 and 4" count no people. */
function countsNonPersons({ mention }, words, { adverb, addition, notCountSuffix }) {
  const [next, secondNext, thirdNext] = words.slice(mention.end);
  const isExplained = mention.precedesName || mention.isAtWork || equalsCue(next.norm, adverb);
  const hasObject = hasKind(next, 'other', 'place', 'verb') && !isExplained;
  const hasUnit =
    hasKind(next, 'measure', 'degree', 'month') || equalsCue(next.norm, notCountSuffix);
  const opensSeries =
    equalsCue(next.norm, addition) &&
    Number(secondNext.text) === mention.count + 1 &&
    hasKind(thirdNext, 'stop', 'separator', 'verb', 'other');
  return hasObject || hasUnit || opensSeries || hasKind(words[mention.start - 1], 'place');
}

function provesByNoun(reading, words, vocabulary) {
  const { mention, name, hasConstruction, isAdjacent } = reading;
  if (isPersonInEvent(reading, words, vocabulary)) return false;
  if (hasConstruction || isUnambiguousCrew(reading, words, vocabulary)) return true;
  // "3 of them" may be things.
  if (!isAdjacent || equalsCue(words[mention.end - 1].norm, vocabulary.objectPronoun)) return false;
  // The first sentence names the project: "Riverside, 9 men".
  const isInOpening = words[name.start].sentence.index === 0;
  return !isInOpening || name.kinds.includes('firm') || isAmongCrews(reading, words, vocabulary);
}

/** Names what proves that the number of `reading` counts its name's people, or returns null. */
export function findCountProof(reading, words, vocabulary) {
  const { mention, hasConstruction, hasListLink } = reading;
  if (!isAttendance(reading, words, vocabulary)) return null;
  if (mention.hasPersonNoun) return provesByNoun(reading, words, vocabulary) ? 'noun' : null;
  if (mention.count > MAX_BARE_COUNT || countsNonPersons(reading, words, vocabulary)) return null;

  const isCertain = isUnambiguousCrew(reading, words, vocabulary);
  const hasCrewContext = isAmongCrews(reading, words, vocabulary);
  if (hasConstruction && (isCertain || mention.isAtWork || hasCrewContext)) return 'construction';
  const isListed = isCertain || (hasCrewContext && isListEntry(reading, words, vocabulary));
  return hasListLink && isListed ? 'list' : null;
}
