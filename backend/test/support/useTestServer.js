import { afterAll, beforeAll } from 'vitest';
import { startTestServer } from '../../../test/support/testServer.js';

/** Runs one test server for the file. The returned object is filled before the first test. */
export function useTestServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.stop?.());
  return server;
}
