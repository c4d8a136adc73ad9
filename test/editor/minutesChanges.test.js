import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { addAttendee, listAttendees } from '../../mobile/src/db/attendees.js';
import { createMinutes } from '../../mobile/src/db/createMinutes.js';
import { openDatabase } from '../../mobile/src/db/database.js';
import { deleteMinutes } from '../../mobile/src/db/deleteMinutes.js';
import { listMeetingItems } from '../../mobile/src/db/meetingItems.js';
import { acceptSuggestion, createLine } from '../../mobile/src/db/minutesLines.js';
import { getMinutesOutline } from '../../mobile/src/db/minutesOutline.js';
import { moveMinutes } from '../../mobile/src/db/moveMinutes.js';
import { applyChanges, reorderRecords } from '../../mobile/src/db/recordChanges.js';
import { createRecord, getRecord, listRecords } from '../../mobile/src/db/records.js';
import { upsertRows } from '../../mobile/src/db/rows.js';
import { buildRows } from '../../mobile/src/screens/minutes/document/buildRows.js';
import { createNodeDevice } from '../support/nodeDevice.js';

const FIRST_HELD_AT = '2026-03-03T09:00:00.000Z';
const SECOND_HELD_AT = '2026-03-10T09:00:00.000Z';

let device;
let database;
let projectId;
let minutesId;
let openItemId;

const runWrite = (write, ...values) =>
  database.write((transaction) => write(transaction, ...values));
const addProject = (name) =>
  runWrite(createRecord, 'project', { name, language: 'en', createdAt: FIRST_HELD_AT });
const addMinutes = (fields) =>
  runWrite(createMinutes, { projectId, type: 'site_meeting', heldAt: SECOND_HELD_AT, ...fields });
const addLine = (entityName, fields) => runWrite(createLine, { entityName, minutesId, ...fields });

async function addServerRecord(entityName, fields) {
  const id = randomUUID();
  await runWrite(upsertRows, entityName, [{ id, minutesId, ...fields }]);
  return id;
}

function addPhoto(fields) {
  const picture = {
    kind: 'photo',
    storageKey: randomUUID(),
    displayKey: randomUUID(),
    width: 4,
    height: 3,
  };
  return runWrite(createRecord, 'attachment', {
    ...picture,
    projectId,
    minutesId,
    createdAt: FIRST_HELD_AT,
    ...fields,
  });
}

beforeEach(async () => {
  device = createNodeDevice();
  database = await openDatabase(device, 'test.db');
  projectId = await addProject('School');
  minutesId = await addMinutes({ heldAt: FIRST_HELD_AT });
  const personId = await runWrite(addAttendee, { minutesId, name: 'Helen Marsh' });
  await addServerRecord('speaker', { label: 'Speaker 2', personId });
  const agendaItemId = await addLine('agendaItem', { heading: 'Roof' });
  openItemId = await addLine('openItem', { agendaItemId, title: 'Reseal', owner: 'Speaker 2' });
});

afterEach(async () => {
  await database.close();
  device.dispose();
});

describe('deleteMinutes', () => {
  test('deletes the items that no other minutes carry', async () => {
    await runWrite(deleteMinutes, minutesId);
    expect(await listRecords(database, 'openItem')).toEqual([]);
  });

  test('leaves a carried item its heading and the name of its owner', async () => {
    const laterMinutesId = await addMinutes();
    await runWrite(deleteMinutes, minutesId);
    expect(await listMeetingItems(database, laterMinutesId)).toMatchObject([
      { id: openItemId, heading: 'Roof', ownerName: 'Helen Marsh' },
    ]);
  });

  test('keeps only the photos of carried items', async () => {
    const itemPhotoId = await addPhoto({ openItemId });
    await addPhoto();
    await addMinutes();
    await runWrite(deleteMinutes, minutesId);
    expect(await listRecords(database, 'attachment')).toMatchObject([{ id: itemPhotoId }]);
  });

  test('returns the changes that restore a carried item exactly', async () => {
    await addMinutes();
    const expected = await getRecord(database, 'openItem', openItemId);
    await runWrite(applyChanges, await runWrite(deleteMinutes, minutesId));
    expect(await getRecord(database, 'openItem', openItemId)).toEqual(expected);
  });

  test('refuses signed minutes', async () => {
    await addServerRecord('signature', {
      name: 'Helen',
      contentSha256: 'a'.repeat(64),
      signedAt: FIRST_HELD_AT,
    });
    await expect(runWrite(deleteMinutes, minutesId)).rejects.toMatchObject({
      code: 'MINUTES_HAVE_VERSIONS',
    });
  });
});

