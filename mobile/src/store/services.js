import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { createSerialQueue } from '../core/serialQueue.js';
import { createRecorder } from '../recording/recorder.js';
import { createSession } from '../sync/session.js';
import { baseApi, TAG_TYPES } from './baseApi.js';
import {
  loadPreferences,
  mergePreferences,
  preferencesSlice,
  selectPreferences,
} from './preferences.js';
import { recorderSlice, selectIsRecordingActive, setRecorderState } from './recorderSlice.js';
import { refetchMiddleware } from './refetchMiddleware.js';
import { closeSession, sessionSlice, setSession } from './session.js';
import { mergeSyncStatus, syncStatusSlice } from './syncStatus.js';

function createStore(getContext) {
  return configureStore({
    reducer: combineSlices(baseApi, sessionSlice, preferencesSlice, syncStatusSlice, recorderSlice),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { getContext } },
        // Both checks visit every cached row on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(refetchMiddleware, baseApi.middleware),
  });
}

/** Connects the store to the session, and to the database and recorder of its open account. */
export function createServices({ billing, device, serverUrl }) {
  const store = createStore(getContext);
  const invalidateTags = (tags) => store.dispatch(baseApi.util.invalidateTags(tags));
  const enqueueTask = createSerialQueue();
  let recorder = null;
  let startup = null;
  let referenceCount = 0;

  const session = createSession({
    device,
    defaultServerUrl: serverUrl,
    isWifiOnly: () => selectPreferences(store.getState()).isWifiOnly,
    onChange: (state) => store.dispatch(setSession(state)),
    onSyncStatus: (status) => store.dispatch(mergeSyncStatus(status)),
    async onOpen({ database, mediaDirectory }) {
      database.subscribe(invalidateTags);
      invalidateTags(TAG_TYPES);
      recorder = createRecorder({
        database,
        mediaDirectory,
        device,
        onChange: handleRecorderState,
      });
      // On a full disk the app still has to open. The next launch recovers the recording.
      await recorder
        .recoverRecordings()
        .catch((error) => console.warn('recorder.recoverRecordings failed', error));
    },
    async onClose() {
      await recorder.dispose();
      recorder = null;
    },
  });

  async function getContext() {
    await startup;
    return { ...(await session.getAccountContext()), session, recorder, device, billing };
  }

  // Android unmounts the root component whenever it destroys the activity, even while recording.
  function handleRecorderState(state) {
    const wasRecording = selectIsRecordingActive(store.getState());
    store.dispatch(setRecorderState(state));
    const isRecording = selectIsRecordingActive(store.getState());
    if (isRecording && !wasRecording) startServices();
    if (wasRecording && !isRecording) stopServices();
  }

  // The root component, the background task and a recording can each keep the session open.
  function startServices() {
    referenceCount += 1;
    if (referenceCount > 1) return startup;
    startup = enqueueTask(async () => {
      store.dispatch(mergePreferences(await loadPreferences(device)));
      await session.startSession();
    });
    return startup;
  }

  async function stopServices() {
    if (referenceCount === 0) return;
    referenceCount -= 1;
    if (referenceCount > 0) return;
    // A root component that mounts after a background run has to wait for the database again.
    store.dispatch(closeSession());
    await enqueueTask(session.stopSession);
  }

  function clearQueriesAndStop() {
    store.dispatch(baseApi.util.resetApiState());
    return stopServices();
  }

  async function syncInBackground() {
    try {
      await startServices();
      const { sync } = await getContext();
      await sync?.flush();
    } finally {
      await stopServices();
    }
  }

  device.backgroundTasks
    .registerSync(syncInBackground)
    .catch((error) => console.warn('backgroundTasks.registerSync failed', error));

  return { store, startServices, stopServices: clearQueriesAndStop };
}
