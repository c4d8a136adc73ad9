import { loadSettings } from '@chalkline/backend/core/settings';
import { startServer } from '@chalkline/backend/startServer';
import closeWithGrace from 'close-with-grace';
import { registerDevRoutes } from './routes.js';

const server = await startServer({
  settings: loadSettings(process.env),
  plugins: [registerDevRoutes],
});
closeWithGrace(({ err: error }) => {
  if (error) console.error(error);
  return server.stop();
});
