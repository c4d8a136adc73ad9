import { deriveRowKey } from '@chalkline/domain/sections';
import { findBest } from '../../minutes/text/collections.js';
import { getCrewKey } from './crews/crewNames.js';
import { listCrewReadings } from './crews/crewReadings.js';
import { verifyReadings } from './verifier/verifyReadings.js';

const MIN_NAME_PROBABILITY = 0.5;

/** Where the firm is in doubt, the counted trade is still a true name: "4 roofers". */
function selectName(readings) {
  return (
    findBest(readings, ({ probability }) => probability, MIN_NAME_PROBABILITY) ??
    readings.filter(({ position }) => position === 'counted')
  );
}

/** Drops the readings whose number is already part of a firm's count. */
function removeAdditions(readings) {
  const additions = new Set(readings.flatMap((reading) => reading.additions));
  return readings.filter(({ mention }) => !additions.has(mention));
}

/** Of a crew's counts in one sentence the highest stands, and a later one replaces or adds to it. */
function selectLatestCounts(readings) {
  const readingsByCrew = new Map();
  for (const reading of readings) {
    const crew = getCrewKey(reading.name);
    const earlier = readingsByCrew.get(crew);
    if (earlier && reading.mention.isIncrement) {
      readingsByCrew.set(crew, { ...earlier, count: earlier.count + reading.count });
      continue;
    }
    // After "4 roofers", "a roofer" is one of them.
    const isPart =
      earlier?.count > reading.count &&
      (earlier.sentence === reading.sentence || reading.count === 1);
    if (!isPart) readingsByCrew.set(crew, { ...reading, name: (earlier ?? reading).name });
  }
  return [...readingsByCrew.values()];
}

/** Gives each firm or trade one row. A count without a firm or trade gets none. */
export function extractHeadCounts({ fields: [nameField, countField] }, context) {
  const readings = verifyReadings(
    listCrewReadings(context),
    context.weights.diaryHeadCounts,
  ).flatMap(selectName);
  return selectLatestCounts(removeAdditions(readings)).flatMap(
    ({ name, count, sentence }, order) => {
      const row = { rowKey: deriveRowKey(name.text), order, sentences: [sentence] };
      return [
        { ...row, fieldKey: nameField.key, value: name.text },
        { ...row, fieldKey: countField.key, value: String(count) },
      ];
    },
  );
}
