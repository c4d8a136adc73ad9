import { PURGE_AFTER_DAYS } from '@chalkline/domain/limits';
import { addDays } from 'date-fns/addDays';
import Clock from 'lucide-react-native/icons/clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { Detail } from '../../components/Detail.jsx';
import { List } from '../../components/List.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Text } from '../../components/Text.jsx';
import { useMessages } from '../../components/useMessages.js';
import { useDateFormatters } from '../../i18n/useDateFormatters.js';
import { useListDeletedProjectsQuery } from '../../store/projects.js';
import { useRestoreRecordMutation } from '../../store/records.js';

function DeletedProjectCard({ project: { id, name, deletedAt } }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const { reportFailure, showSuccess } = useMessages();
  const [restoreRecord] = useRestoreRecordMutation();
  const purgeDate = formatDate(addDays(deletedAt, PURGE_AFTER_DAYS).toISOString());

  async function restoreProject() {
    const { error } = await reportFailure(restoreRecord({ entityName: 'project', id }));
    if (!error) showSuccess(t('projects.deleted.restored'));
  }

  return (
    <Card>
      <Text variant="heading">{name}</Text>
      <Detail icon={Clock} text={t('projects.deleted.purgeDate', { purgeDate })} />
      <Button
        variant="secondary"
        size="small"
        className="mt-2"
        icon={RotateCcw}
        label={t('projects.deleted.restore')}
        aria-label={t('projects.deleted.restoreNamed', { name })}
        onPress={restoreProject}
      />
    </Card>
  );
}

export function RecentlyDeletedScreen() {
  const { t } = useTranslation();
  const query = useListDeletedProjectsQuery();
  const explanation = t('projects.deleted.explanation', { dayCount: PURGE_AFTER_DAYS });
  return (
    <Screen title={t('projects.deleted.title')} layout="list">
      <List
        query={query}
        renderItem={({ item }) => <DeletedProjectCard project={item} />}
        header={query.data?.length > 0 && <Text color="muted">{explanation}</Text>}
        empty={{
          icon: Trash,
          tone: 'neutral',
          title: t('projects.deleted.empty'),
          message: explanation,
        }}
      />
    </Screen>
  );
}
