import { numberOpenItems } from '../../minutes/formatDraft.js';
import { listUnique } from '../../minutes/text/collections.js';
import { capitalizeText } from '../../minutes/text/tokens.js';
import { containsCue, listCueMatches } from '../text/cues.js';
import {
  countSharedWords,
  findSourceSentence,
  listCitedSentences,
  mergeSegmentIndexes,
} from '../text/sources.js';
import { listContentWords, removeOpeners } from '../text/words.js';

// In sentences: how long a named room stays the location, and how soon a reply follows a defect.
const LOCATION_RANGE = 12;
const REPLY_RANGE = 4;
const MIN_SHARED_WORDS = 3;

function readLocation(text, vocabulary) {
  const names = listCueMatches(text, vocabulary.location).map(([name]) => capitalizeText(name));
  return listUnique(names).slice(0, 2).join(', ');
}

/** Finds the place that `sentence` names, or else the last one named on the way to it. */
function findLocationSentence(sentence, { sentences, sectionSentences, vocabulary }) {
  const nearest = sentences
    .slice(Math.max(0, sentence.index - LOCATION_RANGE), sentence.index + 1)
    .findLast(
      (candidate) => sectionSentences.has(candidate) || readLocation(candidate.text, vocabulary),
    );
  return sectionSentences.has(nearest) ? undefined : nearest;
}

function statesDefect({ text, isQuestion }, { defect, malfunction, negation, hypothetical }) {
  if (isQuestion || containsCue(text, hypothetical)) return false;
  return (
    containsCue(text, malfunction) || (containsCue(text, defect) && !containsCue(text, negation))
  );
}

function isDefect(item, { sentences, vocabulary }) {
  if (containsCue(item.title, [vocabulary.paperwork, vocabulary.allDefects])) return false;
  return (
    containsCue(item.title, vocabulary.remedy) ||
    listCitedSentences(item, sentences).some((sentence) => statesDefect(sentence, vocabulary))
  );
}

/** The sentence and what follows it, up to a defect in another place. */
function listDiscussion(sentence, { sentences, vocabulary }) {
  const replies = sentences.slice(sentence.index + 1, sentence.index + 1 + REPLY_RANGE);
  const endIndex = replies.findIndex(
    (reply) => readLocation(reply.text, vocabulary) && statesDefect(reply, vocabulary),
  );
  return [sentence, ...(endIndex < 0 ? replies : replies.slice(0, endIndex))];
}

/** Adds the defects that were pointed out without anyone being asked to remedy them. */
function addStatedDefects(taskEntries, context) {
  const { sentences, sectionSentences, vocabulary } = context;
  const entries = [...taskEntries];
  for (const sentence of sentences.filter((candidate) => statesDefect(candidate, vocabulary))) {
    const discussion = listDiscussion(sentence, context);
    const locationSentence = findLocationSentence(sentence, context);
    const isListed = entries.some(({ item, source }) => {
      const sharedWordCount = countSharedWords(item.title, sentence.text, vocabulary);
      const isSamePlace = findLocationSentence(source, context) === locationSentence;
      return discussion.includes(source) || sharedWordCount >= (isSamePlace ? 1 : MIN_SHARED_WORDS);
    });
    const isDismissed = discussion.some(({ text }) => containsCue(text, vocabulary.dismissal));
    const namesSubject = listContentWords(sentence.text, vocabulary).length > 1;
    if (isListed || isDismissed || !namesSubject || sectionSentences.has(sentence)) continue;
    const title = capitalizeText(removeOpeners(sentence.text, vocabulary));
    const details = { owner: null, dueDate: null, duePhrase: null, agendaItemIndex: null };
    entries.push({
      item: { title, ...details, segmentIndexes: sentence.segmentIndexes },
      source: sentence,
    });
  }
  return entries.sort((first, second) => first.source.index - second.source.index);
}

function addLocation(item, source, context) {
  const sentence = findLocationSentence(source, context);
  if (!sentence) return item;
  const location = readLocation(sentence.text, context.vocabulary);
  return { ...item, location, segmentIndexes: mergeSegmentIndexes([item, sentence]) };
}

/** A deadline that was set for all defects applies to each that has none of its own. */
function addCommonDeadline(item, { sentences, vocabulary }) {
  const sentence = sentences.findLast(
    ({ text, dueDate, isQuestion }) =>
      dueDate?.kind === 'deadline' && !isQuestion && containsCue(text, vocabulary.allDefects),
  );
  if (item.dueDate || !sentence) return item;
  const { date: dueDate, text: duePhrase } = sentence.dueDate;
  return { ...item, dueDate, duePhrase, segmentIndexes: mergeSegmentIndexes([item, sentence]) };
}

/** Returns the open items of an inspection: its tasks and stated defects, with their locations. */
export function listDefects(openItems, context) {
  const taskEntries = openItems.map((item) => ({
    item,
    source: findSourceSentence(item, context) ?? context.sentences[0],
  }));
  const items = addStatedDefects(taskEntries, context).map(
    ({ item: { number, ...item }, source }) =>
      isDefect(item, context)
        ? addCommonDeadline(addLocation(item, source, context), context)
        : item,
  );
  return numberOpenItems(items, context.meeting.sequenceNumber);
}
