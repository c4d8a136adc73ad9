import { AppError } from '@chalkline/domain/errors';
import { getRecordingPrefix } from '../core/objectKeys.js';
import { truncateChunks } from '../repositories/chunks.js';
import { enqueueJob } from '../repositories/jobs.js';
import { eraseRecords, listRecords, updateRecord } from '../repositories/records.js';
import {
  deleteTranscription,
  findTranscription,
  findTranscriptionOfMinutes,
  insertTranscription,
} from '../repositories/transcriptions.js';
import { authorizeRecordAccess } from './access.js';
import { refundRecording } from './credit.js';
import { setMinutesStatus } from './minutes.js';

function createAudioDeletedError(recordingId) {
  return new AppError('AUDIO_DELETED', `the audio of recording (${recordingId}) was deleted`);
}

/** Returns the transcription of a recording that `account` may access and that is not deleted. */
export async function authorizeAudioAccess(account, recordingId) {
  await authorizeRecordAccess(account, 'recording', recordingId);
  return getTranscription(account.database, recordingId);
}

export async function getTranscription(database, recordingId) {
  const transcription = await findTranscription(database, recordingId);
  if (!transcription) throw createAudioDeletedError(recordingId);
  return transcription;
}

export async function assertNoLiveRecording(account, { minutesId }) {
  if (await findTranscriptionOfMinutes(account.database, minutesId)) {
    throw new AppError('LIMIT_EXCEEDED', `minutes (${minutesId}) already have a recording`);
  }
}

export async function initializeRecording(account, recording) {
  await insertTranscription(account.database, recording.id);
  await setMinutesStatus(account, recording.minutesId, 'recorded');
}

export function rejectRecordingRestore(_account, recording) {
  throw createAudioDeletedError(recording.id);
}

export function enqueueAudioRemoval(transaction, recordingId) {
  return enqueueJob(transaction, 'removeAudio', { recordingId });
}

/** Removes the objects of an erased recording, unless a device has created it again since. */
export async function removeAudio({ database, storage }, recordingId) {
  if (await findTranscription(database, recordingId)) return;
  await storage.removeObjects(getRecordingPrefix(recordingId));
}

async function eraseTranscript(account, minutesId) {
  const segments = await listRecords(account, 'transcriptSegment', { minutesId });
  const segmentIds = segments.map(({ id }) => id);
  const conflicts = await listRecords(account, 'conflict', { recordId: segmentIds });
  const conflictIds = conflicts.map(({ id }) => id);
  await eraseRecords(account, 'transcriptSegment', segmentIds);
  await eraseRecords(account, 'conflict', conflictIds);
}

/** Erases the audio and the transcript permanently. The minutes stay. */
export async function eraseRecordingContent(account, recording) {
  const { database } = account;
  await refundRecording(account, await getTranscription(database, recording.id));
  await eraseTranscript(account, recording.minutesId);
  await truncateChunks(database, recording.id, 0);
  await deleteTranscription(database, recording.id);
  await enqueueAudioRemoval(database, recording.id);
  await updateRecord(account, 'recording', recording.id, { waveform: [] });
  await setMinutesStatus(account, recording.minutesId, 'ready');
}
