import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card.jsx';
import { Text } from '../../components/Text.jsx';
import { useGetCreditQuery } from '../../store/credit.js';
import { useFormatCredit } from './useFormatCredit.js';

export function BalanceCard() {
  const { t } = useTranslation();
  const { formatCount } = useFormatCredit();
  const { data: credit } = useGetCreditQuery();
  if (!credit) return null;

  const amount = formatCount(credit.minutesRemaining);
  const unit = t('account.credit.remaining', { count: credit.minutesRemaining });
  return (
    <Card isHighlighted contentClassName="gap-1 px-4 pb-4 pt-2">
      <View
        accessible
        role="summary"
        aria-label={`${amount} ${unit}`}
        className="flex-row flex-wrap items-baseline gap-x-2"
      >
        <Text variant="display">{amount}</Text>
        <Text variant="label" color="accentText">
          {unit}
        </Text>
      </View>
      <Text variant="caption" color="muted">
        {t('account.credit.explanation')}
      </Text>
    </Card>
  );
}
