import { openContext } from '@chalkline/backend/core/context';
import { loadSettings } from '@chalkline/backend/core/settings';
import { createSample } from './createSample.js';

const settings = loadSettings(process.env);
const serverContext = await openContext(settings);
try {
  await createSample({ serverContext, serverUrl: `http://127.0.0.1:${settings.port}` });
  console.log('The sample project is ready.');
} finally {
  await serverContext.close();
}
