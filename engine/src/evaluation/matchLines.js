const TURN_TOLERANCE = 2;

export const getLineText = (line) => line.text ?? line.title;

/** Whether a line cites one of a label's turns. Labels without keywords allow two turns either way. */
export function citesLabel({ segmentIndexes }, { turns = [], keywords }) {
  const tolerance = keywords ? 0 : TURN_TOLERANCE;
  return segmentIndexes.some((index) => turns.some((turn) => Math.abs(index - turn) <= tolerance));
}

/** A line matches a label when it holds one stem of every keyword group, or else cites its turns. */
function matchesLabel(line, label) {
  if (!label.keywords) return citesLabel(line, label);
  const text = getLineText(line).toLowerCase();
  return label.keywords.every((stems) => stems.some((stem) => text.includes(stem.toLowerCase())));
}

/** Pairs as many lines and labels as possible, each at most once (maximum bipartite matching). */
export function matchLines(lines, labels, isMatch = matchesLabel) {
  const labelsByLine = new Map();
  const assignLabel = (label, visited) =>
    // Of two matching lines, the one that cites the label's turns is tried first.
    lines
      .toSorted((first, second) => citesLabel(second, label) - citesLabel(first, label))
      .some((line) => {
        if (visited.has(line) || !isMatch(line, label)) return false;
        visited.add(line);
        if (labelsByLine.has(line) && !assignLabel(labelsByLine.get(line), visited)) return false;
        labelsByLine.set(line, label);
        return true;
      });
  const missed = labels.filter((label) => !assignLabel(label, new Set()));
  return {
    pairs: [...labelsByLine].map(([line, label]) => ({ line, label })),
    missed,
    spurious: lines.filter((line) => !labelsByLine.has(line)),
  };
}
