import { filterBySearchText, sortNaturally } from '@chalkline/domain/searchText';
import BookUser from 'lucide-react-native/icons/book-user';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { List } from '../../components/List.jsx';
import { Screen } from '../../components/Screen.jsx';
import { SearchBox } from '../../components/SearchBox.jsx';
import { SwipeableCard } from '../../components/SwipeableCard.jsx';
import { useDeleteWithUndo } from '../../components/useDeleteWithUndo.js';
import { useGetRecordQuery, useListRecordsQuery } from '../../store/records.js';
import { PERSON_SEARCH_FIELDS, PersonSummary } from './PersonSummary.jsx';

const MAX_PEOPLE_WITHOUT_SEARCH = 6;

function PersonCard({ person, onPress }) {
  const { t } = useTranslation();
  const deleteWithUndo = useDeleteWithUndo();
  const removePerson = () =>
    deleteWithUndo(
      { entityName: 'person', id: person.id },
      t('series.people.removed', { name: person.name }),
    );
  return (
    <SwipeableCard
      actions={[{ label: t('common.remove'), icon: Trash, tone: 'danger', onPress: removePerson }]}
      contentClassName="flex-row items-center gap-3 px-4 py-3"
      onPress={onPress}
    >
      <PersonSummary person={person} />
    </SwipeableCard>
  );
}

export function PeopleScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const { data: project } = useGetRecordQuery({ entityName: 'project', id: projectId });
  const query = useListRecordsQuery({ entityName: 'person', where: { projectId } });
  const [searchText, setSearchText] = useState('');
  const people = query.data ?? [];
  const hasSearch = people.length > MAX_PEOPLE_WITHOUT_SEARCH || searchText !== '';

  const openForm = (personId) => navigation.navigate('PersonForm', { projectId, personId });
  const noPeople = {
    icon: Users,
    title: t('series.people.empty.title'),
    message: t('series.people.empty.message'),
  };
  const noMatches = { icon: SearchX, tone: 'neutral', title: t('series.people.noMatches') };

  return (
    <Screen
      title={t('projects.links.people')}
      subtitle={project?.name}
      layout="list"
      floatingAction={{ icon: Plus, label: t('series.people.new'), onPress: () => openForm() }}
    >
      <List
        query={query}
        data={sortNaturally(filterBySearchText(people, PERSON_SEARCH_FIELDS, searchText), 'name')}
        renderItem={({ item }) => <PersonCard person={item} onPress={() => openForm(item.id)} />}
        empty={people.length > 0 ? noMatches : noPeople}
        header={
          <>
            {hasSearch && (
              <SearchBox
                label={t('series.people.search')}
                value={searchText}
                onValueChange={setSearchText}
              />
            )}
            <Button
              variant="secondary"
              icon={BookUser}
              label={t('series.contacts.title')}
              onPress={() => navigation.navigate('ImportContacts', { projectId })}
            />
          </>
        }
      />
    </Screen>
  );
}
