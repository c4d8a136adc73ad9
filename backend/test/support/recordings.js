import { execFileSync } from 'node:child_process';
import { MAX_CHUNK_BYTES } from '@chalkline/domain/limits';
import { createMinutes, hashBytes } from './apiClient.js';
import { waitUntil } from './waitUntil.js';

export const SPEECH_PATH = 'test/fixtures/audio/site-meeting.opus';
// 30 seconds at the phone's bit rate.
export const CHUNK_BYTES = 120_000;

function encodeAdts(inputArguments) {
  const outputArguments = '-ac 1 -ar 16000 -aac_coder fast -b:a 32k -f adts -'.split(' ');
  const ffmpegArguments = ['-loglevel', 'error', ...inputArguments, ...outputArguments];
  return execFileSync(process.env.FFMPEG_PATH || 'ffmpeg', ffmpegArguments, {
    maxBuffer: Infinity,
  });
}

/** Returns a spoken meeting of under a minute, encoded as the phone records. */
export const createSpeechAudio = () => encodeAdts(['-i', SPEECH_PATH, '-t', '59']);

export const createSilentAudio = (durationSec) =>
  encodeAdts(['-f', 'lavfi', '-i', 'anullsrc', '-t', String(durationSec)]);

/** ADTS streams can be joined by concatenation. */
export const repeatAudio = (audio, count) => Buffer.concat(Array(count).fill(audio));

export const describeParts = (parts) =>
  parts.map((bytes) => ({ sizeBytes: bytes.length, sha256: hashBytes(bytes) }));

export async function createRecording(client, recordingFields) {
  const { projectId, minutesId } = await createMinutes(client);
  return {
    projectId,
    minutesId,
    recordingId: await client.createRecord('recording', { minutesId, ...recordingFields }),
  };
}

export function uploadChunk(client, recordingId, bytes, { offset = 0, partIndex = 0 } = {}) {
  return client.sendRequest(
    'PUT',
    `/recordings/${recordingId}/chunks?offset=${offset}&partIndex=${partIndex}`,
    bytes,
  );
}

/** Creates minutes with a recording, and uploads the buffers `parts` as its audio. */
export async function uploadRecording(client, parts, recordingFields) {
  const recording = await createRecording(client, recordingFields);
  let offset = 0;
  for (const [partIndex, part] of parts.entries()) {
    // Long audio goes in the largest chunks, which keeps the tests quick.
    const chunkBytes = part.length > MAX_CHUNK_BYTES ? MAX_CHUNK_BYTES : CHUNK_BYTES;
    for (let start = 0; start < part.length; start += chunkBytes) {
      const bytes = part.subarray(start, start + chunkBytes);
      await uploadChunk(client, recording.recordingId, bytes, { offset, partIndex });
      offset += bytes.length;
    }
  }
  return { ...recording, parts: describeParts(parts) };
}

export function requestProcessing(client, { minutesId, recordingId, parts }) {
  return client.sendRequest('POST', `/minutes/${minutesId}/process`, { recordingId, parts });
}

/** Uploads `parts` and asks for processing. The result has the `response` to that request. */
export async function submitRecording(client, parts, recordingFields) {
  const recording = await uploadRecording(client, parts, recordingFields);
  return { ...recording, response: await requestProcessing(client, recording) };
}

export function waitForStatus(client, minutesId, status) {
  return waitUntil(async () => {
    const minutes = await client.getMinutes(minutesId);
    return minutes.status === status && minutes;
  });
}

export function waitUntilQueueIsIdle(server) {
  const query = "select id from graphile_worker.jobs where task_identifier = 'transcribeRecording'";
  return waitUntil(async () => (await server.runQuery(query)).length === 0);
}
