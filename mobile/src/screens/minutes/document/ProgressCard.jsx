import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card.jsx';
import { ProgressBar } from '../../../components/ProgressBar.jsx';
import { Spinner } from '../../../components/Spinner.jsx';
import { Text } from '../../../components/Text.jsx';

function formatRemainingTime(remainingSec, t) {
  if (remainingSec === null) return '';
  if (remainingSec < 60) return t('minutes.status.almostDone');
  return t('minutes.status.remaining', { count: Math.round(remainingSec / 60) });
}

/** `progress` runs from 0 to 1. */
export function ProgressCard({ title, step, progress, remainingSec = null }) {
  const { t } = useTranslation();
  const percentText = t('minutes.status.percent', { percent: Math.round(progress * 100) });
  return (
    <Card isHighlighted contentClassName="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <Spinner />
        <View className="flex-1" aria-live="polite">
          <Text variant="heading">{title}</Text>
          {Boolean(step) && <Text>{step}</Text>}
        </View>
      </View>
      <View className="gap-1.5">
        <ProgressBar label={title} progress={progress} />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption" weight="semibold" isTabular>
            {percentText}
          </Text>
          <Text variant="caption">{formatRemainingTime(remainingSec, t)}</Text>
        </View>
      </View>
      <Text variant="caption" color="muted">
        {t('minutes.status.canType')}
      </Text>
    </Card>
  );
}
