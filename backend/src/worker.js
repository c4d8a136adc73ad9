import { runService } from './core/runProcess.js';
import { startWorker } from './startWorker.js';

await runService(startWorker);
