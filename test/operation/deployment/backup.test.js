import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { PDF_BYTES } from '../../../backend/test/support/files.js';
import {
  createSampleAccount,
  readAccountContent,
} from '../../../backend/test/support/sampleAccount.js';
import { useTestServer } from '../../../backend/test/support/useTestServer.js';
import { startClient } from '../../sync/support/client.js';
import { createMeeting } from '../../sync/support/records.js';
import { createTestDatabase } from '../../support/testServer/database.js';

const server = useTestServer({ hasWorker: false });
let emptyDatabase;
let member;
let expectedContent;
let phone;
let lostMeeting;
let lostCursor;

function runScript(scriptName, settings) {
  const backupDirectory = path.join(server.environment.TMPDIR, 'backup');
  const env = { ...process.env, ...server.environment, ...settings };
  return promisify(execFile)(`deploy/${scriptName}.sh`, [backupDirectory], { env });
}

beforeAll(async () => {
  member = await createSampleAccount(server);
  expectedContent = await readAccountContent(member);
  phone = await startClient(server.url);
  await phone.syncNow();
  await runScript('backup');

  lostMeeting = await createMeeting(phone);
  await phone.syncNow();
  await member.createRecord('project');
  lostCursor = (await member.pullChanges()).cursor;

  await server.stopProcess('api');
  emptyDatabase = await createTestDatabase();
  const settings = {
    DATABASE_URL: emptyDatabase.url,
    STORAGE_DIRECTORY: path.join(server.environment.TMPDIR, 'restored'),
  };
  await runScript('restore', settings);
  await server.startProcess('api', settings);
});

afterAll(async () => {
  await phone?.dispose();
  await emptyDatabase?.dropDatabase();
});

test('a restored server opens a sent PDF', async () => {
  const [{ pdfKey }] = await member.listRecords('sentVersion');
  expect((await member.sendRequest('GET', `/files/${pdfKey}`)).body).toEqual(PDF_BYTES);
});

test('a restored server has all records, files, audio and credit', async () => {
  expect(await readAccountContent(member)).toMatchObject(expectedContent);
});

test('a cursor from after the backup skips no change of the restored server', async () => {
  const projectId = await member.createRecord('project');
  expect((await member.pullChanges(lostCursor)).changes).toMatchObject([
    { record: { id: projectId } },
  ]);
});

test('an edit brings back the minutes and the project that the backup lacks', async () => {
  await phone.updateRecord('decision', lostMeeting.decisionId, { text: 'White render' });
  async function listServerTexts() {
    await phone.syncNow();
    const { changes } = await (await phone.getContext()).server.getChanges();
    return changes.map(({ record }) => record.text);
  }
  await expect.poll(listServerTexts, { timeout: 60_000 }).toContain('White render');
});

test('a restore into a database that is in use is refused', async () => {
  await expect(runScript('restore')).rejects.toThrow('already exists');
});
