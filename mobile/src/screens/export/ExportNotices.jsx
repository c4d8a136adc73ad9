import { listUnnamedSpeakers } from '@chalkline/domain/snapshots';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Banner } from '../../components/Banner.jsx';
import { Text } from '../../components/Text.jsx';
import { useGetRecordQuery, useListRecordsQuery } from '../../store/records.js';

// Many mailboxes accept 20 MB, and an attachment grows by a third in transit.
const MAX_MAILABLE_MEGABYTES = 14;

function useRecordCount(entityName, where) {
  return useListRecordsQuery({ entityName, where }).data?.length ?? 0;
}

function useWordingNotices(snapshot) {
  const { t } = useTranslation();
  const { minutesId } = snapshot;
  const { data: minutes } = useGetRecordQuery({ entityName: 'minutes', id: minutesId });
  const proposalCount =
    useRecordCount('suggestion', { minutesId, state: 'pending' }) +
    useRecordCount('sectionValue', { minutesId, isProposed: true });
  const speakers = listUnnamedSpeakers(snapshot);
  return [
    minutes && minutes.status !== 'ready' && t('export.notices.unfinished'),
    speakers.length > 0 &&
      t('export.notices.unnamedSpeakers', {
        count: speakers.length,
        speakers: speakers.join(', '),
      }),
    proposalCount > 0 && t('export.notices.proposals', { count: proposalCount }),
  ].filter(Boolean);
}

/** Points out what the user may want to correct before `rendered` is issued. */
export function ExportNotices({ snapshot, rendered, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wordingNotices = useWordingNotices(snapshot);
  const { missingPictureCount = 0, isLogoMissing, bytes = [] } = rendered ?? {};
  const megabytes = Math.round(bytes.length / 1e6);
  const notices = [
    ...wordingNotices,
    missingPictureCount > 0 && t('export.notices.missingPictures', { count: missingPictureCount }),
    isLogoMissing && t('export.notices.missingLogo'),
    megabytes > MAX_MAILABLE_MEGABYTES && t('export.notices.largeFile', { megabytes }),
  ].filter(Boolean);
  if (notices.length === 0) return null;

  const openMinutes = () => navigation.popTo('MinutesEditor', { minutesId: snapshot.minutesId });
  const action =
    missingPictureCount > 0 || isLogoMissing
      ? { label: t('common.retry'), onPress: () => onRetry() }
      : { label: t('export.notices.openMinutes'), onPress: openMinutes };

  return (
    <ScrollView className="max-h-48 shrink-0 grow-0" alwaysBounceVertical={false}>
      <Banner tone="warning" action={action}>
        {notices.map((notice) => (
          <Text key={notice} variant="caption">
            {notice}
          </Text>
        ))}
      </Banner>
    </ScrollView>
  );
}
