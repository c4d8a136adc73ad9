import { readdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { localBilling } from '../../dev/localBilling.js';
import { createApp } from '../../mobile/App.jsx';
import * as records from '../../mobile/src/db/records.js';
import { device } from '../../mobile/src/device/index.js';
import { runBackgroundTasks } from '../fakes/backgroundTask.js';
import { activateNativeState, createNativeState } from '../fakes/nativeState.js';
import { killAppProcess, startAppProcess } from './appProcess.js';
import { createMicrophoneControls } from './microphoneControls.js';

const rootDirectories = [];
let unmountApp = null;

function forceQuit() {
  killAppProcess();
  unmountApp?.();
  unmountApp = null;
}

afterAll(() => {
  forceQuit();
  rootDirectories.forEach((directory) => rmSync(directory, { recursive: true, force: true }));
});

/** Returns the `{ navigation, route }` of the innermost focused screen. */
function getFocusedScreen() {
  const focusedNodes = screen.UNSAFE_root.findAll(
    ({ props }) => props.route && props.navigation?.isFocused?.(),
  );
  if (focusedNodes.length === 0) throw new Error('No screen is focused');
  return focusedNodes.at(-1).props;
}

const getStore = () => screen.UNSAFE_getByType(Provider).props.store;
const getContext = () => getStore().dispatch((dispatch, getState, extra) => extra.getContext());
const readDatabase = async (queryRecords) => queryRecords((await getContext()).database);
const writeDatabase = (mutateRecords) =>
  readDatabase((database) => database.runTransaction(mutateRecords));

/** Reads and writes the running app's own database, so seeded records sync like typed ones. */
const DATABASE_ACCESS = {
  writeDatabase,
  createRecord: (...values) => writeDatabase((writer) => records.createRecord(writer, ...values)),
  updateRecord: (...values) => writeDatabase((writer) => records.updateRecord(writer, ...values)),
  getRecord: (...values) => readDatabase((reader) => records.getRecord(reader, ...values)),
  listRecords: (...values) => readDatabase((reader) => records.listRecords(reader, ...values)),
};

/**
 * Returns a phone with the app newly installed. Its storage lasts until the test file ends.
 * One app runs at a time, and it is force-quit after each test.
 */
export function createPhone({ serverUrl, billing = localBilling, hasSeenTour = true } = {}) {
  const native = createNativeState();
  if (hasSeenTour) native.preferences.set('preferences', JSON.stringify({ hasSeenTour }));
  rootDirectories.push(native.rootDirectory);
  let App = null;

  function loadApp(appState) {
    forceQuit();
    activateNativeState(native);
    native.appState = appState;
    return createApp({ billing, device: startAppProcess(device, native), serverUrl });
  }

  function mountApp() {
    App = loadApp('active');
    unmountApp = render(<App />).unmount;
  }

  function setAppState(appState) {
    native.appState = appState;
    native.events.emit('appState', appState);
  }

  function setNetworkType(networkType) {
    native.networkType = networkType;
    native.events.emit('network');
  }

  function listFiles() {
    const { documentDirectory } = native;
    const entryPaths = [...readdirSync(documentDirectory, { recursive: true })];
    return entryPaths.filter((entry) => statSync(path.join(documentDirectory, entry)).isFile());
  }

  return {
    ...DATABASE_ACCESS,
    native,
    microphone: createMicrophoneControls(native),
    /** Launches without waiting for a screen, for an app that cannot start. */
    mountApp,
    async launchApp() {
      mountApp();
      await waitFor(getFocusedScreen);
    },
    /** Starts the app without a screen, as the system does for a background task. */
    async launchInBackground() {
      loadApp('background');
      await runBackgroundTasks();
    },
    /** Mounts the app anew in the same process, as Android does when it recreates the activity. */
    async recreateActivity() {
      unmountApp();
      unmountApp = render(<App />).unmount;
      await waitFor(getFocusedScreen);
    },
    forceQuit,
    lockScreen: () => setAppState('background'),
    unlockScreen: () => setAppState('active'),
    setOnline: (isOnline) => setNetworkType(isOnline ? 'WIFI' : 'NONE'),
    setNetworkType,
    async navigateToScreen(name, params) {
      act(() => getFocusedScreen().navigation.navigate(name, params));
    },
    async goBack() {
      act(() => getFocusedScreen().navigation.goBack());
    },
    getRoute: () => getFocusedScreen().route,
    getStore,
    getContext,
    syncNow: async () => (await getContext()).sync.syncNow(),
    listFiles,
    listAudioFiles: () => listFiles().filter((filePath) => filePath.includes('recording')),
  };
}
