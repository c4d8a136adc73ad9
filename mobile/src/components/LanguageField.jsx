import { LANGUAGES } from '@chalkline/domain/languages';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from './SegmentedControl.jsx';
import { useGetCapabilitiesQuery } from '../store/credit.js';

/** `unavailableWarning` is shown while the server has no speech model for `value`. */
export function LanguageField({ label, hint, unavailableWarning, value, onValueChange }) {
  const { t } = useTranslation();
  const { data: capabilities } = useGetCapabilitiesQuery();
  const isUnavailable = capabilities && !capabilities.languages.includes(value);
  return (
    <SegmentedControl
      label={label}
      hint={hint}
      options={LANGUAGES.map((language) => ({
        value: language,
        label: t(`common.languages.${language}`),
      }))}
      value={value}
      onValueChange={onValueChange}
      warning={isUnavailable && unavailableWarning}
    />
  );
}
