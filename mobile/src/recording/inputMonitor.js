import { clampNumber } from '../core/clampNumber.js';

const METER_FLOOR_DB = -60;
// A quiet room is louder than this. Only a muted or blocked microphone stays below it.
const SILENCE_THRESHOLD_DB = -75;
const SILENCE_TIMEOUT_SEC = 8;

/** Derives the meter's level, and detects a microphone that is silent or a file that is stalled. */
export function createInputMonitor() {
  let lastSoundSec = 0;
  let lastGrowthSec = 0;
  let lastSizeBytes = 0;

  return {
    measureInput({ elapsedSec, levelDb, sizeBytes }) {
      if (levelDb > SILENCE_THRESHOLD_DB) lastSoundSec = elapsedSec;
      if (sizeBytes > lastSizeBytes) lastGrowthSec = elapsedSec;
      lastSizeBytes = sizeBytes;
      return {
        level: clampNumber(1 - levelDb / METER_FLOOR_DB, 0, 1),
        isSilent: elapsedSec - lastSoundSec >= SILENCE_TIMEOUT_SEC,
        isStalled: elapsedSec - lastGrowthSec >= SILENCE_TIMEOUT_SEC,
      };
    },
  };
}
