import { recordingPartsSchema } from '@chalkline/domain/entities/recording';
import { RECORD_SCHEMAS } from '@chalkline/domain/recordSchemas';
import { z } from 'zod';
import { requestProcessing } from '../services/processing.js';
import { idParamsSchema, idSchema } from './schemas.js';

export async function registerProcessingRoutes(app, { context }) {
  app.post('/minutes/:id/process', {
    schema: {
      tags: ['minutes'],
      summary: 'Verify the upload, charge for it and draft the minutes',
      description:
        'Without `parts`, retries failed processing, or processes again after a change of language. ' +
        'After a 402 or LANGUAGE_UNAVAILABLE, the server starts by itself once it can.',
      params: idParamsSchema,
      body: z.object({ recordingId: idSchema, parts: recordingPartsSchema }).partial().nullish(),
      response: { 202: RECORD_SCHEMAS.minutes.record },
    },
    async handler({ account, params, body }, reply) {
      const minutes = await requestProcessing(context, account, params.id, body ?? {});
      return reply.status(202).send(minutes);
    },
  });
}
