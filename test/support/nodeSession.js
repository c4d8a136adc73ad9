import { createSession } from '../../mobile/src/sync/session.js';

/** Creates the app's session without a store. `options` replaces the defaults, which do nothing. */
export function createNodeSession(device, serverUrl, options) {
  return createSession({
    device,
    defaultServerUrl: serverUrl,
    isWifiOnly: () => false,
    onChange() {},
    onSyncStatus() {},
    onOpen() {},
    onClose() {},
    ...options,
  });
}
