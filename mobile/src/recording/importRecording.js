import { AppError } from '@chalkline/domain/errors';
import { MAX_AUDIO_BYTES } from '@chalkline/domain/limits';
import { assertFreeSpace } from '../core/assertions.js';
import { createMinutes } from '../db/createMinutes.js';
import { addRecordingChunk, finishRecordingUpload } from '../db/recordingChunks.js';
import { createRecord } from '../db/records.js';
import { getChunkPath, getRecordingDirectory } from './recordingPaths.js';

function validateFileSize(sizeBytes) {
  if (sizeBytes === 0) throw new AppError('AUDIO_EMPTY', 'sizeBytes is 0');
  if (sizeBytes > MAX_AUDIO_BYTES) {
    const message = `sizeBytes (${sizeBytes}) exceeds MAX_AUDIO_BYTES (${MAX_AUDIO_BYTES})`;
    throw new AppError('PAYLOAD_TOO_LARGE', message);
  }
}

async function createImportRecords(transaction, { recordingId, path, sizeBytes, minutesFields }) {
  const minutesId = await createMinutes(transaction, minutesFields);
  await createRecord(transaction, 'recording', {
    id: recordingId,
    minutesId,
    source: 'file',
    sizeBytes,
    createdAt: new Date().toISOString(),
  });
  await addRecordingChunk(transaction, { recordingId, partIndex: 0, path, sizeBytes });
  await finishRecordingUpload(transaction, recordingId);
  return minutesId;
}

/** Queues a picked audio `file` as the recording of new minutes, and returns their id. */
export async function importRecording(context, { file, ...minutesFields }) {
  const { database, mediaDirectory, device } = context;
  validateFileSize(file.sizeBytes);
  await assertFreeSpace(device.files, file.sizeBytes);
  const recordingId = device.random.createUuid();
  const path = getChunkPath(mediaDirectory, recordingId, 0);
  try {
    await device.files.importFile(file.uri, path);
    const sizeBytes = await device.files.getSize(path);
    return await database.runTransaction((transaction) =>
      createImportRecords(transaction, { recordingId, path, sizeBytes, minutesFields }),
    );
  } catch (error) {
    await device.files.removeDirectory(getRecordingDirectory(mediaDirectory, recordingId));
    throw error;
  }
}
