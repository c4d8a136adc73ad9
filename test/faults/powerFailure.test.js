import { readdirSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { waitUntil } from '../../backend/test/support/waitUntil.js';
import { useTestServer } from '../../backend/test/support/useTestServer.js';
import { readServerAudio } from './support/invariants.js';
import { startPhone } from './support/phone.js';
import { createSyncedProject, waitUntilSettled } from './support/round.js';
import { readSpeech } from './support/scenario.js';
import { startTcpProxy } from './support/tcpProxy.js';

// A power failure keeps what SQLite has committed, and can truncate any other file.

const SOURCE_PATTERN = /\.aac$/;
const getChunkPattern = (chunkIndex) => new RegExp(`recordings.+[/\\\\]${chunkIndex}$`);
const server = useTestServer();
const speech = readSpeech(0, 9.5);
let proxy;
let phone;

beforeEach(async () => {
  proxy = await startTcpProxy(server.url);
  phone = await startPhone(proxy.url);
});

afterEach(async () => {
  await phone.stop();
  proxy.stop();
});

function findFile(pattern) {
  const fileName = readdirSync(phone.directory, { recursive: true }).find((name) =>
    pattern.test(name),
  );
  return fileName && path.join(phone.directory, fileName);
}

async function recordSpeech({ isOnline }) {
  const projectId = await createSyncedProject(phone);
  if (!isOnline) proxy.cutConnections();
  await phone.runCommand('recordAudio', { projectId, bytes: speech });
  await waitUntil(() => findFile(getChunkPattern(5)));
}

/** Returns the server's audio, once the relaunched app has sent all that it has. */
async function simulatePowerFailure(filePattern, remainingBytes) {
  await phone.killAndRelaunchApp(() => truncateSync(findFile(filePattern), remainingBytes));
  proxy.allowConnections();
  await waitUntilSettled(phone);
  const [recording] = await phone.runCommand('listRecords', 'recording');
  return readServerAudio(server, recording.id);
}

test('a truncated chunk is restored from the source file', async () => {
  await recordSpeech({ isOnline: false });
  expect((await simulatePowerFailure(getChunkPattern(2), 100)).equals(speech)).toBe(true);
});

test('a truncated source file is not saved a second time', async () => {
  await recordSpeech({ isOnline: false });
  const audio = await simulatePowerFailure(SOURCE_PATTERN, 20_000);
  expect(audio.equals(speech.subarray(0, audio.length))).toBe(true);
});

test("a chunk that is truncated after its upload leaves the server's copy whole", async () => {
  await recordSpeech({ isOnline: true });
  await phone.runCommand('pauseRecording');
  await phone.runCommand('flushSync');
  expect((await simulatePowerFailure(getChunkPattern(2), 0)).equals(speech)).toBe(true);
});

test.each([0, 2])('the speech after the lost chunk %i is transcribed', async (chunkIndex) => {
  await recordSpeech({ isOnline: false });
  await phone.runCommand('stopRecording');
  await simulatePowerFailure(getChunkPattern(chunkIndex), 0);
  const segments = await phone.runCommand('listRecords', 'transcriptSegment');
  expect(segments.at(-1)?.text).toMatch(/kitchen/i);
});
