import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { listRecordingChunks } from '../../mobile/src/db/recordingChunks.js';
import { createPhone } from '../support/phone.jsx';
import { seedProject, startRecording } from '../support/userFlows.js';

const DECODED_BYTES_PER_SECOND = 8000;

/** `nativeState` overrides the state of the new phone's operating system. */
export async function openRecorder({ serverUrl, language = 'en', ...nativeState } = {}) {
  const phone = createPhone({ serverUrl });
  Object.assign(phone.native, nativeState);
  await phone.launchApp();
  const projectId = await seedProject(phone, { language });
  await phone.navigateToScreen('Recorder', { projectId, type: 'site_meeting' });
  return { phone, projectId };
}

export async function openRecorderAndStart(options) {
  const { phone, projectId } = await openRecorder(options);
  return { phone, projectId, minutesId: await startRecording(phone) };
}

export async function getRecording(phone) {
  const [recording] = await phone.listRecords('recording');
  return recording;
}

export async function isRecordingQueued(phone) {
  const { database } = await phone.getContext();
  const upload = await database.getFirst('SELECT isFinished FROM recordingUploads');
  return upload?.isFinished === 1;
}

export async function listChunks(phone) {
  const { database } = await phone.getContext();
  return listRecordingChunks(database, (await getRecording(phone)).id);
}

/** Returns the joined chunk files of each part. */
export async function readParts(phone) {
  const { device } = await phone.getContext();
  const parts = [];
  for (const { partIndex, path } of await listChunks(phone)) {
    parts[partIndex] ??= [];
    parts[partIndex].push(await device.files.readBytes(path));
  }
  return parts.map((chunks) => Buffer.concat(chunks));
}

const describeBytes = (bytes) => ({
  sizeBytes: bytes.length,
  sha256: createHash('sha256').update(bytes).digest('hex'),
});

export async function expectAllAudioSaved(phone) {
  const expected = describeBytes(phone.microphone.getRecordedBytes());
  expect(expected.sizeBytes).toBeGreaterThan(0);
  expect(describeBytes(Buffer.concat(await readParts(phone)))).toEqual(expected);
}

export function decodeDurationSec(bytes) {
  const outputArguments = ['-f', 'u8', '-ar', String(DECODED_BYTES_PER_SECOND), '-'];
  const samples = execFileSync(
    process.env.FFMPEG_PATH ?? 'ffmpeg',
    ['-v', 'quiet', '-i', '-', ...outputArguments],
    { input: bytes, maxBuffer: Infinity },
  );
  return Math.round(samples.length / DECODED_BYTES_PER_SECOND);
}
