import { deriveId } from '@chalkline/domain/ids';
import { createRecord, listRecords } from './records.js';
import { decodeRow } from './rows.js';

/** A meeting makes at most one entry of each kind for an item, on whichever device. */
export function saveMeetingEntry(transaction, minutes, { openItemId, kind, ...fields }) {
  return createRecord(transaction, 'openItemEntry', {
    ...fields,
    id: deriveId(minutes.id, openItemId, kind),
    openItemId,
    kind,
    minutesId: minutes.id,
    createdAt: minutes.heldAt,
  });
}

export function listItemEntries(reader, openItemId) {
  return listRecords(reader, 'openItemEntry', { openItemId });
}

/** Returns a Map from the id of each of `openItems` to its live entries. */
export async function loadEntriesByItemId(reader, openItems) {
  const entriesByItemId = new Map(openItems.map(({ id }) => [id, []]));
  const rows = await reader.getAll(
    `SELECT * FROM openItemEntries
     WHERE deletedAt IS NULL AND openItemId IN (SELECT value FROM json_each(?))
     ORDER BY createdAt, rowid`,
    [JSON.stringify([...entriesByItemId.keys()])],
  );
  for (const row of rows) entriesByItemId.get(row.openItemId).push(decodeRow('openItemEntry', row));
  return entriesByItemId;
}
