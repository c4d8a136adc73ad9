import { computeMarginals } from './conditionalRandomField.js';
import { extractFeatures } from './extractFeatures.js';
import { LABELS } from './labels.js';

const ZERO_WEIGHTS = LABELS.map(() => 0);

/** Adds `probabilities`, by label, to each sentence, judged together with those around it. */
export function classifySentences(sentences, weightsByFeature) {
  const steps = extractFeatures(sentences).map(({ features, startsTurn }) => ({
    startsTurn,
    weightVectors: features.map((feature) => weightsByFeature.get(feature)).filter(Boolean),
  }));
  const results = computeMarginals(
    steps,
    (feature) => weightsByFeature.get(feature) ?? ZERO_WEIGHTS,
  );
  return sentences.map((sentence, index) => ({
    ...sentence,
    probabilities: Object.fromEntries(
      LABELS.map((label, labelIndex) => [label, results[index].marginals[labelIndex]]),
    ),
  }));
}
