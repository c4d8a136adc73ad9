import { baseApi } from './baseApi.js';

// The purchase stands even if this fails, and sync repeats a failed refresh automatically.
const refreshBalance = (sync) => sync.refreshCredit().catch(() => {});

async function purchaseCredit({ billing, server, sync }, productId) {
  const result = await billing.purchase(productId, server);
  if (result.status === 'purchased') await refreshBalance(sync);
  return result;
}

async function restorePurchases({ billing, server, sync }) {
  const result = await billing.restore(server);
  if (result.restoredCount > 0) await refreshBalance(sync);
  return result;
}

export const { useListProductsQuery, usePurchaseCreditMutation, useRestorePurchasesMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      listProducts: build.query({
        query: () => (context) => context.billing.getProducts(context.server),
        // Prices follow the store's account, and products the server.
        keepUnusedDataFor: 0,
      }),
      purchaseCredit: build.mutation({
        query: (productId) => (context) => purchaseCredit(context, productId),
      }),
      restorePurchases: build.mutation({ query: () => restorePurchases }),
    }),
  });
