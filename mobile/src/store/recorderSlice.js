import { createSlice } from '@reduxjs/toolkit';
import { IDLE_STATE } from '../recording/recorderState.js';

export const recorderSlice = createSlice({
  name: 'recorder',
  initialState: IDLE_STATE,
  reducers: {
    setRecorderState(state, { payload }) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    // The whole state changes several times a second. Most components need a narrower selector.
    selectRecorderState: (state) => state,
    /** True from Start to Stop, pauses included. */
    selectIsRecordingActive: (state) => state.status !== 'idle',
    selectRecordingMinutesId: (state) => state.minutesId,
    selectElapsedSec: (state) => Math.floor(state.elapsedSec),
    selectInputLevel: (state) => state.level,
  },
});

export const { setRecorderState } = recorderSlice.actions;
export const {
  selectRecorderState,
  selectIsRecordingActive,
  selectRecordingMinutesId,
  selectElapsedSec,
  selectInputLevel,
} = recorderSlice.selectors;
