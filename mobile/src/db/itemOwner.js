import { getFieldsBeforeEntries, isReassignmentEntry } from '@chalkline/domain/itemHistory';
import {
  addEntry,
  findReplaceableEntry,
  isDraftItem,
  loadChangeContext,
} from './itemChangeContext.js';
import { deleteRecord, updateRecord } from './records.js';

async function isCorrection(reader, { openItem, minutes, knownEntries }) {
  return minutes ? minutes.id === openItem.minutesId : isDraftItem(reader, openItem, knownEntries);
}

async function recordReassignment(transaction, context, { currentOwner, owner }) {
  const replacedEntry = findReplaceableEntry(context, isReassignmentEntry);
  if (!replacedEntry) {
    await addEntry(transaction, context, { kind: 'reassigned', previousOwner: currentOwner });
  } else if (replacedEntry.previousOwner === owner) {
    await deleteRecord(transaction, 'openItemEntry', replacedEntry.id);
  }
}

/**
 * Sets an item's owner from the meeting of `minutesId` on, or else from now on. In the minutes that
 * raised the item it corrects the first owner instead. A later reassignment stays in force.
 * `seenValues` are those of `updateRecord`.
 */
export async function setItemOwner(transaction, { owner, seenValues, ...ids }) {
  const context = await loadChangeContext(transaction, ids);
  const { openItem, laterEntries } = context;
  const currentOwner = getFieldsBeforeEntries(openItem, laterEntries).owner;
  if (owner === currentOwner) return;

  if (!(await isCorrection(transaction, context))) {
    await recordReassignment(transaction, context, { currentOwner, owner });
  }
  const nextReassignment = laterEntries.find(isReassignmentEntry);
  if (nextReassignment) {
    await updateRecord(transaction, 'openItemEntry', nextReassignment.id, { previousOwner: owner });
  } else {
    await updateRecord(transaction, 'openItem', openItem.id, { owner }, seenValues);
  }
}
