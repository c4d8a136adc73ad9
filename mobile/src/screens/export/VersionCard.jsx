import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner.jsx';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { Detail } from '../../components/Detail.jsx';
import { Pill } from '../../components/Pill.jsx';
import { Text } from '../../components/Text.jsx';
import { useDateFormatters } from '../../i18n/useDateFormatters.js';
import { useTranslateError } from '../../i18n/useTranslateError.js';
import { DeliveryList } from './DeliveryList.jsx';

function getStatusPillProps({ kind, deliveries, errorCode }, t) {
  const states = deliveries.filter(({ isSenderCopy }) => !isSenderCopy).map(({ state }) => state);
  if (kind !== 'sent' || states.includes('accepted')) {
    return { tone: 'success', label: t(`export.versions.kinds.${kind}`) };
  }
  return states.includes('waiting') && !errorCode
    ? { tone: 'warning', label: t('export.versions.queued') }
    : { tone: 'danger', label: t('export.versions.notSent') };
}

export function VersionCard({ version, isReplaced }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const translateError = useTranslateError();
  const { formatDateTime } = useDateFormatters();
  const { id: versionId, revision, sentAt, pdfSha256, deliveries, errorCode } = version;

  return (
    <Card contentClassName="gap-3 p-4">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="heading" role="heading" className="grow">
            {t('export.issue', { revision })}
          </Text>
          {isReplaced && <Pill label={t('export.versions.replaced')} />}
          <Pill {...getStatusPillProps(version, t)} />
        </View>
        <Detail icon={CalendarDays} text={formatDateTime(sentAt)} />
      </View>
      {Boolean(errorCode) && (
        <Banner
          tone="danger"
          message={translateError({ code: errorCode, details: {} })}
          action={{
            label: t('export.versions.showProblem'),
            onPress: () => navigation.navigate('SyncProblems'),
          }}
        />
      )}
      <Button
        icon={FileText}
        label={t('export.versions.openPdf')}
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('VersionPdf', { versionId })}
      />
      <DeliveryList deliveries={deliveries} />
      <View className="border-t border-border pt-3">
        <Text variant="caption" weight="semibold" color="muted">
          {t('export.versions.checksum')}
        </Text>
        <Text variant="caption" color="muted" isTabular selectable>
          {pdfSha256}
        </Text>
      </View>
    </Card>
  );
}
