import { sumBy } from '../minutes/text/collections.js';
import { citesLabel, getLineText, matchLines } from './matchLines.js';
import { measureSimilarity } from './measureSimilarity.js';

const TOPIC_TURN_TOLERANCE = 2;
const MIN_FACT_SIMILARITY = 0.4;
const SENTENCE_BOUNDARY = /(?<=\D\.|\d{3}\.)\s+|\n/;

function matchesUpdate(update, label) {
  const hasSameDate = label.change === 'done' || update.dueDate === (label.dueDate ?? null);
  return update.number === label.number && update.change === label.change && hasSameDate;
}

function matchesTopic({ segmentIndexes }, { firstTurn }) {
  return Math.abs(segmentIndexes[0] - firstTurn) <= TOPIC_TURN_TOLERANCE;
}

function matchesFact(sentence, fact) {
  return measureSimilarity(sentence.text, fact.text) >= MIN_FACT_SIMILARITY;
}

/** The sentences of all reports, without those that repeat an update. */
function listReportSentences({ agendaItems, updates }) {
  return agendaItems
    .flatMap(({ body, segmentIndexes }) =>
      body.split(SENTENCE_BOUNDARY).map((text) => ({ text, segmentIndexes })),
    )
    .filter(({ text }) => text && !updates.some(({ number }) => text.startsWith(number)));
}

function hasWrongOwner({ line, label }) {
  if (label.owner.length === 0) return line.owner !== null;
  return !label.owner.some((name) => name.toLowerCase() === line.owner?.toLowerCase());
}

/** Compares a draft with the `expected` part of its meeting file. */
export function scoreDraft(
  draft,
  { decisions = [], openItems = [], updates = [], topics = [], facts, nextMeeting = null },
) {
  const openItemMatches = matchLines(draft.openItems, openItems);
  const ownerLabelledPairs = openItemMatches.pairs.filter(({ label }) => label.owner);
  const draftLines = [...draft.decisions, ...draft.openItems];
  const labels = [...decisions, ...openItems];
  return {
    openItems: openItemMatches,
    decisions: matchLines(draft.decisions, decisions),
    updates: matchLines(draft.updates, updates, matchesUpdate),
    topics: matchLines(draft.agendaItems, topics, matchesTopic),
    facts: matchLines(facts ? listReportSentences(draft) : [], facts ?? [], matchesFact),
    detailedCount: ownerLabelledPairs.length,
    wrongOwners: ownerLabelledPairs.filter(hasWrongOwner),
    wrongDates: ownerLabelledPairs.filter(
      ({ line, label }) => line.dueDate !== (label.dueDate ?? null),
    ),
    labelCount: labels.length,
    uncited: labels.filter(
      (label) => ![...draftLines, ...draft.suggestions].some((line) => citesLabel(line, label)),
    ),
    draftLineCount: draftLines.length,
    suggestionCount: draft.suggestions.length,
    nextMeeting: { expected: nextMeeting, actual: draft.nextMeeting },
  };
}

/** Pools the scores of several meetings. A figure with nothing to count is NaN. */
export function summarizeScores(scores) {
  const sumCounts = (getCount) => sumBy(scores, getCount);
  const summarizeMatches = (kind) => {
    const [matched, missed, spurious] = ['pairs', 'missed', 'spurious'].map((name) =>
      sumCounts((score) => score[kind][name].length),
    );
    return {
      f1: (2 * matched) / (2 * matched + missed + spurious),
      precision: matched / (matched + spurious),
      recall: matched / (matched + missed),
      labelCount: matched + missed,
    };
  };
  const measureWording = (kind, getText) => {
    const pairs = scores.flatMap((score) => score[kind].pairs);
    return (
      sumBy(pairs, ({ line, label }) => measureSimilarity(getText(line), getText(label) ?? '')) /
      pairs.length
    );
  };
  const detailedCount = sumCounts((score) => score.detailedCount);
  return {
    openItems: summarizeMatches('openItems'),
    decisions: summarizeMatches('decisions'),
    updates: summarizeMatches('updates'),
    topics: summarizeMatches('topics'),
    facts: summarizeMatches('facts'),
    wording: {
      openItems: measureWording('openItems', getLineText),
      decisions: measureWording('decisions', getLineText),
      facts: measureWording('facts', getLineText),
      headings: measureWording('topics', ({ heading }) => heading),
    },
    ownerAccuracy: 1 - sumCounts(({ wrongOwners }) => wrongOwners.length) / detailedCount,
    dateAccuracy: 1 - sumCounts(({ wrongDates }) => wrongDates.length) / detailedCount,
    citedShare:
      1 - sumCounts(({ uncited }) => uncited.length) / sumCounts(({ labelCount }) => labelCount),
    suggestionsPerLine:
      sumCounts(({ suggestionCount }) => suggestionCount) /
      sumCounts(({ draftLineCount }) => draftLineCount),
    nextMeetingAccuracy:
      sumCounts(({ nextMeeting }) => nextMeeting.expected === nextMeeting.actual) / scores.length,
  };
}
