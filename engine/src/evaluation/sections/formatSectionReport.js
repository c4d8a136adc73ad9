const KIND_NAMES = {
  temperature: 'temperatures',
  count: 'head counts',
  time: 'working hours',
  choice: 'choices',
  date: 'section dates',
  months: 'periods',
  text: 'section texts',
};

const isCorrect = ({ expected, actual }) => expected === actual;

export function listSectionMisses({ sections = [] }) {
  return sections
    .filter((comparison) => !isCorrect(comparison))
    .map(
      ({ name, expected, actual, isProposed }) =>
        `${name} ${actual ?? null}${isProposed ? ' (proposed)' : ''}, expected ${expected ?? null}`,
    );
}

/** A figure is "wrong" in a field that has another label, and "invented" in one that has none. */
function formatErrorCounts(comparisons) {
  const errors = comparisons.filter((comparison) => comparison.actual && !isCorrect(comparison));
  const wrongCount = errors.filter(({ expected }) => expected).length;
  return `wrong ${wrongCount}  invented ${errors.length - wrongCount}`;
}

function formatProposalCounts(comparisons) {
  const proposals = comparisons.filter(({ isProposed }) => isProposed);
  if (proposals.length === 0) return '';
  return `  (of these only proposed: right ${proposals.filter(isCorrect).length}  ${formatErrorCounts(proposals)})`;
}

export function listSectionFigures(scores) {
  const allComparisons = scores.flatMap(({ sections = [] }) => sections);
  return Object.entries(KIND_NAMES).flatMap(([kind, name]) => {
    const comparisons = allComparisons.filter((comparison) => comparison.kind === kind);
    if (comparisons.length === 0) return [];
    const labelled = comparisons.filter(({ expected }) => expected);
    const correctText = `${name.padEnd(14)} ${labelled.filter(isCorrect).length} of ${labelled.length} in the right field`;
    if (kind === 'text') return correctText;
    return `${correctText}  ${formatErrorCounts(comparisons)}${formatProposalCounts(comparisons)}`;
  });
}
