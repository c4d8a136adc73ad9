import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useMessages } from '../../components/useMessages.js';
import {
  useListProductsQuery,
  usePurchaseCreditMutation,
  useRestorePurchasesMutation,
} from '../../store/purchases.js';
import { selectSyncStatus } from '../../store/syncStatus.js';
import { useFormatCredit } from './useFormatCredit.js';

/** Holds the products, the selected one, and the Buy and Restore actions with their messages. */
export function usePurchases() {
  const { t } = useTranslation();
  const { formatHours } = useFormatCredit();
  const { reportFailure, showInfo, showSuccess, showWarning } = useMessages();
  const isOnline = useSelector((state) => selectSyncStatus(state).isOnline);
  const productsQuery = useListProductsQuery(undefined, { skip: !isOnline });
  const [purchaseCredit, { isLoading: isBuying }] = usePurchaseCreditMutation();
  const [restorePurchases, { isLoading: isRestoring }] = useRestorePurchasesMutation();
  const [selectedId, selectProduct] = useState(null);

  const products = productsQuery.currentData ?? [];
  const selectedProduct = products.find(({ productId }) => productId === selectedId) ?? products[0];

  async function buySelectedProduct() {
    const { data } = await reportFailure(purchaseCredit(selectedProduct.productId));
    if (data?.status === 'pending') showWarning(t('account.credit.pending'));
    if (data?.status === 'purchased') {
      showSuccess(t('account.credit.purchased', { amount: formatHours(selectedProduct.minutes) }));
    }
  }

  async function restorePendingPurchases() {
    const { data } = await reportFailure(restorePurchases());
    if (data?.restoredCount === 0) showInfo(t('account.credit.nothingToRestore'));
    if (data?.restoredCount > 0) showSuccess(t('account.credit.restored'));
  }

  return {
    productsQuery,
    selectedProduct,
    selectProduct,
    buySelectedProduct,
    isBuying,
    restorePendingPurchases,
    isRestoring,
  };
}
