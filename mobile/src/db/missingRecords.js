import { ENTITIES } from '@chalkline/domain/entities';
import { listSubtrees } from './eraseRecords.js';
import { insertEntry, listEntries, listRefusedEntries, removeEntry } from './outbox.js';
import { listUploads, updateUpload } from './recordingUploads.js';
import { deleteRecord } from './records.js';
import { enqueueCreation, getCreatedIds } from './removals.js';

/** Lists the records that the server reported as missing, with their descendants. */
async function listMissingItems(reader) {
  const roots = (await listRefusedEntries(reader))
    .filter(({ errorCode }) => errorCode === 'NOT_FOUND')
    .map(({ errorDetails }) => errorDetails);
  if (roots.length === 0) return [];

  const createdIds = getCreatedIds(await listEntries(reader));
  const isUncreated = ({ id }) => !createdIds.has(id);
  const uploads = await listUploads(reader);
  const canCreate = ({ entityName, id }) =>
    entityName === 'recording'
      ? uploads.some(({ recordingId }) => recordingId === id)
      : ENTITIES[entityName].operations.includes('create');
  const items = await listSubtrees(reader, roots.filter(isUncreated));
  return items.filter(isUncreated).filter(canCreate);
}

/**
 * Creates again what a server that was restored from a backup no longer has, so that new work on it
 * is not refused permanently. Call it after a complete pull, which reports a purge as a removal.
 */
export async function recreateMissingRecords(transaction) {
  const items = await listMissingItems(transaction);
  if (items.length === 0) return;

  const entries = await listEntries(transaction);
  for (const entry of entries) await removeEntry(transaction, entry.id);
  for (const item of items) await enqueueCreation(transaction, item);
  for (const { entityName, id, record } of items) {
    if (entityName === 'recording') await updateUpload(transaction, id, { isSubmitted: false });
    if (record.deletedAt) await deleteRecord(transaction, entityName, id);
  }
  for (const entry of entries) await insertEntry(transaction, entry);
}
