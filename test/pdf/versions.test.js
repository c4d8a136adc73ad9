import { randomUUID } from 'node:crypto';
import { listSnapshotChanges } from '@chalkline/domain/snapshotChanges';
import { computeContentSha256, listUnnamedSpeakers } from '@chalkline/domain/snapshots';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { buildSnapshot } from '../../mobile/src/db/snapshot.js';
import { listVersions } from '../../mobile/src/db/versions.js';
import { createVersion } from '../../mobile/src/store/createVersion.js';
import { createDocumentContext } from './support/context.js';
import { createPlainPhoto } from './support/photos.js';

let context;
let minutesId;
let decisionId;

beforeEach(async () => {
  vi.setSystemTime('2026-03-10T12:00:00Z');
  context = await createDocumentContext();
  minutesId = await context.addMinutes();
  decisionId = await context.createRecord('decision', { minutesId, text: 'Tiles' });
  return () => context.dispose();
});

afterEach(() => vi.useRealTimers());

const getSnapshot = () => buildSnapshot(context.database, minutesId);
const editDecision = (text) => context.updateRecord('decision', decisionId, { text });

async function createRenderedPdf() {
  const snapshot = await getSnapshot();
  return { snapshot, pdfKey: randomUUID(), bytes: new Uint8Array(8), fileName: 'minutes.pdf' };
}

async function shareMinutes() {
  return createVersion(context, { rendered: await createRenderedPdf(), kind: 'shared' });
}

test('changed wording makes a new issue that names the replaced one', async () => {
  await shareMinutes();
  vi.setSystemTime('2026-03-12T12:00:00Z');

  await editDecision('Slate');

  expect((await getSnapshot()).issue).toEqual({
    revision: 2,
    issuedOn: '2026-03-12',
    replaces: { revision: 1, issuedOn: '2026-03-10' },
  });
});

test('a return to earlier wording is a new issue', async () => {
  await shareMinutes();
  await editDecision('Slate');
  await shareMinutes();

  await editDecision('Tiles');

  expect((await getSnapshot()).issue.revision).toBe(3);
});

test('a new design keeps the issue', async () => {
  await shareMinutes();

  await context.updateCompany({ accentColor: '#112233', footerText: 'New address' });

  expect((await getSnapshot()).issue.revision).toBe(1);
});

test('a completion after the meeting keeps the issue', async () => {
  const openItemId = await context.addOpenItem({ minutesId, title: 'Fence' });
  await shareMinutes();

  await context.updateRecord('openItem', openItemId, { doneAt: '2026-03-10T12:00:00.000Z' });

  expect((await getSnapshot()).issue.revision).toBe(1);
});

test('sending an issue again does not move its deadline for objections', async () => {
  await context.updateRecord('project', context.projectId, { objectionPeriodDays: 7 });
  await shareMinutes();

  vi.setSystemTime('2026-03-15T12:00:00Z');

  expect((await getSnapshot()).objectionDeadline).toBe('2026-03-17');
});

test('the content hash does not depend on the order of keys', async () => {
  const snapshot = await getSnapshot();
  const reorderedSnapshot = Object.fromEntries(Object.entries(snapshot).reverse());

  expect(computeContentSha256(reorderedSnapshot)).toBe(computeContentSha256(snapshot));
});

test('a repeated request creates one version', async () => {
  const request = {
    rendered: await createRenderedPdf(),
    kind: 'sent',
    sentTo: ['anna@example.com'],
  };

  await Promise.all([createVersion(context, request), createVersion(context, request)]);

  expect(await listVersions(context.database, minutesId)).toHaveLength(1);
});

test('a full disk refuses the version', async () => {
  context.device.files.getFreeBytes = async () => 0;

  await expect(shareMinutes()).rejects.toMatchObject({ code: 'DEVICE_STORAGE_FULL' });
});

test("the cover title of the minutes overrides the company's", async () => {
  await context.updateCompany({ defaultCoverTitle: 'Aktennotiz' });
  await context.updateRecord('minutes', minutesId, { coverTitle: 'Report' });

  expect((await getSnapshot()).coverTitle).toBe('Report');
});

test('unnamed speakers are found in owners and at the start of a line', async () => {
  await editDecision('Tiles\nSpeaker 3 agrees');
  await context.addOpenItem({ minutesId, owner: 'Speaker 2' });

  expect(listUnnamedSpeakers(await getSnapshot())).toEqual(['Speaker 2', 'Speaker 3']);
});

test('changes list what was edited and what was added', async () => {
  const { snapshot } = await shareMinutes();
  await editDecision('Slate');
  await context.addOpenItem({ minutesId, title: 'Fence' });

  expect(listSnapshotChanges(snapshot, await getSnapshot(), 'en')).toMatchObject([
    { fieldName: 'decisions', before: 'Tiles', after: 'Slate' },
    { fieldName: 'openItems', before: '', after: '01.01 · Fence · New' },
  ]);
});

test("an item's photos from site appear only if they were taken before the meeting", async () => {
  const openItemId = await context.addOpenItem({ minutesId, title: 'Fence' });
  const photo = await createPlainPhoto();
  const earlierId = await context.addAttachment(photo, { openItemId });
  await context.addAttachment(photo, { openItemId, createdAt: '2026-03-11T08:00:00.000Z' });

  expect((await getSnapshot()).attachments).toMatchObject([{ id: earlierId }]);
});
