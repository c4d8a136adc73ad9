import { MAX_LINE_LENGTH } from '@chalkline/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.jsx';
import { Button } from '../../components/Button.jsx';
import { getMinutesTitle } from '../../components/minutesLabels.js';
import { OfflineNotice } from '../../components/OfflineNotice.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { Screen } from '../../components/Screen.jsx';
import { TextField } from '../../components/TextField.jsx';
import { useMessages } from '../../components/useMessages.js';
import { formatDuration } from '../../i18n/dates.js';
import {
  useGetRecordQuery,
  useListRecordsQuery,
  useUpdateRecordMutation,
} from '../../store/records.js';
import { AttendeeList } from '../minutes/AttendeeList.jsx';
import { RecordingTimeline } from './RecordingTimeline.jsx';

/** Saves each change, because the user may leave this screen at any moment. */
function TitleField({ minutes }) {
  const { t } = useTranslation();
  const { reportFailure } = useMessages();
  const [updateRecord] = useUpdateRecordMutation();
  const [title, setTitle] = useState(minutes.title);

  function saveTitle(nextTitle) {
    setTitle(nextTitle);
    const fields = { title: nextTitle.trim() };
    reportFailure(updateRecord({ entityName: 'minutes', id: minutes.id, fields }));
  }

  return (
    <TextField
      label={t('recorder.details.titleLabel')}
      isOptional
      placeholder={getMinutesTitle({ ...minutes, title: '' }, t)}
      maxLength={MAX_LINE_LENGTH}
      returnKeyType="done"
      value={title}
      onValueChange={saveTitle}
    />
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
      <QueryView query={minutesQuery}>{(minutes) => <TitleField minutes={minutes} />}</QueryView>
      <AttendeeList minutesId={minutesId} />
    </Screen>
  );
}
