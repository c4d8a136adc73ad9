import os from 'node:os';
import { runService } from './core/runProcess.js';
import { startWorker } from './startWorker.js';

await runService(({ settings }) => {
  // The engine's processes inherit this, so that an API on the same machine stays quick.
  os.setPriority(Math.max(settings.workerNiceness, os.getPriority()));
  return startWorker({ settings });
});
