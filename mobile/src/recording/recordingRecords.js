import { MAX_RECORDING_SEC } from '@chalkline/domain/limits';
import { deleteCheckpoint, saveCheckpoint } from '../db/activeRecordings.js';
import { createMinutes } from '../db/createMinutes.js';
import { deleteMinutes } from '../db/deleteMinutes.js';
import { finishRecordingUpload } from '../db/recordingChunks.js';
import { createRecord, deleteRecord, listRecords, updateRecord } from '../db/records.js';
import { getRecordingDirectory } from './recordingPaths.js';

/** Creates the minutes and their recording, and returns the first checkpoint. */
export function createRecording(
  { database },
  { projectId, type, language, heldAt, consentConfirmedAt },
) {
  return database.runTransaction(async (transaction) => {
    const minutesId = await createMinutes(transaction, { projectId, type, language, heldAt });
    const recordingId = await createRecord(transaction, 'recording', {
      minutesId,
      consentConfirmedAt,
      createdAt: new Date().toISOString(),
    });
    const checkpoint = {
      minutesId,
      recordingId,
      sourcePath: null,
      sourceOffset: 0,
      partIndex: 0,
      chunkCount: 0,
      sizeBytes: 0,
      gaps: [],
    };
    await saveCheckpoint(transaction, checkpoint);
    return checkpoint;
  });
}

/** For a recording whose native clock is gone. The server measures the exact duration. */
export function estimateDurationSec({ device }, { sizeBytes }) {
  return Math.min(sizeBytes / device.microphone.bytesPerSecond, MAX_RECORDING_SEC);
}

export function enqueueRecording({ database }, { recordingId, sizeBytes, gaps }, durationSec) {
  return database.runTransaction(async (transaction) => {
    const fields = { durationSec: Math.round(durationSec), sizeBytes, gaps };
    await updateRecord(transaction, 'recording', recordingId, fields);
    await finishRecordingUpload(transaction, recordingId);
    await deleteCheckpoint(transaction, recordingId);
  });
}

async function isSentOrSigned(reader, minutesId) {
  const versions = await listRecords(reader, 'sentVersion', { minutesId });
  const signatures = await listRecords(reader, 'signature', { minutesId });
  return versions.length + signatures.length > 0;
}

/** Deletes the recording with its minutes, unless those were sent or signed meanwhile. */
export async function deleteRecording({ database, mediaDirectory, device }, checkpoint) {
  const { recordingId, minutesId, sourcePath } = checkpoint;
  await database.runTransaction(async (transaction) => {
    await deleteRecord(transaction, 'recording', recordingId);
    if (!(await isSentOrSigned(transaction, minutesId)))
      await deleteMinutes(transaction, minutesId);
    await deleteCheckpoint(transaction, recordingId);
  });
  await device.files.removeDirectory(getRecordingDirectory(mediaDirectory, recordingId));
  if (sourcePath) await device.files.removeFile(sourcePath);
}

export function createMarker({ database }, fields) {
  return database.runTransaction((transaction) => createRecord(transaction, 'marker', fields));
}
