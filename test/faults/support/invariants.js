import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getFileObjectKey } from '@chalkline/backend/core/objectKeys';
import { ENTITIES } from '@chalkline/domain/entities';
import { CAPTURE_DIRECTORY_NAME, readCapturedAudio } from './microphone.js';

// A kill can end a recording before its first whole word.
const TRUNCATED_OUTCOMES = ['failed AUDIO_EMPTY', 'failed NO_SPEECH'];

function readObject(server, objectKey) {
  return readFileSync(path.join(server.environment.STORAGE_DIRECTORY, objectKey));
}

function selectRows(server, table, columnName, value) {
  return server.runQuery(`select * from "${table}" where "${columnName}" = $1`, [value]);
}

export async function readServerAudio(server, recordingId) {
  const chunks = await selectRows(server, 'chunks', 'recordingId', recordingId);
  chunks.sort((first, second) => first.offset - second.offset);
  return Buffer.concat(chunks.map(({ objectKey }) => readObject(server, objectKey)));
}

async function assertAudioEqual({ server, phone }, { id, minutesId }) {
  const expected = readCapturedAudio(phone.directory, minutesId);
  const actual = await readServerAudio(server, id);
  const message = `stored audio (${actual.length} bytes) differs from captured (${expected.length})`;
  assert.ok(actual.equals(expected), message);
}

function assertOutcome({ phone, scenario, hasCredit }, { id, status, statusReason }) {
  const isTruncated = readCapturedAudio(phone.directory, id).length < scenario.speechBytes;
  const outcome = `${status} ${statusReason}`;
  if (isTruncated && TRUNCATED_OUTCOMES.includes(outcome)) return;
  assert.equal(outcome, hasCredit ? 'ready null' : 'recorded INSUFFICIENT_CREDIT');
}

async function assertSingleDraft({ server, phone }, { id, status }) {
  const storedSegments = await selectRows(server, 'transcriptSegments', 'minutesId', id);
  const localSegments = await phone.runCommand('listRecords', 'transcriptSegment');
  const localCount = localSegments.filter(({ minutesId }) => minutesId === id).length;
  // A second draft would leave the segments of the first on the server, as tombstones.
  assert.equal(localCount, storedSegments.length, 'segment counts of phone and server differ');
  assert.equal(localCount > 0, status === 'ready', `${status} minutes have ${localCount} segments`);
}

async function assertLocalAudio({ phone }, { id, status }) {
  const { uploads } = await phone.runCommand('getStatus');
  const hasAudio = uploads.some(({ minutesId }) => minutesId === id);
  assert.equal(hasAudio, status !== 'ready', `hasAudio is ${hasAudio} for ${status} minutes`);
  assert.deepEqual(readdirSync(path.join(phone.directory, CAPTURE_DIRECTORY_NAME)), []);
}

// Each recording is shorter than a minute.
async function assertChargedOnce({ server, email, initialBalance }, readyCount) {
  const [member] = await selectRows(server, 'users', 'email', email);
  const entries = await selectRows(server, 'creditEntries', 'userId', member.id);
  const chargedMinutes = entries.reduce((total, { minutes }) => total - minutes, initialBalance);
  assert.equal(chargedMinutes, readyCount, `${readyCount} drafts cost ${chargedMinutes} minutes`);
}

async function assertItemStored({ server, phone }, { entityName, record, file }) {
  const [storedRecord] = await selectRows(server, ENTITIES[entityName].table, 'id', record.id);
  const localRecords = await phone.runCommand('listRecords', entityName);
  for (const actual of [storedRecord, localRecords.find(({ id }) => id === record.id)]) {
    assert.deepEqual(actual, { ...actual, ...record });
  }
  if (!file) return;
  const [storedFile] = await selectRows(server, 'files', 'key', file.key);
  assert.deepEqual(readObject(server, getFileObjectKey(storedFile)), file.bytes);
}

// A lost SMTP reply repeats a mail, so the count has no upper bound.
function assertVersionMailed({ server }, { record, file }) {
  const mails = server.listMails().filter(({ to }) => to === record.sentTo[0]);
  assert.ok(mails.length > 0, `sentVersion (${record.id}) was not mailed`);
  for (const { attachments } of mails) assert.deepEqual(attachments[0].content, file.bytes);
}

/** Throws unless the settled `round` has lost, changed and repeated nothing. */
export async function assertInvariants(round) {
  const { server, phone, scenario } = round;
  const recordings = await phone.runCommand('listRecords', 'recording');
  let readyCount = 0;
  let capturedBytes = 0;
  for (const recording of recordings) {
    const [minutes] = await selectRows(server, 'minutes', 'id', recording.minutesId);
    await assertAudioEqual(round, recording);
    assertOutcome(round, minutes);
    await assertSingleDraft(round, minutes);
    await assertLocalAudio(round, minutes);
    if (minutes.status === 'ready') readyCount += 1;
    capturedBytes += recording.sizeBytes;
  }
  assert.ok(
    capturedBytes >= scenario.speechBytes,
    `capturedBytes (${capturedBytes}) is below speechBytes (${scenario.speechBytes})`,
  );
  await assertChargedOnce(round, readyCount);
  for (const item of scenario.savedItems) await assertItemStored(round, item);
  assert.deepEqual(await phone.runCommand('listRecords', 'conflict'), []);
  assertVersionMailed(round, scenario.version);
}
