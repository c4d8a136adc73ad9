import { deriveRowKey } from '@chalkline/domain/sections';
import { listCrewCounts } from './crewCounts.js';
import { repeatsName } from './crewNames.js';
import { hasUncertainSource } from './tagger/selectWords.js';

/** Whether `later` is a correction, unlike "a roofer" after "4 roofers" or a number after a certain count. */
function replacesCount(later, earlier) {
  if (later.count === 1) return false;
  return later.name !== earlier.name || hasUncertainSource(earlier.words);
}

/** Gives each crew one count. A crew with conflicting counts is left for the user to confirm. */
function mergeCounts(crewCounts, context) {
  const crews = [];
  for (const crewCount of crewCounts) {
    const { name, count, words } = crewCount;
    const earlier = crews.find((crew) => repeatsName(name, crew.name, context));
    if (!earlier) {
      crews.push({ ...crewCount, isProposed: hasUncertainSource([name, ...words]) });
    } else if (count !== earlier.count) {
      if (replacesCount(crewCount, earlier)) Object.assign(earlier, { count, words });
      earlier.isProposed = true;
    }
  }
  return crews;
}

/** Gives each firm or trade one row. A count without a firm or trade gets none. */
export function extractHeadCounts({ fields: [nameField, countField] }, context) {
  const crews = mergeCounts(listCrewCounts(context), context);
  return crews.flatMap(({ name, count, words, isProposed }, order) => {
    const sentences = [name, ...words].map(({ sentence }) => sentence);
    const row = { rowKey: deriveRowKey(name.text), order, sentences, isProposed };
    return [
      { ...row, fieldKey: nameField.key, value: name.text },
      { ...row, fieldKey: countField.key, value: String(count) },
    ];
  });
}
