import {
  listGeneratedRecords,
  markRecordsAsGenerated,
  unmarkRecordsAsGenerated,
} from '../repositories/generatedRecords.js';
import { insertRecords, updateRecord, updateRecords } from '../repositories/records.js';
import { findTranscriptionOfMinutes } from '../repositories/transcriptions.js';

// These fields follow the minutes or a neighbouring record, so a change is not a user edit.
const DERIVED_FIELD_NAMES = ['projectId', 'createdAt', 'order'];

function listIds(generatedRecords, entityName) {
  return generatedRecords
    .filter((generated) => generated.entityName === entityName)
    .map(({ recordId }) => recordId);
}

export async function insertGeneratedRecords(account, recordingId, entityName, records) {
  const ids = await insertRecords(account, entityName, records);
  await markRecordsAsGenerated(account.database, { recordingId, entityName, ids });
}

/** Writes generated `fields` into an existing `record`, in a way that a later draft can revert. */
export async function addGeneratedFields(account, recordingId, entityName, record, fields) {
  const originalFields = Object.fromEntries(
    Object.keys(fields).map((name) => [name, record[name]]),
  );
  await updateRecord(account, entityName, record.id, fields);
  await markRecordsAsGenerated(account.database, {
    recordingId,
    entityName,
    ids: [record.id],
    originalFields,
  });
}

/** Keeps a later draft from replacing the edited record, and the records that `fields` reference. */
export async function protectEditedRecords(account, entity, id, fields) {
  const editedNames = Object.keys(fields).filter((name) => !DERIVED_FIELD_NAMES.includes(name));
  if (editedNames.length === 0) return;
  const referencedIds = editedNames
    .filter((name) => entity.fields[name].type === 'reference' && fields[name])
    .map((name) => fields[name]);
  await unmarkRecordsAsGenerated(account.database, [id, ...referencedIds]);
}

/**
 * Reverts what is untouched of the previous draft, and returns the ids of the deleted records.
 * They become tombstones, so that an edit that is still on a device restores its record.
 */
export async function revertGeneratedRecords(account, recordingId) {
  const generatedRecords = await listGeneratedRecords(account.database, recordingId);
  const extendedRecords = generatedRecords.filter(({ originalFields }) => originalFields);
  for (const { entityName, recordId, originalFields } of extendedRecords) {
    await updateRecord(account, entityName, recordId, originalFields);
  }
  const insertedRecords = generatedRecords.filter(({ originalFields }) => !originalFields);
  const deletedAt = new Date().toISOString();
  for (const entityName of new Set(insertedRecords.map((generated) => generated.entityName))) {
    await updateRecords(account, entityName, listIds(insertedRecords, entityName), { deletedAt });
  }
  return new Set(insertedRecords.map(({ recordId }) => recordId));
}

/** Makes generated open items follow `minutes`, since the editing device may not have them yet. */
export async function updateGeneratedItems(account, minutes, changedFields) {
  if (!changedFields.projectId && !changedFields.heldAt) return;
  const transcription = await findTranscriptionOfMinutes(account.database, minutes.id);
  if (!transcription) return;
  const generatedRecords = await listGeneratedRecords(account.database, transcription.recordingId);
  await updateRecords(account, 'openItem', listIds(generatedRecords, 'openItem'), {
    projectId: minutes.projectId,
    createdAt: minutes.heldAt,
  });
}
