import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Detail } from '../../../components/Detail.jsx';
import { Text } from '../../../components/Text.jsx';
import { useDateFormatters } from '../../../i18n/useDateFormatters.js';
import { useAcceptSuggestionMutation } from '../../../store/minutes.js';
import { IGNORE_RESULT, useMinutesRecord } from '../../../store/recordHooks.js';
import { useRecordChanges } from '../useRecordChanges.js';
import { useSpeakerText } from '../useSpeakerText.js';
import { useDocument } from './documentContext.js';
import { ProposalCard } from './ProposalCard.jsx';
import { SwipeableSuggestion } from './SwipeableSuggestion.jsx';

export function SuggestionRow({ id }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const { minutesId } = useDocument();
  const suggestion = useMinutesRecord('suggestion', minutesId, id);
  const resolveSpeakers = useSpeakerText(minutesId);
  const { offerUndo, updateWithUndo } = useRecordChanges();
  const [acceptSuggestion] = useAcceptSuggestionMutation(IGNORE_RESULT);
  if (!suggestion) return null;

  const { kind, text, owner, dueDate, segmentIds } = suggestion;
  const handleAccept = () => offerUndo(acceptSuggestion(id), t(`minutes.lines.added.${kind}`));
  const handleDismiss = () =>
    updateWithUndo('suggestion', id, { state: 'dismissed' }, t('minutes.suggestion.dismissed'));

  return (
    <SwipeableSuggestion onAccept={handleAccept} onDismiss={handleDismiss}>
      <ProposalCard
        icon={Sparkles}
        title={t(`minutes.suggestion.${kind}`)}
        segmentIds={segmentIds}
        acceptAction={{
          label: t('minutes.suggestion.accept'),
          'aria-label': t('minutes.suggestion.acceptLabel'),
          onPress: handleAccept,
        }}
        dismissAction={{
          label: t('minutes.suggestion.dismiss'),
          'aria-label': t('minutes.suggestion.dismissLabel'),
          onPress: handleDismiss,
        }}
      >
        <Text>{resolveSpeakers(text)}</Text>
        {Boolean(owner || dueDate) && (
          <View className="flex-row flex-wrap gap-x-4">
            {Boolean(owner) && <Detail icon={User} text={resolveSpeakers(owner)} />}
            {Boolean(dueDate) && <Detail icon={CalendarDays} text={formatDate(dueDate)} />}
          </View>
        )}
      </ProposalCard>
    </SwipeableSuggestion>
  );
}
