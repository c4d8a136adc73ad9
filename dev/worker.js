import { loadSettings } from '@chalkline/backend/core/settings';
import { startWorker } from '@chalkline/backend/startWorker';
import closeWithGrace from 'close-with-grace';

const worker = await startWorker({ settings: loadSettings(process.env) });
closeWithGrace(({ err: error }) => {
  if (error) console.error(error);
  return worker.stop();
});
