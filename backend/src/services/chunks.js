import { randomUUID } from 'node:crypto';
import { AppError } from '@chalkline/domain/errors';
import { MAX_AUDIO_BYTES } from '@chalkline/domain/limits';
import { getRecordingPrefix } from '../core/objectKeys.js';
import { isRolledBackOnFullDisk } from '../core/outages.js';
import { findLastChunk, insertChunk } from '../repositories/chunks.js';
import { withAccountLock } from './access.js';
import { enqueueTranscription } from './processing.js';
import { assertStorageQuota, assertWithinLimit } from './quotas.js';
import { authorizeAudioAccess, getTranscription } from './recordings.js';

export async function getUploadStatus(account, recordingId) {
  const { uploadedBytes } = await authorizeAudioAccess(account, recordingId);
  return { uploadedBytes };
}

function assertAppendable({ uploadedBytes, isUploadComplete }, { recordingId, offset, sizeBytes }) {
  if (offset !== uploadedBytes) {
    const message = `offset (${offset}) differs from uploadedBytes (${uploadedBytes})`;
    throw new AppError('OFFSET_MISMATCH', message, { uploadedBytes });
  }
  if (isUploadComplete) {
    throw new AppError('VALIDATION_FAILED', `the upload of recording (${recordingId}) is complete`);
  }
  assertWithinLimit('audioBytes', offset + sizeBytes, MAX_AUDIO_BYTES);
}

async function assertPartOrder(database, { recordingId, partIndex }) {
  const lastPartIndex = (await findLastChunk(database, recordingId))?.partIndex ?? -1;
  if (partIndex !== lastPartIndex && partIndex !== lastPartIndex + 1) {
    const message = `partIndex (${partIndex}) does not follow lastPartIndex (${lastPartIndex})`;
    throw new AppError('VALIDATION_FAILED', message);
  }
}

async function commitChunk({ database }, chunk) {
  const transcription = await getTranscription(database, chunk.recordingId);
  assertAppendable(transcription, chunk);
  await assertPartOrder(database, chunk);
  await insertChunk(database, chunk);
  // An imported file arrives at once, and its container may be unreadable until it is whole.
  if (transcription.source === 'microphone') await enqueueTranscription(database, transcription);
}

/** Appends `bytes` to a recording. The object is durable before the row that names it is. */
export async function uploadChunk(context, account, { recordingId, offset, partIndex, bytes }) {
  const sizeBytes = bytes.length;
  // Concurrent requests for one offset write different objects, and one of them is committed.
  const objectKey = `${getRecordingPrefix(recordingId)}${offset}-${randomUUID()}`;
  const chunk = { recordingId, offset, partIndex, sizeBytes, objectKey };
  assertAppendable(await authorizeAudioAccess(account, recordingId), chunk);
  // The allowance lets a recording that has started run to its end.
  await assertStorageQuota(context.settings, account, offset === 0 ? 0 : MAX_AUDIO_BYTES);

  await context.storage.writeObject(objectKey, { body: bytes, sizeBytes });
  try {
    await withAccountLock(account, (lockedAccount) => commitChunk(lockedAccount, chunk));
  } catch (error) {
    // After any other error the commit may have succeeded, so the object must stay.
    const isRolledBack = error instanceof AppError || isRolledBackOnFullDisk(error);
    if (isRolledBack) await context.storage.removeObjects(objectKey);
    throw error;
  }
  return { uploadedBytes: offset + sizeBytes };
}
