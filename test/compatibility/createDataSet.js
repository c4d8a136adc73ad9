import { execFileSync } from 'node:child_process';
import { cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { removeDirectory } from '@chalkline/backend/core/localFiles';
import {
  createSampleAccount,
  readAccountContent,
} from '../../backend/test/support/sampleAccount.js';
import { startTestServer } from '../support/testServer.js';
import { createMeeting, startRecording } from '../sync/support/records.js';
import { MEMBER_EMAIL, openPhone, RELEASES_DIRECTORY, UNSENT_TEXT } from './dataSet.js';

// Stores a server's and a phone's data as this release writes them. It needs pg_dump.

const DUMP_ARGUMENTS = [
  '--inserts',
  '--no-owner',
  '--no-privileges',
  '--exclude-table-data=sessions',
  '--exclude-table-data="signInCodes"',
];

/** Returns plain SQL, without the psql commands and the settings that depend on the version. */
function dumpDatabase(databaseUrl) {
  const dump = execFileSync('pg_dump', [...DUMP_ARGUMENTS, databaseUrl], { encoding: 'utf8' });
  return dump.replace(/^(\\|SET \w+_timeout ).*\n/gm, '');
}

async function storePhoneData(server, directory) {
  await mkdir(directory, { recursive: true });
  const phone = await openPhone(server, directory);
  await phone.syncNow();
  const [{ pdfKey }] = await phone.listRecords('sentVersion');
  await (await phone.getContext()).sync.ensureLocalFile(pdfKey);

  const { minutesId, decisionId } = await createMeeting(phone);
  await phone.updateRecord('decision', decisionId, { text: UNSENT_TEXT });
  const recording = await startRecording(phone, minutesId);
  const { bytes } = await recording.addChunk();
  await phone.session.stopSession();
  return { id: recording.id, sizeBytes: bytes.length };
}

const { version } = JSON.parse(await readFile('package.json'));
const getPath = (name) => path.join(RELEASES_DIRECTORY, version, name);
const server = await startTestServer({ hasWorker: false });
try {
  const content = await readAccountContent(await createSampleAccount(server, MEMBER_EMAIL));
  await removeDirectory(getPath('.'));
  const unsentRecording = await storePhoneData(server, getPath('phone'));
  await writeFile(getPath('database.sql.gz'), gzipSync(dumpDatabase(server.databaseUrl)));
  await cp(server.environment.STORAGE_DIRECTORY, getPath('storage'), { recursive: true });
  await writeFile(getPath('expected.json'), JSON.stringify({ content, unsentRecording }, null, 2));
  console.log(`Wrote the data set of release ${version}.`);
} finally {
  await server.stop();
}
