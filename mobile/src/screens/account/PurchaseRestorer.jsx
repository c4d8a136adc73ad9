import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { useMessages } from '../../components/useMessages.js';
import { useDevice } from '../../store/deviceContext.js';
import { useRestorePurchasesMutation } from '../../store/purchases.js';
import { selectIsMember } from '../../store/session.js';
import { selectSyncStatus } from '../../store/syncStatus.js';

const RETRY_DELAY_MS = 60_000;
const RETRIED_ERROR_CODES = ['NETWORK_UNAVAILABLE', 'SERVICE_UNAVAILABLE'];

const selectCanRestore = (state) => selectIsMember(state) && selectSyncStatus(state).isOnline;

/**
 * Finishes a member's interrupted purchases: on launch, on reconnecting, on returning to the
 * foreground, and when the store reports a payment. It keeps trying while the server is down.
 */
export function PurchaseRestorer({ billing }) {
  const { t } = useTranslation();
  const { lifecycle } = useDevice();
  const { showSuccess } = useMessages();
  const canRestore = useSelector(selectCanRestore);
  const [restorePurchases, { error }] = useRestorePurchasesMutation();

  const restorePendingPurchases = useLatestCallback(async () => {
    const { data } = await restorePurchases();
    if (data?.restoredCount > 0) showSuccess(t('account.credit.restored'));
  });

  useEffect(() => {
    if (!canRestore) return undefined;
    const subscriptions = [
      billing.subscribe(restorePendingPurchases),
      lifecycle.subscribe((isActive) => isActive && restorePendingPurchases()),
    ];
    restorePendingPurchases();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [billing, canRestore, lifecycle, restorePendingPurchases]);

  useEffect(() => {
    if (!canRestore || !RETRIED_ERROR_CODES.includes(error?.code)) return undefined;
    const timer = setTimeout(restorePendingPurchases, RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canRestore, error, restorePendingPurchases]);

  return null;
}
