import { getLineText } from './matchLines.js';
import { summarizeScores } from './scoreDraft.js';

const KIND_NAMES = { openItems: 'open item', decisions: 'decision', updates: 'update' };

const formatRatio = (value) => (Number.isNaN(value) ? '-' : value.toFixed(2));

const formatWording = ({ openItems, decisions, facts, headings }) =>
  `open items ${formatRatio(openItems)}  decisions ${formatRatio(decisions)}  facts ${formatRatio(facts)}  headings ${formatRatio(headings)}`;

function describeEntry(entry) {
  const text = getLineText(entry) ?? [entry.number, entry.change, entry.dueDate].join(' ').trim();
  const turns = entry.turns ?? entry.segmentIndexes;
  return turns ? `${text} [${turns}]` : text;
}

/** Lists what one meeting's draft missed or got wrong, one line of text each. */
export function listMisses(score) {
  const { wrongOwners, wrongDates, nextMeeting } = score;
  return [
    ...Object.entries(KIND_NAMES).flatMap(([kind, name]) => [
      ...score[kind].missed.map((label) => `missed ${name}: ${describeEntry(label)}`),
      ...score[kind].spurious.map((line) => `false ${name}: ${describeEntry(line)}`),
    ]),
    ...wrongOwners.map(
      ({ line, label }) =>
        `owner ${line.owner}, expected ${label.owner[0] ?? null}: ${describeEntry(line)}`,
    ),
    ...wrongDates.map(
      ({ line, label }) =>
        `date ${line.dueDate}, expected ${label.dueDate}: ${describeEntry(line)}`,
    ),
    ...(nextMeeting.actual === nextMeeting.expected
      ? []
      : [`next meeting ${nextMeeting.actual}, expected ${nextMeeting.expected}`]),
  ];
}

/** Formats the pooled figures of several meetings, one line of text each. */
export function listFigures(scores) {
  const summary = summarizeScores(scores);
  const formatMatches = ({ f1, precision, recall, labelCount }) =>
    `F1 ${formatRatio(f1)}  precision ${formatRatio(precision)}  recall ${formatRatio(recall)}  labels ${labelCount}`;
  return Object.entries({
    'Open items': formatMatches(summary.openItems),
    Decisions: formatMatches(summary.decisions),
    Updates: formatMatches(summary.updates),
    'Topic starts': formatMatches(summary.topics),
    'Reported facts': formatMatches(summary.facts),
    'Wording (ROUGE-L)': formatWording(summary.wording),
    'Owner right': formatRatio(summary.ownerAccuracy),
    'Date right': formatRatio(summary.dateAccuracy),
    'Next meeting right': formatRatio(summary.nextMeetingAccuracy),
    'Labels cited': formatRatio(summary.citedShare),
    'Suggestions per line': formatRatio(summary.suggestionsPerLine),
  }).map(([name, figure]) => `${name.padEnd(22)}${figure}`);
}
