import { AppError } from '@chalkline/domain/errors';
import { splitEntriesAtMeeting } from '@chalkline/domain/itemHistory';
import { listItemEntries, saveMeetingEntry } from './itemEntries.js';
import { createRecord, getRecord } from './records.js';
import { findLatestVersion } from './versions.js';

// A change that is reverted within this interval counts as an undo, and leaves no entry.
const UNDO_WINDOW_MS = 10 * 60 * 1000;

/** Loads an item with its history as seen from `minutesId`, or from now where that is missing. */
export async function loadChangeContext(reader, { openItemId, minutesId }) {
  const openItem = await getRecord(reader, 'openItem', openItemId);
  if (!openItem) throw new AppError('NOT_FOUND', `openItemId (${openItemId}) does not exist`);
  const entries = await listItemEntries(reader, openItemId);
  if (!minutesId) return { openItem, minutes: null, knownEntries: entries, laterEntries: [] };
  const minutes = await getRecord(reader, 'minutes', minutesId);
  return { openItem, minutes, ...splitEntriesAtMeeting(entries, minutes) };
}

/** Returns the entry that a change replaces: that of the same meeting, or one made moments ago. */
export function findReplaceableEntry({ minutes, knownEntries }, hasSameSubject) {
  if (minutes) {
    return knownEntries.find((entry) => entry.minutesId === minutes.id && hasSameSubject(entry));
  }
  const lastEntry = knownEntries.at(-1);
  if (!lastEntry || lastEntry.minutesId || !hasSameSubject(lastEntry)) return undefined;
  return Date.now() - Date.parse(lastEntry.createdAt) < UNDO_WINDOW_MS ? lastEntry : undefined;
}

export function addEntry(transaction, { openItem, minutes }, fields) {
  const entry = { ...fields, openItemId: openItem.id };
  if (minutes) return saveMeetingEntry(transaction, minutes, entry);
  const createdAt = new Date().toISOString();
  return createRecord(transaction, 'openItemEntry', { ...entry, createdAt });
}

/** True while `openItem` has no `entries`, and the minutes that raised it have no version. */
export async function isDraftItem(reader, openItem, entries) {
  return entries.length === 0 && !(await findLatestVersion(reader, openItem.minutesId));
}
