import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Pill } from '../../components/Pill.jsx';
import { Row } from '../../components/Rows.jsx';
import { useRequireMember } from '../../components/useRequireMember.js';
import { useGetCreditQuery } from '../../store/credit.js';
import { selectIsMember } from '../../store/session.js';
import { useFormatCredit } from '../account/useFormatCredit.js';

export function CreditRow() {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatCredit();
  const requireMember = useRequireMember();
  const isMember = useSelector(selectIsMember);
  const { data: credit } = useGetCreditQuery();
  const balanceKey = isMember ? 'settings.credit.member' : 'settings.credit.guest';

  return (
    <Row
      label={t('account.credit.title')}
      description={credit && t(balanceKey, { amount: formatMinutes(credit.minutesRemaining) })}
      icon={Wallet}
      tone={credit?.minutesRemaining === 0 ? 'warning' : 'accent'}
      trailing={isMember ? <Pill label={t('settings.credit.buy')} tone="accent" /> : undefined}
      onPress={() => requireMember({ name: 'Credit' })}
    />
  );
}
