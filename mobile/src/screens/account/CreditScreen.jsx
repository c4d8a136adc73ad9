import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.jsx';
import { List } from '../../components/List.jsx';
import { MemberGate } from '../../components/MemberGate.jsx';
import { OfflineNotice } from '../../components/OfflineNotice.jsx';
import { QueryScreen } from '../../components/QueryScreen.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Text } from '../../components/Text.jsx';
import { usePullToSync } from '../../components/usePullToSync.js';
import { useGetCreditHistoryQuery, useRefreshCreditMutation } from '../../store/credit.js';
import { selectIsMember } from '../../store/session.js';
import { BalanceCard } from './BalanceCard.jsx';
import { CreditEntry } from './CreditEntry.jsx';
import { ProductList } from './ProductList.jsx';
import { useFormatCredit } from './useFormatCredit.js';
import { usePurchases } from './usePurchases.js';

const renderEntry = ({ item }) => <CreditEntry entry={item} />;

function MemberCredit() {
  const { t } = useTranslation();
  const { formatHours } = useFormatCredit();
  const pullToSyncProps = usePullToSync();
  const historyQuery = useGetCreditHistoryQuery();
  // A history that was never fetched is null.
  const entries = historyQuery.data === null ? [] : historyQuery.data?.entries;
  const [refreshCredit] = useRefreshCreditMutation();
  const { selectedProduct, ...purchases } = usePurchases();

  useEffect(() => {
    refreshCredit();
  }, [refreshCredit]);

  const header = (
    <>
      <OfflineNotice message={t('account.credit.offline')} />
      <BalanceCard />
      <ProductList
        query={purchases.productsQuery}
        selectedProduct={selectedProduct}
        onSelect={purchases.selectProduct}
      />
      {selectedProduct && (
        <Button
          label={t('account.credit.restore')}
          variant="plain"
          size="small"
          className="-my-2 -ml-2 self-start"
          isLoading={purchases.isRestoring}
          onPress={purchases.restorePendingPurchases}
        />
      )}
      {entries?.length > 0 && (
        <Text variant="heading" role="heading" className="px-1 pt-2">
          {t('account.credit.history')}
        </Text>
      )}
    </>
  );

  const footer = selectedProduct && (
    <Button
      label={t('account.credit.buy', {
        amount: formatHours(selectedProduct.minutes),
        price: selectedProduct.displayPrice,
      })}
      isLoading={purchases.isBuying}
      onPress={purchases.buySelectedProduct}
    />
  );

  if (historyQuery.error)
    return <QueryScreen title={t('account.credit.title')} query={historyQuery} />;

  return (
    <Screen title={t('account.credit.title')} layout="list" footer={footer}>
      <List
        query={{ ...historyQuery, data: entries }}
        header={header}
        renderItem={renderEntry}
        {...pullToSyncProps}
      />
    </Screen>
  );
}

export function CreditScreen() {
  const { t } = useTranslation();
  const isMember = useSelector(selectIsMember);
  if (isMember) return <MemberCredit />;
  return (
    <Screen title={t('account.credit.title')}>
      <MemberGate message={t('account.credit.guest')} />
    </Screen>
  );
}
