import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { DatePrompt } from '../../components/DatePrompt.jsx';
import { Text } from '../../components/Text.jsx';
import { useSheet } from '../../components/useSheet.js';
import { useDateFormatters } from '../../i18n/useDateFormatters.js';
import { useGetOpenItemDetailQuery } from '../../store/openItems.js';
import { ProposalCard } from '../minutes/document/ProposalCard.jsx';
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
    <ProposalCard
      icon={change === 'done' ? CircleCheck : CalendarClock}
      title={title}
      segmentIds={suggestion.segmentIds}
      acceptAction={{
        label: t(needsDate ? 'series.proposal.pickDate' : 'series.proposal.accept'),
        isLoading: isAccepting,
        onPress: needsDate ? datePrompt.openSheet : () => acceptProposal(),
      }}
      dismissAction={{ label: t('series.proposal.dismiss'), onPress: dismissProposal }}
    >
      <Text>{openItem.displayTitle}</Text>
      {facts.length > 0 && (
        <Text variant="caption" color="muted">
          {facts.join(' · ')}
        </Text>
      )}
      {datePrompt.isOpen && (
        <DatePrompt
          title={title}
          initialDate={openItem.dueDate}
          onConfirm={acceptProposal}
          onClose={datePrompt.closeSheet}
        />
      )}
    </ProposalCard>
  );
}
