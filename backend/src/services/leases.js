import { randomUUID } from 'node:crypto';
import { getDatabaseTime } from '../core/database.js';
import { getBalance } from '../repositories/credit.js';
import {
  findTranscription,
  listQueuedTranscriptions,
  listUnpaidTranscriptions,
  resetTranscription,
  updateLeasedTranscription,
  updateTranscription,
} from '../repositories/transcriptions.js';
import { withOwnerLock } from './access.js';
import { enqueueTranscription } from './processing.js';

// The queue holds a killed worker's job for hours, so a short lease decides which worker has a
// recording. A lease is the transcription as it was at the start of the run, with a new `leaseId`.

const RENEWALS_PER_LEASE = 3;

export const getLeaseRenewalIntervalMs = ({ jobLeaseSec }) =>
  (jobLeaseSec * 1000) / RENEWALS_PER_LEASE;

/** Returns how far an unpaid recording may be transcribed within its owner's credit. */
async function getUnreservedCreditSec(account, recordingId) {
  const reservedSec = (await listUnpaidTranscriptions(account))
    .filter((transcription) => transcription.recordingId !== recordingId)
    .reduce((total, { processedSec }) => total + processedSec, 0);
  return (await getBalance(account)) * 60 - reservedSec;
}

/** Returns nothing if another worker has the recording, or if there is nothing to transcribe. */
export function acquireLease({ database, settings }, recordingId) {
  return withOwnerLock(database, 'recording', recordingId, async (account) => {
    const transaction = account.database;
    let transcription = await findTranscription(transaction, recordingId);
    if (!transcription || transcription.isLeased) return null;
    const isPaid = transcription.status === 'processing';
    if (!isPaid && transcription.isUploadComplete) return null;

    if (transcription.checkpointLanguage !== transcription.language) {
      await resetTranscription(transaction, recordingId);
      transcription = await findTranscription(transaction, recordingId);
    }
    const maxDurationSec = isPaid ? undefined : await getUnreservedCreditSec(account, recordingId);
    if (!isPaid && maxDurationSec <= transcription.processedSec) return null;

    const leaseFields = { leaseId: randomUUID(), attemptCount: transcription.attemptCount + 1 };
    await updateTranscription(transaction, recordingId, {
      ...leaseFields,
      leaseExpiresAt: getDatabaseTime(settings.jobLeaseSec),
      checkpointLanguage: transcription.language,
    });
    return { ...transcription, ...leaseFields, isPaid, maxDurationSec };
  });
}

/** Returns false if the lease was lost, for example because the recording was deleted. */
export function renewLease({ database, settings }, lease) {
  const leaseExpiresAt = getDatabaseTime(settings.jobLeaseSec);
  return updateLeasedTranscription(database, lease, { leaseExpiresAt });
}

/**
 * Ends a run that an outage interrupted, without counting it. The lease expires by itself, since
 * enqueueing the retry would need space that a full disk lacks.
 */
export function abandonLease({ database }, lease) {
  return updateLeasedTranscription(database, lease, { attemptCount: 0 });
}

/** Runs `callback(account, transcription)` under the owner's lock, if `lease` is still held. */
export function withLease({ database }, lease, callback) {
  return withOwnerLock(database, 'recording', lease.recordingId, async (account) => {
    const transcription = await findTranscription(account.database, lease.recordingId);
    if (transcription?.leaseId === lease.leaseId) await callback(account, transcription);
  });
}

/**
 * Ends a run that produced no draft, and enqueues the next one if work is left. Resets
 * `attemptCount` unless `countsAsAttempt` is true.
 */
export function releaseLease(context, lease, { retryDelaySec = 0, countsAsAttempt = false } = {}) {
  return withLease(context, lease, async ({ database }, transcription) => {
    const isPaid = transcription.status === 'processing';
    await updateTranscription(database, lease.recordingId, {
      leaseId: null,
      leaseExpiresAt: getDatabaseTime(),
      attemptCount: countsAsAttempt ? transcription.attemptCount : 0,
    });
    if (isPaid || transcription.uploadedBytes > lease.uploadedBytes) {
      await enqueueTranscription(database, transcription, retryDelaySec);
    }
  });
}

/** Enqueues the recordings whose worker was killed. Those that have a waiting job keep it. */
export async function enqueueAbandonedTranscriptions({ database }) {
  for (const transcription of await listQueuedTranscriptions(database)) {
    await enqueueTranscription(database, transcription);
  }
}
