import { carryOpenItems } from './carriedItems.js';
import { deleteRecord, getRecord, listRecords, restoreRecord, updateRecord } from './records.js';
import { listLaterDrafts } from './series.js';

/** A meeting cannot carry an item that was raised after it. An entry with a note always stays. */
async function reconcileCarriedEntries(transaction, storedMinutes, heldAt) {
  const entries = await transaction.getAll(
    `SELECT entries.id, openItems.createdAt AS raisedAt
     FROM openItemEntries AS entries JOIN openItems ON openItems.id = openItemId
     WHERE entries.minutesId = ? AND projectId = ? AND kind = 'carried' AND note IS NULL
       AND openItems.deletedAt IS NULL`,
    [storedMinutes.id, storedMinutes.projectId],
  );
  for (const { id, raisedAt } of entries) {
    if (raisedAt > heldAt) await deleteRecord(transaction, 'openItemEntry', id);
    else if (raisedAt > storedMinutes.heldAt) await restoreRecord(transaction, 'openItemEntry', id);
  }
}

/** Sets when a meeting was held. Its items and history entries date from it, and follow. */
export async function changeHeldAt(transaction, minutesId, heldAt) {
  const storedMinutes = await getRecord(transaction, 'minutes', minutesId);
  await updateRecord(transaction, 'minutes', minutesId, { heldAt });
  for (const { id, doneAt } of await listRecords(transaction, 'openItem', { minutesId })) {
    const createdAt = doneAt && doneAt < heldAt ? doneAt : heldAt;
    await updateRecord(transaction, 'openItem', id, { createdAt });
  }
  await reconcileCarriedEntries(transaction, storedMinutes, heldAt);
  for (const { id } of await listRecords(transaction, 'openItemEntry', { minutesId })) {
    await updateRecord(transaction, 'openItemEntry', id, { createdAt: heldAt });
  }
  const minutes = { ...storedMinutes, heldAt };
  for (const affectedMinutes of [minutes, ...(await listLaterDrafts(transaction, minutes))]) {
    await carryOpenItems(transaction, affectedMinutes);
  }
}
