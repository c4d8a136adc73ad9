import { z } from 'zod';
import { assertReady } from '../services/health.js';

function defineRoute(summary) {
  const response = { 200: z.object({ status: z.literal('ok') }) };
  return {
    config: { access: 'public' },
    logLevel: 'warn',
    schema: { tags: ['server'], summary, response },
  };
}

export async function registerHealthRoutes(app, { context }) {
  app.get('/health', defineRoute('Check that the process runs'), async () => ({ status: 'ok' }));

  app.get('/ready', defineRoute('Check the database and the storage'), async () => {
    await assertReady(context);
    return { status: 'ok' };
  });
}
