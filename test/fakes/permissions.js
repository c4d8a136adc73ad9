import { getNativeState } from './nativeState.js';

export const PermissionStatus = {
  GRANTED: 'granted',
  UNDETERMINED: 'undetermined',
  DENIED: 'denied',
};

// Android's report for a one-time permission that has expired, or for one that was refused once.
const LAPSED_PERMISSION = { status: 'denied', granted: false, canAskAgain: true, expires: 'never' };

export function getPermission(name) {
  const status = getNativeState().permissions[name] ?? PermissionStatus.UNDETERMINED;
  if (status === 'lapsed') return LAPSED_PERMISSION;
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
  if (permissions[name] === 'lapsed') delete permissions[name];
  permissions[name] ??= permissionResponses[name] ?? PermissionStatus.GRANTED;
  return getPermission(name);
}
