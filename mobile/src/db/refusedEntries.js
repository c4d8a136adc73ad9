import { eraseRecords, listSubtrees } from './eraseRecords.js';
import { resetFileTransfers } from './files.js';
import { listEntries, removeEntry, setEntryError } from './outbox.js';
import { updateRow } from './rows.js';

export async function retryEntry(transaction, entryId) {
  const entry = (await listEntries(transaction)).find(({ id }) => id === entryId);
  await setEntryError(transaction, entryId, null);
  if (entry?.fields.pdfKey) await resetFileTransfers(transaction, entry.fields.pdfKey);
}

async function undoCreation(transaction, { entry, entries, mediaDirectory }) {
  const { entityName, recordId, fields } = entry;
  // The server has a record with this derived id. The next pull applies its copy.
  if (await transaction.getFirst('SELECT 1 FROM serverRecords WHERE recordId = ?', [recordId])) {
    return [];
  }
  const items = await listSubtrees(transaction, [{ entityName, id: recordId }]);
  const erasedIds = new Set(items.map(({ id }) => id));
  for (const { id } of entries.filter((candidate) => erasedIds.has(candidate.recordId))) {
    await removeEntry(transaction, id);
  }
  if (entityName === 'recording') {
    await updateRow(transaction, 'minutes', fields.minutesId, { status: 'ready' });
  }
  return eraseRecords(transaction, items, mediaDirectory);
}

/** Returns the values that `entry` replaced. */
function getPreviousValues({ operation, previous }) {
  if (operation === 'update') return previous;
  return { deletedAt: operation === 'delete' ? null : new Date().toISOString() };
}

/** Removes the entry and undoes its local effect. Returns the paths of media to remove. */
export async function discardEntry(transaction, entryId, mediaDirectory) {
  const entries = await listEntries(transaction);
  const entry = entries.find(({ id }) => id === entryId);
  if (!entry) return [];
  await removeEntry(transaction, entryId);
  if (entry.operation === 'create') {
    return undoCreation(transaction, { entry, entries, mediaDirectory });
  }
  const namesChangedLater = entries
    .filter(({ id, recordId }) => id > entryId && recordId === entry.recordId)
    .flatMap((laterEntry) => Object.keys(getPreviousValues(laterEntry)));
  for (const [name, value] of Object.entries(getPreviousValues(entry))) {
    if (namesChangedLater.includes(name)) continue;
    await updateRow(transaction, entry.entityName, entry.recordId, { [name]: value });
  }
  return [];
}
