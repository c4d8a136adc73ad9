import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { getMinutesTitle } from '../../components/minutesLabels.js';
import { QueryView } from '../../components/QueryView.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useListAttendeesQuery } from '../../store/attendees.js';
import { useRecord } from '../../store/recordHooks.js';
import { AttendeeList } from './AttendeeList.jsx';

export function MinutesAttendeesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { minutesId } = route.params;
  const minutes = useRecord('minutes', minutesId);
  const attendeesQuery = useListAttendeesQuery(minutesId);
  return (
    <Screen
      title={t('minutes.attendees.title')}
      subtitle={minutes && getMinutesTitle(minutes, t)}
      footer={<Button label={t('minutes.backToMinutes')} onPress={() => navigation.goBack()} />}
    >
      <QueryView query={attendeesQuery}>{() => <AttendeeList minutesId={minutesId} />}</QueryView>
    </Screen>
  );
}
