import { listUnique } from '../../minutes/text/collections.js';
import { capitalizeText } from '../../minutes/text/tokens.js';
import { containsCue, listCueMatches } from '../text/cues.js';
import { mergeSegmentIndexes } from '../text/sources.js';

// For how many sentences a named room stays the location.
const LOCATION_RANGE = 16;
// A floor and a room.
const MAX_LOCATION_PARTS = 2;

export function readLocation(text, vocabulary) {
  const names = listCueMatches(text, vocabulary.location).map(([name]) => capitalizeText(name));
  return listUnique(names).slice(0, MAX_LOCATION_PARTS).join(', ');
}

/** Finds the place that `sentence` names, or else the last one named on the way to it. */
function findLocationSentence(sentence, { sentences, fieldSentences, vocabulary }) {
  const nearest = sentences
    .slice(Math.max(0, sentence.index - LOCATION_RANGE), sentence.index + 1)
    .findLast(
      (candidate) => fieldSentences.has(candidate) || readLocation(candidate.text, vocabulary),
    );
  return fieldSentences.has(nearest) ? undefined : nearest;
}

export function findLocation(sentence, context) {
  return readLocation(findLocationSentence(sentence, context)?.text ?? '', context.vocabulary);
}

/** The draft names a task's context in brackets, where a place would repeat the location. */
function removeBracketedLocations(title, { location, inspectionDay }) {
  return title.replace(/ \(([^()]+)\)$/, (bracketedText, content) => {
    const parts = content
      .split(', ')
      .filter((part) => !containsCue(part, [...location, inspectionDay]));
    return parts.length > 0 ? ` (${parts.join(', ')})` : '';
  });
}

/** `source` is the sentence that `item` comes from. */
export function addLocation(item, source, context) {
  const sentence = findLocationSentence(source, context);
  if (!sentence) return item;
  const location = readLocation(sentence.text, context.vocabulary);
  const title = removeBracketedLocations(item.title, context.vocabulary);
  return { ...item, title, location, segmentIndexes: mergeSegmentIndexes([item, sentence]) };
}
