import {
  createRecord,
  deleteRecord,
  getRecord,
  listRecords,
  restoreRecord,
  updateRecord,
} from '../../../mobile/src/db/records.js';
import { createSession } from '../../../mobile/src/sync/session.js';
import { createNodeDevice } from '../../support/nodeDevice.js';

export async function readSignInCode(backend, email) {
  return (await backend.waitForMail({ to: email })).code;
}

/**
 * Starts the phone's data layer on a Node device. Unless `isOnline`, the device reports no
 * network, so that nothing is sent except by an explicit call such as `syncNow()`.
 */
export async function startClient(
  serverUrl,
  { device = createNodeDevice(), isOnline = false } = {},
) {
  const settings = { isWifiOnly: false };
  const session = createSession({
    device,
    defaultServerUrl: serverUrl,
    isWifiOnly: () => settings.isWifiOnly,
    onChange() {},
    onSyncStatus() {},
    onOpen() {},
    onClose() {},
  });
  const getContext = session.getAccountContext;
  const runQuery = async (query, ...params) => query((await getContext()).database, ...params);
  const runMutation = async (mutation, ...params) =>
    (await getContext()).database.runTransaction((transaction) => mutation(transaction, ...params));
  const setOnline = (isConnected, isWifi = isConnected) =>
    device.network.setState({ isConnected, isWifi });

  async function requestCode(backend, email) {
    await (await getContext()).server.requestCode({ email, language: 'en' });
    return { email, code: await readSignInCode(backend, email) };
  }

  setOnline(isOnline);
  await session.startSession();
  return {
    device,
    session,
    settings,
    getContext,
    runQuery,
    runMutation,
    setOnline,
    requestCode,
    signIn: async (backend, email) => session.signIn(await requestCode(backend, email)),
    syncNow: async () => (await getContext()).sync.syncNow(),
    flushSync: async () => (await getContext()).sync.flush(),
    getRecord: (...params) => runQuery(getRecord, ...params),
    listRecords: (...params) => runQuery(listRecords, ...params),
    createRecord: (...params) => runMutation(createRecord, ...params),
    updateRecord: (...params) => runMutation(updateRecord, ...params),
    deleteRecord: (...params) => runMutation(deleteRecord, ...params),
    restoreRecord: (...params) => runMutation(restoreRecord, ...params),
    async restartSession() {
      await session.stopSession();
      await session.startSession();
    },
    async dispose() {
      await session.stopSession();
      device.dispose();
    },
  };
}

/** Returns a device with the tokens of `device` and no data, as after a reinstall. */
export function cloneDevice(device, options) {
  const clone = createNodeDevice(options);
  device.secrets.values.forEach((value, key) => clone.secrets.values.set(key, value));
  return clone;
}
