import { useTranslation } from 'react-i18next';
import { AutosaveField } from '../../components/AutosaveField.jsx';
import { Banner } from '../../components/Banner.jsx';
import { Button } from '../../components/Button.jsx';
import { getMinutesName } from '../../components/minutesLabels.js';
import { OfflineNotice } from '../../components/OfflineNotice.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Section } from '../../components/Section.jsx';
import { formatDuration } from '../../i18n/dates.js';
import { useGetRecordQuery, useListRecordsQuery } from '../../store/records.js';
import { AttendeeList } from '../minutes/AttendeeList.jsx';
import { RecordingTimeline } from './RecordingTimeline.jsx';

function DetailFields({ minutes }) {
  const { t } = useTranslation();
  return (
    <>
      <AutosaveField
        entityName="minutes"
        record={minutes}
        fieldName="title"
        label={t('recorder.details.titleLabel')}
        isOptional
        placeholder={getMinutesName(minutes, t)}
        enterKeyHint="done"
      />
      <Section title={t('minutes.attendees.title')}>
        <AttendeeList minutesId={minutes.id} />
      </Section>
    </>
  );
}

/** Stop has already queued the recording, so nothing here is required. */
export function RecordingDetailsScreen({ navigation, route }) {
  const { minutesId } = route.params;
  const { t } = useTranslation();
  const minutesQuery = useGetRecordQuery({ entityName: 'minutes', id: minutesId });
  const recordingsQuery = useListRecordsQuery({ entityName: 'recording', where: { minutesId } });
  const recording = recordingsQuery.data?.[0];

  const footer = (
    <Button
      label={t('recorder.details.openMinutes')}
      onPress={() => navigation.replace('MinutesEditor', { minutesId })}
    />
  );
  return (
    <Screen title={t('recorder.details.title')} footer={footer}>
      {recording && (
        <>
          <Banner
            tone="success"
            title={t('recorder.details.saved', { duration: formatDuration(recording.durationSec) })}
            message={t('recorder.details.queued')}
          />
          <RecordingTimeline minutesId={minutesId} gaps={recording.gaps} />
        </>
      )}
      <OfflineNotice message={t('recorder.offline')} />
      <QueryView query={minutesQuery} shape="form">
        {(minutes) => <DetailFields minutes={minutes} />}
      </QueryView>
    </Screen>
  );
}
