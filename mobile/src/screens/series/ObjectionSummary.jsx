import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text.jsx';
import { useDateFormatters } from '../../i18n/useDateFormatters.js';

/** Who objected, when, and to what. `minutesTitle` names the minutes when other minutes show the objection. */
export function ObjectionSummary({ objection: { raisedBy, raisedOn, point, text }, minutesTitle }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const subject = [minutesTitle, point].filter(Boolean).join(', ');
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label" className="shrink">
          {raisedBy}
        </Text>
        <Text variant="caption" color="muted">
          {formatDate(raisedOn)}
        </Text>
      </View>
      {Boolean(subject) && (
        <Text variant="caption" weight="semibold" color="accentText">
          {t('series.objections.subject', { subject })}
        </Text>
      )}
      {Boolean(text) && <Text>{text}</Text>}
    </View>
  );
}
