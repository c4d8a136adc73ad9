import { listUnique } from '../../minutes/text/collections.js';
import { capitalizeText } from '../../minutes/text/tokens.js';
import { containsCue, listCueMatches, replaceCues, startsWithCue } from '../text/cues.js';
import { BRACKETED_CONTEXT, countSharedWords, mergeSegmentIndexes } from '../text/sources.js';
import { removeOpeners } from '../text/words.js';
import { statesDefect } from './defectCues.js';

// For how many sentences a named room stays the location.
const LOCATION_RANGE = 16;
// A floor and a room.
const MAX_LOCATION_PARTS = 2;

/** "The door to the kitchen" is not in the kitchen. */
function readLocation({ text }, { location, doorway }) {
  const matches = listCueMatches(
    replaceCues(text, `(?:${doorway}) (?:${location.join('|')})`, ''),
    location,
  );
  return listUnique(matches.map(([name]) => capitalizeText(name)))
    .slice(0, MAX_LOCATION_PARTS)
    .join(', ');
}

/** Whether the inspection is in the location that `sentence` names, and not merely talks about it. */
function entersLocation(sentence, vocabulary) {
  return (
    startsWithCue(removeOpeners(sentence.text, vocabulary), vocabulary.location) ||
    containsCue(sentence.text, vocabulary.movement) ||
    statesDefect(sentence, vocabulary)
  );
}

/** Finds the `location` that `sources` name, or else the last one entered, with its `sentence`. */
export function findLocation(sources, { sentences, fieldSentences, vocabulary }) {
  const { index } = sources.at(-1);
  const sentence = sentences
    .slice(Math.max(0, index - LOCATION_RANGE), index + 1)
    .filter((candidate) => !fieldSentences.has(candidate) && readLocation(candidate, vocabulary))
    .findLast((candidate) => sources.includes(candidate) || entersLocation(candidate, vocabulary));
  return sentence && { sentence, location: readLocation(sentence, vocabulary) };
}

export function addLocation(item, sources, context) {
  const { vocabulary } = context;
  const { sentence, location } = findLocation(sources, context) ?? {};
  if (!sentence) return item;
  // The draft names a task's context in brackets, where the location would be repeated.
  const title = item.title.replace(BRACKETED_CONTEXT, (text) =>
    countSharedWords(text, location, vocabulary) > 0 ? '' : text,
  );
  return { ...item, title, location, segmentIndexes: mergeSegmentIndexes([item, sentence]) };
}
