import { cp, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { runStatement } from '@chalkline/backend/core/database';
import { createTemporaryDirectory, removeDirectory } from '@chalkline/backend/core/localFiles';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { hashBytes, signInMember } from '../../backend/test/support/apiClient.js';
import { readAccountContent } from '../../backend/test/support/sampleAccount.js';
import { getFilePath } from '../../mobile/src/db/files.js';
import { startTestServer } from '../support/testServer.js';
import { createTestDatabase } from '../support/testServer/database.js';
import { MEMBER_EMAIL, openPhone, RELEASES_DIRECTORY, UNSENT_TEXT } from './dataSet.js';

describe.each(await readdir(RELEASES_DIRECTORY))('with the data of release %s', (version) => {
  let directory;
  let database;
  let server;
  let member;
  let phone;
  let expected;

  beforeAll(async () => {
    directory = await createTemporaryDirectory();
    const getPath = (name) => path.join(directory, name);
    await cp(path.join(RELEASES_DIRECTORY, version), directory, { recursive: true });
    expected = JSON.parse(await readFile(getPath('expected.json')));

    database = await createTestDatabase();
    const dump = gunzipSync(await readFile(getPath('database.sql.gz')));
    await runStatement(database.url, dump.toString());
    const settings = { DATABASE_URL: database.url, STORAGE_DIRECTORY: getPath('storage') };
    server = await startTestServer({ hasWorker: false, settings });
    member = await signInMember(server, { email: MEMBER_EMAIL });
    phone = await openPhone(server, getPath('phone'));
  });

  afterAll(async () => {
    await phone?.dispose();
    await server?.stop();
    await database?.dropDatabase();
    await removeDirectory(directory);
  });

  test('the server has all records, files, audio and credit', async () => {
    expect(await readAccountContent(member)).toMatchObject(expected.content);
  });

  test('the phone has all records before it syncs', async () => {
    for (const [entityName, records] of Object.entries(expected.content.records)) {
      for (const record of Object.values(records)) {
        expect(await phone.getRecord(entityName, record.id)).toMatchObject(record);
      }
    }
  });

  test('the phone opens its copy of the sent PDF', async () => {
    const [{ pdfKey, pdfSha256 }] = await phone.listRecords('sentVersion');
    const { mediaDirectory } = await phone.getContext();
    const bytes = await phone.device.files.readBytes(getFilePath(mediaDirectory, pdfKey));
    expect(hashBytes(bytes)).toBe(pdfSha256);
  });

  test("the phone's unsent edit reaches the server", async () => {
    await phone.syncNow();
    expect((await member.listRecords('decision')).map(({ text }) => text)).toContain(UNSENT_TEXT);
  });

  test("the phone's unsent audio reaches the server", async () => {
    const { id, sizeBytes } = expected.unsentRecording;
    phone.setOnline(true);
    await phone.flushSync();
    expect((await member.sendRequest('GET', `/recordings/${id}`)).body.uploadedBytes).toBe(
      sizeBytes,
    );
  });
});
