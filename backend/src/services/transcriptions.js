import { insertCheckpoint, listCheckpoints } from '../repositories/checkpoints.js';
import { listChunks } from '../repositories/chunks.js';
import { enqueueJob } from '../repositories/jobs.js';
import { updateRecord } from '../repositories/records.js';
import {
  listQueuedTranscriptions,
  resetTranscription,
  updateTranscription,
} from '../repositories/transcriptions.js';
import { withOwnerLock } from './access.js';
import { refundRecording } from './credit.js';
import { storeDraft } from './drafts.js';
import { withLease } from './leases.js';
import { buildMeetingContext } from './meetingContext.js';
import { setMinutesStatus } from './minutes.js';
import { enqueueTranscription, getPriority, startRecordingsAwaitingCredit } from './processing.js';

// Switching recordings has a cost, so a run yields only to one that is this much shorter.
const PREEMPTION_MARGIN_MINUTES = 10;

export async function loadEngineInput({ database }, { recordingId, minutesId, language }) {
  const meeting = await withOwnerLock(database, 'minutes', minutesId, (account) =>
    buildMeetingContext(account, minutesId),
  );
  return {
    // The checkpoints are in the lease's language, even if the minutes have changed since.
    meeting: { ...meeting, language },
    chunks: await listChunks(database, recordingId),
    checkpoints: await listCheckpoints(database, recordingId),
  };
}

/** A run that saves a checkpoint has made progress, so earlier attempts no longer count. */
export function saveCheckpoint(context, lease, checkpoint) {
  return withLease(context, lease, async ({ database }) => {
    await insertCheckpoint(database, lease.recordingId, checkpoint);
    await updateTranscription(database, lease.recordingId, { attemptCount: 1 });
  });
}

/** Devices see the progress only of a recording that is paid for. */
export function saveProgress(context, lease, { step, processedSec, audioSecPerSec }) {
  return withLease(context, lease, async (account, { status, measuredDurationSec }) => {
    await updateTranscription(account.database, lease.recordingId, { processedSec });
    if (status !== 'processing') return;
    const remainingAudioSec = Math.max(measuredDurationSec - processedSec, 0);
    await updateRecord(account, 'minutes', lease.minutesId, {
      processingStep: step,
      progress: 1 - remainingAudioSec / measuredDurationSec,
      remainingSec: audioSecPerSec > 0 ? Math.ceil(remainingAudioSec / audioSecPerSec) + 1 : null,
    });
  });
}

/** Lists the waiting recordings that should run before the rest of the leased one. */
export async function listPreemptingRecordingIds({ database }, lease, processedSec) {
  const maxPriority = getPriority({ ...lease, processedSec }) - PREEMPTION_MARGIN_MINUTES;
  return (await listQueuedTranscriptions(database))
    .filter((transcription) => getPriority(transcription) <= maxPriority)
    .map(({ recordingId }) => recordingId);
}

export function completeTranscription(context, lease, draft) {
  return withLease(context, lease, async (account, transcription) => {
    const { recordingId } = lease;
    await resetTranscription(account.database, recordingId);
    // The user has corrected the language during the run.
    if (transcription.language !== lease.language) {
      await enqueueTranscription(account.database, { ...transcription, processedSec: 0 });
      return;
    }
    await storeDraft(account, transcription, draft);
    await enqueueJob(account.database, 'preparePlayback', { recordingId }, { priority: 1 });
  });
}

/** Ends processing with the error code `statusReason`, and refunds the charge. */
export function failTranscription(context, lease, statusReason) {
  return withLease(context, lease, async (account, transcription) => {
    const status = statusReason === 'LANGUAGE_UNAVAILABLE' ? 'recorded' : 'failed';
    await resetTranscription(account.database, lease.recordingId);
    await setMinutesStatus(account, lease.minutesId, status, { statusReason });
    await refundRecording(account, transcription);
    await startRecordingsAwaitingCredit(account);
  });
}
