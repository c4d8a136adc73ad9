import { useTranslation } from 'react-i18next';
import { LanguageField } from '../../components/LanguageField.jsx';

export function SpokenLanguageField(fieldProps) {
  const { t } = useTranslation();
  return (
    <LanguageField
      label={t('recorder.language')}
      unavailableWarning={t('recorder.languageUnavailable')}
      {...fieldProps}
    />
  );
}
