import { expect, onTestFinished, test } from 'vitest';
import { runRounds } from './runRounds.js';
import { startFaultyServer } from './support/faultyServer.js';

test('four seeded fault rounds lose nothing', { timeout: 900_000 }, async () => {
  const server = await startFaultyServer();
  onTestFinished(server.stop);
  expect(await runRounds(server, { firstSeed: 1, roundCount: 4 })).toEqual([]);
});
