import { EventEmitter } from 'node:events';
import { mkdirSync, mkdtempSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

let activeState = null;

/** Returns everything that one phone's operating system holds. It outlives the app's process. */
export function createNativeState() {
  const rootDirectory = mkdtempSync(path.join(os.tmpdir(), 'chalkline-phone-'));
  const documentDirectory = path.join(rootDirectory, 'documents');
  const cacheDirectory = path.join(rootDirectory, 'cache');
  [documentDirectory, cacheDirectory].forEach((directory) => mkdirSync(directory));

  return {
    rootDirectory,
    documentDirectory,
    cacheDirectory,
    // Emits "appState", "network", "audioClock", "call", "recorderEnd" and "kill".
    events: new EventEmitter().setMaxListeners(0),

    // Inputs, which tests set.
    appState: 'active',
    languageTag: 'en-GB',
    networkType: 'WIFI',
    freeBytes: 64 * 1024 ** 3,
    permissions: {},
    permissionResponses: {},
    coordinates: { latitude: 51.5072, longitude: -0.1276 },
    contacts: [],
    pickerPaths: [],
    onPickerOpen: () => {},
    pendingPickerResult: null,
    onQueryOpen: () => {},
    isExpoGo: false,
    isCallActive: false,
    isMicrophoneMuted: false,
    isRecorderStalled: false,
    shouldDropResponse: () => false,

    // Outputs, which tests read.
    audioMode: {},
    secrets: new Map(),
    preferences: new Map(),
    notifications: new Map(),
    wakeLockTags: new Set(),
    backgroundTaskNames: new Set(),
    requests: [],
    sharedFiles: [],
    printJobs: [],
    players: [],
    recordedAudio: [],
  };
}

/** The fakes are modules, so they serve one phone at a time. */
export function activateNativeState(state) {
  activeState = state;
}

export function getNativeState() {
  if (!activeState) throw new Error('A native module was called before createPhone()');
  return activeState;
}

export function addNativeListener(eventName, listener) {
  const { events } = getNativeState();
  events.on(eventName, listener);
  return { remove: () => events.off(eventName, listener) };
}

export const hasNativeState = () => activeState !== null;
