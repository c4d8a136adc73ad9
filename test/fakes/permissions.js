import { getNativeState } from './nativeState.js';

export const PermissionStatus = {
  GRANTED: 'granted',
  UNDETERMINED: 'undetermined',
  DENIED: 'denied',
};

export function getPermission(name) {
  const status = getNativeState().permissions[name] ?? PermissionStatus.UNDETERMINED;
  return {
    status,
    granted: status === PermissionStatus.GRANTED,
    canAskAgain: status !== PermissionStatus.DENIED,
    expires: 'never',
  };
}

/** The system prompts once. The user grants access unless `permissionResponses` says otherwise. */
export function requestPermission(name) {
  const { permissions, permissionResponses } = getNativeState();
  permissions[name] ??= permissionResponses[name] ?? PermissionStatus.GRANTED;
  return getPermission(name);
}
