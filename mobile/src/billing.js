const METHOD_NAMES = ['getProducts', 'purchase', 'restore', 'subscribe'];

/**
 * Checks and returns an implementation of Billing, which the entry file passes to `createApp`.
 * `server` is the signed-in member's server client.
 *
 * - `getProducts(server)` resolves to a list of `{ productId, minutes, displayPrice }`. The list is
 *   empty where the server cannot verify purchases.
 * - `purchase(productId, server)` resolves to `{ status }`: "purchased" once the server has added
 *   the credit, "cancelled", or "pending" for a purchase that `restore` has to finish.
 * - `restore(server)` finishes interrupted purchases, and resolves to `{ restoredCount }`.
 * - `subscribe(listener)` reports that `restore` may have work, and returns an unsubscribe function.
 */
export function defineBilling(implementation) {
  const missingName = METHOD_NAMES.find((name) => typeof implementation[name] !== 'function');
  if (missingName) throw new TypeError(`implementation lacks the Billing method ${missingName}`);
  return implementation;
}
