import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { spawnDevInstance } from '../../dev/automation/devInstance.js';

// It occupies a port, and drops every connection as a broken database server would.
const blockingServer = createServer((socket) => socket.destroy());
let instance;
let exitCode;

beforeAll(async () => {
  await once(blockingServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = blockingServer.address();
  instance = await spawnDevInstance({
    DATABASE_URL: `postgres://127.0.0.1:${port}`,
    FFMPEG_PATH: '/missing/ffmpeg',
    CHROMIUM_PATH: '/missing/chromium',
    APP_PORT: port,
  });
  exitCode = await instance.waitForExitCode();
});

afterAll(async () => {
  blockingServer.close();
  await instance?.removeInstance();
});

test('npm run dev fails when a prerequisite is missing', () => {
  expect(exitCode).toBe(1);
});

test.each([
  ['an unusable PostgreSQL', /PostgreSQL at 127\.0\.0\.1:\d+ .* Start it, or set DATABASE_URL/],
  ['a missing ffmpeg', /ffmpeg .* was not found\. Install it, or set FFMPEG_PATH/],
  ['a missing Chromium', /Chromium was not found\. Install it, or set CHROMIUM_PATH/],
  ['an occupied port', /Port \d+ is in use\. Stop the program that uses it, or set APP_PORT/],
])('%s is named with its remedy', (description, expectedMessage) => {
  expect(instance.readOutput()).toMatch(expectedMessage);
});

test('no stack trace is printed', () => {
  expect(instance.readOutput()).not.toMatch(/^\s+at /m);
});
