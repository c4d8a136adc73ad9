import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { installTimerTracking, killAppProcess } from './appProcess.js';

const SYSTEM_VERSIONS = { ios: '18.0', android: 35 };

installTimerTracking();
configure({ asyncUtilTimeout: 30_000 });
Object.defineProperty(Platform, 'Version', { value: SYSTEM_VERSIONS[Platform.OS] });
// SQLite, sync and the recorder update the screen in their own time, outside any act() scope.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

afterEach(async () => {
  killAppProcess();
  await cleanupAsync();
});
