import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns the functions that put an amount of credit, given in minutes, into words. */
export function useFormatCredit() {
  const { t, i18n } = useTranslation();

  return useMemo(() => {
    const formatCount = (count) => count.toLocaleString(i18n.language);
    const formatMinutes = (minutes) =>
      t('account.credit.minutes', { amount: formatCount(minutes) });

    function formatHours(minutes) {
      const hourCount = Math.floor(minutes / 60);
      if (hourCount === 0) return formatMinutes(minutes);
      const hours = t('account.credit.hours', { count: hourCount });
      return minutes % 60 === 0 ? hours : `${hours} ${formatMinutes(minutes % 60)}`;
    }

    return { formatCount, formatMinutes, formatHours };
  }, [t, i18n.language]);
}
