import { expect, test } from 'vitest';
import { createGuest, createMinutes } from './support/apiClient.js';
import { useTestServer } from './support/useTestServer.js';

const SEGMENT_COUNT = 2500;

const server = useTestServer({ hasWorker: false });

const listIds = ({ changes }) => changes.map(({ record }) => record.id);

async function createGuestWithTwoPages() {
  const guest = await createGuest(server);
  const { projectId, minutesId } = await createMinutes(guest);
  const transcript = Array.from({ length: SEGMENT_COUNT }, (_value, index) => ({
    speaker: 'Speaker 1',
    startSec: index,
    endSec: index + 1,
    text: 'Yes.',
  }));
  await server.seedDraft({ minutesId, transcript, draft: {} });
  return { guest, projectId };
}

test('a parent comes before its child, even if it changed later', async () => {
  const guest = await createGuest(server);
  const { projectId } = await createMinutes(guest);
  await guest.patchRecord('project', projectId, { lat: 51.5 });
  const { changes } = await guest.pullChanges();
  expect(changes.map(({ entityName }) => entityName)).toEqual(['company', 'project', 'minutes']);
});

test('a cursor yields only later changes', async () => {
  const guest = await createGuest(server);
  const { cursor } = await guest.pullChanges();
  const projectId = await guest.createRecord('project');
  expect(listIds(await guest.pullChanges(cursor))).toEqual([projectId]);
});

test('the pages of a pull hold each record once', async () => {
  const { guest } = await createGuestWithTwoPages();
  const segmentIds = (await guest.listRecords('transcriptSegment')).map(({ id }) => id);
  expect(segmentIds).toHaveLength(SEGMENT_COUNT);
  expect(new Set(segmentIds).size).toBe(SEGMENT_COUNT);
});

test('an edit to a record of an earlier page arrives in the same pull', async () => {
  const { guest, projectId } = await createGuestWithTwoPages();
  const { body: firstPage } = await guest.sendRequest('GET', '/changes');
  await guest.patchRecord('project', projectId, { lat: 51.5 });
  expect(firstPage.hasMore).toBe(true);
  expect(listIds(await guest.pullChanges(firstPage.cursor))).toContain(projectId);
});

test('a device that pulls during concurrent writes misses none', async () => {
  const guest = await createGuest(server);
  let isWriting = true;
  const writes = Promise.all(
    Array.from({ length: 100 }, () => guest.createRecord('project')),
  ).finally(() => {
    isWriting = false;
  });
  const pulls = [await guest.pullChanges()];
  while (isWriting) pulls.push(await guest.pullChanges(pulls.at(-1).cursor));
  pulls.push(await guest.pullChanges(pulls.at(-1).cursor));
  expect(pulls.flatMap(listIds)).toEqual(expect.arrayContaining(await writes));
});

test('a cursor that is ahead of a restored server yields none of its older records', async () => {
  const guest = await createGuest(server);
  await guest.createRecord('project');
  expect(listIds(await guest.pullChanges('9'.repeat(15)))).toEqual([]);
});

test('a malformed cursor is refused', async () => {
  const guest = await createGuest(server);
  expect((await guest.sendRequest('GET', '/changes?since=yesterday')).errorCode).toBe(
    'VALIDATION_FAILED',
  );
});
