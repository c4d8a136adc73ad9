import PenOff from 'lucide-react-native/icons/pen-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card.jsx';
import { Detail } from '../../../components/Detail.jsx';
import { Text } from '../../../components/Text.jsx';
import { useDateFormatters } from '../../../i18n/useDateFormatters.js';
import { SignatureDrawing } from './SignatureDrawing.jsx';

const THUMBNAIL_STROKE_WIDTH = 8;

export function SignatureCard({ signature: { name, capacity, pathData, signedAt }, timeZone }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatters();
  return (
    <Card contentClassName="flex-row items-center gap-3 p-4">
      <View className="flex-1">
        <Text variant="label">{name}</Text>
        {Boolean(capacity) && <Text variant="caption">{capacity}</Text>}
        <Text variant="caption" color="muted">
          {formatDateTime(signedAt, timeZone)}
        </Text>
        {!pathData && (
          <Detail icon={PenOff} color="warning" text={t('sections.signatures.declined')} />
        )}
      </View>
      {Boolean(pathData) && (
        <View className="h-16 w-28 overflow-hidden rounded-control border border-border bg-paper">
          <SignatureDrawing pathData={pathData} strokeWidth={THUMBNAIL_STROKE_WIDTH} />
        </View>
      )}
    </Card>
  );
}
