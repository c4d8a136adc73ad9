import { createSerialQueue } from '../core/serialQueue.js';
import { createHttpClient, isRefusal } from './httpClient.js';
import { createTask } from './task.js';

const STORAGE_KEY = 'revocations';

/** Ends signed-out sessions on their servers, also after a sign-out without a network. */
export function startRevocations({ device, signal }) {
  const enqueueTask = createSerialQueue();
  const listRevocations = async () => JSON.parse(await device.secrets.getItem(STORAGE_KEY)) ?? [];

  function updateRevocations(transform) {
    return enqueueTask(async () => {
      const revocations = transform(await listRevocations());
      if (revocations.length === 0) await device.secrets.removeItem(STORAGE_KEY);
      else await device.secrets.setItem(STORAGE_KEY, JSON.stringify(revocations));
    });
  }

  async function revokeSession({ serverUrl, refreshToken }) {
    const sendRequest = createHttpClient({ serverUrl, signal });
    try {
      await sendRequest({ method: 'POST', path: '/auth/sign-out', json: { refreshToken } });
    } catch (error) {
      if (!isRefusal(error) && error.code !== 'UNAUTHENTICATED') throw error;
    }
    await updateRevocations((revocations) =>
      revocations.filter((revocation) => revocation.refreshToken !== refreshToken),
    );
  }

  const task = createTask({
    executeTask: async () => Promise.all((await listRevocations()).map(revokeSession)),
    isEnabled: () => true,
    signal,
  });
  const unsubscribe = device.network.subscribe(
    ({ isConnected }) => isConnected && task.triggerRun(),
  );
  signal.addEventListener('abort', () => {
    unsubscribe();
    task.stopTask();
  });
  task.triggerRun();

  return {
    async addRevocation(revocation) {
      await updateRevocations((revocations) => [...revocations, revocation]);
      task.triggerRun();
    },
  };
}
