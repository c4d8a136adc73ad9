import { AppError } from '@chalkline/domain/errors';
import { MAX_AUDIO_SEC } from '@chalkline/domain/limits';
import { measureAudio } from '@chalkline/engine/audio/measureAudio';
import { appendChunks, listParts } from '../core/audioParts.js';
import { hashFile, withTemporaryDirectory } from '../core/localFiles.js';
import { listChunks, truncateChunks } from '../repositories/chunks.js';
import { updateRecord } from '../repositories/records.js';
import { resetTranscription, updateTranscription } from '../repositories/transcriptions.js';
import { withAccountLock } from './access.js';
import { setMinutesStatus } from './minutes.js';
import { getTranscription } from './recordings.js';

function createIncompleteError(uploadedBytes) {
  const message = `uploadedBytes (${uploadedBytes}) is not the verified size of all parts`;
  return new AppError('UPLOAD_INCOMPLETE', message, { uploadedBytes });
}

/** Runs `callback` under the account's lock, if the recording still consists of `chunks`. */
function withUnchangedUpload(account, { recordingId, chunks }, callback) {
  return withAccountLock(account, async (lockedAccount) => {
    const transcription = await getTranscription(lockedAccount.database, recordingId);
    const currentChunks = await listChunks(lockedAccount.database, recordingId);
    if (currentChunks.at(-1)?.objectKey !== chunks.at(-1)?.objectKey) {
      throw createIncompleteError(transcription.uploadedBytes);
    }
    // A concurrent request has completed the upload.
    if (transcription.measuredDurationSec !== null) return;
    await callback(lockedAccount);
  });
}

async function findCorruptPart(parts, expectedParts) {
  for (const [partIndex, part] of parts.entries()) {
    const { sha256 } = expectedParts[partIndex] ?? {};
    if (sha256 !== null && (await hashFile(part.path)) !== sha256?.toLowerCase()) return part;
  }
  return undefined;
}

async function verifyChecksums(account, upload, expectedParts) {
  const corruptPart = await findCorruptPart(upload.parts, expectedParts);
  if (!corruptPart) return;
  await withUnchangedUpload(account, upload, async ({ database }) => {
    await truncateChunks(database, upload.recordingId, corruptPart.offset);
    await resetTranscription(database, upload.recordingId);
  });
  const message = `the part at offset (${corruptPart.offset}) does not match its sha256`;
  throw new AppError('CHECKSUM_MISMATCH', message, { uploadedBytes: corruptPart.offset });
}

/** Returns `{ durationSec }`, or `{ audioError }` if the audio cannot be processed. */
async function measureParts(parts, { ffmpegPath }) {
  try {
    if (parts.length === 0) throw new AppError('AUDIO_EMPTY', 'the recording has 0 bytes');
    const { durationSec } = await measureAudio(parts, { ffmpegPath });
    if (durationSec > MAX_AUDIO_SEC) {
      throw new AppError('AUDIO_TOO_LONG', `durationSec (${durationSec}) exceeds ${MAX_AUDIO_SEC}`);
    }
    return { durationSec };
  } catch (error) {
    if (error instanceof AppError) return { audioError: error };
    throw error;
  }
}

/** Checks the upload against `expectedParts`, closes it, and stores its measured duration. */
export async function completeUpload(context, account, transcription, expectedParts) {
  const { recordingId, minutesId, uploadedBytes, isUploadComplete } = transcription;
  const expectedBytes = expectedParts?.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  if (!isUploadComplete && (!expectedParts || uploadedBytes < expectedBytes)) {
    throw createIncompleteError(uploadedBytes);
  }
  await withTemporaryDirectory(async (directory) => {
    const chunks = await listChunks(account.database, recordingId);
    const upload = { recordingId, chunks, parts: listParts(chunks, directory) };
    await appendChunks(context.storage, chunks, directory);
    if (!isUploadComplete) await verifyChecksums(account, upload, expectedParts);

    const { durationSec, audioError } = await measureParts(upload.parts, context.settings);
    await withUnchangedUpload(account, upload, async (lockedAccount) => {
      await updateTranscription(lockedAccount.database, recordingId, { isUploadComplete: true });
      if (audioError) {
        await setMinutesStatus(lockedAccount, minutesId, 'failed', {
          statusReason: audioError.code,
        });
      } else {
        await updateRecord(lockedAccount, 'recording', recordingId, {
          measuredDurationSec: durationSec,
        });
      }
    });
    if (audioError) throw audioError;
  });
}
