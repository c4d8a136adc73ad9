import { randomUUID } from 'node:crypto';
import { ENTITIES } from '@chalkline/domain/entities';
import { deriveId } from '@chalkline/domain/ids';
import { decodeRow } from '../../../mobile/src/db/rows.js';
import { buildSentVersion, TIMESTAMP } from './records.js';

const DERIVED_ID_ENTITY_NAMES = ['agendaItem', 'openItemEntry', 'sectionValue'];
// A field takes those that its schema accepts.
const SAMPLE_VALUES = [
  ...[null, true, false, 0, 1, 2, 0.1 + 0.2],
  ...['2026-03-10', '2026-04-01', TIMESTAMP, '2026-03-11T14:00:00.000Z', '09:30'],
  ...['UTC', 'Europe/Berlin', '#17CBE8', 'weather', 'M 0 0 L 9 9', 'a'.repeat(64)],
  ...[[], [randomUUID()], [{ offsetSec: 1, durationSec: 2 }]],
  [{ shape: 'arrow', startX: 0, startY: 0, endX: 1, endY: 1 }],
];

function listOperations({ name, operations }) {
  if (name === 'sentVersion') return ['send'];
  const canRestore = operations.includes('delete') && name !== 'recording';
  return canRestore ? [...operations, 'restore'] : operations;
}

export const EDIT_KINDS = Object.values(ENTITIES).flatMap((entity) =>
  listOperations(entity).map((operation) => ({ entityName: entity.name, operation })),
);

/** Lists tombstones too. Oldest first, so that a seed picks the same records in every run. */
export function listAllRecords(client, entityName) {
  return client.runQuery(async (database) => {
    const rows = await database.getAll(
      `SELECT * FROM ${ENTITIES[entityName].table} ORDER BY rowid`,
    );
    return rows.map((row) => decodeRow(entityName, row));
  });
}

const pickItem = (items, choice) => items[choice % items.length];

/**
 * Makes edits from generated choices. `expectedTexts` maps each typed text to its entity name, until
 * a user who sees it overwrites it or dismisses its conflict. `appliedKinds` collects what ran.
 */
export function createEditor({ pdfKey, appliedKinds }) {
  const expectedTexts = new Map();
  let textCount = 0;

  async function chooseValue(client, { type, schema, entityName }, choice) {
    if (type === 'fileKey') return randomUUID();
    textCount += 1;
    let candidates = schema.options ?? SAMPLE_VALUES;
    if (type === 'text') candidates = [...Array(5).fill(`Façade ${textCount}`), '', null];
    if (type === 'reference') {
      candidates = [...(await listAllRecords(client, entityName)).map(({ id }) => id), null];
    }
    return pickItem(
      candidates.filter((value) => schema.safeParse(value).success),
      choice,
    );
  }

  async function chooseFields(client, entity, { names, valueChoice }) {
    const fields = {};
    for (const name of names)
      fields[name] = await chooseValue(client, entity.fields[name], valueChoice);
    return fields;
  }

  function trackTexts(entity, fields, visibleRecord) {
    for (const [name, value] of Object.entries(fields)) {
      expectedTexts.delete(visibleRecord?.[name]);
      if (entity.fields[name].type === 'text' && value) expectedTexts.set(value, entity.name);
    }
  }

  async function createRecord(client, entity, { valueChoice }) {
    const fields = await chooseFields(client, entity, {
      names: Object.keys(entity.fields),
      valueChoice,
    });
    if (entity.name === 'recording') {
      const recordings = await client.listRecords('recording', { minutesId: fields.minutesId });
      if (recordings.length > 0) return false;
    }
    const id = DERIVED_ID_ENTITY_NAMES.includes(entity.name)
      ? deriveId(fields.openItemId ?? fields.minutesId, entity.name, 'test', valueChoice % 3)
      : randomUUID();
    trackTexts(entity, fields, await client.getRecord(entity.name, id));
    await client.createRecord(entity.name, { id, ...fields });
    return true;
  }

  async function changeRecord(
    client,
    entity,
    { operation, recordChoice, fieldChoice, valueChoice },
  ) {
    const record = pickItem(await listAllRecords(client, entity.name), recordChoice);
    if (!record) return false;
    if (operation === 'update') {
      const allNames = Object.keys(entity.fields);
      const textNames = allNames.filter((name) => entity.fields[name].type === 'text');
      // Half of the edits go to the first text field, so that devices often collide.
      const isTyping = textNames.length > 0 && fieldChoice % 2 === 0;
      const names = [isTyping ? textNames[0] : pickItem(allNames, Math.floor(fieldChoice / 2))];
      const fields = await chooseFields(client, entity, { names, valueChoice });
      if (entity.fields[names[0]].isParent && entity.name !== 'minutes') return false;
      trackTexts(entity, fields, record);
      await client.updateRecord(entity.name, record.id, fields);
    } else if (operation === 'delete') {
      const versions = await client.listRecords('sentVersion', { minutesId: record.id });
      if (versions.length > 0) return false;
      if (entity.name === 'conflict') expectedTexts.delete(record.text);
      await client.deleteRecord(entity.name, record.id);
    } else {
      await client.restoreRecord(entity.name, record.id);
    }
    return true;
  }

  async function sendVersion(client, _entity, { recordChoice }) {
    const minutes = pickItem(await listAllRecords(client, 'minutes'), recordChoice);
    await client.createRecord('sentVersion', buildSentVersion(minutes.id, pdfKey));
    return true;
  }

  async function applyEdit(client, edit) {
    const applyOperation =
      { create: createRecord, send: sendVersion }[edit.operation] ?? changeRecord;
    const isApplied = await applyOperation(client, ENTITIES[edit.entityName], edit);
    if (isApplied) appliedKinds.add(`${edit.operation} ${edit.entityName}`);
  }

  return { applyEdit, expectedTexts };
}
