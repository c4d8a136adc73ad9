import { fork } from 'node:child_process';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createInferenceClient } from '../../src/inference/client.js';
import { listActiveModels } from '../../src/models/activeModels.js';
import { installModels } from '../../src/models/installModels.js';

vi.mock('node:child_process', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, fork: vi.fn(original.fork) };
});

async function killProcessDuringCall() {
  await installModels();
  const [silero] = await listActiveModels();
  const inference = createInferenceClient({ concurrency: 1 });
  onTestFinished(() => inference.close());

  const pendingCall = inference.callFunction('testModel', silero);
  fork.mock.results.at(-1).value.kill('SIGKILL');
  return { inference, silero, pendingCall };
}

test('a killed inference process fails its pending call', async () => {
  const { pendingCall } = await killProcessDuringCall();
  await expect(pendingCall).rejects.toThrow('inference process ended (SIGKILL)');
});

test('the call after a kill starts a new inference process', async () => {
  const { inference, silero, pendingCall } = await killProcessDuringCall();
  await Promise.allSettled([pendingCall]);
  await expect(inference.callFunction('testModel', silero)).resolves.toBeUndefined();
});
