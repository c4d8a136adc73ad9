import 'react-native-gesture-handler/jestSetup';

// The native modules under mobile/src/device/, and the one under the global fetch.
jest.mock('@react-native-async-storage/async-storage', () => require('./asyncStorage.js'));
jest.mock('@react-native-community/datetimepicker', () => require('./DateTimePicker.jsx'));
jest.mock('expo-asset', () => require('./asset.js'));
jest.mock('expo-audio/build/AudioModule', () => require('./audioModule.js'));
jest.mock('expo-background-task', () => require('./backgroundTask.js'));
jest.mock('expo-contacts', () => require('./contacts.js'));
jest.mock('expo-crypto', () => require('./crypto.js'));
jest.mock('expo-document-picker', () => require('./documentPicker.js'));
jest.mock('expo-file-system', () => require('./fileSystem.js'));
jest.mock('expo-image-manipulator', () => require('./imageManipulator.js'));
jest.mock('expo-image-picker', () => require('./imagePicker.js'));
jest.mock('expo-keep-awake', () => require('./keepAwake.js'));
jest.mock('expo-localization', () => require('./localization.js'));
jest.mock('expo-location', () => require('./location.js'));
jest.mock('expo-network', () => require('./network.js'));
jest.mock('expo-notifications', () => require('./notifications.js'));
jest.mock('expo-print', () => require('./print.js'));
jest.mock('expo-secure-store', () => require('./secureStore.js'));
jest.mock('expo-sharing', () => require('./sharing.js'));
jest.mock('expo-sqlite', () => require('./sqlite.js'));
jest.mock('expo-task-manager', () => require('./backgroundTask.js'));
jest.mock('expo/src/environment/ExpoGo', () => require('./expoGo.js'));
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => require('./fetchModule.js'));
jest.mock('react-native/Libraries/AppState/AppState', () => require('./appState.js'));

// The user interface's native libraries, by the mocks that they ship.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-pdf-renderer', () => 'PdfRendererView');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('../../mobile/global.css', () => ({}));

// Metro bundles the source. Jest would take the compiled build, whose gestures Babel cannot detect.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// The presets give every asset the same id. The PDF's fonts are identified by their paths instead.
jest.mock('@expo-google-fonts/ibm-plex-sans/300Light', () =>
  require('./asset.js').createFontModule('300Light'),
);
jest.mock('@expo-google-fonts/ibm-plex-sans/400Regular', () =>
  require('./asset.js').createFontModule('400Regular'),
);
jest.mock('@expo-google-fonts/ibm-plex-sans/600SemiBold', () =>
  require('./asset.js').createFontModule('600SemiBold'),
);
