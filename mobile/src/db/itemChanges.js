import {
  getFieldsBeforeEntries,
  isCompletionEntry,
  isMoveEntry,
} from '@chalkline/domain/itemHistory';
import { MAX_RECORDING_SEC } from '@chalkline/domain/limits';
import { assertValidDoneAt } from '@chalkline/domain/openItems';
import { isSameMinute } from 'date-fns/isSameMinute';
import { addEntry, findReplaceableEntry, loadChangeContext } from './itemChangeContext.js';
import { deleteRecord, updateRecord } from './records.js';

/** An item that minutes report as done was done by their meeting, however late they are edited. */
function getDefaultDoneAt(minutes) {
  const isMeetingOver =
    minutes && Date.now() - Date.parse(minutes.heldAt) > MAX_RECORDING_SEC * 1000;
  return isMeetingOver ? minutes.heldAt : new Date().toISOString();
}

/**
 * Completes or reopens an item, at the meeting of `minutesId` or else now. An item that was completed or
 * reopened after that meeting keeps its present state. `doneAt` restores an earlier done time.
 */
export async function setItemDone(transaction, { isDone, doneAt, segmentIds, ...ids }) {
  const context = await loadChangeContext(transaction, ids);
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

/** Corrects `doneAt`. The "done" entry keeps its `createdAt`, so no minutes change. */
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
  const currentDueDate = getFieldsBeforeEntries(openItem, laterEntries).dueDate;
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
