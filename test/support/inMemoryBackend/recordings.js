import { hash } from 'node:crypto';
import { calculateCostMinutes } from '@chalkline/domain/credit';
import { AppError } from '@chalkline/domain/errors';
import {
  addCreditEntry,
  getBalance,
  listRecords,
  requireRecord,
  saveRecord,
  saveRow,
} from './accountData.js';

export const joinChunks = (chunks) => Buffer.concat(chunks.map(({ bytes }) => bytes));

function setStatus(account, id, status, values) {
  return saveRecord(account, 'minutes', {
    id,
    status,
    statusReason: null,
    missingCreditMinutes: null,
    ...values,
  });
}

export function openUpload(account, recordingId, minutesId) {
  if (listRecords(account, 'recording', { minutesId, deletedAt: null }).length > 0) {
    throw new AppError('LIMIT_EXCEEDED', `minutes (${minutesId}) already have a recording`);
  }
  account.uploads.set(recordingId, { chunks: [], isComplete: false, isCharged: false });
  setStatus(account, minutesId, 'recorded');
}

export function closeUpload(account, { id: recordingId, minutesId }) {
  account.uploads.delete(recordingId);
  for (const { id } of listRecords(account, 'transcriptSegment', { minutesId })) {
    saveRow(account, { entityName: 'transcriptSegment', id, record: null });
  }
  setStatus(account, minutesId, 'ready');
}

export function requireUpload(account, recordingId) {
  requireRecord(account, 'recording', recordingId);
  const upload = account.uploads.get(recordingId);
  if (!upload) throw new AppError('AUDIO_DELETED', `recording (${recordingId}) was deleted`);
  return upload;
}

/** Stores a fixed draft, since this backend has no engine. */
export function storeDraft(account, minutesId) {
  const text = 'The scaffold stays until Friday.';
  const label = 'Speaker 1';
  const segment = {
    minutesId,
    text,
    recognizedText: text,
    speakerLabel: label,
    startSec: 0,
    endSec: 3,
  };
  const segmentIds = [saveRecord(account, 'transcriptSegment', segment).id];
  saveRecord(account, 'speaker', { minutesId, label });
  saveRecord(account, 'agendaItem', { minutesId, heading: 'Scaffold', body: text, segmentIds });
  saveRecord(account, 'suggestion', { minutesId, kind: 'decision', text, segmentIds });
  setStatus(account, minutesId, 'ready');
}

/** Charges by the duration that the device reported. Returns `missingCreditMinutes`. */
export function startProcessing(account, { id, minutesId, durationSec }) {
  const upload = requireUpload(account, id);
  const costMinutes = upload.isCharged ? 0 : calculateCostMinutes(durationSec);
  const missingCreditMinutes = costMinutes - getBalance(account);
  if (missingCreditMinutes > 0) {
    setStatus(account, minutesId, 'recorded', {
      statusReason: 'INSUFFICIENT_CREDIT',
      missingCreditMinutes,
    });
    return missingCreditMinutes;
  }
  if (costMinutes > 0)
    addCreditEntry(account, { kind: 'charge', minutes: -costMinutes, minutesId });
  upload.isCharged = true;
  setStatus(account, minutesId, 'processing');
  return 0;
}

function verifyParts(upload, parts) {
  const uploadedBytes = joinChunks(upload.chunks).length;
  if (!parts || parts.reduce((total, { sizeBytes }) => total + sizeBytes, 0) > uploadedBytes) {
    throw new AppError(
      'UPLOAD_INCOMPLETE',
      `uploadedBytes (${uploadedBytes}) is below the size of parts`,
      {
        uploadedBytes,
      },
    );
  }
  for (const [index, { sha256 }] of parts.entries()) {
    const bytes = joinChunks(upload.chunks.filter(({ partIndex }) => partIndex === index));
    if (sha256 === null || hash('sha256', bytes) === sha256) continue;
    upload.chunks = upload.chunks.filter(({ partIndex }) => partIndex < index);
    throw new AppError('CHECKSUM_MISMATCH', `partIndex (${index}) does not match its sha256`, {
      uploadedBytes: joinChunks(upload.chunks).length,
    });
  }
  upload.isComplete = true;
}

function processMinutes(account, minutesId, { recordingId, parts }) {
  const upload = requireUpload(account, recordingId);
  if (!upload.isComplete) verifyParts(upload, parts);
  if (upload.chunks.length === 0) {
    setStatus(account, minutesId, 'failed', { statusReason: 'AUDIO_EMPTY' });
    throw new AppError('AUDIO_EMPTY', `recording (${recordingId}) has 0 bytes`);
  }
  if (parts && requireRecord(account, 'minutes', minutesId).status !== 'recorded') return;
  const missingMinutes = startProcessing(account, requireRecord(account, 'recording', recordingId));
  if (missingMinutes > 0) {
    throw new AppError('INSUFFICIENT_CREDIT', `missingMinutes (${missingMinutes}) is above 0`, {
      missingMinutes,
    });
  }
}

export function registerRecordingRoutes(app) {
  app.get('/minutes/:id', ({ account, params }) => requireRecord(account, 'minutes', params.id));

  app.get('/recordings/:id', ({ account, params }) => ({
    uploadedBytes: joinChunks(requireUpload(account, params.id).chunks).length,
  }));

  app.put('/recordings/:id/chunks', ({ account, params, query, body }) => {
    const { chunks } = requireUpload(account, params.id);
    const uploadedBytes = joinChunks(chunks).length;
    if (Number(query.offset) !== uploadedBytes) {
      const message = `offset (${query.offset}) differs from uploadedBytes (${uploadedBytes})`;
      throw new AppError('OFFSET_MISMATCH', message, { uploadedBytes });
    }
    chunks.push({ partIndex: Number(query.partIndex), bytes: body });
    return { uploadedBytes: uploadedBytes + body.length };
  });

  app.post('/minutes/:id/process', ({ account, params, body }, reply) => {
    processMinutes(account, params.id, body);
    reply.code(202);
    return requireRecord(account, 'minutes', params.id);
  });
}
