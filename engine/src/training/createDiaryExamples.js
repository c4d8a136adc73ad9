import { matchesName } from '../evaluation/sections/scoreSections.js';
import { parseTranscript } from '../minutes/analyzeTranscript.js';
import { listCrewReadings } from '../sections/diary/crews/crewReadings.js';
import { listTemperatureReadings } from '../sections/diary/weather/temperatures.js';
import { createSectionContext } from '../sections/sectionContext.js';

export async function parseDiary({ transcript, meeting, expected }) {
  const context = createSectionContext(await parseTranscript(transcript, meeting));
  return { context, labels: expected.sections };
}

function createHeadCountExamples({ context, labels: { workforce = [] } }) {
  const isLabelled = ({ name, count, mention }) =>
    workforce.some(
      ({ firm, headCount }) =>
        [count, mention.count].includes(headCount) &&
        (firm.length > 0 ? matchesName(firm, name.text) : name.kinds.includes('own')),
    );
  const examples = listCrewReadings(context).map((readings) => {
    const labelled = readings.filter(isLabelled);
    // Where a label names both, the firm is the better name than the counted trade.
    const firms = labelled.filter(({ position }) => position !== 'counted');
    const correct = firms.length > 0 ? firms : labelled;
    return readings.map((reading) => ({ ...reading, isCorrect: correct.includes(reading) }));
  });
  // An apprentice who is part of a firm's count has no label, and is no counterexample either.
  const additions = examples
    .flat()
    .flatMap((reading) => (reading.isCorrect ? reading.additions : []));
  return examples.filter(([reading]) => reading && !additions.includes(reading.mention));
}

function createTemperatureExamples({ context, labels: { weather = {} } }) {
  const [low, high] = [weather.minTemperature, weather.maxTemperature].map((label) =>
    parseFloat(String(label).replace(',', '.')),
  );
  // The labels do not say whether a reading between the extremes is the air's.
  const isUndecided = ({ degrees, features }) =>
    degrees > low && degrees < high && features.includes('proof unit');
  return listTemperatureReadings(context)
    .flat()
    .filter((reading) => !isUndecided(reading))
    .map((reading) => [{ ...reading, isCorrect: [low, high].includes(reading.degrees) }]);
}

/** Each function takes the result of `parseDiary`, and returns examples for the model of its key. */
export const EXAMPLE_CREATORS = {
  diaryHeadCounts: createHeadCountExamples,
  diaryTemperatures: createTemperatureExamples,
};
