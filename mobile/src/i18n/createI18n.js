import { LANGUAGES } from '@chalkline/domain/languages';
import { getMinutesType, MINUTES_TYPES } from '@chalkline/domain/minutesTypes';
import { createInstance } from 'i18next';
import de from './de.json';
import en from './en.json';

const FALLBACK_LANGUAGE = 'en';

/** Resolves the `preference` "system" to the first supported language of the phone's `locales`. */
export function resolveLanguage(preference, locales) {
  const candidates = [preference, ...locales.map((locale) => locale.languageCode)];
  return candidates.find((language) => LANGUAGES.includes(language)) ?? FALLBACK_LANGUAGE;
}

/** Adds the name and hint of each type of minutes, which come from its description. */
function createResource(texts, language) {
  const typeTexts = MINUTES_TYPES.map(getMinutesType).map(({ key, name, hint }) => [
    key,
    { name: name[language], hint: hint[language] },
  ]);
  return { translation: { ...texts, minutesTypes: Object.fromEntries(typeTexts) } };
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    resources: { en: createResource(en, 'en'), de: createResource(de, 'de') },
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    initAsync: false,
    showSupportNotice: false,
    // React Native renders strings as text, so HTML escaping would show up as entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
