import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.jsx';
import { OptionSheet } from '../../components/OptionSheet.jsx';
import { TextField } from '../../components/TextField.jsx';
import { useSheet } from '../../components/useSheet.js';
import { useOwnerOptions } from './useOwnerOptions.js';

/** A name that is typed, or picked from the people and firms of `projectId`. */
export function OwnerField({ projectId, ...fieldProps }) {
  const { t } = useTranslation();
  const { label, value, onValueChange, onBlur } = fieldProps;
  const sheet = useSheet();
  const options = useOwnerOptions(projectId, value, (name) => {
    onValueChange(name);
    onBlur?.();
  });
  const pickButton = (
    <IconButton
      icon={Users}
      color="accentText"
      label={t('openItems.choosePerson')}
      onPress={sheet.openSheet}
    />
  );
  return (
    <>
      <TextField
        autoCapitalize="words"
        autoCorrect={false}
        trailing={options.length > 0 && pickButton}
        {...fieldProps}
      />
      <OptionSheet {...sheet.props} title={label} options={options} />
    </>
  );
}