describe('moveMinutes', () => {
  let targetProjectId;
  const moveToTargetProject = (id) =>
    runWrite(moveMinutes, { minutesId: id, projectId: targetProjectId });

  beforeEach(async () => {
    targetProjectId = await addProject('Hotel');
  });

  test.each(['openItem', 'attachment', 'person'])('moves each %s too', async (entityName) => {
    await addPhoto();
    await moveToTargetProject(minutesId);
    expect(await listRecords(database, entityName, { projectId: targetProjectId })).toHaveLength(1);
  });

  test('reuses a person whom the target project has', async () => {
    const personId = await runWrite(createRecord, 'person', {
      projectId: targetProjectId,
      name: 'helen marsh',
    });
    await moveToTargetProject(minutesId);
    expect(await listAttendees(database, minutesId)).toMatchObject([{ personId }]);
  });

  test("continues the target project's numbering", async () => {
    await addMinutes({ projectId: targetProjectId });
    await moveToTargetProject(minutesId);
    expect(await getRecord(database, 'minutes', minutesId)).toMatchObject({ sequenceNumber: 2 });
  });

  test('does not move the items that the minutes only carried', async () => {
    const laterMinutesId = await addMinutes();
    await moveToTargetProject(laterMinutesId);
    expect(await listMeetingItems(database, laterMinutesId)).toEqual([]);
  });

  test('gives each project its own copy of an item that later minutes carry', async () => {
    const laterMinutesId = await addMinutes();
    await moveToTargetProject(minutesId);
    expect(await listMeetingItems(database, laterMinutesId)).toMatchObject([
      { id: openItemId, projectId },
    ]);
    expect(await listMeetingItems(database, minutesId)).toMatchObject([
      { title: 'Reseal', projectId: targetProjectId },
    ]);
  });
});

test('reorderRecords sorts records that share one sort key', async () => {
  const ids = [await addServerRecord('decision'), await addServerRecord('decision')].reverse();
  await runWrite(reorderRecords, { entityName: 'decision', ids });
  expect((await listRecords(database, 'decision')).map(({ id }) => id)).toEqual(ids);
});

test('accepting a suggestion twice makes one item', async () => {
  const suggestionId = await addServerRecord('suggestion', {
    kind: 'openItem',
    text: 'Order glass',
  });
  await runWrite(acceptSuggestion, suggestionId);
  await runWrite(acceptSuggestion, suggestionId);
  expect(await listRecords(database, 'openItem', { title: 'Order glass' })).toMatchObject([
    { number: '01.02' },
  ]);
});

test('the outline lists a proposed update right after its carried item', async () => {
  const laterMinutesId = await addMinutes();
  await addLine('agendaItem', { minutesId: laterMinutesId, heading: 'Roof' });
  const updateId = await addServerRecord('suggestion', {
    minutesId: laterMinutesId,
    kind: 'update',
    openItemId,
  });
  const { groups } = await getMinutesOutline(database, laterMinutesId);
  expect(groups[0].lines.map(({ id }) => id)).toEqual([openItemId, updateId]);
});

test('a proposed update follows its item under a heading that the agenda lacks', async () => {
  const laterMinutesId = await addMinutes();
  await addServerRecord('suggestion', { minutesId: laterMinutesId, kind: 'update', openItemId });
  const rows = buildRows(await getMinutesOutline(database, laterMinutesId));
  const headingIndex = rows.findIndex(({ type }) => type === 'carriedHeading');
  expect(rows.slice(headingIndex, headingIndex + 3)).toMatchObject([
    { heading: 'Roof' },
    { id: openItemId },
    { type: 'update' },
  ]);
});
