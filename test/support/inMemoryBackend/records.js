import { ENTITIES } from '@chalkline/domain/entities';
import { AppError } from '@chalkline/domain/errors';
import {
  convertCreateToUpdate,
  hasTypedText,
  listContainers,
  mergeFields,
} from '@chalkline/domain/mergeFields';
import { RECORD_SCHEMAS } from '@chalkline/domain/recordSchemas';
import { findRecord, listRecords, requireRecord, saveRecord } from './accountData.js';
import { closeUpload, openUpload, requireUpload } from './recordings.js';

function assertReferences(account, entity, fields) {
  for (const [name, value] of Object.entries(fields)) {
    const { type, entityName } = entity.fields[name];
    if (type === 'reference' && value) requireRecord(account, entityName, value);
  }
}

/** Lists `record` and every record that contains it. */
function listAncestry(account, entityName, record) {
  const containers = listContainers(ENTITIES[entityName], record).flatMap((container) =>
    listAncestry(
      account,
      container.entityName,
      requireRecord(account, container.entityName, container.id),
    ),
  );
  return [{ entityName, record }, ...containers];
}

export function restoreWithContainers(account, entityName, record) {
  for (const item of listAncestry(account, entityName, record)) {
    if (item.record.deletedAt)
      saveRecord(account, item.entityName, { id: item.record.id, deletedAt: null });
  }
}

function mergeEdit(account, entity, current, edit) {
  const { changedFields, conflicts } = mergeFields(entity, current, edit);
  if (Object.keys(changedFields).length === 0) return current;
  assertReferences(account, entity, changedFields);
  const record = saveRecord(account, entity.name, { id: current.id, ...changedFields });
  const ancestry = listAncestry(account, entity.name, record);
  const findAncestorId = (name) =>
    ancestry.find(({ entityName }) => entityName === name)?.record.id;
  for (const conflict of conflicts) {
    saveRecord(account, 'conflict', {
      ...conflict,
      projectId: findAncestorId('project'),
      minutesId: findAncestorId('minutes'),
      entityName: entity.name,
      recordId: record.id,
      createdAt: new Date().toISOString(),
    });
  }
  return record;
}

function putRecord(account, entity, id, body) {
  const fields = RECORD_SCHEMAS[entity.name].create.parse(body.fields);
  assertReferences(account, entity, fields);
  const current = findRecord(account, entity.name, id);
  if (!current && entity.name === 'recording') openUpload(account, id, fields.minutesId);
  const record = current
    ? mergeEdit(account, entity, current, convertCreateToUpdate(entity, fields))
    : saveRecord(account, entity.name, { id, ...fields });
  restoreWithContainers(account, entity.name, record);
}

function patchRecord(account, entity, id, { previous, ...body }) {
  const fields = RECORD_SCHEMAS[entity.name].update.parse(body.fields);
  const record = mergeEdit(account, entity, requireRecord(account, entity.name, id), {
    fields,
    previous,
  });
  if (hasTypedText(entity, fields)) restoreWithContainers(account, entity.name, record);
}

function deleteRecord(account, entity, id) {
  const record = requireRecord(account, entity.name, id);
  if (record.deletedAt) return;
  if (
    entity.name === 'minutes' &&
    listRecords(account, 'sentVersion', { minutesId: id }).length > 0
  ) {
    throw new AppError('MINUTES_HAVE_VERSIONS', `minutes (${id}) have a sent version`);
  }
  if (entity.name === 'recording') closeUpload(account, record);
  saveRecord(account, entity.name, { id, deletedAt: new Date().toISOString() });
}

function restoreRecord(account, entity, id) {
  if (entity.name === 'recording') requireUpload(account, id);
  restoreWithContainers(account, entity.name, requireRecord(account, entity.name, id));
}

const ROUTES = [
  { operation: 'create', method: 'PUT', suffix: '', mutateRecord: putRecord },
  { operation: 'update', method: 'PATCH', suffix: '', mutateRecord: patchRecord },
  { operation: 'delete', method: 'DELETE', suffix: '', mutateRecord: deleteRecord },
  { operation: 'delete', method: 'POST', suffix: '/restore', mutateRecord: restoreRecord },
];

export function registerRecordRoutes(app) {
  for (const entity of Object.values(ENTITIES)) {
    const routes = ROUTES.filter(({ operation }) => entity.operations.includes(operation));
    for (const { method, suffix, mutateRecord } of routes) {
      app.route({
        method,
        url: `${entity.path}/:id${suffix}`,
        async handler({ account, headers, params, body }) {
          if (account.idempotencyKeys.has(headers['idempotency-key'])) return;
          mutateRecord(account, entity, params.id, body);
          account.idempotencyKeys.add(headers['idempotency-key']);
        },
      });
    }
  }
}
