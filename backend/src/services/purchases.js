import { AppError } from '@chalkline/domain/errors';
import { findUserByEmail } from '../repositories/accounts.js';
import { insertPurchase } from '../repositories/purchases.js';
import { withAccountLock } from './access.js';
import { getCredit } from './credit.js';
import { addCredit } from './processing.js';

/** Verifies a purchase with its store, and credits it unless it was credited before. */
export async function redeemPurchase(context, account, receipt) {
  const { platform, productId } = receipt;
  const store = context.stores[platform];
  if (!store) throw new AppError('BILLING_UNAVAILABLE', `platform (${platform}) is not configured`);
  const product = context.settings.creditProducts.find((entry) => entry.productId === productId);
  if (!product) throw new AppError('PURCHASE_INVALID', `productId (${productId}) is unknown`);
  const purchase = await store.findPurchase(receipt);
  if (!purchase) {
    throw new AppError('PURCHASE_INVALID', `the store has no such paid purchase of ${productId}`);
  }

  return withAccountLock(account, async (lockedAccount) => {
    const { purchaseId, quantity } = purchase;
    if (await insertPurchase(lockedAccount.database, { platform, purchaseId, productId })) {
      await addCredit(lockedAccount, {
        kind: 'purchase',
        minutes: product.minutes * quantity,
      });
    }
    return getCredit(lockedAccount);
  });
}

/** Adds credit without a payment, and returns the new balance. No production route calls this. */
export function grantCredit(context, { userId, minutes, kind = 'grant' }) {
  return withAccountLock({ database: context.database, userId }, async (account) => {
    await addCredit(account, { kind, minutes });
    return getCredit(account);
  });
}

export async function grantCreditByEmail(context, { email, minutes }) {
  const user = await findUserByEmail(context.database, email);
  if (!user) throw new AppError('NOT_FOUND', `No member has signed in with ${email}.`);
  return grantCredit(context, { userId: user.id, minutes });
}
