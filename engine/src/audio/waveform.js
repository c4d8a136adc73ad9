import { computeLevels, SAMPLE_RATE } from './samples.js';

const MAX_BAR_COUNT = 200;
const BLOCK_LENGTH = SAMPLE_RATE / 4;
const LEVEL_SCALE = 1000;

/** Returns four levels a second, as integers. The square root keeps quiet speakers visible. */
export function computeWaveformLevels(samples) {
  return computeLevels(samples, BLOCK_LENGTH).map((rms) =>
    Math.round(LEVEL_SCALE * Math.sqrt(rms)),
  );
}

/** Reduces a recording's levels to at most 200 integers from 0 to 100. */
export function createWaveform(levels) {
  const barCount = Math.min(MAX_BAR_COUNT, levels.length);
  const getStartIndex = (barIndex) => Math.floor((barIndex * levels.length) / barCount);
  const bars = Array.from({ length: barCount }, (_, barIndex) => {
    const barLevels = levels.slice(getStartIndex(barIndex), getStartIndex(barIndex + 1));
    return barLevels.reduce((sum, level) => sum + level, 0) / barLevels.length;
  });
  const peak = Math.max(1, ...bars);
  return bars.map((bar) => Math.round((100 * bar) / peak));
}
