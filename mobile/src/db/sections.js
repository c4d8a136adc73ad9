import {
  arrangeSections,
  deriveRowKey,
  getConfirmedValue,
  getSectionValueId,
} from '@chalkline/domain/sections';
import { createRecord, deleteRecord, getRecord, listRecords, restoreRecord } from './records.js';

/** Stores the user's own `value` in a cell, which also clears `isProposed`. */
export function saveSectionValue(transaction, { cell, value }) {
  const { id, minutesId, sectionKey, rowKey, fieldKey, order } = cell;
  const fields = { id, minutesId, sectionKey, rowKey, fieldKey, order, value, isProposed: false };
  return createRecord(transaction, 'sectionValue', fields);
}

/** Gives an empty cell the record that typing then updates. */
export async function ensureSectionValue(transaction, cell) {
  const record = await getRecord(transaction, 'sectionValue', cell.id);
  if (!record || record.deletedAt) await saveSectionValue(transaction, { cell, value: '' });
}

async function loadList(reader, minutesId, sectionKey) {
  const minutes = await getRecord(reader, 'minutes', minutesId);
  const sectionValues = await listRecords(reader, 'sectionValue', { minutesId, sectionKey });
  return arrangeSections(minutes, sectionValues).find(({ section }) => section.key === sectionKey);
}

/** Appends a row to a list, and returns its key. */
export async function addSectionRow(transaction, { minutesId, sectionKey, name = '' }) {
  const { section, rows } = await loadList(transaction, minutesId, sectionKey);
  // A renamed row keeps the key of its first name.
  const isKeyUnused = name && rows.every(([{ rowKey }]) => rowKey !== deriveRowKey(name));
  const rowKey = isKeyUnused ? deriveRowKey(name) : transaction.createId();
  const address = { minutesId, sectionKey, rowKey, fieldKey: section.fields[0].key };
  const order = (rows.at(-1)?.[0].order ?? -1) + 1;
  await saveSectionValue(transaction, {
    cell: { ...address, id: getSectionValueId(address), order },
    value: name,
  });
  return rowKey;
}

/** Returns the ids that `restoreSectionRow` takes. */
export async function deleteSectionRow(transaction, { minutesId, sectionKey, rowKey }) {
  const records = await listRecords(transaction, 'sectionValue', { minutesId, sectionKey, rowKey });
  for (const { id } of records) await deleteRecord(transaction, 'sectionValue', id);
  return records.map(({ id }) => id);
}

export async function restoreSectionRow(transaction, sectionValueIds) {
  for (const id of sectionValueIds) await restoreRecord(transaction, 'sectionValue', id);
}

/** Returns the `names` that the last earlier list of this section has and this one lacks. */
export async function findCopyableRows(reader, { minutesId, sectionKey }) {
  const previousMinutes = await reader.getFirst(
    `SELECT earlier.id, earlier.heldAt, earlier.timeZone FROM minutes
     JOIN minutes AS earlier ON earlier.projectId = minutes.projectId AND earlier.type = minutes.type
     WHERE minutes.id = ? AND earlier.heldAt < minutes.heldAt AND earlier.deletedAt IS NULL
       AND EXISTS (SELECT 1 FROM sectionValues WHERE minutesId = earlier.id AND sectionKey = ?
         AND value != '' AND NOT isProposed AND deletedAt IS NULL)
     ORDER BY earlier.heldAt DESC LIMIT 1`,
    [minutesId, sectionKey],
  );
  if (!previousMinutes) return { names: [] };

  async function listNames(id) {
    const list = await loadList(reader, id, sectionKey);
    return (list?.rows ?? []).map(([cell]) => getConfirmedValue(cell).trim()).filter(Boolean);
  }
  const presentKeys = (await listNames(minutesId)).map(deriveRowKey);
  const names = (await listNames(previousMinutes.id)).filter(
    (name) => !presentKeys.includes(deriveRowKey(name)),
  );
  return { names, heldAt: previousMinutes.heldAt, timeZone: previousMinutes.timeZone };
}

/** Copies only the names, since the counts apply to the earlier day. */
export async function copyPreviousRows(transaction, list) {
  const { names } = await findCopyableRows(transaction, list);
  for (const name of names) await addSectionRow(transaction, { ...list, name });
}
