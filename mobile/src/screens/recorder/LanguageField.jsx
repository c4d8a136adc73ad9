import { LANGUAGES } from '@chalkline/domain/languages';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl.jsx';
import { useGetCapabilitiesQuery } from '../../store/credit.js';

export function LanguageField({ value, onValueChange }) {
  const { t } = useTranslation();
  const { data: capabilities } = useGetCapabilitiesQuery();
  const isUnavailable = capabilities && !capabilities.languages.includes(value);
  return (
    <SegmentedControl
      label={t('recorder.language')}
      options={LANGUAGES.map((language) => ({
        value: language,
        label: t(`common.languages.${language}`),
      }))}
      value={value}
      onValueChange={onValueChange}
      warning={isUnavailable ? t('recorder.languageUnavailable') : undefined}
    />
  );
}
