import { z } from 'zod';
import { redeemPurchase } from '../services/purchases.js';
import { creditSchema } from './credit.js';

const receiptSchema = z.object({
  platform: z.enum(['ios', 'android']),
  productId: z.string().max(200),
  transactionId: z.string().max(200).nullish(),
  purchaseToken: z.string().max(20_000).nullish(),
});

export async function registerPurchaseRoutes(app, { context }) {
  app.post('/credit/purchases', {
    config: { access: 'member', rateLimit: { max: 60, timeWindow: '1 minute' } },
    schema: {
      tags: ['credit'],
      summary: 'Verify a purchase with its store, and credit it once',
      body: receiptSchema,
      response: { 200: creditSchema },
    },
    handler: ({ account, body }) => redeemPurchase(context, account, body),
  });
}
