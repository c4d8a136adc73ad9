import { createSerialQueue } from '../core/serialQueue.js';
import { createActiveRecording } from './activeRecording.js';
import { IDLE_STATE } from './recorderState.js';
import { createMarker, createRecording } from './recordingRecords.js';
import { recoverRecordings } from './recoverRecordings.js';
import { startPolling } from './startPolling.js';

const RESUME_RETRY_DELAY_MS = 2000;

/** Runs one recording at a time, independently of any screen, and reports to `onChange(state)`. */
export function createRecorder({ onChange, ...context }) {
  const { microphone, notifications } = context.device;
  const enqueueTask = createSerialQueue();
  let state = IDLE_STATE;
  let recording = null;
  let stopPolling = null;
  let lastResumeAtMs = 0;

  function publishState(changes) {
    state = { ...state, ...recording?.getState(), ...changes };
    onChange(state);
  }

  /** Runs `command` after the pending ones, unless the recording has ended by then. */
  function runCommand(command) {
    return enqueueTask(async () => {
      if (!recording) return;
      await command().finally(publishState);
    });
  }

  function resetState(outcome) {
    stopPolling();
    recording = null;
    publishState({ ...IDLE_STATE, outcome });
  }

  async function finishRecording(reason) {
    await recording.finishRecording();
    resetState({ minutesId: state.minutesId, reason });
  }

  async function discardRecording() {
    await recording.discardRecording();
    resetState(null);
  }

  function prepareCapture({ canRecordInBackground }) {
    const onEnd = () => pollRecording({ isAppActive: false });
    return microphone.prepareCapture({ canRecordInBackground, onEnd });
  }

  async function resumeRecording() {
    if (recording.getState().status === 'recording') return;
    await recording.startCapture(await prepareCapture(state));
  }

  // Resuming fails for as long as a call lasts, and the status stays "interrupted".
  async function retryResume() {
    // The clock can also be set back.
    if (Math.abs(Date.now() - lastResumeAtMs) < RESUME_RETRY_DELAY_MS) return;
    lastResumeAtMs = Date.now();
    await resumeRecording().catch(() => {});
  }

  async function updateRecording({ isAppActive }) {
    await recording.pollCapture();
    const stopReason = recording.getStopReason();
    if (stopReason) return finishRecording(stopReason);
    // Only an app in the foreground may open the microphone.
    if (state.status === 'interrupted' && isAppActive) await retryResume();
  }

  function pollRecording(appState) {
    return runCommand(async () => {
      try {
        await updateRecording(appState);
        state = { ...state, hasWriteError: false };
      } catch (error) {
        if (!state.hasWriteError) console.warn('updateRecording failed', error);
        state = { ...state, hasWriteError: true };
      }
    });
  }

  async function startRecording({ notificationTexts, ...fields }) {
    if (recording) return true;
    const { isGranted, canRecordInBackground } = await microphone.requestPermission();
    if (!isGranted) return false;
    if (canRecordInBackground) await notifications.requestPermission(notificationTexts);

    const capture = await prepareCapture({ canRecordInBackground });
    const checkpoint = await createRecording(context, fields).catch(async (error) => {
      await capture.close();
      throw error;
    });
    recording = createActiveRecording(context, checkpoint, notificationTexts);
    stopPolling = startPolling(context.device, pollRecording);
    try {
      await recording.startCapture(capture);
    } catch (error) {
      await discardRecording();
      throw error;
    } finally {
      // A full disk also fails the discard. The recording is then paused, and can be resumed.
      const { minutesId } = checkpoint;
      if (recording) publishState({ minutesId, canRecordInBackground, outcome: null });
    }
    return true;
  }

  return {
    /** Resolves to false if the user denies the microphone permission. */
    startRecording: (request) => enqueueTask(() => startRecording(request)),
    pauseRecording: () => runCommand(() => recording.pauseRecording()),
    resumeRecording: () => runCommand(resumeRecording),
    stopRecording: () => runCommand(() => finishRecording('user')),
    discardRecording: () => runCommand(discardRecording),
    addMarker: () =>
      runCommand(() =>
        createMarker(context, { minutesId: state.minutesId, offsetSec: state.elapsedSec }),
      ),
    async recoverRecordings() {
      const outcomes = await recoverRecordings(context);
      publishState({ outcome: outcomes.at(-1) ?? null });
    },
    /** Saves a running recording. If that fails, the next `recoverRecordings()` finds its checkpoint. */
    dispose: () =>
      runCommand(async () => {
        await recording.finishRecording().catch(console.warn);
        resetState(null);
      }),
  };
}
