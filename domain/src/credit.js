/** Returns the cost of processing, which is `durationSec` rounded up to whole minutes. */
export function calculateCostMinutes(durationSec) {
  return Math.ceil(durationSec / 60);
}
