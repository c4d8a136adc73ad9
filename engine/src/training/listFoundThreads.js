import { findNextMeeting } from '../minutes/dates/findNextMeeting.js';
import { readCommands } from '../minutes/lines/readCommands.js';
import { findBest } from '../minutes/text/collections.js';
import { linkThreads } from '../minutes/threads/linkThreads.js';
import { selectMeetings } from './parseDocument.js';

export const isLabelledBy = ({ turns }, { segmentIndexes }) => turns.includes(segmentIndexes[0]);

/** The labels of the open items and updates that `sentence` is about. */
export function listLabels(sentence, { openItems, updates }) {
  return [...openItems, ...updates].filter((label) => isLabelledBy(label, sentence));
}

export function linkMeeting(context, selectLink) {
  const knownLines = { commands: readCommands(context), nextMeeting: findNextMeeting(context) };
  return linkThreads(knownLines, context, selectLink);
}

function findLabel({ item, sentences }, { openItems, updates }) {
  const labels = item ? updates.filter(({ number }) => number === item.number) : openItems;
  const countSentences = (label) =>
    sentences.filter((sentence) => isLabelledBy(label, sentence)).length;
  return findBest(labels, countSentences, 0);
}

/** The threads that drafting finds in the corpus meetings, each with its `label` if it has one. */
export function listFoundThreads(documents) {
  return selectMeetings(documents).flatMap(({ context, expected }) => {
    const threads = linkMeeting(context);
    return threads.map((thread) => ({
      thread,
      threads,
      context,
      expected,
      label: findLabel(thread, expected),
    }));
  });
}
