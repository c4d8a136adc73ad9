import { ERROR_STATUS } from '@chalkline/domain/errors';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const errorSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(ERROR_STATUS).filter((code) => ERROR_STATUS[code])),
      message: z.string(),
      details: z.record(z.string(), z.unknown()),
      requestId: z.string(),
    }),
  })
  .describe('An error');

function describeRoute(document) {
  const { schema = {}, route } = document;
  const security = route.config?.access === 'public' ? [] : [{ accessToken: [] }];
  const response = { ...schema.response, default: errorSchema };
  return jsonSchemaTransform({ ...document, schema: { ...schema, security, response } });
}

/** Serves the API reference at /docs, and the OpenAPI document at /docs/json. */
export async function registerDocs(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Chalkline API', version: '1.0.0' },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: describeRoute,
  });
  await app.register(async (docsApp) => {
    docsApp.addHook('onRoute', (route) => {
      route.config = { ...route.config, access: 'public' };
    });
    await docsApp.register(swaggerUi, { routePrefix: '/docs' });
  });
}
