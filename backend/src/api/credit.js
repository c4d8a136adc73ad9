import { z } from 'zod';
import { getCredit, getCreditHistory } from '../services/credit.js';

const tags = ['credit'];
const entrySchema = z.object({
  id: z.uuid(),
  kind: z.enum(['trial', 'purchase', 'grant', 'charge', 'refund', 'transfer']),
  minutes: z.int(),
  minutesId: z.uuid().nullable(),
  createdAt: z.iso.datetime(),
});

export const creditSchema = z.object({ minutesRemaining: z.int(), syncedAt: z.iso.datetime() });

export async function registerCreditRoutes(app) {
  app.get('/credit', {
    schema: { tags, summary: 'Get the balance', response: { 200: creditSchema } },
    handler: ({ account }) => getCredit(account),
  });

  app.get('/credit/history', {
    schema: {
      tags,
      summary: 'List the ledger, newest first',
      response: { 200: z.object({ entries: z.array(entrySchema) }) },
    },
    handler: ({ account }) => getCreditHistory(account),
  });
}
