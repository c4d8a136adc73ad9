import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { run as runQueue } from 'graphile-worker';
import pino from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startQueueRunner } from '../src/workers/queueRunner.js';
import { waitUntilStalled } from '../src/workers/waitUntilStalled.js';
import { waitUntil } from './support/waitUntil.js';

// The real runner stalls only in a rare race with a dropped connection.
vi.mock('graphile-worker', async (importOriginal) => ({
  ...(await importOriginal()),
  run: vi.fn(),
}));

const STALL_TIMEOUT_MS = 5;

function createStalledRunner() {
  const pendingPromise = new Promise(() => {});
  return { events: new EventEmitter(), promise: pendingPromise, kill: () => pendingPromise };
}

test('a runner that neither polls nor ends is replaced', async () => {
  runQueue.mockImplementation(createStalledRunner);
  const context = { pool: { query: async () => ({}) }, logger: pino({ level: 'silent' }) };

  const { stopRunner } = startQueueRunner(context, { stallTimeoutMs: STALL_TIMEOUT_MS });
  onTestFinished(stopRunner);

  await waitUntil(() => runQueue.mock.calls.length > 1);
  expect(runQueue).toHaveBeenCalledTimes(2);
});

test('a runner with a long job does not count as stalled', async () => {
  const events = new EventEmitter();
  const onStalled = vi.fn();

  waitUntilStalled({ events }, STALL_TIMEOUT_MS).then(onStalled);
  events.emit('job:start');
  await sleep(STALL_TIMEOUT_MS * 20);

  expect(onStalled).not.toHaveBeenCalled();
});

test('a stopping runner whose job never ends counts as stalled', async () => {
  const events = new EventEmitter();

  const stall = waitUntilStalled({ events }, STALL_TIMEOUT_MS);
  events.emit('job:start');
  events.emit('pool:gracefulShutdown');

  await expect(stall).resolves.toBeUndefined();
});
