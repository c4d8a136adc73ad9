import { writeFile } from 'node:fs/promises';
import { mapValues } from '@chalkline/domain/collections';
import { listUnique, sumBy } from '../minutes/text/collections.js';
import { WEIGHTS_URL, computeProbabilities } from '../sections/diary/verifier/verifyReadings.js';
import { EXAMPLE_CREATORS, parseDiary } from './createDiaryExamples.js';
import { readDiaries } from './readDiaries.js';

const EPOCH_COUNT = 80;
const LEARNING_RATE = 0.3;
const L2_PENALTY = 1;
const MIN_WEIGHT = 0.03;

/** Adds one number's share to the gradient of the likelihood that a correct reading is chosen. */
function accumulateGradients(readings) {
  const probabilities = computeProbabilities(
    readings.map(({ parameters }) => sumBy(parameters, ({ weight }) => weight)),
  );
  const correctProbability = sumBy(
    readings,
    ({ isCorrect }, index) => isCorrect * probabilities[index],
  );
  readings.forEach(({ parameters, isCorrect }, index) => {
    const target = isCorrect ? probabilities[index] / correctProbability : 0;
    for (const parameter of parameters) parameter.gradient += target - probabilities[index];
  });
}

/** Fits a weight to each feature by AdaGrad. An example lists a number's `{ features, isCorrect }`. */
export function fitWeights(examples) {
  const features = listUnique(examples.flat().flatMap((reading) => reading.features)).sort();
  const parametersByFeature = new Map(
    features.map((feature) => [feature, { weight: 0, gradient: 0, squaredGradients: 1 }]),
  );
  const parameterizedExamples = examples.map((readings) =>
    readings.map((reading) => ({
      isCorrect: reading.isCorrect,
      parameters: listUnique(reading.features).map((feature) => parametersByFeature.get(feature)),
    })),
  );
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    parameterizedExamples.forEach(accumulateGradients);
    for (const parameter of parametersByFeature.values()) {
      const gradient = parameter.gradient - L2_PENALTY * parameter.weight;
      parameter.squaredGradients += gradient ** 2;
      parameter.weight += (LEARNING_RATE * gradient) / Math.sqrt(parameter.squaredGradients);
      parameter.gradient = 0;
    }
  }
  return Object.fromEntries(
    [...parametersByFeature]
      .filter(([, { weight }]) => Math.abs(weight) >= MIN_WEIGHT)
      .map(([feature, { weight }]) => [feature, Number(weight.toFixed(2))]),
  );
}

/** Trains the verifier of a diary's head counts and temperatures, and writes its weights. */
export async function trainDiaryVerifier() {
  const diaries = await Promise.all((await readDiaries()).map(parseDiary));
  const weightsByTask = mapValues(EXAMPLE_CREATORS, (createExamples) =>
    fitWeights(diaries.flatMap(createExamples)),
  );
  await writeFile(WEIGHTS_URL, `${JSON.stringify(weightsByTask, null, 1)}\n`);
}
