import { fork } from 'node:child_process';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createInferenceClient } from '../../src/inference/client.js';
import { listActiveModels } from '../../src/models/activeModels.js';
import { installModels } from '../../src/models/installModels.js';

vi.mock('node:child_process', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, fork: vi.fn(original.fork) };
});

test('a killed inference process fails its call, and the next call starts a new one', async () => {
  await installModels();
  const [silero] = await listActiveModels();
  const inference = createInferenceClient({ concurrency: 1 });
  onTestFinished(() => inference.close());

  const pendingCall = inference.call('testModel', silero);
  fork.mock.results.at(-1).value.kill('SIGKILL');
  await expect(pendingCall).rejects.toThrow('inference process ended (SIGKILL)');
  await expect(inference.call('testModel', silero)).resolves.toBeUndefined();
});
