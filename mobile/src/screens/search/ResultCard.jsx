import { createExcerpt } from '@chalkline/domain/excerpts';
import { joinParts } from '@chalkline/domain/text';
import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Building from 'lucide-react-native/icons/building-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card.jsx';
import { Detail } from '../../components/Detail.jsx';
import { HighlightedText } from '../../components/HighlightedText.jsx';
import { getMinutesName, getMinutesTypeIcon } from '../../components/minutesLabels.js';
import { Text } from '../../components/Text.jsx';
import { formatDuration, getToday } from '../../i18n/dates.js';
import { useDateFormatters } from '../../i18n/useDateFormatters.js';
import { formatOwner } from '../openItems/formatOwner.js';
import { ItemStatusPill } from '../openItems/ItemSummary.jsx';

const getLineRoute = ({ id, minutesId }) => ['MinutesEditor', { minutesId, lineId: id }];

const ROUTE_GETTERS = {
  project: ({ id }) => ['ProjectDetail', { projectId: id }],
  minutes: ({ id }) => ['MinutesEditor', { minutesId: id }],
  decision: getLineRoute,
  agendaItem: getLineRoute,
  openItem: ({ id }) => ['OpenItemDetail', { openItemId: id }],
  transcript: ({ id, minutesId }) => ['Transcript', { minutesId, segmentId: id }],
};

function MinutesReference({ minutes }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const name = getMinutesName(minutes, t);
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      <Detail icon={Building} text={minutes.projectName} numberOfLines={1} />
      <Detail
        icon={getMinutesTypeIcon(minutes.type)}
        text={`${name} · ${formatDate(minutes.heldAt, minutes.timeZone)}`}
      />
    </View>
  );
}

function TextResult({ kind, match: { heading, text, startSec, minutes }, words }) {
  const isSpoken = kind === 'transcript';
  return (
    <>
      {isSpoken && <Detail icon={AudioLines} text={`${heading} · ${formatDuration(startSec)}`} />}
      {!isSpoken && Boolean(heading) && (
        <HighlightedText variant="label" numberOfLines={2} text={heading} searchWords={words} />
      )}
      {Boolean(text) && (
        <HighlightedText numberOfLines={3} text={createExcerpt(text, words)} searchWords={words} />
      )}
      {minutes && <MinutesReference minutes={minutes} />}
    </>
  );
}

function OpenItemResult({ match: openItem, words }) {
  const details = joinParts(formatOwner(openItem), openItem.location);
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="label">{openItem.number}</Text>
        <ItemStatusPill openItem={openItem} today={getToday()} />
      </View>
      <HighlightedText
        numberOfLines={3}
        text={createExcerpt(openItem.displayTitle, words)}
        searchWords={words}
      />
      {Boolean(details) && (
        <HighlightedText variant="caption" color="muted" text={details} searchWords={words} />
      )}
      <Detail icon={Building} text={openItem.projectName} numberOfLines={1} />
    </>
  );
}

/** One match, which opens the screen and the line that it is on. */
export const ResultCard = memo(function ResultCard({ kind, match, words }) {
  const navigation = useNavigation();
  const Result = kind === 'openItem' ? OpenItemResult : TextResult;
  return (
    <Card
      contentClassName="gap-1.5 px-4 py-3.5"
      onPress={() => navigation.navigate(...ROUTE_GETTERS[kind](match))}
    >
      <Result kind={kind} match={match} words={words} />
    </Card>
  );
});
