import { ENTITIES } from '@chalkline/domain/entities';
import {
  convertCreateToUpdate,
  hasTypedText,
  listContainers,
  mergeFields,
} from '@chalkline/domain/mergeFields';
import { claimIdempotencyKey } from '../repositories/idempotencyKeys.js';
import { findRecord, insertRecords, updateRecord } from '../repositories/records.js';
import {
  authorizeRecordAccess,
  authorizeReferences,
  createNotFoundError,
  withAccountLock,
} from './access.js';
import { linkNewPhoto } from './attachments.js';
import { storeConflicts } from './conflicts.js';
import { protectEditedRecords, updateGeneratedItems } from './generatedRecords.js';
import { assertNoVersions, incrementRevision } from './minutes.js';
import { startRecordingsAwaitingCredit } from './processing.js';
import { consumeRecordQuota } from './quotas.js';
import {
  assertNoLiveRecording,
  eraseRecordingContent,
  initializeRecording,
  rejectRecordingRestore,
} from './recordings.js';

// Entity-specific additions to the generic rules. Each hook takes `(account, record)`.
const HOOKS = {
  attachment: { afterCreate: linkNewPhoto },
  minutes: {
    afterUpdate: updateGeneratedItems,
    beforeDelete: assertNoVersions,
    afterRestore: startRecordingsAwaitingCredit,
  },
  project: { afterRestore: startRecordingsAwaitingCredit },
  recording: {
    beforeCreate: assertNoLiveRecording,
    afterCreate: initializeRecording,
    beforeDelete: eraseRecordingContent,
    afterDelete: startRecordingsAwaitingCredit,
    beforeRestore: rejectRecordingRestore,
  },
};

/** Runs `mutateRecord(account)` under the account's lock, unless `idempotencyKey` was used before. */
export function applyMutation(account, idempotencyKey, mutateRecord) {
  return withAccountLock(account, async (lockedAccount) => {
    if (await claimIdempotencyKey(lockedAccount, idempotencyKey)) await mutateRecord(lockedAccount);
  });
}

async function restoreWithContainers(account, entity, record) {
  if (record.deletedAt) {
    await HOOKS[entity.name]?.beforeRestore?.(account, record);
    await updateRecord(account, entity.name, record.id, { deletedAt: null });
    await HOOKS[entity.name]?.afterRestore?.(account, record);
  }
  for (const { entityName, id } of listContainers(entity, record)) {
    const container = await findRecord(account, entityName, id);
    if (container) await restoreWithContainers(account, ENTITIES[entityName], container);
  }
}

async function mergeEdit(account, entity, current, edit) {
  const { changedFields, conflicts } = mergeFields(entity, current, edit);
  if (Object.keys(changedFields).length === 0) return current;
  const record = { ...current, ...changedFields };
  await authorizeReferences(account, entity, changedFields);
  await updateRecord(account, entity.name, record.id, changedFields);
  await storeConflicts(account, entity, record, conflicts);
  await protectEditedRecords(account, entity, record.id, changedFields);
  await incrementRevision(account, entity, record);
  await HOOKS[entity.name]?.afterUpdate?.(account, record, changedFields);
  return record;
}

export async function createRecord(account, entity, id, fields) {
  const record = { id, ...fields };
  await consumeRecordQuota(account);
  await HOOKS[entity.name]?.beforeCreate?.(account, record);
  const [insertedId] = await insertRecords(account, entity.name, [record]);
  if (!insertedId) throw createNotFoundError(entity.name, id);
  await restoreWithContainers(account, entity, record);
  await incrementRevision(account, entity, record);
  await HOOKS[entity.name]?.afterCreate?.(account, record);
}

/** Creates the record. A derived `id` can exist already, and then `fields` are merged into it. */
export async function putRecord(account, entity, id, { fields }) {
  const current = await findRecord(account, entity.name, id);
  if (current) {
    const record = await mergeEdit(account, entity, current, convertCreateToUpdate(entity, fields));
    await restoreWithContainers(account, entity, record);
    return;
  }
  await authorizeReferences(account, entity, fields);
  await createRecord(account, entity, id, fields);
  await protectEditedRecords(account, entity, id, fields);
}

export async function patchRecord(account, entity, id, edit) {
  const current = await authorizeRecordAccess(account, entity.name, id);
  const record = await mergeEdit(account, entity, current, edit);
  if (hasTypedText(entity, edit.fields)) await restoreWithContainers(account, entity, record);
}

export async function deleteRecord(account, entity, id) {
  const record = await authorizeRecordAccess(account, entity.name, id);
  if (record.deletedAt) return;
  await HOOKS[entity.name]?.beforeDelete?.(account, record);
  await updateRecord(account, entity.name, id, { deletedAt: new Date().toISOString() });
  await incrementRevision(account, entity, record);
  await HOOKS[entity.name]?.afterDelete?.(account, record);
}

export async function restoreRecord(account, entity, id) {
  const record = await authorizeRecordAccess(account, entity.name, id);
  await restoreWithContainers(account, entity, record);
  if (record.deletedAt) await incrementRevision(account, entity, record);
}
