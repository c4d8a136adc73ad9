// A pause up to this long is played, since a seek would take as long and sound like a fault.
const MAX_PLAYED_GAP_SEC = 2;

/** Returns the ranges of audio that hold `segments`, which are sorted by `startSec`. */
export function getSegmentRanges(segments) {
  const ranges = [];
  for (const { startSec, endSec } of segments) {
    const lastRange = ranges.at(-1);
    if (lastRange && startSec - lastRange.endSec <= MAX_PLAYED_GAP_SEC) {
      lastRange.endSec = Math.max(lastRange.endSec, endSec);
    } else {
      ranges.push({ startSec, endSec });
    }
  }
  return ranges;
}
