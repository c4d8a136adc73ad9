import { ENTITIES, getAllFields } from '@chalkline/domain/entities';
import { getFilePath, removeFileTransfer } from './files.js';
import { listRecordingChunks } from './recordingChunks.js';
import { removeUpload } from './recordingUploads.js';
import { decodeRow } from './rows.js';

const ID_LIST = '(SELECT value FROM json_each(?))';

function encodeIds(items, entityName) {
  return JSON.stringify(items.filter((item) => item.entityName === entityName).map(({ id }) => id));
}

export function listFileKeys({ entityName, record }) {
  return Object.entries(ENTITIES[entityName].fields)
    .filter(([name, { type }]) => type === 'fileKey' && record[name])
    .map(([name]) => record[name]);
}

/** Returns `{ entityName, id, record }` for `roots` and their descendants, parents first. */
export async function listSubtrees(reader, roots) {
  const items = [];
  for (const entity of Object.values(ENTITIES)) {
    const parents = Object.entries(getAllFields(entity)).filter(([, field]) => field.isParent);
    const conditions = ['id', ...parents.map(([name]) => name)].map(
      (name) => `${name} IN ${ID_LIST}`,
    );
    const rows = await reader.getAll(
      `SELECT * FROM ${entity.table} WHERE ${conditions.join(' OR ')}`,
      [
        encodeIds(roots, entity.name),
        ...parents.map(([, field]) => encodeIds(items, field.entityName)),
      ],
    );
    for (const row of rows) {
      items.push({ entityName: entity.name, id: row.id, record: decodeRow(entity.name, row) });
    }
  }
  return items;
}

/** Deletes the rows of `items`. Returns the paths of their media, to remove after the commit. */
export async function eraseRecords(transaction, items, mediaDirectory) {
  for (const entityName of new Set(items.map((item) => item.entityName))) {
    const params = [encodeIds(items, entityName)];
    await transaction.run(
      `DELETE FROM ${ENTITIES[entityName].table} WHERE id IN ${ID_LIST}`,
      params,
    );
    await transaction.run(`DELETE FROM serverRecords WHERE recordId IN ${ID_LIST}`, params);
    transaction.markChanged(entityName);
  }
  const paths = [];
  for (const key of items.flatMap(listFileKeys)) {
    await removeFileTransfer(transaction, key);
    paths.push(getFilePath(mediaDirectory, key));
  }
  for (const { id } of items.filter(({ entityName }) => entityName === 'recording')) {
    const chunks = await listRecordingChunks(transaction, id);
    await removeUpload(transaction, id);
    paths.push(...chunks.map(({ path }) => path));
  }
  return paths;
}
