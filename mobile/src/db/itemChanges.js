import { AppError } from '@chalkline/domain/errors';
import {
  isCompletionEntry,
  isMoveEntry,
  splitEntriesAtMeeting,
} from '@chalkline/domain/itemHistory';
import { MAX_RECORDING_SEC } from '@chalkline/domain/limits';
import { assertValidDoneAt } from '@chalkline/domain/openItems';
import { isSameMinute } from 'date-fns/isSameMinute';
import { listItemEntries, saveMeetingEntry } from './itemEntries.js';
import { createRecord, deleteRecord, getRecord, listRecords, updateRecord } from './records.js';

// A change that is reverted within this time was a slip, and leaves no history.
const UNDO_WINDOW_MS = 10 * 60 * 1000;

/** Loads an item with its history as seen from `minutesId`, or from now where that is missing. */
async function loadChangeContext(reader, { openItemId, minutesId }) {
  const openItem = await getRecord(reader, 'openItem', openItemId);
  if (!openItem) throw new AppError('NOT_FOUND', `openItemId (${openItemId}) does not exist`);
  const entries = await listItemEntries(reader, openItemId);
  if (!minutesId) return { openItem, minutes: null, knownEntries: entries, laterEntries: [] };
  const minutes = await getRecord(reader, 'minutes', minutesId);
  return { openItem, minutes, ...splitEntriesAtMeeting(entries, minutes) };
}

/** Returns the entry that a change replaces: that of the same meeting, or one made moments ago. */
function findReplaceableEntry({ minutes, knownEntries }, hasSameSubject) {
  if (minutes) {
    return knownEntries.find((entry) => entry.minutesId === minutes.id && hasSameSubject(entry));
  }
  const lastEntry = knownEntries.at(-1);
  if (!lastEntry || lastEntry.minutesId || !hasSameSubject(lastEntry)) return undefined;
  return Date.now() - Date.parse(lastEntry.createdAt) < UNDO_WINDOW_MS ? lastEntry : undefined;
}

function addEntry(transaction, { openItem, minutes }, fields) {
  const entry = { ...fields, openItemId: openItem.id };
  if (minutes) return saveMeetingEntry(transaction, minutes, entry);
  const createdAt = new Date().toISOString();
  return createRecord(transaction, 'openItemEntry', { ...entry, createdAt });
}

/** An item that minutes report as done was done by their meeting, however late they are edited. */
function getDefaultDoneAt(minutes) {
  const isMeetingOver =
    minutes && Date.now() - Date.parse(minutes.heldAt) > MAX_RECORDING_SEC * 1000;
  return isMeetingOver ? minutes.heldAt : new Date().toISOString();
}

/**
 * Ticks or unticks an item, at the meeting of `minutesId` or else now. An item that was ticked or
 * unticked after that meeting keeps its present state. `doneAt` restores an earlier done time.
 */
export async function setItemDone(transaction, { isDone, doneAt, segmentIds, ...ids }) {
  // Signed minutes are closed, so a tick in them is news of today and keeps the signatures valid.
  const signatures = await listRecords(transaction, 'signature', {
    minutesId: ids.minutesId ?? null,
  });
  const context = await loadChangeContext(
    transaction,
    signatures.length > 0 ? { ...ids, minutesId: null } : ids,
  );
  const { openItem, minutes, laterEntries } = context;
  const isLatestChange = !laterEntries.some(isCompletionEntry);
  if (isLatestChange && isDone === Boolean(openItem.doneAt)) return;

  const kind = isDone ? 'done' : 'reopened';
  const replacedEntry = findReplaceableEntry(context, isCompletionEntry);
  if (replacedEntry && replacedEntry.kind !== kind) {
    await deleteRecord(transaction, 'openItemEntry', replacedEntry.id);
  } else {
    await addEntry(transaction, context, { kind, segmentIds });
  }
  if (!isLatestChange) return;

  const fields = { doneAt: isDone ? (doneAt ?? getDefaultDoneAt(minutes)) : null };
  // Minutes can be dated ahead, but createdAt never lies past doneAt.
  if (isDone && fields.doneAt < openItem.createdAt) fields.createdAt = fields.doneAt;
  await updateRecord(transaction, 'openItem', openItem.id, fields);
}

/** Corrects the done time. The history keeps when the tick was made, so no minutes change. */
export async function setItemDoneAt(transaction, { openItemId, doneAt: pickedAt }) {
  const { createdAt } = (await loadChangeContext(transaction, { openItemId })).openItem;
  // The picker has no seconds, and must be able to pick the earliest time that a refusal names.
  const doneAt = isSameMinute(pickedAt, createdAt) ? createdAt : pickedAt;
  assertValidDoneAt({ doneAt, createdAt, now: new Date().toISOString() });
  await updateRecord(transaction, 'openItem', openItemId, { doneAt });
}

async function recordMove(transaction, context, { currentDueDate, dueDate, segmentIds }) {
  const replacedEntry = findReplaceableEntry(context, isMoveEntry);
  if (!replacedEntry) {
    const fields = { kind: 'moved', previousDueDate: currentDueDate, dueDate, segmentIds };
    await addEntry(transaction, context, fields);
  } else if (replacedEntry.previousDueDate === dueDate) {
    await deleteRecord(transaction, 'openItemEntry', replacedEntry.id);
  } else {
    await updateRecord(transaction, 'openItemEntry', replacedEntry.id, { dueDate, segmentIds });
  }
}

/**
 * Moves an item's due date, at the meeting of `minutesId` or else now. In the minutes that raised
 * the item it corrects the first date instead. A later move stays in force.
 */
export async function setItemDueDate(transaction, { dueDate, segmentIds, ...ids }) {
  const context = await loadChangeContext(transaction, ids);
  const { openItem, minutes, laterEntries } = context;
  const nextMove = laterEntries.find(isMoveEntry);
  const currentDueDate = nextMove ? nextMove.previousDueDate : openItem.dueDate;
  if (dueDate === currentDueDate) return;

  const isCorrection = minutes !== null && minutes.id === openItem.minutesId;
  if (!isCorrection)
    await recordMove(transaction, context, { currentDueDate, dueDate, segmentIds });
  if (nextMove) {
    await updateRecord(transaction, 'openItemEntry', nextMove.id, { previousDueDate: dueDate });
  } else {
    await updateRecord(transaction, 'openItem', openItem.id, { dueDate });
  }
}
