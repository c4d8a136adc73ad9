export const IDLE_STATE = {
  // "idle", or a status of activeRecording.js.
  status: 'idle',
  minutesId: null,
  elapsedSec: 0,
  // From 0 to 1.
  level: 0,
  gaps: [],
  isSilent: false,
  isStalled: false,
  hasWriteError: false,
  canRecordInBackground: true,
  // `{ minutesId, reason }` of the recording that ended last. The reason is "user", "limit",
  // "system", "recovered" or "recoveryFailed".
  outcome: null,
};
