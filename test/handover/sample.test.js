import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { SAMPLE_EMAIL } from '../../dev/sample/project.js';
import { startTestServer } from '../support/testServer.js';
import { startClient } from '../sync/support/client.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../dev/sample/run.js', import.meta.url));
const SETUP_TIMEOUT_MS = 300_000;

let server, client;

function runSampleScript() {
  const env = { ...process.env, ...server.environment, PORT: new URL(server.url).port };
  return promisify(execFile)(process.execPath, [SCRIPT_PATH], { env });
}

beforeAll(async () => {
  server = await startTestServer({ hasWorker: false });
  await runSampleScript();
  client = await startClient(server.url);
  await client.signIn(server, SAMPLE_EMAIL);
  await client.syncNow();
}, SETUP_TIMEOUT_MS);

afterAll(async () => {
  await client?.dispose();
  await server.stop();
});

test('the sample has four ready meetings of one series', async () => {
  const expected = [4, 5, 6, 7].map((sequenceNumber) => ({ sequenceNumber, status: 'ready' }));

  expect(await client.listRecords('minutes')).toMatchObject(expected);
});

test('the last sent minutes have items of every status', async () => {
  const { snapshot } = (await client.listRecords('sentVersion')).at(-1);

  const statuses = new Set(snapshot.openItems.map(({ status }) => status));

  expect(statuses).toEqual(new Set(['new', 'carried', 'overdue', 'done']));
});

test('the last sent minutes open with the objection', async () => {
  const { snapshot } = (await client.listRecords('sentVersion')).at(-1);

  expect(snapshot.objections).toMatchObject([{ raisedBy: 'Tom Brandt' }]);
});

test('two proposals wait to be accepted', async () => {
  const proposals = await client.listRecords('suggestion', { kind: 'update', state: 'pending' });

  expect(proposals).toMatchObject([{ change: 'done' }, { change: 'moved' }]);
});

test('the audio of a meeting can be played', async () => {
  const [recording] = await client.listRecords('recording');
  const { url } = await (await client.getContext()).server.getAudioLink(recording.id);

  const audio = await (await fetch(url)).blob();

  expect(audio.type).toBe('audio/mp4');
});

test('a second start changes nothing', async () => {
  const expected = await client.listRecords('project');

  await runSampleScript();
  await client.syncNow();

  expect(await client.listRecords('project')).toEqual(expected);
});
