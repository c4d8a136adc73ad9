import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { waitUntil } from '../../../backend/test/support/waitUntil.js';
import { startTestServer } from '../../support/testServer.js';
import { installDatabaseDisk } from './databaseDisk.js';
import { startTcpProxy } from './tcpProxy.js';

/** A test server whose processes reach PostgreSQL and SMTP through proxies, on limited disks. */
export async function startFaultyServer(extraSettings) {
  const server = await startTestServer({ hasWorker: false, printsErrors: false });
  const databaseDisk = await installDatabaseDisk(server);
  const databaseProxy = await startTcpProxy(server.databaseUrl);
  const smtpProxy = await startTcpProxy(server.environment.SMTP_URL);
  const markerPath = path.join(server.environment.TMPDIR, 'disk-full');
  const settings = {
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: smtpProxy.url,
    JOB_LEASE_SEC: 2,
    ENGINE_CONCURRENCY: 1,
    NODE_OPTIONS: `--import=${new URL('diskLimit.js', import.meta.url)}`,
    DISK_FULL_MARKER_PATH: markerPath,
    ...extraSettings,
  };

  /** Returns the result of `onKilled`, which runs before the restart. */
  async function killAndRestartProcess(name, onKilled) {
    await server.stopProcess(name, 'SIGKILL');
    const result = await onKilled?.();
    await server.startProcess(name, settings);
    return result;
  }

  await Promise.all([killAndRestartProcess('api'), server.startProcess('worker', settings)]);
  return {
    ...server,
    databaseDisk,
    databaseProxy,
    smtpProxy,
    killAndRestartProcess,
    setDiskFull: (isFull) => (isFull ? writeFile(markerPath, '') : rm(markerPath, { force: true })),
    waitForLogText: (text) => waitUntil(async () => (await server.readLog()).includes(text)),
    async stop() {
      await server.stop();
      databaseProxy.stop();
      smtpProxy.stop();
    },
  };
}
