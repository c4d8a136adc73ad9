import { classifySentences } from '../minutes/classifier/classifySentences.js';
import { LABELS, TASK_LABELS } from '../minutes/classifier/labels.js';
import { findBest, sumBy } from '../minutes/text/collections.js';
import { addFoldClassifiers } from './addFoldClassifiers.js';

function predictLabels({ context, classifier }) {
  return classifySentences(context.sentences, classifier).map(({ line, probabilities }) => ({
    expected: line.label,
    actual: findBest(LABELS, (label) => probabilities[label]),
    loss: -Math.log(probabilities[line.label]),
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
  const predictions = addFoldClassifiers(documents, options).flatMap(predictLabels);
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
