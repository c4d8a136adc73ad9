import { filterBySearchText, splitSearchWords } from '@chalkline/domain/searchText';
import { useIsFocused } from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card.jsx';
import { HighlightedText } from '../../components/HighlightedText.jsx';
import { List } from '../../components/List.jsx';
import { getMinutesTitle } from '../../components/minutesLabels.js';
import { Screen } from '../../components/Screen.jsx';
import { SearchBox } from '../../components/SearchBox.jsx';
import { Text } from '../../components/Text.jsx';
import { useLatestData } from '../../components/useLatestData.js';
import { useDateFormatters } from '../../i18n/useDateFormatters.js';
import { useGetRecordQuery } from '../../store/records.js';
import { useListProjectDecisionsQuery } from '../../store/search.js';

function MeetingHeading({ minutes }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  return (
    <View className="mt-1 px-1">
      <Text variant="heading" role="heading" numberOfLines={2}>
        {getMinutesTitle(minutes, t)}
      </Text>
      <Text variant="caption" color="muted">
        {formatDate(minutes.heldAt, minutes.timeZone)}
      </Text>
    </View>
  );
}

export function ProjectDecisionsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const { data: project } = useGetRecordQuery({ entityName: 'project', id: projectId });
  const query = useListProjectDecisionsQuery(projectId, { skip: !useIsFocused() });
  const allDecisions = useLatestData(query);
  const [typedText, setTypedText] = useState('');
  const searchText = useDeferredValue(typedText);
  const decisions = useMemo(
    () => filterBySearchText(allDecisions ?? [], ['heading', 'text'], searchText),
    [allDecisions, searchText],
  );
  const searchWords = splitSearchWords(searchText);
  const hasDecisions = allDecisions?.length > 0;

  const renderDecision = ({ item: { id, heading, text, minutes }, index }) => (
    <View className="gap-3">
      {decisions[index - 1]?.minutes.id !== minutes.id && <MeetingHeading minutes={minutes} />}
      <Card
        contentClassName="gap-0.5 px-4 py-3.5"
        onPress={() => navigation.navigate('MinutesEditor', { minutesId: minutes.id, lineId: id })}
      >
        {Boolean(heading) && (
          <HighlightedText
            variant="caption"
            color="muted"
            text={heading}
            searchWords={searchWords}
          />
        )}
        <HighlightedText weight="medium" text={text} searchWords={searchWords} />
      </Card>
    </View>
  );
  const noDecisions = {
    icon: Gavel,
    title: t('search.decisions.empty.title'),
    message: t('search.decisions.empty.message'),
  };
  const noMatches = {
    icon: SearchX,
    tone: 'neutral',
    title: t('search.noMatches.title'),
    message: t('search.noMatches.message'),
  };

  return (
    <Screen title={t('search.kinds.decision')} subtitle={project?.name} layout="list">
      <List
        query={{ ...query, data: allDecisions }}
        data={decisions}
        renderItem={renderDecision}
        empty={hasDecisions ? noMatches : noDecisions}
        header={
          hasDecisions && (
            <SearchBox
              label={t('search.decisions.search')}
              value={typedText}
              onValueChange={setTypedText}
            />
          )
        }
      />
    </Screen>
  );
}
