import { clusterSpeakers } from './clusterSpeakers.js';
import { decodeVoices } from './decodeVoices.js';

/** Returns the turns' segments, each with a speaker label. Labels count in order of appearance. */
export function assignSpeakers(turns) {
  const speakerIndexes = clusterSpeakers(decodeVoices(turns.map(({ voice }) => voice)));
  const appearanceOrder = [...new Set(speakerIndexes)];
  return turns.flatMap(({ segments }, turnIndex) => {
    const speaker = `Speaker ${appearanceOrder.indexOf(speakerIndexes[turnIndex]) + 1}`;
    return segments.map((segment) => ({ speaker, ...segment, isUnderstood: segment.text !== '' }));
  });
}
