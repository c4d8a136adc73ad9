import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { addNativeListener, getNativeState } from './nativeState.js';

// Follows ExpoIapModule.swift and ExpoIapModule.kt. It cannot show that a real store agrees.

const PRICES = { credit_120: '£8.99', credit_600: '£34.99' };

const isIos = Platform.OS === 'ios';
const getStoreState = () => getNativeState().store;

/** `onPaid(id, productId)` tells the store's web API of a payment. */
export function createStoreState(onPaid) {
  // `paymentOutcome` is "purchased", "pending" or an error code of expo-iap.
  return { paymentOutcome: 'purchased', paymentCount: 0, unfinishedPurchases: new Map(), onPaid };
}

function addPendingPurchase(productId) {
  const id = randomUUID();
  const purchase = {
    id,
    productId,
    transactionId: isIos ? id : `GPA.${id}`,
    purchaseToken: isIos ? 'signed-transaction' : id,
    store: isIos ? 'apple' : 'google',
    purchaseState: 'pending',
    transactionDate: Date.now(),
    quantity: 1,
    isAutoRenewing: false,
  };
  getStoreState().unfinishedPurchases.set(id, purchase);
  return purchase;
}

/** Completes the payment of a pending `purchase`, as a bank or an approver would. */
export async function completePayment(purchase) {
  await getStoreState().onPaid(purchase.id, purchase.productId);
  getStoreState().paymentCount += 1;
  purchase.purchaseState = 'purchased';
  getNativeState().events.emit('purchase-updated', { ...purchase });
}

function throwStoreError(code) {
  const payload = { code, message: code, platform: Platform.OS };
  getNativeState().events.emit('purchase-error', payload);
  throw new Error(`OPENIAP_ERROR_JSON:${JSON.stringify(payload)}`);
}

async function requestPurchase(productId) {
  const { paymentOutcome } = getStoreState();
  if (!['purchased', 'pending'].includes(paymentOutcome)) throwStoreError(paymentOutcome);
  const purchase = addPendingPurchase(productId);
  if (paymentOutcome === 'purchased') await completePayment(purchase);
  else if (isIos) throwStoreError('deferred-payment');
  else getNativeState().events.emit('purchase-updated', { ...purchase });
  return { ...purchase };
}

const listPurchases = () => [...getStoreState().unfinishedPurchases.values()];
const removePurchase = async (id) => getStoreState().unfinishedPurchases.delete(id);
const listProducts = async (skus) =>
  skus
    .filter((id) => id in PRICES)
    .map((id) => ({ id, platform: Platform.OS, type: 'in-app', displayPrice: PRICES[id] }));

const IOS_METHODS = {
  fetchProducts: ({ skus }) => listProducts(skus),
  requestPurchase: ({ request }) => requestPurchase(request.apple.sku),
  getPendingTransactionsIOS: async () =>
    listPurchases().filter(({ purchaseState }) => purchaseState === 'purchased'),
  finishTransaction: ({ id }) => removePurchase(id),
};

const ANDROID_METHODS = {
  fetchProducts: (type, skus) => listProducts(skus),
  requestPurchase: async ({ skus }) => [await requestPurchase(skus[0])],
  getAvailableItems: async () => listPurchases(),
  consumePurchaseAndroid: removePurchase,
};

const nativeModule = {
  initConnection: async () => true,
  addListener: addNativeListener,
  ...(isIos ? IOS_METHODS : ANDROID_METHODS),
};

export const NATIVE_ERROR_CODES = {};
export const getNativeModule = () => nativeModule;
export default nativeModule;
