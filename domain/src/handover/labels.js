import { getLabels } from '../pdf/labels.js';
import { de } from './labels/de.js';
import { en } from './labels/en.js';

const LABELS = { en, de };

/** Returns the words of exported lists and of the project archive. */
export function getHandoverLabels(language) {
  const labels = LABELS[language];
  return { ...labels, columns: { ...getLabels(language).itemColumns, ...labels.columns } };
}
