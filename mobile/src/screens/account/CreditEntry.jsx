import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMinutesTitle } from '../../components/minutesLabels.js';
import { Text } from '../../components/Text.jsx';
import { useDateFormatters } from '../../i18n/useDateFormatters.js';
import { useGetRecordQuery } from '../../store/records.js';
import { useFormatCredit } from './useFormatCredit.js';

export function CreditEntry({ entry }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatters();
  const { formatMinutes } = useFormatCredit();
  const { data: minutes } = useGetRecordQuery(
    { entityName: 'minutes', id: entry.minutesId },
    { skip: !entry.minutesId },
  );
  const isCharge = entry.minutes < 0;
  const kindName = t(`account.credit.kinds.${entry.kind}`);
  const time = formatDateTime(entry.createdAt);

  return (
    <View accessible className="flex-row items-center gap-3 border-t border-border px-1 pt-3">
      <View className="flex-1">
        <Text weight="medium" numberOfLines={2}>
          {minutes ? getMinutesTitle(minutes, t) : kindName}
        </Text>
        <Text variant="caption" color="muted">
          {minutes ? `${kindName} · ${time}` : time}
        </Text>
      </View>
      <Text variant="label" color={isCharge ? 'foreground' : 'success'} isTabular>
        {(isCharge ? '−' : '+') + formatMinutes(Math.abs(entry.minutes))}
      </Text>
    </View>
  );
}
