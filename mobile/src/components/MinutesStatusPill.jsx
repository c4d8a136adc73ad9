import { useTranslation } from 'react-i18next';
import { Pill } from './Pill.jsx';

const STATUS_TONES = {
  recorded: 'warning',
  processing: 'accent',
  ready: 'success',
  failed: 'danger',
};

export function MinutesStatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill label={t(`common.minutesStatuses.${status}`)} tone={STATUS_TONES[status]} />;
}
