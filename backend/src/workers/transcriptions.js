import { AppError } from '@chalkline/domain/errors';
import { isConnectionError, isStorageFullError } from '../core/outages.js';
import { abandonLease, acquireLease, releaseLease, renewLease } from '../services/leases.js';
import {
  completeTranscription,
  failTranscription,
  loadEngineInput,
  saveCheckpoint,
} from '../services/transcriptions.js';
import { startRunMonitor } from './runMonitor.js';

// Consecutive attempts that saved no checkpoint. Those that killed their worker count too.
const MAX_ATTEMPT_COUNT = 6;

/** Returns the draft, or null for an unpaid recording, of which only checkpoints are kept. */
async function runEngine(context, lease, shutdownSignal) {
  const { recordingId, isPaid, maxDurationSec } = lease;
  const { meeting, chunks, checkpoints } = await loadEngineInput(context, lease);
  const monitor = startRunMonitor(context, lease);
  try {
    return await context.audioCache.withParts(recordingId, chunks, (parts) =>
      context.engine.processAudio({
        parts,
        isComplete: isPaid,
        maxDurationSec,
        meeting,
        checkpoints,
        onCheckpoint: (checkpoint) => saveCheckpoint(context, lease, checkpoint),
        onProgress: monitor.reportProgress,
        signal: AbortSignal.any([monitor.signal, shutdownSignal]),
      }),
    );
  } finally {
    await monitor.stopMonitor();
  }
}

async function handleFailure(context, lease, error) {
  const { recordingId, attemptCount, isPaid } = lease;
  if (error.name === 'AbortError') return releaseLease(context, lease);
  // The recording was deleted, and its objects with it.
  if (!(await renewLease(context, lease))) return undefined;
  // The audio is incomplete. The paid run decides whether a fault is final.
  if (!isPaid) {
    context.logger.info({ code: error.code, recordingId }, 'early transcription skipped');
    return releaseLease(context, lease);
  }
  if (error instanceof AppError) return failTranscription(context, lease, error.code);
  context.logger.error({ error, recordingId, attemptCount }, 'transcription failed');
  // An outage does not count as an attempt, so the recording is retried until it ends.
  if (isConnectionError(error) || isStorageFullError(error)) return abandonLease(context, lease);
  return releaseLease(context, lease, { retryDelaySec: 2 ** attemptCount, countsAsAttempt: true });
}

export async function transcribeRecording(context, recordingId, shutdownSignal) {
  const lease = await acquireLease(context, recordingId);
  if (!lease) return;
  if (lease.isPaid && lease.attemptCount > MAX_ATTEMPT_COUNT) {
    await failTranscription(context, lease, 'PROCESSING_FAILED');
    return;
  }
  try {
    const draft = await runEngine(context, lease, shutdownSignal);
    if (draft) await completeTranscription(context, lease, draft);
    else await releaseLease(context, lease);
  } catch (error) {
    await handleFailure(context, lease, error);
  }
  if (lease.isPaid) await context.audioCache.evictEntry(recordingId);
}
