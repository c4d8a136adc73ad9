import { getRecordedBytes } from './recordingChunks.js';
import { encodeValue } from './rows.js';

const SELECT_UPLOADS = `
  SELECT recordingUploads.*, minutesId, projectId, minutes.status,
    recordings.deletedAt IS NOT NULL AS isDiscarded,
    coalesce(minutes.deletedAt, projects.deletedAt) IS NOT NULL AS isParentDeleted
  FROM recordingUploads
  JOIN recordings ON recordings.id = recordingId
  JOIN minutes ON minutes.id = minutesId
  JOIN projects ON projects.id = projectId`;

/** Lists the recordings that have audio on this device, oldest first. */
export function listUploads(reader) {
  return reader.getAll(`${SELECT_UPLOADS} ORDER BY recordingUploads.rowid`);
}

export function findUpload(reader, minutesId) {
  return reader.getFirst(`${SELECT_UPLOADS} WHERE minutesId = ? AND NOT isDiscarded`, [minutesId]);
}

export async function updateUpload(transaction, recordingId, values) {
  const assignments = Object.keys(values).map((name) => `${name} = ?`);
  await transaction.run(`UPDATE recordingUploads SET ${assignments.join()} WHERE recordingId = ?`, [
    ...Object.values(values).map(encodeValue),
    recordingId,
  ]);
  transaction.markChanged('upload');
}

export async function clearUploadErrors(transaction) {
  await transaction.run('UPDATE recordingUploads SET errorCode = NULL');
  transaction.markChanged('upload');
}

export async function removeUpload(transaction, recordingId) {
  await transaction.run('DELETE FROM recordingChunks WHERE recordingId = ?', [recordingId]);
  await transaction.run('DELETE FROM recordingUploads WHERE recordingId = ?', [recordingId]);
  transaction.markChanged('upload');
}

function getUploadState({ errorCode, isSubmitted, uploadedBytes }) {
  if (errorCode) return 'failed';
  if (isSubmitted) return 'uploaded';
  return uploadedBytes > 0 ? 'uploading' : 'local';
}

/** Returns null where this device holds no audio of the minutes. */
export async function getUploadProgress(reader, minutesId) {
  const upload = await findUpload(reader, minutesId);
  if (!upload) return null;
  return {
    uploadState: getUploadState(upload),
    uploadedBytes: upload.uploadedBytes,
    sizeBytes: await getRecordedBytes(reader, upload.recordingId),
    errorCode: upload.errorCode,
  };
}

/** Lists the live recordings whose audio the server does not yet hold in full. */
export function listUnsentUploads(reader) {
  return reader.getAll(
    `${SELECT_UPLOADS} WHERE NOT (isSubmitted OR isDiscarded OR isParentDeleted)
     ORDER BY recordingUploads.rowid`,
  );
}

/** Lists the minutes that wait for processing or are being processed. */
export function listUnfinishedMinutes(reader) {
  return reader.getAll(
    `SELECT id, status, processingStep, progress, remainingSec FROM minutes
     WHERE status IN ('recorded', 'processing') AND deletedAt IS NULL ORDER BY id`,
  );
}
