import { createApp } from './app.js';
import { openContext } from './core/context.js';

/** Migrates the database and listens. `stop` lets the running requests finish. */
export async function startServer({ settings, plugins }) {
  const context = await openContext(settings);
  try {
    const app = await createApp({ context, plugins });
    app.addHook('onClose', context.close);
    const url = await app.listen({ host: settings.host, port: settings.port });
    return { app, context, url, stop: () => app.close() };
  } catch (error) {
    await context.close();
    throw error;
  }
}
