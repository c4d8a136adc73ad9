import { computeSquaredDistance } from './vectors.js';

const MAX_SQUARED_DISTANCE = 60;

/** Gives each segment the first speaker whose voice is near its own. */
export function assignSpeakers(segments) {
  const voices = [];
  return segments.map(({ embedding, ...segment }) => {
    let index = voices.findIndex(
      (voice) => computeSquaredDistance(voice, embedding) < MAX_SQUARED_DISTANCE,
    );
    if (index < 0) index = voices.push(embedding) - 1;
    return { speaker: `Speaker ${index + 1}`, ...segment };
  });
}
