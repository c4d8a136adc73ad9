const STEP_SEC = 0.05;

function findSpeakers(turns, timeSec) {
  const activeTurns = turns.filter(
    ({ startSec, endSec }) => startSec <= timeSec && timeSec < endSec,
  );
  return [...new Set(activeTurns.map(({ speaker }) => speaker))];
}

/** Returns the largest sum of a one-to-one matching of rows and columns, by subsets of columns. */
function sumBestMatching(rows) {
  let sumByColumnMask = new Map([[0, 0]]);
  for (const row of rows) {
    const nextSumByColumnMask = new Map(sumByColumnMask);
    for (const [mask, sum] of sumByColumnMask) {
      row.forEach((value, column) => {
        const nextMask = mask | (1 << column);
        if (nextMask !== mask)
          nextSumByColumnMask.set(
            nextMask,
            Math.max(nextSumByColumnMask.get(nextMask) ?? 0, sum + value),
          );
      });
    }
    sumByColumnMask = nextSumByColumnMask;
  }
  return Math.max(...sumByColumnMask.values());
}

/**
 * Compares two lists of `{ speaker, startSec, endSec }` where exactly one person speaks.
 * `coverage` is the share of that time that lies in a segment, and `speakerAccuracy` the share of
 * the covered time with the right label, under the best one-to-one matching of labels.
 */
export function scoreSpeakers(expectedTurns, segments) {
  const listSpeakers = (turns) => [...new Set(turns.map(({ speaker }) => speaker))];
  const expectedSpeakers = listSpeakers(expectedTurns);
  const actualSpeakers = listSpeakers(segments);
  const overlaps = expectedSpeakers.map(() => actualSpeakers.map(() => 0));
  const endSec = Math.max(...expectedTurns.map((turn) => turn.endSec));
  let stepCount = 0;
  let coveredCount = 0;

  for (let timeSec = STEP_SEC / 2; timeSec < endSec; timeSec += STEP_SEC) {
    const expected = findSpeakers(expectedTurns, timeSec);
    if (expected.length !== 1) continue;
    stepCount++;
    const [actual] = findSpeakers(segments, timeSec);
    if (actual === undefined) continue;
    coveredCount++;
    overlaps[expectedSpeakers.indexOf(expected[0])][actualSpeakers.indexOf(actual)]++;
  }
  return {
    expectedSpeakerCount: expectedSpeakers.length,
    speakerCount: actualSpeakers.length,
    speakerAccuracy: sumBestMatching(overlaps) / Math.max(1, coveredCount),
    coverage: coveredCount / Math.max(1, stepCount),
  };
}
