import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Starts the mocks of the stores' web APIs. `settings` makes a test server use them. */
export async function forkMockStores() {
  const child = fork(path.join(__dirname, 'mockStoresProcess.js'), { execArgv: [] });
  const [settings] = await once(child, 'message');
  return {
    settings,
    async setPurchase(id, fields) {
      child.send({ id, fields });
      await once(child, 'message');
    },
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
