import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { List } from '../../components/List.jsx';
import { OfflineNotice } from '../../components/OfflineNotice.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useListConflictsQuery } from '../../store/conflicts.js';
import { useListRefusedEntriesQuery } from '../../store/syncStatus.js';
import { ConflictCard } from './ConflictCard.jsx';
import { RefusedEntryCard } from './RefusedEntryCard.jsx';

function renderProblem({ item }) {
  return item.errorCode ? <RefusedEntryCard entry={item} /> : <ConflictCard conflict={item} />;
}

export function SyncProblemsScreen() {
  const { t } = useTranslation();
  const entriesQuery = useListRefusedEntriesQuery();
  const conflictsQuery = useListConflictsQuery();
  return (
    <Screen title={t('projects.problems.title')} layout="list">
      <List
        query={entriesQuery.isSuccess ? conflictsQuery : entriesQuery}
        data={[...(entriesQuery.data ?? []), ...(conflictsQuery.data ?? [])]}
        renderItem={renderProblem}
        header={<OfflineNotice />}
        empty={{
          icon: CircleCheck,
          tone: 'success',
          title: t('projects.problems.empty.title'),
          message: t('projects.problems.empty.message'),
        }}
      />
    </Screen>
  );
}
