import { RECORD_SCHEMAS } from '@chalkline/domain/recordSchemas';
import { z } from 'zod';
import { CURSOR_PATTERN, getChanges } from '../services/changes.js';

const changeSchemas = Object.entries(RECORD_SCHEMAS).map(([entityName, { record }]) =>
  z.object({ entityName: z.literal(entityName), record }),
);
const pageSchema = z.object({
  changes: z.array(z.discriminatedUnion('entityName', changeSchemas)),
  removals: z.array(z.object({ entityName: z.string(), id: z.uuid() })),
  cursor: z.string(),
  hasMore: z.boolean(),
});

export async function registerChangeRoutes(app) {
  app.get('/changes', {
    schema: {
      tags: ['changes'],
      summary: 'Get one page of the records that changed after a cursor, parents first',
      querystring: z.object({ since: z.string().regex(CURSOR_PATTERN).optional() }),
      response: { 200: pageSchema },
    },
    handler: ({ account, query }) => getChanges(account, query.since),
  });
}
