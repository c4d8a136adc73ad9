import { hasCreateEntry } from '../db/outbox.js';
import { listUnsentUploads, updateUpload } from '../db/recordingUploads.js';
import { isRefusal } from './httpClient.js';
import { createPartHasher, readAudio } from './recordingAudio.js';

// Below the server's limit, so that a dropped connection repeats little.
const UPLOAD_BLOCK_BYTES = 1024 * 1024;

// With these the server holds the audio, and reports the reason in the minutes' status.
const STATUS_REASON_CODES = [
  'INSUFFICIENT_CREDIT',
  'LANGUAGE_UNAVAILABLE',
  'AUDIO_EMPTY',
  'AUDIO_UNREADABLE',
  'AUDIO_TOO_LONG',
  'NO_SPEECH',
];

/** Returns `uploadRecordings()`, which sends the waiting audio and submits finished recordings. */
export function createRecordingUploader(context, { canUpload, pushWaitingEdits, onSubmitted }) {
  const { database, server } = context;
  const hashers = new Map();

  const saveUpload = (recordingId, values) =>
    database.runTransaction((transaction) => updateUpload(transaction, recordingId, values));

  function getHasher(recordingId) {
    if (!hashers.has(recordingId)) hashers.set(recordingId, createPartHasher(context, recordingId));
    return hashers.get(recordingId);
  }

  async function uploadBlock(recordingId, block) {
    const [{ uploadedBytes }] = await Promise.all([
      server.uploadChunk(recordingId, block),
      getHasher(recordingId).hashToOffset(block.offset + block.bytes.length),
    ]);
    await saveUpload(recordingId, { uploadedBytes });
  }

  async function submitRecording({ recordingId, minutesId }) {
    const parts = await getHasher(recordingId).listParts();
    // The engine reads the markers, photos and language that were set during the meeting.
    await pushWaitingEdits();
    try {
      await server.processMinutes(minutesId, { recordingId, parts });
    } catch (error) {
      if (!STATUS_REASON_CODES.includes(error.code)) throw error;
    }
    hashers.delete(recordingId);
    await saveUpload(recordingId, { isSubmitted: true });
    onSubmitted();
  }

  async function handleRefusal(upload, error) {
    const { recordingId } = upload;
    const { uploadedBytes } = error.details;
    if (uploadedBytes === undefined) return saveUpload(recordingId, { errorCode: error.code });
    await saveUpload(recordingId, { uploadedBytes });
    if (error.code === 'OFFSET_MISMATCH' && uploadedBytes !== upload.uploadedBytes) return;
    // The bytes differ from the server's. Hash and send them again, after the task's backoff.
    hashers.delete(recordingId);
    throw error;
  }

  /** Makes one request for `upload`, and returns whether there was one to make. */
  async function advanceUpload(upload) {
    const { recordingId, uploadedBytes, isFinished } = upload;
    if (await hasCreateEntry(database, recordingId)) return false;
    const range = { offset: uploadedBytes, maxBytes: UPLOAD_BLOCK_BYTES };
    const block = await readAudio(context, recordingId, range);
    const canAdvance = block ? canUpload() : isFinished;
    if (!canAdvance) return false;
    try {
      if (block) await uploadBlock(recordingId, block);
      else await submitRecording(upload);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await handleRefusal(upload, error);
    }
    return true;
  }

  // Uploads run round-robin, so that neither a long nor a failing one blocks the others.
  return async function uploadRecordings() {
    const errorsByRecordingId = new Map();
    let hasAdvanced = true;
    while (hasAdvanced) {
      hasAdvanced = false;
      for (const upload of await listUnsentUploads(database)) {
        if (upload.errorCode || errorsByRecordingId.has(upload.recordingId)) continue;
        try {
          if (await advanceUpload(upload)) hasAdvanced = true;
        } catch (error) {
          errorsByRecordingId.set(upload.recordingId, error);
        }
      }
    }
    const [firstError] = errorsByRecordingId.values();
    if (firstError) throw firstError;
  };
}
