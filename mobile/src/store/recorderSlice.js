import { RECORDING_WARNING_SEC } from '@chalkline/domain/limits';
import { createSlice } from '@reduxjs/toolkit';
import { IDLE_STATE } from '../recording/recorderState.js';

// The state changes several times a second, so each selector returns a small part of it.
export const recorderSlice = createSlice({
  name: 'recorder',
  initialState: { ...IDLE_STATE, announcedMinutesId: null },
  reducers: {
    setRecorderState(state, { payload }) {
      Object.assign(state, payload);
    },
    markOutcomeAnnounced(state, { payload: outcome }) {
      state.announcedMinutesId = outcome.minutesId;
    },
  },
  selectors: {
    selectRecorderStatus: (state) => state.status,
    /** True from Start to Stop, pauses included. */
    selectIsRecordingActive: (state) => state.status !== 'idle',
    selectRecordingMinutesId: (state) => state.minutesId,
    selectElapsedSec: (state) => Math.floor(state.elapsedSec),
    selectInputLevel: (state) => state.level,
    selectGaps: (state) => state.gaps,
    selectOutcome: (state) => state.outcome,
    selectUnannouncedOutcome: ({ outcome, announcedMinutesId }) =>
      outcome?.minutesId === announcedMinutesId ? null : outcome,
    /** Returns a new object each time: compare it with `shallowEqual`. */
    selectRecorderAlerts: (state) => ({
      writeError: state.hasWriteError,
      stalled: state.isStalled,
      silent: state.isSilent && !state.isStalled,
      interrupted: state.status === 'interrupted',
      nearLimit: state.elapsedSec >= RECORDING_WARNING_SEC,
      foregroundOnly: !state.canRecordInBackground,
    }),
  },
});

export const { setRecorderState, markOutcomeAnnounced } = recorderSlice.actions;
export const {
  selectRecorderStatus,
  selectIsRecordingActive,
  selectRecordingMinutesId,
  selectElapsedSec,
  selectInputLevel,
  selectGaps,
  selectOutcome,
  selectUnannouncedOutcome,
  selectRecorderAlerts,
} = recorderSlice.selectors;
