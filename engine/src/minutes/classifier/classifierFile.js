import { readFile, writeFile } from 'node:fs/promises';
import { LABELS } from './labels.js';

const WEIGHT_SCALE = 100;

const getClassifierUrl = (languageCode) =>
  new URL(`../../../classifiers/${languageCode}.tsv`, import.meta.url);

/** Writes one line for each feature: its name, a tab, and `labelIndex:weight` in hundredths. */
export async function writeClassifier(languageCode, weightsByFeature) {
  const lines = [...weightsByFeature].map(([feature, weights]) => {
    const entries = [...weights].flatMap((weight, label) =>
      weight ? `${label}:${Math.round(weight * WEIGHT_SCALE)}` : [],
    );
    return `${feature}\t${entries.join(' ')}\n`;
  });
  await writeFile(getClassifierUrl(languageCode), lines.sort().join(''));
}

async function parseClassifier(languageCode) {
  const content = await readFile(getClassifierUrl(languageCode), 'utf8');
  const weightsByFeature = new Map();
  for (const line of content.trimEnd().split('\n')) {
    const [feature, entries] = line.split('\t');
    const weights = new Array(LABELS.length).fill(0);
    for (const entry of entries.split(' ')) {
      const [label, weight] = entry.split(':');
      weights[label] = weight / WEIGHT_SCALE;
    }
    weightsByFeature.set(feature, weights);
  }
  return weightsByFeature;
}

const classifiersByLanguage = new Map();

/** Reads the trained weights, once, as a map from feature to one weight for each label. */
export function readClassifier(languageCode) {
  if (!classifiersByLanguage.has(languageCode))
    classifiersByLanguage.set(languageCode, parseClassifier(languageCode));
  return classifiersByLanguage.get(languageCode);
}
