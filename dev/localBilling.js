import { defineBilling } from '../mobile/src/billing.js';

const PRODUCTS = [
  { productId: 'credit_120', minutes: 120, displayPrice: '€9.99' },
  { productId: 'credit_600', minutes: 600, displayPrice: '€39.99' },
  { productId: 'credit_3000', minutes: 3000, displayPrice: '€149.99' },
];

/** A Billing that adds credit at once, without a payment. */
export const localBilling = defineBilling({
  getProducts: async () => PRODUCTS,
  async purchase(productId, server) {
    await server.callRoute('POST', '/dev/credit', { json: { productId } });
    return { status: 'purchased' };
  },
  // A local purchase is never left unfinished.
  restore: async () => ({ restoredCount: 0 }),
  subscribe: () => () => {},
});
