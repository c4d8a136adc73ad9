import { AppError } from '@chalkline/domain/errors';
import { Platform } from 'react-native';
import { defineBilling } from '../src/billing.js';
import { createSerialQueue } from '../src/core/serialQueue.js';
import { storeClient } from './storeClient.js';

const isPaid = (purchase) => purchase.purchaseState === 'purchased';

async function listVerifiableProducts(server) {
  const { billing } = await server.getCapabilities();
  return billing.platforms.includes(Platform.OS) ? billing.products : [];
}

async function getProducts(server) {
  const products = await listVerifiableProducts(server);
  if (products.length === 0) return [];
  const storeProducts = await storeClient.listProducts(products.map(({ productId }) => productId));
  return products.flatMap((product) => {
    const storeProduct = storeProducts.find(({ id }) => id === product.productId);
    return storeProduct ? [{ ...product, displayPrice: storeProduct.displayPrice }] : [];
  });
}

// The store keeps a purchase until it is consumed, and the server credits each one once.
async function redeemPurchase(purchase, server) {
  const { productId, transactionId, purchaseToken } = purchase;
  await server.submitPurchase({ platform: Platform.OS, productId, transactionId, purchaseToken });
  await storeClient.consumePurchase(purchase);
}

/** Returns the product ids of the purchases that it has redeemed. */
async function redeemUnfinishedPurchases(server) {
  const productIds = [];
  for (const purchase of (await storeClient.listUnfinishedPurchases()).filter(isPaid)) {
    try {
      await redeemPurchase(purchase, server);
      productIds.push(purchase.productId);
    } catch (error) {
      // A refused purchase stays with the store, and must not block the others.
      if (error.code !== 'PURCHASE_INVALID') throw error;
    }
  }
  return productIds;
}

async function purchaseProduct(productId, server) {
  const products = await listVerifiableProducts(server);
  if (!products.some((product) => product.productId === productId)) {
    throw new AppError('BILLING_UNAVAILABLE', `the server cannot verify productId (${productId})`);
  }
  // An unfinished purchase of `productId` is redeemed first, which prevents a second payment.
  if ((await redeemUnfinishedPurchases(server)).includes(productId)) return { status: 'purchased' };

  const purchase = await storeClient.requestPurchase(productId);
  if (purchase.purchaseState === 'cancelled') return { status: 'cancelled' };
  if (!isPaid(purchase)) return { status: 'pending' };
  try {
    await redeemPurchase(purchase, server);
    return { status: 'purchased' };
  } catch (error) {
    if (error.code === 'PURCHASE_INVALID') throw error;
    return { status: 'pending' };
  }
}

async function restorePurchases(server) {
  if ((await listVerifiableProducts(server)).length === 0) return { restoredCount: 0 };
  return { restoredCount: (await redeemUnfinishedPurchases(server)).length };
}

/** Returns the Billing of the App Store and Google Play. */
export function createStoreBilling() {
  // Closing the payment sheet starts a restore, which must not redeem the same purchase.
  const enqueueTask = createSerialQueue();
  return defineBilling({
    getProducts,
    purchase: (productId, server) => enqueueTask(() => purchaseProduct(productId, server)),
    restore: (server) => enqueueTask(() => restorePurchases(server)),
    subscribe: storeClient.subscribe,
  });
}
