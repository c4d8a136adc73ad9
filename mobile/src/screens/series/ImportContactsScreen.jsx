import { filterBySearchText } from '@chalkline/domain/searchText';
import BookUser from 'lucide-react-native/icons/book-user';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { Icon } from '../../components/Icon.jsx';
import { List } from '../../components/List.jsx';
import { Screen } from '../../components/Screen.jsx';
import { SearchBox } from '../../components/SearchBox.jsx';
import { useMessages } from '../../components/useMessages.js';
import { useListContactsQuery } from '../../store/contacts.js';
import { useDevice } from '../../store/deviceContext.js';
import { useImportPeopleMutation } from '../../store/series.js';
import { PERSON_SEARCH_FIELDS, PersonSummary } from './PersonSummary.jsx';

const ContactCard = memo(function ContactCard({ contact, isSelected, onToggle }) {
  return (
    <Card
      role="checkbox"
      aria-checked={isSelected}
      isHighlighted={isSelected}
      contentClassName="flex-row items-center gap-3 px-4 py-3"
      onPress={() => onToggle(contact.id)}
    >
      <PersonSummary person={contact} />
      <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'accentText' : 'muted'} />
    </Card>
  );
});

/** Returns a function that opens the system's settings, and calls `onReturn` once the user is back. */
function useSystemSettings(onReturn) {
  const { lifecycle } = useDevice();
  const [isInSettings, setIsInSettings] = useState(false);
  useEffect(() => {
    if (!isInSettings) return undefined;
    return lifecycle.subscribe((isActive) => {
      if (!isActive) return;
      setIsInSettings(false);
      onReturn();
    });
  }, [isInSettings, lifecycle, onReturn]);

  return function openSettings() {
    setIsInSettings(true);
    Linking.openSettings();
  };
}

export function ImportContactsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const { reportFailure, showSuccess } = useMessages();
  const query = useListContactsQuery();
  const [importPeople, { isLoading }] = useImportPeopleMutation();
  const openSettings = useSystemSettings(query.refetch);
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState([]);
  const { contacts, isDenied } = query.data ?? {};
  const hasContacts = contacts?.length > 0;
  const count = selectedIds.length;

  const matches = useMemo(
    () => filterBySearchText(contacts ?? [], PERSON_SEARCH_FIELDS, searchText),
    [contacts, searchText],
  );
  const toggleContact = useCallback((contactId) => {
    setSelectedIds((ids) =>
      ids.includes(contactId) ? ids.filter((id) => id !== contactId) : [...ids, contactId],
    );
  }, []);

  async function importSelection() {
    const selection = contacts.filter(({ id }) => selectedIds.includes(id));
    const { error } = await reportFailure(importPeople({ projectId, contacts: selection }));
    if (error) return;
    showSuccess(t('series.contacts.added', { count }));
    navigation.goBack();
  }

  const emptyKey = isDenied ? 'denied' : 'empty';
  const addLabel = count > 0 ? t('series.contacts.add', { count }) : t('common.add');
  return (
    <Screen
      title={t('series.contacts.title')}
      layout="list"
      footer={
        hasContacts && (
          <Button
            label={addLabel}
            disabled={count === 0}
            isLoading={isLoading}
            onPress={importSelection}
          />
        )
      }
    >
      <List
        query={query}
        data={matches}
        renderItem={({ item }) => (
          <ContactCard
            contact={item}
            isSelected={selectedIds.includes(item.id)}
            onToggle={toggleContact}
          />
        )}
        header={
          hasContacts && (
            <SearchBox
              label={t('series.people.search')}
              value={searchText}
              onValueChange={setSearchText}
            />
          )
        }
        empty={{
          icon: BookUser,
          tone: 'neutral',
          title: t(`series.contacts.${emptyKey}.title`),
          message: t(`series.contacts.${emptyKey}.message`),
          action: isDenied && { label: t('series.contacts.openSettings'), onPress: openSettings },
        }}
      />
    </Screen>
  );
}
