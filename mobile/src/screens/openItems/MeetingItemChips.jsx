import { clsx } from 'clsx';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { DatePrompt } from '../../components/DatePrompt.jsx';
import { Icon } from '../../components/Icon.jsx';
import { OptionSheet } from '../../components/OptionSheet.jsx';
import { Text } from '../../components/Text.jsx';
import { useMessages } from '../../components/useMessages.js';
import { useSheet } from '../../components/useSheet.js';
import { useDateFormatters } from '../../i18n/useDateFormatters.js';
import { useSetItemOwnerMutation } from '../../store/openItems.js';
import { useOwnerOptions } from './useOwnerOptions.js';

/** Shows a field's `text`, and opens its picker. `isMarked` asks the user to fill it in. */
function ValueChip({ icon, text, hint, isMarked, onPress }) {
  return (
    <Pressable
      role="button"
      accessibilityHint={hint}
      onPress={onPress}
      className="max-w-full py-1 active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-10 flex-row items-center gap-1.5 rounded-full px-3 py-1',
          isMarked ? 'bg-warning-soft' : 'bg-subtle',
        )}
      >
        <Icon icon={icon} color={isMarked ? 'warning' : 'accentText'} size={16} />
        <Text
          variant="caption"
          weight="semibold"
          color={isMarked ? 'warning' : 'foreground'}
          className="shrink"
        >
          {text}
        </Text>
      </View>
    </Pressable>
  );
}

/** Picks the owner from the project's people. `onTypeName` opens the text field instead. */
export function OwnerChip({
  openItem: { id, projectId, ownerName, doneAt },
  minutesId,
  onTypeName,
}) {
  const { t } = useTranslation();
  const { reportFailure } = useMessages();
  const [setItemOwner] = useSetItemOwnerMutation();
  const sheet = useSheet();
  const options = useOwnerOptions(projectId, ownerName, (owner) =>
    reportFailure(setItemOwner({ openItemId: id, minutesId, owner })),
  );
  const typeOption = { icon: Pencil, label: t('openItems.typeName'), onPress: onTypeName };
  return (
    <>
      <ValueChip
        icon={User}
        text={ownerName ?? t('openItems.noOwner')}
        hint={t('openItems.fields.owner')}
        isMarked={!ownerName && !doneAt}
        onPress={options.length > 0 ? sheet.openSheet : onTypeName}
      />
      <OptionSheet
        {...sheet.props}
        title={t('openItems.fields.owner')}
        options={[typeOption, ...options]}
      />
    </>
  );
}

export function DueDateChip({ openItem: { state, doneAt }, onValueChange }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const prompt = useSheet();
  return (
    <>
      <ValueChip
        icon={CalendarDays}
        text={state.dueDate ? formatDate(state.dueDate) : t('openItems.noDate')}
        hint={t('openItems.fields.dueDate')}
        isMarked={!state.dueDate && !doneAt}
        onPress={prompt.openSheet}
      />
      {prompt.isOpen && (
        <DatePrompt
          title={t('openItems.fields.dueDate')}
          initialDate={state.dueDate}
          onConfirm={onValueChange}
          onClose={prompt.closeSheet}
        />
      )}
    </>
  );
}
