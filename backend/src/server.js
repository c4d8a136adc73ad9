import { runService } from './core/runProcess.js';
import { startServer } from './startServer.js';

await runService(startServer);
