import { MAX_PART_COUNT } from '@chalkline/domain/limits';

/** Returns `gaps` with `gap` added. Interruptions with no audio between them are one gap. */
export function appendGap(gaps, gap) {
  const lastGap = gaps.at(-1);
  if (lastGap?.offsetSec !== gap.offsetSec) return [...gaps, gap].slice(0, MAX_PART_COUNT);
  return [...gaps.slice(0, -1), { ...gap, durationSec: lastGap.durationSec + gap.durationSec }];
}
