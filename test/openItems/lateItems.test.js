import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { createMinutes } from '../../mobile/src/db/createMinutes.js';
import { listMeetingItems } from '../../mobile/src/db/meetingItems.js';
import { startTestServer } from '../support/testServer.js';
import { getHeldAt } from '../support/useProjectDatabase.js';
import { startClient } from '../sync/support/client.js';
import { buildProject } from '../sync/support/records.js';

let server;
let client;
let projectId;
let lastMinutesId;

const addMinutes = (week) =>
  client.runMutation(createMinutes, { projectId, type: 'site_meeting', heldAt: getHeldAt(week) });

function processLastMinutes() {
  return server.seedDraft({
    minutesId: lastMinutesId,
    transcript: [{ speaker: 'Speaker 1', startSec: 0, endSec: 3, text: 'I will order the tiles.' }],
    draft: { openItems: [{ title: 'Order the tiles', segmentIndexes: [0] }] },
  });
}

beforeAll(async () => {
  server = await startTestServer({ hasWorker: false });
});
afterAll(() => server.stop());

beforeEach(async () => {
  client = await startClient(server.url);
  projectId = await client.createRecord('project', buildProject());
  lastMinutesId = await addMinutes(1);
  await client.createRecord('recording', { minutesId: lastMinutesId, createdAt: getHeldAt(1) });
  await client.syncNow();
});
afterEach(() => client.dispose());

test('new minutes take over the items of a meeting that is processed after they began', async () => {
  const minutesId = await addMinutes(2);
  await client.syncNow();
  await processLastMinutes();
  await client.syncNow();
  expect(await client.runQuery(listMeetingItems, minutesId)).toMatchObject([
    { title: 'Order the tiles' },
  ]);
});

test('minutes begun offline take over items that the phone had not yet fetched', async () => {
  await processLastMinutes();
  const minutesId = await addMinutes(2);
  await client.syncNow();
  expect(await client.runQuery(listMeetingItems, minutesId)).toMatchObject([
    { title: 'Order the tiles' },
  ]);
});
