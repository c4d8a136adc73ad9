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
  const detailed = openItemMatches.pairs.filter(({ label }) => label.owner);
  const draftLines = [...draft.decisions, ...draft.openItems];
  const labels = [...decisions, ...openItems];
  return {
    openItems: openItemMatches,
    decisions: matchLines(draft.decisions, decisions),
    updates: matchLines(draft.updates, updates, matchesUpdate),
    topics: matchLines(draft.agendaItems, topics, matchesTopic),
    detailedCount: detailed.length,
    wrongOwners: detailed.filter(hasWrongOwner),
    wrongDates: detailed.filter(({ line, label }) => line.dueDate !== (label.dueDate ?? null)),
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
  const sum = (getCount) => sumBy(scores, getCount);
  const summarizeMatches = (kind) => {
    const [matched, missed, spurious] = ['pairs', 'missed', 'spurious'].map((name) =>
      sum((score) => score[kind][name].length),
    );
    return {
      f1: (2 * matched) / (2 * matched + missed + spurious),
      precision: matched / (matched + spurious),
      recall: matched / (matched + missed),
      labelCount: matched + missed,
    };
  };
  const detailedCount = sum((score) => score.detailedCount);
  return {
    openItems: summarizeMatches('openItems'),
    decisions: summarizeMatches('decisions'),
    updates: summarizeMatches('updates'),
    topics: summarizeMatches('topics'),
    ownerAccuracy: 1 - sum(({ wrongOwners }) => wrongOwners.length) / detailedCount,
    dateAccuracy: 1 - sum(({ wrongDates }) => wrongDates.length) / detailedCount,
    citedShare: 1 - sum(({ uncited }) => uncited.length) / sum(({ labelCount }) => labelCount),
    suggestionsPerLine:
      sum(({ suggestionCount }) => suggestionCount) / sum(({ draftLineCount }) => draftLineCount),
    nextMeetingAccuracy:
      sum(({ nextMeeting }) => nextMeeting.expected === nextMeeting.actual) / scores.length,
  };
}
