const TURN_TOLERANCE = 2;

export const getLineText = (line) => line.text ?? line.title;

/** Whether a line cites one of a label's turns. Labels without keywords allow two turns either way. */
export function citesLabel({ segmentIndexes }, { turns = [], keywords }) {
  const tolerance = keywords ? 0 : TURN_TOLERANCE;
  return segmentIndexes.some((index) => turns.some((turn) => Math.abs(index - turn) <= tolerance));
}

export function hasKeywords(text, { keywords }) {
  const lowerCaseText = text.toLowerCase();
  return keywords.every((stems) =>
    stems.some((stem) => lowerCaseText.includes(stem.toLowerCase())),
  );
}

/** A line matches a label when it holds one stem of every keyword group, or else cites its turns. */
function matchesLabel(line, label) {
  return label.keywords ? hasKeywords(getLineText(line), label) : citesLabel(line, label);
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
