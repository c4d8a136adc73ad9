import { convertToLocalDateTime, convertToTimestamp } from '@chalkline/domain/localDateTime';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { DateTimeField } from '../../components/DateFields.jsx';
import { DateTimePrompt } from '../../components/DateTimePrompt.jsx';
import { FieldFrame } from '../../components/FieldFrame.jsx';
import { useSheet } from '../../components/useSheet.js';
import { useTranslateError } from '../../i18n/useTranslateError.js';
import { useSetItemDoneAtMutation } from '../../store/openItems.js';

function useDoneTime(openItemId) {
  const translateError = useTranslateError();
  const [setItemDoneAt, { error }] = useSetItemDoneAtMutation();
  return {
    setDoneAt: (doneAt) => setItemDoneAt({ openItemId, doneAt }),
    errorText: error && translateError(error),
  };
}

export function DoneTimeField({ openItem, className }) {
  const { t } = useTranslation();
  const { setDoneAt, errorText } = useDoneTime(openItem.id);
  return (
    <DateTimeField
      label={t('openItems.fields.doneAt')}
      value={openItem.doneAt}
      onValueChange={setDoneAt}
      error={errorText}
      className={className}
    />
  );
}

export function DoneTimeButton({ openItem, className }) {
  const { t } = useTranslation();
  const { setDoneAt, errorText } = useDoneTime(openItem.id);
  const prompt = useSheet();
  return (
    <FieldFrame isLabelHidden error={errorText} className={className}>
      <Button
        variant="plain"
        size="small"
        className="self-start"
        icon={CalendarClock}
        label={t('openItems.changeDoneTime')}
        onPress={prompt.openSheet}
      />
      {prompt.isOpen && (
        <DateTimePrompt
          title={t('openItems.fields.doneAt')}
          modes={['date', 'time']}
          initialValue={convertToLocalDateTime(openItem.doneAt)}
          onConfirm={(localDateTime) => setDoneAt(convertToTimestamp(localDateTime))}
          onClose={prompt.closeSheet}
        />
      )}
    </FieldFrame>
  );
}
