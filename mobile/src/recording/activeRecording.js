import { MAX_PART_COUNT, MAX_RECORDING_SEC } from '@chalkline/domain/limits';
import { createChunkWriter } from './chunkWriter.js';
import { appendGap } from './gaps.js';
import { createInputMonitor } from './inputMonitor.js';
import {
  cancelNotifications,
  scheduleInterruptionNotification,
  scheduleLimitNotifications,
} from './recordingNotifications.js';
import { deleteRecording, enqueueRecording, estimateDurationSec } from './recordingRecords.js';

const NO_INPUT = { level: 0, isSilent: false, isStalled: false };

/**
 * The state machine of one recording. Its status is "recording", "paused" by the user,
 * "interrupted" by the system, or "stopped" by the system or a limit. Calls must not overlap.
 */
export function createActiveRecording(context, checkpoint, notificationTexts) {
  const { device } = context;
  const chunkWriter = createChunkWriter(context, checkpoint);
  const inputMonitor = createInputMonitor();
  let status = 'paused';
  let capture = null;
  let captureOffsetSec = 0;
  let elapsedSec = 0;
  let interruptedAtMs = null;
  let input = NO_INPUT;

  async function setStatus(nextStatus) {
    if (nextStatus === status) return;
    status = nextStatus;
    input = NO_INPUT;
    await cancelNotifications(device);
    if (status === 'recording') {
      await scheduleLimitNotifications(device, notificationTexts, elapsedSec);
    } else if (status === 'interrupted') {
      interruptedAtMs = Date.now();
      await scheduleInterruptionNotification(device, notificationTexts);
    }
  }

  async function closeGap() {
    if (interruptedAtMs === null) return;
    const durationSec = Math.max(Math.round((Date.now() - interruptedAtMs) / 1000), 0);
    const gap = { offsetSec: Math.round(elapsedSec), durationSec };
    await chunkWriter.saveGaps(appendGap(chunkWriter.getCheckpoint().gaps, gap));
    interruptedAtMs = null;
  }

  function updateElapsedTime(captureState) {
    // The native clock is reset or runs on while the recorder is not recording.
    if (captureState.status !== 'recording') return;
    elapsedSec = captureOffsetSec + captureState.durationSec;
  }

  async function closeCapture() {
    if (!capture) return;
    const closingCapture = capture;
    capture = null;
    updateElapsedTime(closingCapture.getState());
    await Promise.all([closingCapture.close(), setStatus('paused')]);
  }

  // Pause ends the capture, because iOS restarts a natively paused recorder after any call.
  async function pauseRecording() {
    await closeCapture();
    await chunkWriter.closeSource();
  }

  async function startCapture(nextCapture) {
    try {
      await pauseRecording();
      await chunkWriter.openSource(nextCapture.path);
      await closeGap();
      nextCapture.start(MAX_RECORDING_SEC - elapsedSec);
    } catch (error) {
      await nextCapture.close();
      throw error;
    }
    capture = nextCapture;
    captureOffsetSec = elapsedSec;
    await setStatus('recording');
  }

  /** Follows the native recorder, which reports neither an interruption nor its end by event. */
  async function pollCapture() {
    if (!capture) return;
    const captureState = capture.getState();
    if (captureState.status === 'recording') await closeGap();
    updateElapsedTime(captureState);
    await setStatus(captureState.status);
    await chunkWriter.readSource();

    const sizeBytes = chunkWriter.getSizeBytes();
    if (status === 'recording') {
      input = inputMonitor.measureInput({ elapsedSec, levelDb: captureState.levelDb, sizeBytes });
    } else if (status === 'interrupted') {
      await chunkWriter.flushBuffer();
    } else {
      elapsedSec = Math.max(elapsedSec, estimateDurationSec(context, { sizeBytes }));
    }
  }

  /** Returns why the recording must end without the user, or null. */
  function getStopReason() {
    if (elapsedSec >= MAX_RECORDING_SEC) return 'limit';
    const hasMaxPartCount = chunkWriter.getCheckpoint().partIndex >= MAX_PART_COUNT;
    return status === 'stopped' || hasMaxPartCount ? 'system' : null;
  }

  return {
    startCapture,
    pollCapture,
    pauseRecording,
    getStopReason,
    getState: () => ({ status, elapsedSec, gaps: chunkWriter.getCheckpoint().gaps, ...input }),
    async finishRecording() {
      await pauseRecording();
      await enqueueRecording(context, chunkWriter.getCheckpoint(), elapsedSec);
    },
    async discardRecording() {
      await closeCapture();
      await deleteRecording(context, chunkWriter.getCheckpoint());
    },
  };
}
