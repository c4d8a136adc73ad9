import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormatters } from './dates.js';

export function useDateFormatters() {
  const { language } = useTranslation().i18n;
  return useMemo(() => createDateFormatters(language), [language]);
}
