import { setTimeout as sleep } from 'node:timers/promises';
import { ALL_WRITES, INSERTS } from './databaseDisk.js';

const OUTAGE_MS = 600;
// One mail takes about 15 packets, and so does one transaction.
const MAX_PACKETS_BEFORE_CUT = 16;

async function interruptProxy(proxy, random) {
  proxy.cutConnections(random.drawInteger(MAX_PACKETS_BEFORE_CUT));
  await sleep(OUTAGE_MS);
  proxy.allowConnections();
}

// Each takes the result of `startFaultyServer`, and resolves once the fault is over.
export const SERVER_FAULTS = {
  killApi: (server) => server.killAndRestartProcess('api'),
  killWorker: (server) => server.killAndRestartProcess('worker'),
  cutDatabase: (server, random) => interruptProxy(server.databaseProxy, random),
  cutSmtp: (server, random) => interruptProxy(server.smtpProxy, random),
  async fillDisk(server) {
    await server.setDiskFull(true);
    await sleep(OUTAGE_MS);
    await server.setDiskFull(false);
  },
  async fillDatabaseDisk({ databaseDisk }, random) {
    await databaseDisk.fillDisk(random.drawItem([INSERTS, ALL_WRITES]));
    await sleep(OUTAGE_MS);
    await databaseDisk.freeDisk();
  },
};
