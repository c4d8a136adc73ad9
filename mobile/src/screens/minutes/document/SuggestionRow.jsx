import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Detail } from '../../../components/Detail.jsx';
import { Text } from '../../../components/Text.jsx';
import { useDateFormatters } from '../../../i18n/useDateFormatters.js';
import { useAcceptSuggestionMutation } from '../../../store/minutes.js';
import { IGNORE_RESULT, useMinutesRecord } from '../../../store/recordHooks.js';
import { SourceButton } from '../SourceButton.jsx';
import { useRecordChanges } from '../useRecordChanges.js';
import { useSpeakerText } from '../useSpeakerText.js';
import { useDocument } from './documentContext.js';
import { LineLabel } from './LineLabel.jsx';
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
      <View className="gap-2 rounded-card border border-dashed border-outline bg-background px-4 pb-4">
        <LineLabel icon={Sparkles} color="warning" label={t(`minutes.suggestion.${kind}`)}>
          <SourceButton segmentIds={segmentIds} />
        </LineLabel>
        <Text className="-mt-2">{resolveSpeakers(text)}</Text>
        {Boolean(owner || dueDate) && (
          <View className="flex-row flex-wrap gap-x-4">
            {Boolean(owner) && <Detail icon={User} text={resolveSpeakers(owner)} />}
            {Boolean(dueDate) && <Detail icon={CalendarDays} text={formatDate(dueDate)} />}
          </View>
        )}
        <View className="mt-1 flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            size="small"
            className="max-w-full grow"
            icon={X}
            label={t('minutes.suggestion.dismiss')}
            aria-label={t('minutes.suggestion.dismissLabel')}
            onPress={handleDismiss}
          />
          <Button
            variant="plain"
            size="small"
            className="max-w-full grow bg-highlight"
            icon={Check}
            label={t('minutes.suggestion.accept')}
            aria-label={t('minutes.suggestion.acceptLabel')}
            onPress={handleAccept}
          />
        </View>
      </View>
    </SwipeableSuggestion>
  );
}
