import { RECORD_SCHEMAS } from '@chalkline/domain/recordSchemas';
import { authorizeRecordAccess } from '../services/access.js';
import { idParamsSchema } from './schemas.js';

export async function registerMinutesRoutes(app) {
  app.get('/minutes/:id', {
    schema: {
      tags: ['minutes'],
      summary: 'Get minutes with their processing status',
      params: idParamsSchema,
      response: { 200: RECORD_SCHEMAS.minutes.record },
    },
    handler: ({ account, params }) => authorizeRecordAccess(account, 'minutes', params.id),
  });
}
