import { computeMarginals } from '../minutes/classifier/conditionalRandomField.js';
import { LABELS, TASK_LABELS } from '../minutes/classifier/labels.js';
import { sumBy } from '../minutes/text/collections.js';
import { trainClassifier } from './trainClassifier.js';

const FOLD_COUNT = 4;

function predictLabels(examples, weightsByFeature) {
  const getWeights = (feature) => weightsByFeature.get(feature) ?? new Float64Array(LABELS.length);
  const steps = examples.map(({ features, startsTurn }) => ({
    startsTurn,
    weightVectors: features.map(getWeights),
  }));
  return computeMarginals(steps, getWeights).map(({ marginals }, index) => ({
    expected: LABELS[examples[index].labelIndex],
    actual: LABELS[marginals.indexOf(Math.max(...marginals))],
    loss: -Math.log(marginals[examples[index].labelIndex]),
  }));
}

function computeF1(predictions, labels) {
  const expected = predictions.filter((prediction) => labels.includes(prediction.expected));
  const isPredicted = ({ actual }) => labels.includes(actual);
  return (
    (2 * expected.filter(isPredicted).length) /
    (expected.length + predictions.filter(isPredicted).length)
  );
}

/** Scores sentence labels on whole documents that were left out of training. */
export function crossValidate(documents, options) {
  const predictions = Array.from({ length: FOLD_COUNT }).flatMap((_, fold) => {
    const weightsByFeature = trainClassifier(
      documents.filter((_, index) => index % FOLD_COUNT !== fold),
      options,
    );
    return documents
      .filter((_, index) => index % FOLD_COUNT === fold)
      .flatMap((examples) => predictLabels(examples, weightsByFeature));
  });
  return {
    accuracy:
      predictions.filter(({ expected, actual }) => expected === actual).length / predictions.length,
    logLoss: sumBy(predictions, ({ loss }) => loss) / predictions.length,
    taskF1: computeF1(predictions, TASK_LABELS),
    decisionF1: computeF1(predictions, ['decide']),
    topicF1: computeF1(predictions, ['topic']),
    objectionF1: computeF1(predictions, ['object']),
  };
}
