import { setItemDone, setItemDueDate } from './itemChanges.js';
import { listItemEntries, saveMeetingEntry } from './itemEntries.js';
import { deleteRecord, getRecord, restoreRecord, updateRecord } from './records.js';

/**
 * Applies a suggestion of kind "update" to its item, as a change made at that meeting. Returns the
 * argument for `revertUpdateProposal`.
 */
export async function acceptUpdateProposal(transaction, { suggestionId, dueDate }) {
  const suggestion = await getRecord(transaction, 'suggestion', suggestionId);
  const { openItemId, minutesId, segmentIds } = suggestion;
  const openItem = await getRecord(transaction, 'openItem', openItemId);
  const entries = await listItemEntries(transaction, openItemId);

  // The meeting may have discussed an item of another series, which it did not carry so far.
  const minutes = await getRecord(transaction, 'minutes', minutesId);
  await saveMeetingEntry(transaction, minutes, { openItemId, kind: 'carried' });
  const change = { openItemId, minutesId, segmentIds };
  if (suggestion.change === 'done') await setItemDone(transaction, { ...change, isDone: true });
  else await setItemDueDate(transaction, { ...change, dueDate: dueDate ?? suggestion.dueDate });
  await updateRecord(transaction, 'suggestion', suggestionId, { state: 'accepted' });
  return { suggestionId, minutesId, openItem, entries };
}

export async function revertUpdateProposal(transaction, previousState) {
  const { suggestionId, minutesId, openItem, entries } = previousState;
  const previousEntryIds = entries.map(({ id }) => id);
  for (const entry of await listItemEntries(transaction, openItem.id)) {
    const isAdded = entry.minutesId === minutesId && !previousEntryIds.includes(entry.id);
    if (isAdded && !entry.note) await deleteRecord(transaction, 'openItemEntry', entry.id);
  }
  for (const { id, previousDueDate, dueDate } of entries) {
    await restoreRecord(transaction, 'openItemEntry', id);
    await updateRecord(transaction, 'openItemEntry', id, { previousDueDate, dueDate });
  }
  const { dueDate, doneAt } = openItem;
  await updateRecord(transaction, 'openItem', openItem.id, { dueDate, doneAt });
  await updateRecord(transaction, 'suggestion', suggestionId, { state: 'pending' });
}
