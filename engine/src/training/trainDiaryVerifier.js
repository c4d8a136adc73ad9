import { writeWeights } from '../minutes/classifier/weightFiles.js';
import { createChoices } from '../sections/diary/verifier/verifyReadings.js';
import { EXAMPLE_CREATORS, parseDiary } from './createDiaryExamples.js';
import { fitRanker } from './fitWeights.js';
import { readDiaries } from './readDiaries.js';

// False readings are rare, so their words have to count from one diary and its copy.
const OPTIONS = { iterationCount: 80, learningRate: 0.3, l2Penalty: 1, minExampleCount: 2 };

function createLabelledChoices(readings) {
  const hasCorrectReading = readings.some(({ isCorrect }) => isCorrect);
  return createChoices(readings).map(({ features, isCorrect, isNone }) => ({
    features,
    isExpected: isNone ? !hasCorrectReading : isCorrect,
  }));
}

/** Trains the verifiers of a diary's head counts and temperatures, and writes their weights. */
export async function trainDiaryVerifier() {
  const diaries = await Promise.all((await readDiaries()).map(parseDiary));
  for (const [modelName, createExamples] of Object.entries(EXAMPLE_CREATORS)) {
    await writeWeights(
      modelName,
      fitRanker(diaries.flatMap(createExamples).map(createLabelledChoices), OPTIONS),
    );
  }
}
