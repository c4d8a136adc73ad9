import { ERROR_STATUS } from '@chalkline/domain/errors';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const errorSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS).filter((code) => ERROR_STATUS[code])),
    message: z.string(),
    details: z.record(z.string(), z.unknown()),
    requestId: z.string(),
  }),
});

function describeRoute(document) {
  const { schema = {}, route } = document;
  const security = route.config?.access === 'public' ? [] : [{ accessToken: [] }];
  return jsonSchemaTransform({ ...document, schema: { ...schema, security } });
}

function addErrorResponses({ openapiObject }) {
  const content = { 'application/json': { schema: z.toJSONSchema(errorSchema) } };
  openapiObject.components.responses = { Error: { description: 'An error', content } };
  for (const operation of Object.values(openapiObject.paths).flatMap(Object.values)) {
    operation.responses.default = { $ref: '#/components/responses/Error' };
  }
  return openapiObject;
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
    transformObject: addErrorResponses,
  });
  await app.register(async (docsApp) => {
    docsApp.addHook('onRoute', (route) => {
      route.config = { ...route.config, access: 'public' };
    });
    await docsApp.register(swaggerUi, { routePrefix: '/docs' });
  });
}
