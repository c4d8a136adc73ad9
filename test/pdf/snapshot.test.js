import { beforeEach, expect, test } from 'vitest';
import { deleteMinutes } from '../../mobile/src/db/deleteMinutes.js';
import { createRecord, deleteRecord } from '../../mobile/src/db/records.js';
import { buildSnapshot } from '../../mobile/src/db/snapshot.js';
import { assignSpeaker } from '../../mobile/src/db/speakers.js';
import { getHeldAt, useProjectDatabase } from '../support/useProjectDatabase.js';
import { buildPhoto } from '../sync/support/records.js';

const project = useProjectDatabase();
let minutesId;

const getSnapshot = (id) => project.runQuery(buildSnapshot, id);

function addPhoto(fields) {
  const photo = buildPhoto({
    projectId: project.id,
    createdAt: new Date().toISOString(),
    ...fields,
  });
  return project.runMutation(createRecord, 'attachment', photo);
}

beforeEach(async () => {
  minutesId = await project.addMinutes(1);
});

test('the heading of a removed agenda item is not printed with its items', async () => {
  const agendaItem = { minutesId, heading: 'Internal fee dispute' };
  const agendaItemId = await project.runMutation(createRecord, 'agendaItem', agendaItem);
  await project.addItem({ minutesId, agendaItemId, title: 'Send the invoice' });
  await project.runMutation(deleteRecord, 'agendaItem', agendaItemId);
  expect((await getSnapshot(minutesId)).openItems).toMatchObject([{ heading: '' }]);
});

test('an item that was left empty is not printed', async () => {
  await project.addItem({ minutesId });
  expect((await getSnapshot(minutesId)).openItems).toEqual([]);
});

test('an item that has only a typed number is printed', async () => {
  await project.addItem({ minutesId, number: 'A-17 Façade' });
  expect((await getSnapshot(minutesId)).openItems).toHaveLength(1);
});

test('a carried item brings the photo of the minutes that raised it', async () => {
  const openItemId = await project.addItem({ minutesId, title: 'Crack' });
  const id = await addPhoto({ minutesId, openItemId });
  const laterId = await project.addMinutes(2);
  expect((await getSnapshot(laterId)).attachments).toMatchObject([{ id }]);
});

test("a later meeting's photo of an item stays out of earlier minutes", async () => {
  const openItemId = await project.addItem({ minutesId, title: 'Crack' });
  await addPhoto({ minutesId: await project.addMinutes(2), openItemId });
  expect((await getSnapshot(minutesId)).attachments).toEqual([]);
});

test('an item keeps its photo when the minutes that only carried it are deleted', async () => {
  const openItemId = await project.addItem({ minutesId, title: 'Crack' });
  const deletedId = await project.addMinutes(2);
  const id = await addPhoto({ minutesId: deletedId, openItemId, createdAt: getHeldAt(2) });
  await project.runMutation(deleteMinutes, deletedId);
  expect((await getSnapshot(await project.addMinutes(3))).attachments).toMatchObject([{ id }]);
});

test('an attendee who was excused last time is present once named as a speaker', async () => {
  const personId = await project.addPerson({ name: 'Helen Marsh' });
  await project.runMutation(createRecord, 'attendee', { minutesId, personId, presence: 'excused' });
  const laterId = await project.addMinutes(2);
  const speaker = { minutesId: laterId, label: 'Speaker 1' };
  const speakerId = await project.addServerRecord('speaker', speaker);
  await project.runMutation(assignSpeaker, { speakerId, minutesId: laterId, personId });
  expect((await getSnapshot(laterId)).attendees).toMatchObject([{ presence: 'present' }]);
});
