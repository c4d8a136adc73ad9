import { ENTITIES } from '@chalkline/domain/entities';
import { hasTypedText } from '@chalkline/domain/mergeFields';
import { eraseRecords, listFileKeys, listSubtrees } from './eraseRecords.js';
import { enqueueFileUpload } from './files.js';
import { enqueueMutation, listEntries, listReferencedIds, removeEntry } from './outbox.js';
import { listUnsentUploads, updateUpload } from './recordingUploads.js';
import { updateRow } from './rows.js';

function hasUserContent({ entityName, operation, fields }) {
  return operation === 'create' || hasTypedText(ENTITIES[entityName], fields);
}

function buildCreateMutation({ entityName, id, record }) {
  const names = Object.keys(ENTITIES[entityName].fields);
  const fields = Object.fromEntries(names.map((name) => [name, record[name]]));
  return { entityName, recordId: id, operation: 'create', fields };
}

export function getCreatedIds(entries) {
  return new Set(
    entries.filter(({ operation }) => operation === 'create').map(({ recordId }) => recordId),
  );
}

/** Returns the ids of the `items` that hold unsent work, and of those that they reference. */
function findIdsToKeep(items, entries, uploads) {
  const createdIds = getCreatedIds(entries);
  const requiredIds = new Set([
    ...entries.filter(hasUserContent).map(({ recordId }) => recordId),
    ...entries.flatMap(listReferencedIds),
    ...uploads.map(({ recordingId }) => recordingId),
  ]);
  const keptIds = new Set();
  // A record references only earlier entities, so one pass from the end finds them all.
  for (const item of [...items].reverse()) {
    const canCreate =
      ENTITIES[item.entityName].operations.includes('create') || createdIds.has(item.id);
    if (!canCreate || !requiredIds.has(item.id)) continue;
    keptIds.add(item.id);
    listReferencedIds(buildCreateMutation(item)).forEach((id) => requiredIds.add(id));
  }
  return keptIds;
}

export async function enqueueCreation(transaction, item) {
  const { entityName, id } = item;
  await updateRow(transaction, entityName, id, { deletedAt: null });
  await transaction.run('DELETE FROM serverRecords WHERE recordId = ?', [id]);
  await enqueueMutation(transaction, buildCreateMutation(item));
  const kind = entityName === 'sentVersion' ? 'pdf' : 'picture';
  for (const key of listFileKeys(item)) await enqueueFileUpload(transaction, { key, kind });
  if (entityName === 'recording') {
    await updateUpload(transaction, id, { uploadedBytes: 0, errorCode: null });
  }
}

/**
 * Erases what the server erased permanently, and returns the paths of its media. Records with unsent
 * work are created again instead. Text for a record that a device cannot create stays in the
 * outbox, where the user sees it as a refused entry.
 */
export async function applyRemovals(transaction, removals, mediaDirectory) {
  if (removals.length === 0) return [];
  const entries = await listEntries(transaction);
  const createdIds = getCreatedIds(entries);
  // A record with a create entry was kept when the removal of its parent arrived.
  const roots = removals.filter(({ id }) => !createdIds.has(id));
  const removedIds = new Set(roots.map(({ id }) => id));
  const items = await listSubtrees(transaction, roots);
  const keptIds = findIdsToKeep(items, entries, await listUnsentUploads(transaction));
  for (const entry of entries) {
    const isObsolete = removedIds.has(entry.recordId) && !hasUserContent(entry);
    if (isObsolete || keptIds.has(entry.recordId)) await removeEntry(transaction, entry.id);
  }
  for (const item of items.filter(({ id }) => keptIds.has(id))) {
    await enqueueCreation(transaction, item);
  }
  // Each descendant has its own removal, unless another device moved it out before the purge.
  const erasedItems = items.filter(({ id }) => removedIds.has(id) && !keptIds.has(id));
  return eraseRecords(transaction, erasedItems, mediaDirectory);
}
