import { calculateCostMinutes } from '@chalkline/domain/credit';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.jsx';
import { Pill } from '../../components/Pill.jsx';
import { useGetCreditQuery } from '../../store/credit.js';
import { selectElapsedSec } from '../../store/recorderSlice.js';
import { selectSession } from '../../store/session.js';

const LOW_CREDIT_MINUTES = 5;

/** Returns the balance less the cost of the recording so far, or null if it was never fetched. */
function useRemainingMinutes() {
  const { data: credit } = useGetCreditQuery();
  const costMinutes = useSelector((state) => calculateCostMinutes(selectElapsedSec(state)));
  return credit ? credit.minutesRemaining - costMinutes : null;
}

export function CreditPill() {
  const { t } = useTranslation();
  const remainingMinutes = useRemainingMinutes();
  if (remainingMinutes === null || remainingMinutes < 0) return null;
  return (
    <View>
      <Pill
        icon={Wallet}
        tone={remainingMinutes <= LOW_CREDIT_MINUTES ? 'warning' : 'neutral'}
        label={t('recorder.creditLeft', { minutes: remainingMinutes })}
      />
    </View>
  );
}

export function CreditOverrunBanner() {
  const { t } = useTranslation();
  const { isGuest } = useSelector(selectSession);
  const remainingMinutes = useRemainingMinutes();
  if (remainingMinutes === null || remainingMinutes >= 0) return null;
  return (
    <Banner
      tone="warning"
      icon={Wallet}
      title={t('recorder.creditOverrun.title', { minutes: -remainingMinutes })}
      message={t(isGuest ? 'recorder.creditOverrun.guest' : 'recorder.creditOverrun.member')}
    />
  );
}
