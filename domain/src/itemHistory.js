import { convertToLocalDate } from './localDateTime.js';
import { isOverdue } from './openItems.js';

// An entry that minutes made has their `heldAt` as its `createdAt`, however late it was typed.

export const isMoveEntry = ({ kind }) => kind === 'moved';
export const isReassignmentEntry = ({ kind }) => kind === 'reassigned';
export const isCompletionEntry = ({ kind }) => kind === 'done' || kind === 'reopened';

/** Returns the live `entries` of one item, the oldest first. */
function sortEntries(entries) {
  return entries
    .filter(({ deletedAt }) => !deletedAt)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}

/** Splits `entries` into those up to and including the meeting of `minutes`, and those after it. */
export function splitEntriesAtMeeting(entries, minutes) {
  const isKnown = (entry) => entry.minutesId === minutes.id || entry.createdAt <= minutes.heldAt;
  const sortedEntries = sortEntries(entries);
  return {
    knownEntries: sortedEntries.filter(isKnown),
    laterEntries: sortedEntries.filter((entry) => !isKnown(entry)),
  };
}

/** Returns the first date that was agreed for an item whose sorted `entries` end at `dueDate`. */
export function getFirstDueDate(entries, dueDate) {
  const firstMove = entries.find((entry) => isMoveEntry(entry) && entry.previousDueDate);
  return firstMove ? firstMove.previousDueDate : dueDate;
}

/** Returns the raising of `openItem` in the form of its sorted `entries`, with the date it had then. */
export function createRaisedEntry({ id, minutesId, createdAt, dueDate }, entries) {
  const firstMove = entries.find(isMoveEntry);
  return {
    id,
    kind: 'raised',
    minutesId,
    createdAt,
    dueDate: firstMove ? firstMove.previousDueDate : dueDate,
  };
}

/** Returns the `dueDate` and `owner` that `openItem` had before its sorted `laterEntries`. */
export function getFieldsBeforeEntries(openItem, laterEntries) {
  const nextMove = laterEntries.find(isMoveEntry);
  const nextReassignment = laterEntries.find(isReassignmentEntry);
  return {
    dueDate: nextMove ? nextMove.previousDueDate : openItem.dueDate,
    owner: nextReassignment ? nextReassignment.previousOwner : openItem.owner,
  };
}

function wasDoneAtMeeting({ doneAt }, { knownEntries, laterEntries }, minutes) {
  const wasReportedDone = knownEntries.findLast(isCompletionEntry)?.kind === 'done';
  if (laterEntries.some(isCompletionEntry)) return wasReportedDone;
  // An imported item can be done without an entry.
  return Boolean(doneAt) && (wasReportedDone || doneAt <= minutes.heldAt);
}

function getOpenStatus(openItem, dueDate, minutes) {
  if (openItem.minutesId === minutes.id) return 'new';
  const meetingDate = convertToLocalDate(minutes.heldAt, minutes.timeZone);
  return isOverdue({ dueDate }, meetingDate) ? 'overdue' : 'carried';
}

/**
 * Returns `openItem` as it stood at the meeting of `minutes`. Later `entries` do not change it.
 * `status` is "new", "carried", "overdue" or "done".
 */
export function getItemStateAtMeeting({ openItem, entries, minutes }) {
  const history = splitEntriesAtMeeting(entries, minutes);
  const { dueDate, owner } = getFieldsBeforeEntries(openItem, history.laterEntries);
  const carriedEntry = history.knownEntries.find(
    ({ kind, minutesId }) => kind === 'carried' && minutesId === minutes.id,
  );
  const isDone = wasDoneAtMeeting(openItem, history, minutes);
  return {
    status: isDone ? 'done' : getOpenStatus(openItem, dueDate, minutes),
    owner,
    dueDate,
    firstDueDate: getFirstDueDate(history.knownEntries, dueDate),
    note: carriedEntry?.note ?? null,
  };
}
