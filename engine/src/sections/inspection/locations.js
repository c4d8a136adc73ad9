import { listUnique } from '../../minutes/text/collections.js';
import { capitalizeText } from '../../minutes/text/tokens.js';
import { listCueMatches } from '../text/cues.js';
import { mergeSegmentIndexes } from '../text/sources.js';

// For how many sentences a named room stays the location.
const LOCATION_RANGE = 16;
// A floor and a room.
const MAX_PLACE_COUNT = 2;

export function readLocation(text, vocabulary) {
  const names = listCueMatches(text, vocabulary.location).map(([name]) => capitalizeText(name));
  return listUnique(names).slice(0, MAX_PLACE_COUNT).join(', ');
}

/** Finds the place that `sentence` names, or else the last one named on the way to it. */
export function findLocationSentence(sentence, { sentences, sectionSentences, vocabulary }) {
  const nearest = sentences
    .slice(Math.max(0, sentence.index - LOCATION_RANGE), sentence.index + 1)
    .findLast(
      (candidate) => sectionSentences.has(candidate) || readLocation(candidate.text, vocabulary),
    );
  return sectionSentences.has(nearest) ? undefined : nearest;
}

/** `source` is the sentence that `item` comes from. */
export function addLocation(item, source, context) {
  const sentence = findLocationSentence(source, context);
  if (!sentence) return item;
  const location = readLocation(sentence.text, context.vocabulary);
  return { ...item, location, segmentIndexes: mergeSegmentIndexes([item, sentence]) };
}
