import { createReferentExamples } from '../createReferentExamples.js';
import { fitRanker } from '../fitWeights.js';

export function trainWeights(documents) {
  return fitRanker(documents.flatMap(createReferentExamples).map(({ subject }) => subject));
}
