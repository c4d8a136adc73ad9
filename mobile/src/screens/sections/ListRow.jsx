import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { IconButton } from '../../components/IconButton.jsx';
import { useMessages } from '../../components/useMessages.js';
import { useDeleteSectionRowMutation, useRestoreSectionRowMutation } from '../../store/sections.js';
import { TypedField } from './fields/TypedField.jsx';

export function ListRow({ section, cells, language, isNew }) {
  const { t } = useTranslation();
  const { reportFailure, showUndo } = useMessages();
  const [deleteRow] = useDeleteSectionRowMutation();
  const [restoreRow] = useRestoreSectionRowMutation();
  const name = cells[0].value.trim() || t('sections.unnamedRow');

  async function removeRow() {
    Keyboard.dismiss();
    const { data: deletedIds, error } = await reportFailure(deleteRow(cells[0]));
    if (!error)
      showUndo(t('sections.rowRemoved', { name }), () => reportFailure(restoreRow(deletedIds)));
  }

  return (
    <View className="-mr-3 flex-row items-start">
      <View className="flex-1 flex-row gap-2">
        {section.fields.map((field, index) => (
          <TypedField
            key={field.key}
            field={field}
            cell={cells[index]}
            label={index === 0 ? field.label[language] : `${field.label[language]}: ${name}`}
            placeholder={
              field.kind === 'count' ? t('sections.countPlaceholder') : field.label[language]
            }
            isLabelHidden
            autoFocus={isNew && index === 0 && !cells[0].value}
            className={field.kind === 'count' ? 'w-[72px]' : 'w-0 flex-1'}
          />
        ))}
      </View>
      <IconButton
        icon={X}
        color="muted"
        label={t('sections.removeRow', { name })}
        onPress={removeRow}
      />
    </View>
  );
}
