import { AppError } from '@chalkline/domain/errors';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openStorage } from '../../mobile/src/sync/accountStorage.js';
import { createFileTransfers } from '../../mobile/src/sync/fileTransfers.js';
import { createNodeDevice } from '../support/nodeDevice.js';

const KEY = 'photo-key';

/** Requests a file whose download always fails, and runs the fake clock until nothing waits. */
async function exhaustRetries() {
  vi.useFakeTimers({ now: 0 });
  const device = createNodeDevice();
  const storage = await openStorage(device, 'backoff');
  const controller = new AbortController();
  onTestFinished(async () => {
    controller.abort();
    vi.useRealTimers();
    await storage.database.close();
    device.dispose();
  });
  const attemptTimesSec = [];
  const server = {
    async downloadFile() {
      attemptTimesSec.push(Date.now() / 1000);
      throw new AppError('NETWORK_UNAVAILABLE', 'fetch failed');
    },
  };
  const context = { ...storage, device, server, signal: controller.signal, isEnabled: () => true };
  const files = createFileTransfers(context, { canUpload: () => true });
  await files.requestFile(KEY);
  await vi.runAllTimersAsync();
  return { files, server, attemptTimesSec };
}

test('a failed load is retried after 2, 4, 8, 16 and 32 seconds', async () => {
  const { attemptTimesSec } = await exhaustRetries();
  expect(attemptTimesSec).toEqual([0, 2, 6, 14, 30, 62]);
});

test('a file counts as failed after the last retry', async () => {
  const { files } = await exhaustRetries();
  expect(await files.requestFile(KEY)).toEqual({
    uri: null,
    loadState: 'failed',
    errorCode: 'NETWORK_UNAVAILABLE',
  });
});

test.for([
  ['a tap', KEY],
  ['the return of the network', undefined],
])('%s loads a failed file', async ([, retriedKey]) => {
  const { files, server } = await exhaustRetries();
  server.downloadFile = async () => Buffer.from('photo');
  await files.retryTransfers(retriedKey);
  await vi.advanceTimersByTimeAsync(0);
  expect((await files.requestFile(KEY)).loadState).toBe('loaded');
});
