import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { useMessages } from '../../components/useMessages.js';
import { useDevice } from '../../store/deviceContext.js';
import { useRestorePurchasesMutation } from '../../store/purchases.js';
import { selectIsMember } from '../../store/session.js';
import { selectSyncStatus } from '../../store/syncStatus.js';

const selectCanRestore = (state) => selectIsMember(state) && selectSyncStatus(state).isOnline;

/**
 * Finishes a member's interrupted purchases: on launch, on reconnecting, on returning to the
 * foreground, and when the store reports a payment. A failure is left for the next of these.
 */
export function PurchaseRestorer({ billing }) {
  const { t } = useTranslation();
  const { lifecycle } = useDevice();
  const { showSuccess } = useMessages();
  const canRestore = useSelector(selectCanRestore);
  const [restorePurchases] = useRestorePurchasesMutation();

  const restoreAndReport = useLatestCallback(async () => {
    const { data } = await restorePurchases();
    if (data?.restoredCount > 0) showSuccess(t('account.credit.restored'));
  });

  useEffect(() => {
    if (!canRestore) return undefined;
    const subscriptions = [
      billing.subscribe(restoreAndReport),
      lifecycle.subscribe((isActive) => isActive && restoreAndReport()),
    ];
    restoreAndReport();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [billing, canRestore, lifecycle, restoreAndReport]);

  return null;
}
