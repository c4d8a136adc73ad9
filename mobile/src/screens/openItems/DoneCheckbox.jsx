import { useTranslation } from 'react-i18next';
import { Checkbox } from '../../components/Checkbox.jsx';

export function DoneCheckbox({ openItem: { number, doneAt }, onValueChange }) {
  const { t } = useTranslation();
  return (
    <Checkbox
      isLabelHidden
      label={t('openItems.itemDone', { number })}
      value={Boolean(doneAt)}
      onValueChange={onValueChange}
    />
  );
}
