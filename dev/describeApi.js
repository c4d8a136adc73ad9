import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { createApp } from '@chalkline/backend/app';
import { loadSettings } from '@chalkline/backend/core/settings';

export const OPENAPI_URL = new URL('../docs/openapi.json', import.meta.url);

/** Builds the API without a database, and returns its route table and its OpenAPI document. */
export async function describeApi() {
  const exampleText = readFileSync(new URL('../.env.example', import.meta.url), 'utf8');
  const settings = loadSettings({ ...parseEnv(exampleText), TOKEN_SECRET: randomUUID() });
  const routes = [];

  function collectRoutes(app) {
    app.addHook('onRoute', (route) => {
      for (const method of [route.method].flat()) routes.push({ method, url: route.url });
    });
  }

  const app = await createApp({ context: { settings }, plugins: [collectRoutes] });
  await app.ready();
  const document = app.swagger();
  await app.close();
  return { routes, document };
}
