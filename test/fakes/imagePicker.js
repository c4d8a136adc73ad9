import { Platform } from 'react-native';
import { consumePickerResult } from './cacheFiles.js';
import { addNativeListener, getNativeState } from './nativeState.js';
import { getPermission, requestPermission } from './permissions.js';

export { PermissionStatus } from './permissions.js';

/** Android keeps the result of a picker that outlives the app. On iOS the picker dies with it. */
async function launchPicker() {
  const state = getNativeState();
  const result = consumePickerResult('ImagePicker');
  const killListener = addNativeListener('kill', () => {
    if (Platform.OS === 'android' && !result.canceled) state.pendingPickerResult = result;
  });
  await state.onPickerOpen();
  killListener.remove();
  return result;
}

export const getCameraPermissionsAsync = async () => getPermission('camera');
export const requestCameraPermissionsAsync = async () => requestPermission('camera');
export const getMediaLibraryPermissionsAsync = async () => getPermission('library');
export const launchCameraAsync = launchPicker;
export const launchImageLibraryAsync = launchPicker;

export async function getPendingResultAsync() {
  const state = getNativeState();
  const result = state.pendingPickerResult;
  state.pendingPickerResult = null;
  return result;
}
