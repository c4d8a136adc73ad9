import { LANGUAGES } from '@chalkline/domain/languages';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { RowGroup } from '../../components/Rows.jsx';
import { useMessages } from '../../components/useMessages.js';
import { selectPreferences, useUpdatePreferencesMutation } from '../../store/preferences.js';
import { SelectRow } from './SelectRow.jsx';

const THEME_ICONS = { dark: Moon, daylight: Sun, system: Smartphone };

export function DisplayGroup() {
  const { t } = useTranslation();
  const { reportFailure } = useMessages();
  const preferences = useSelector(selectPreferences);
  const [updatePreferences] = useUpdatePreferencesMutation();

  const getLanguageOption = (language) => ({
    label: t(language === 'system' ? 'settings.systemLanguage' : `common.languages.${language}`),
  });
  const getThemeOption = (theme) => ({
    label: t(`settings.themes.${theme}.label`),
    description: t(`settings.themes.${theme}.description`),
    icon: THEME_ICONS[theme],
  });

  return (
    <RowGroup title={t('settings.groups.display')}>
      <SelectRow
        label={t('settings.language')}
        icon={Languages}
        values={['system', ...LANGUAGES]}
        getOption={getLanguageOption}
        value={preferences.language}
        onValueChange={(language) => reportFailure(updatePreferences({ language }))}
      />
      <SelectRow
        label={t('settings.theme')}
        icon={SunMoon}
        values={Object.keys(THEME_ICONS)}
        getOption={getThemeOption}
        value={preferences.theme}
        onValueChange={(theme) => reportFailure(updatePreferences({ theme }))}
      />
    </RowGroup>
  );
}
