import { AppError } from '@chalkline/domain/errors';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';

const STATES_BY_ERROR_CODE = {
  [iap.ErrorCode.UserCancelled]: 'cancelled',
  [iap.ErrorCode.DeferredPayment]: 'pending',
  [iap.ErrorCode.Pending]: 'pending',
};

async function callStore(operation) {
  try {
    // This returns at once while the connection is open.
    await iap.initConnection();
    return await operation();
  } catch (error) {
    throw new AppError('STORE_UNAVAILABLE', `store error (${error.code}): ${error.message}`);
  }
}

async function waitForPurchase(productId) {
  let subscriptions = [];
  try {
    return await new Promise((resolve, reject) => {
      const handlePurchase = (purchase) => purchase?.productId === productId && resolve(purchase);
      subscriptions = [
        iap.purchaseUpdatedListener(handlePurchase),
        iap.purchaseErrorListener(reject),
      ];
      const request = { apple: { sku: productId }, google: { skus: [productId] } };
      // On iOS a transaction that was reported before is only returned, and causes no event.
      iap.requestPurchase({ type: 'in-app', request }).then(handlePurchase, reject);
    });
  } catch (error) {
    if (error.code in STATES_BY_ERROR_CODE) {
      return { purchaseState: STATES_BY_ERROR_CODE[error.code] };
    }
    throw error;
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

/** The App Store or Google Play, whichever this phone has. */
export const storeClient = {
  listProducts: (productIds) =>
    callStore(() => iap.fetchProducts({ skus: productIds, type: 'in-app' })),

  /** Shows the payment sheet. The result's `purchaseState` is "cancelled" if the user closes it. */
  requestPurchase: (productId) => callStore(() => waitForPurchase(productId)),

  // StoreKit's list of available purchases leaves consumables out.
  listUnfinishedPurchases: () =>
    callStore(Platform.OS === 'ios' ? iap.getPendingTransactionsIOS : iap.getAvailablePurchases),

  consumePurchase: (purchase) =>
    callStore(() => iap.finishTransaction({ purchase, isConsumable: true })),

  subscribe(listener) {
    const subscription = iap.purchaseUpdatedListener(() => listener());
    return () => subscription.remove();
  },
};
