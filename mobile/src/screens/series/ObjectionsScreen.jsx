import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner.jsx';
import { Card } from '../../components/Card.jsx';
import { List } from '../../components/List.jsx';
import { getMinutesTitle } from '../../components/minutesLabels.js';
import { Pill } from '../../components/Pill.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useDateFormatters } from '../../i18n/useDateFormatters.js';
import { useToday } from '../../i18n/useToday.js';
import { useGetRecordQuery, useListRecordsQuery } from '../../store/records.js';
import { useFindLatestVersionQuery } from '../../store/series.js';
import { QuotedText } from '../projects/QuotedText.jsx';
import { ObjectionSummary } from './ObjectionSummary.jsx';

function ObjectionCard({ objection, version, onPress }) {
  const { t } = useTranslation();
  const { sentVersionId, raisedOn, outcome } = objection;
  const deadline = sentVersionId === version?.id ? version.objectionDeadline : null;
  const isLate = deadline !== null && raisedOn > deadline;
  return (
    <Card contentClassName="gap-3 p-4" onPress={onPress}>
      <ObjectionSummary objection={objection} />
      {Boolean(outcome) && (
        <QuotedText label={t('series.objections.fields.outcome')} text={outcome} />
      )}
      {(!outcome || isLate) && (
        <View className="flex-row flex-wrap gap-2">
          {!outcome && <Pill tone="warning" label={t('series.objections.noOutcome')} />}
          {isLate && <Pill label={t('series.objections.late')} />}
        </View>
      )}
    </Card>
  );
}

function DeadlineBanner({ deadline }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const key = useToday() > deadline ? 'periodEnded' : 'periodEnds';
  return (
    <Banner
      icon={CalendarClock}
      message={t(`series.objections.${key}`, { date: formatDate(deadline) })}
    />
  );
}

export function ObjectionsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { minutesId } = route.params;
  const { data: minutes } = useGetRecordQuery({ entityName: 'minutes', id: minutesId });
  const { data: version } = useFindLatestVersionQuery(minutesId);
  const query = useListRecordsQuery({ entityName: 'objection', where: { minutesId } });
  const emptyKey = version === null ? 'unsent' : 'empty';

  const openForm = (objectionId) =>
    navigation.navigate('ObjectionForm', { minutesId, projectId: minutes.projectId, objectionId });
  const addAction = { icon: Plus, label: t('series.objections.new'), onPress: () => openForm() };

  return (
    <Screen
      title={t('series.objections.title')}
      subtitle={minutes && getMinutesTitle(minutes, t)}
      layout="list"
      floatingAction={minutes && version && addAction}
    >
      <List
        query={query}
        header={
          version?.objectionDeadline && <DeadlineBanner deadline={version.objectionDeadline} />
        }
        renderItem={({ item }) => (
          <ObjectionCard objection={item} version={version} onPress={() => openForm(item.id)} />
        )}
        empty={{
          icon: MessageSquareWarning,
          title: t(`series.objections.${emptyKey}.title`),
          message: t(`series.objections.${emptyKey}.message`),
        }}
      />
    </Screen>
  );
}
