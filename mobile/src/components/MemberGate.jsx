import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsMember } from '../store/session.js';
import { EmptyState } from './EmptyState.jsx';

/** Mounts `children` for a member only. A guest is asked to sign in, and then comes back. */
export function MemberGate({ message, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMember = useSelector(selectIsMember);
  if (isMember) return children;

  return (
    <EmptyState
      icon={Mail}
      title={t('account.gate.title')}
      message={message ?? t('account.gate.message')}
      action={{
        label: t('common.signIn'),
        variant: 'primary',
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
