import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { DatePrompt } from '../../components/DatePrompt.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Text } from '../../components/Text.jsx';
import { useSheet } from '../../components/useSheet.js';
import { useDateFormatters } from '../../i18n/useDateFormatters.js';
import { useGetOpenItemDetailQuery } from '../../store/openItems.js';
import { SourceButton } from '../minutes/SourceButton.jsx';
import { useProposalActions } from './useProposalActions.js';

/** Offers a change to an earlier item that the engine detected. Nothing changes until it is accepted. */
export function UpdateProposalCard({ suggestion }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const { data: openItem } = useGetOpenItemDetailQuery(suggestion.openItemId);
  const { acceptProposal, dismissProposal, isAccepting } = useProposalActions(suggestion.id);
  const datePrompt = useSheet();
  if (!openItem || suggestion.state !== 'pending') return null;

  const { change, dueDate } = suggestion;
  const needsDate = change === 'moved' && !dueDate;
  const title = t(`series.proposal.${needsDate ? 'postponed' : change}`, {
    number: openItem.number,
    date: dueDate && formatDate(dueDate),
  });
  const facts = [
    openItem.ownerName,
    openItem.dueDate && t('openItems.dueOn', { date: formatDate(openItem.dueDate) }),
  ].filter(Boolean);

  return (
    <Card isHighlighted contentClassName="gap-1 px-4 pb-4 pt-2">
      <View className="-mr-2 min-h-12 flex-row items-center gap-2">
        <Icon icon={change === 'done' ? CircleCheck : CalendarClock} color="accentText" size={20} />
        <Text variant="label" color="accentText" className="flex-1">
          {title}
        </Text>
        <SourceButton segmentIds={suggestion.segmentIds} />
      </View>
      <Text>{openItem.displayTitle}</Text>
      {facts.length > 0 && (
        <Text variant="caption" color="muted">
          {facts.join(' · ')}
        </Text>
      )}
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          size="small"
          className="grow"
          label={t('series.proposal.dismiss')}
          onPress={dismissProposal}
        />
        <Button
          size="small"
          className="grow"
          label={t(needsDate ? 'series.proposal.pickDate' : 'series.proposal.accept')}
          isLoading={isAccepting}
          onPress={needsDate ? datePrompt.openSheet : () => acceptProposal()}
        />
      </View>
      {datePrompt.isOpen && (
        <DatePrompt
          title={title}
          initialDate={openItem.dueDate}
          onConfirm={acceptProposal}
          onClose={datePrompt.closeSheet}
        />
      )}
    </Card>
  );
}
