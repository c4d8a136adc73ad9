import { randomUUID } from 'node:crypto';
import { findRecord, insertRecords } from '../repositories/records.js';
import { getMinutesId } from './minutes.js';

async function findProjectId(account, entity, record) {
  if (entity.name === 'company') return null;
  if (entity.name === 'project') return record.id;
  if (record.projectId) return record.projectId;
  const parent = record.openItemId
    ? await findRecord(account, 'openItem', record.openItemId)
    : await findRecord(account, 'minutes', record.minutesId);
  return parent.projectId;
}

/** Keeps overwritten text of `record`. Each of `conflicts` is `{ fieldName, text }`. */
export async function storeConflicts(account, entity, record, conflicts) {
  if (conflicts.length === 0) return;
  const sharedFields = {
    projectId: await findProjectId(account, entity, record),
    minutesId: getMinutesId(entity, record),
    entityName: entity.name,
    recordId: record.id,
    createdAt: new Date().toISOString(),
  };
  const records = conflicts.map((conflict) => ({ id: randomUUID(), ...sharedFields, ...conflict }));
  await insertRecords(account, 'conflict', records);
}
