import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from './useDateFormatters.js';

/** Returns a function from `{ code, details }` to the user's text. */
export function useTranslateError() {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatters();

  return useCallback(
    ({ code, details }) => {
      const earliestDoneAt = details?.earliestDoneAt && formatDateTime(details.earliestDoneAt);
      return t([`errors.${code}`, 'errors.UNKNOWN'], { replace: { ...details, earliestDoneAt } });
    },
    [t, formatDateTime],
  );
}
