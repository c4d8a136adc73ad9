import { takePickerResult } from './cacheFiles.js';
import { getPermission, requestPermission } from './permissions.js';

export { PermissionStatus } from './permissions.js';

export const getCameraPermissionsAsync = async () => getPermission('camera');
export const requestCameraPermissionsAsync = async () => requestPermission('camera');
export const getMediaLibraryPermissionsAsync = async () => getPermission('library');
export const launchCameraAsync = async () => takePickerResult();
export const launchImageLibraryAsync = async () => takePickerResult();
