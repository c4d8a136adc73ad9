import { hash, randomBytes, randomUUID } from 'node:crypto';
import { enqueueFileUpload, getFilePath } from '../../../mobile/src/db/files.js';
import {
  addRecordingChunk,
  finishRecordingUpload,
} from '../../../mobile/src/db/recordingChunks.js';

export const TIMESTAMP = '2026-03-10T09:00:00.000Z';
export const PDF_BYTES = Buffer.from('%PDF-1.7\n%%EOF\n');

export const buildProject = () => ({ name: 'Depot', language: 'en', createdAt: TIMESTAMP });

export function buildMinutes(projectId) {
  return { projectId, type: 'site_meeting', heldAt: TIMESTAMP, timeZone: 'UTC', language: 'en' };
}

export function buildSentVersion(minutesId, pdfKey) {
  const pdfSha256 = hash('sha256', PDF_BYTES);
  return {
    minutesId,
    kind: 'shared',
    revision: 1,
    contentSha256: pdfSha256,
    pdfKey,
    pdfSha256,
    fileName: 'Minutes.pdf',
    sentAt: TIMESTAMP,
    snapshot: { title: 'Week 11' },
  };
}

/** `fields` must include `projectId`. */
export function buildPhoto(fields) {
  const keys = { storageKey: randomUUID(), displayKey: randomUUID() };
  return { kind: 'photo', ...keys, width: 4, height: 3, createdAt: TIMESTAMP, ...fields };
}

export async function createMeeting(client) {
  const projectId = await client.createRecord('project', buildProject());
  const minutesId = await client.createRecord('minutes', buildMinutes(projectId));
  const decisionId = await client.createRecord('decision', { minutesId, text: 'Grey render' });
  return { projectId, minutesId, decisionId };
}

export async function addFile(client, kind, bytes) {
  const key = randomUUID();
  const { mediaDirectory } = await client.getContext();
  await client.device.files.writeBytes(getFilePath(mediaDirectory, key), bytes);
  await client.runMutation(enqueueFileUpload, { key, kind });
  return key;
}

export async function createSentVersion(client, minutesId) {
  const pdfKey = await addFile(client, 'pdf', PDF_BYTES);
  return client.createRecord('sentVersion', buildSentVersion(minutesId, pdfKey));
}

/** Starts a recording whose chunks are random unless `bytes` is given. */
export async function startRecording(client, minutesId) {
  const id = await client.createRecord('recording', {
    minutesId,
    durationSec: 90,
    createdAt: TIMESTAMP,
  });
  const chunks = [];

  async function addChunk({
    partIndex = 0,
    sizeBytes = 1000,
    bytes = randomBytes(sizeBytes),
  } = {}) {
    const { mediaDirectory } = await client.getContext();
    const path = `${mediaDirectory}/recordings/${id}/${chunks.length}.aac`;
    chunks.push({ path, bytes });
    await client.device.files.writeBytes(path, bytes);
    await client.runMutation(addRecordingChunk, {
      recordingId: id,
      partIndex,
      path,
      sizeBytes: bytes.length,
    });
    return { path, bytes };
  }

  return {
    id,
    addChunk,
    finishUpload: () => client.runMutation(finishRecordingUpload, id),
    getBytes: () => Buffer.concat(chunks.map(({ bytes }) => bytes)),
    hasLocalAudio: async () => (await client.device.files.getSize(chunks[0].path)) !== null,
  };
}

export async function createFinishedRecording(client, minutesId) {
  const recording = await startRecording(client, minutesId);
  await recording.addChunk();
  await recording.addChunk();
  await recording.addChunk({ partIndex: 1 });
  await recording.finishUpload();
  return recording;
}
