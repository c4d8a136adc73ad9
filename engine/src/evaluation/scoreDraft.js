import { sumBy } from '../minutes/text/collections.js';
import { citesLabel, matchLines } from './matchLines.js';

const TOPIC_TOLERANCE = 2;

function matchesUpdate(update, label) {
  const hasSameDate = label.change === 'done' || update.dueDate === (label.dueDate ?? null);
  return update.number === label.number && update.change === label.change && hasSameDate;
}

function matchesTopic({ segmentIndexes }, { firstTurn }) {
  return Math.abs(segmentIndexes[0] - firstTurn) <= TOPIC_TOLERANCE;
}

function hasWrongOwner({ line, label }) {
  if (label.owner.length === 0) return line.owner !== null;
  return !label.owner.some((name) => name.toLowerCase() === line.owner?.toLowerCase());
}

/** Compares a draft with the `expected` part of its meeting file. */
export function scoreDraft(
  draft,
  { decisions = [], openItems = [], updates = [], topics = [], nextMeeting = null },
) {
  const openItemMatches = matchLines(draft.openItems, openItems);
  const detailedPairs = openItemMatches.pairs.filter(({ label }) => label.owner);
  const draftLines = [...draft.decisions, ...draft.openItems];
  const labels = [...decisions, ...openItems];
  return {
    openItems: openItemMatches,
    decisions: matchLines(draft.decisions, decisions),
    updates: matchLines(draft.updates, updates, matchesUpdate),
    topics: matchLines(draft.agendaItems, topics, matchesTopic),
    detailedCount: detailedPairs.length,
    wrongOwners: detailedPairs.filter(hasWrongOwner),
    wrongDates: detailedPairs.filter(({ line, label }) => line.dueDate !== (label.dueDate ?? null)),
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
  const detailedCount = sumCounts((score) => score.detailedCount);
  return {
    openItems: summarizeMatches('openItems'),
    decisions: summarizeMatches('decisions'),
    updates: summarizeMatches('updates'),
    topics: summarizeMatches('topics'),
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
