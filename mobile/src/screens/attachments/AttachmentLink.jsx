import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip.jsx';
import { OptionSheet } from '../../components/OptionSheet.jsx';
import { useSheet } from '../../components/useSheet.js';
import { useListMeetingItemsQuery } from '../../store/openItems.js';
import { useListRecordsQuery } from '../../store/records.js';
import { useUpdateAttachment } from './useAttachment.js';

const NO_LINK = { agendaItemId: null, openItemId: null };

/** Links an attachment of some minutes to one of their agenda items or open items. */
export function AttachmentLink({ attachment }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const updateAttachment = useUpdateAttachment(attachment.id);
  const { minutesId, agendaItemId, openItemId } = attachment;
  const { data: agendaItems = [] } = useListRecordsQuery({
    entityName: 'agendaItem',
    where: { minutesId },
  });
  const { data: openItems = [] } = useListMeetingItemsQuery(minutesId);

  const options = [
    ...agendaItems.map(({ id, heading }) => ({
      label: heading || t('attachments.link.untitled'),
      icon: List,
      isSelected: id === agendaItemId && !openItemId,
      onPress: () => updateAttachment({ ...NO_LINK, agendaItemId: id }),
    })),
    ...openItems.map(({ id, number, displayTitle }) => ({
      label: `${number} ${displayTitle}`,
      icon: ListChecks,
      isSelected: id === openItemId,
      onPress: () => updateAttachment({ ...NO_LINK, openItemId: id }),
    })),
  ];
  if (options.length === 0) return null;

  const selectedOption = options.find(({ isSelected }) => isSelected);
  const unlinkOption = selectedOption && {
    label: t('attachments.link.none'),
    icon: Unlink,
    tone: 'neutral',
    onPress: () => updateAttachment(NO_LINK),
  };
  return (
    <View className="flex-row">
      <Chip
        label={selectedOption?.label ?? t('attachments.link.title')}
        icon={Link}
        isSelected={Boolean(selectedOption)}
        hasMenu
        numberOfLines={2}
        onPress={sheet.openSheet}
      />
      <OptionSheet
        {...sheet.props}
        title={t('attachments.link.title')}
        options={[unlinkOption, ...options]}
      />
    </View>
  );
}
