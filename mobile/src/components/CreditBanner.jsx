import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useGetCreditQuery } from '../store/credit.js';
import { selectSession } from '../store/session.js';
import { Banner } from './Banner.jsx';

/** Renders nothing unless the last known balance is 0. A balance never fetched is not 0. */
export function CreditBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isGuest } = useSelector(selectSession);
  const { data: credit } = useGetCreditQuery();
  if (!credit || credit.minutesRemaining > 0) return null;

  const action = isGuest
    ? {
        label: t('common.signIn'),
        onPress: () => navigation.navigate('SignIn', { returnTo: { name: 'Credit' } }),
      }
    : { label: t('common.noCredit.action'), onPress: () => navigation.navigate('Credit') };
  return (
    <Banner
      tone="warning"
      icon={Wallet}
      title={t('common.noCredit.title')}
      message={t(isGuest ? 'common.noCredit.guest' : 'common.noCredit.member')}
      action={action}
    />
  );
}
