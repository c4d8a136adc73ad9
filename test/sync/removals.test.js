import { expect } from 'vitest';
import { listEntries, listRefusedEntries } from '../../mobile/src/db/outbox.js';
import { createEmail } from '../support/createEmail.js';
import { test } from './support/fixtures.js';
import {
  addFile,
  buildPhoto,
  buildProject,
  createFinishedRecording,
  createSentVersion,
} from './support/records.js';

test('a purged project is erased with its descendants', async ({ backend, phone, meeting }) => {
  backend.purgeProject(meeting.projectId);
  await phone.syncNow();
  expect(await phone.getRecord('decision', meeting.decisionId)).toBeNull();
});

test('the photos of a purged project are deleted from the device', async ({
  backend,
  phone,
  meeting: { projectId },
}) => {
  const key = await addFile(phone, 'picture', Buffer.from('photo'));
  await phone.createRecord(
    'attachment',
    buildPhoto({ projectId, storageKey: key, displayKey: key }),
  );
  const path = await (await phone.getContext()).sync.ensureLocalFile(key);
  await phone.syncNow();
  backend.purgeProject(projectId);
  await phone.syncNow();
  expect(await phone.device.files.getSize(path)).toBeNull();
});

test('unsent text under a purged project is created again with its parents', async ({
  backend,
  phone,
  tablet,
  meeting,
}) => {
  await phone.updateRecord('decision', meeting.decisionId, { text: 'White' });
  backend.purgeProject(meeting.projectId);
  await tablet.syncNow();
  await phone.syncNow();
  await phone.syncNow();
  await tablet.syncNow();
  expect(await tablet.listRecords('decision')).toMatchObject([{ text: 'White' }]);
  expect(await phone.runQuery(listEntries)).toEqual([]);
});

test('an unsent recording under a purged project still arrives', async ({
  backend,
  phone,
  meeting,
}) => {
  const recording = await createFinishedRecording(phone, meeting.minutesId);
  backend.purgeProject(meeting.projectId);
  await phone.syncNow();
  phone.setOnline(true);
  await phone.flushSync();
  expect(backend.getAudio(recording.id)).toEqual(recording.getBytes());
});

test('an unsent version under a purged project still arrives', async ({
  backend,
  phone,
  meeting,
}) => {
  await phone.signIn(backend, createEmail());
  const versionId = await createSentVersion(phone, meeting.minutesId);
  backend.purgeProject(meeting.projectId);
  await phone.syncNow();
  phone.setOnline(true);
  await phone.flushSync();
  expect(backend.getRecord(versionId)).toMatchObject({ minutesId: meeting.minutesId });
});

test('minutes that left a project before its purge keep their content', async ({
  backend,
  phone,
  tablet,
  meeting,
}) => {
  const projectId = await tablet.createRecord('project', buildProject());
  await tablet.updateRecord('minutes', meeting.minutesId, { projectId });
  await tablet.syncNow();
  backend.purgeProject(meeting.projectId);
  await phone.syncNow();
  expect(await phone.listRecords('decision')).toMatchObject([{ text: 'Grey render' }]);
});

test('a correction of an erased transcript stays visible as a refused entry', async ({
  backend,
  phone,
  meeting,
}) => {
  backend.finishProcessing(meeting.minutesId);
  await phone.syncNow();
  const [segment] = await phone.listRecords('transcriptSegment');
  await phone.updateRecord('transcriptSegment', segment.id, { text: 'Until Monday.' });
  backend.purgeProject(meeting.projectId);
  await phone.syncNow();
  expect(await phone.runQuery(listRefusedEntries)).toMatchObject([
    { fields: { text: 'Until Monday.' } },
  ]);
});
