import { useTranslation } from 'react-i18next';
import { Checkbox } from '../../components/Checkbox.jsx';
import { useDoneToggle } from './useDoneToggle.js';

export function DoneCheckbox({ openItem, onValueChange }) {
  const { t } = useTranslation();
  const { isDone, toggleDone } = useDoneToggle(openItem, onValueChange);
  return (
    <Checkbox
      isLabelHidden
      label={t('openItems.itemDone', { number: openItem.number })}
      value={isDone}
      onValueChange={toggleDone}
    />
  );
}
