import { getProbability } from '../classifier/labels.js';
import { listUnique, sumBy } from '../text/collections.js';
import { includesTerm } from '../text/terms.js';
import { getSubjects } from './subjects.js';

const MAX_LINK_LENGTH = 16;
const NEAR_LENGTH = 3;
const WINDOW_LENGTH = 6;

/** The distance from `index` to the nearest list in `direction` (1 or -1) that has `key`, or 0. */
function measureLinkLength(key, keyLists, index, direction) {
  for (let length = 1; length <= MAX_LINK_LENGTH; length++)
    if (includesTerm(keyLists[index + direction * length] ?? [], key)) return length;
  return 0;
}

const sumRange = (values, start, end) => sumBy(values.slice(Math.max(0, start), end), Number);

/** A chain is the repetitions of one key. Few cross a topic's start, and many begin there. */
function describeChains(name, keyLists, sentences) {
  const createCounts = () => sentences.map(() => 0);
  const crossing = createCounts();
  const starting = createCounts();
  const ending = createCounts();
  const continuing = createCounts();
  keyLists.forEach((keys, index) => {
    const weight = 1 - getProbability(sentences[index], 'chat') / 2;
    for (const key of keys) {
      const backward = measureLinkLength(key, keyLists, index, -1);
      const forward = measureLinkLength(key, keyLists, index, 1);
      if (backward) continuing[index] += 1 / Math.sqrt(backward);
      if (forward && !backward) starting[index] += weight;
      if (backward && !forward) ending[index] += weight;
      for (let offset = 1; offset <= forward; offset++)
        crossing[index + offset] += weight / Math.sqrt(forward);
    }
  });
  return sentences.map((_, index) => {
    const counts = {
      crossing: crossing[index],
      crossingAtPrevious: crossing[index - 1],
      crossingAtNext: crossing[index + 1],
      crossingBefore: sumRange(crossing, index - WINDOW_LENGTH, index) / WINDOW_LENGTH,
      crossingAfter: sumRange(crossing, index + 1, index + 1 + WINDOW_LENGTH) / WINDOW_LENGTH,
      continuing: continuing[index],
      starting: starting[index],
      startingAtPrevious: starting[index - 1],
      startingAtNext: starting[index + 1],
      startingBefore: sumRange(starting, index - NEAR_LENGTH, index),
      startingAfter: sumRange(starting, index, index + WINDOW_LENGTH),
      endingBefore: sumRange(ending, index - WINDOW_LENGTH, index),
      endingAfter: sumRange(ending, index, index + NEAR_LENGTH),
    };
    return Object.fromEntries(
      Object.entries(counts).map(([key, count = 0]) => [`${name} ${key}`, Math.log1p(count)]),
    );
  });
}

/** For each sentence, the features of how words and trades are repeated around its start. */
export function describeCohesion(context) {
  const { sentences } = context;
  const descriptions = Object.entries({
    noun: ({ nounTerms }) => nounTerms,
    term: ({ terms }) => terms,
    subject: (sentence) => listUnique(getSubjects(sentence, context)),
  }).map(([name, listKeys]) => describeChains(name, sentences.map(listKeys), sentences));
  return sentences.map((_, index) =>
    Object.assign({}, ...descriptions.map((features) => features[index])),
  );
}
