import { RECORD_SCHEMAS } from '@chalkline/domain/recordSchemas';
import { z } from 'zod';
import { createSentVersion } from '../services/sentVersions.js';
import { emptyResponse, idParamsSchema, idSchema } from './schemas.js';

const MAX_BODY_BYTES = 8 * 1024 * 1024;

export async function registerSentVersionRoutes(app, { context }) {
  app.post('/minutes/:id/send', {
    config: { access: 'member' },
    bodyLimit: MAX_BODY_BYTES,
    schema: {
      tags: ['minutes'],
      summary: 'Store an immutable version, and mail it if its kind is "sent"',
      params: idParamsSchema,
      body: z.object({ id: idSchema, fields: RECORD_SCHEMAS.sentVersion.create }),
      response: emptyResponse,
    },
    async handler({ account, params, body }, reply) {
      await createSentVersion(context, account, params.id, body);
      return reply.status(204).send();
    },
  });
}
