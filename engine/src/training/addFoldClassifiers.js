import { listUnique } from '../minutes/text/collections.js';
import { createExamples } from './parseDocument.js';
import { trainClassifier } from './trainClassifier.js';

const FOLD_COUNT = 3;

// A recognised copy shares its original's fold, or it would leak that into another.
const getOriginalName = ({ name }) => name.replace('recognized-', '');

/**
 * Gives each document a `classifier` that was trained on the other folds. Its
 * probabilities for the document are then as uncertain as those for a new meeting.
 */
export function addFoldClassifiers(documents, options) {
  const originalNames = listUnique(documents.map(getOriginalName));
  const foldIndexes = documents.map(
    (document) => originalNames.indexOf(getOriginalName(document)) % FOLD_COUNT,
  );
  const examples = documents.map(createExamples);
  const classifiers = Array.from({ length: FOLD_COUNT }, (_, foldIndex) =>
    trainClassifier(
      examples.filter((_, index) => foldIndexes[index] !== foldIndex),
      options,
    ),
  );
  return documents.map((document, index) => ({
    ...document,
    classifier: classifiers[foldIndexes[index]],
  }));
}
