import { useNavigation } from '@react-navigation/native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Text } from '../../components/Text.jsx';
import { selectSession } from '../../store/session.js';

function Avatar({ email }) {
  return (
    <View
      aria-hidden
      className="h-12 w-12 items-center justify-center rounded-full border-2 border-accent-text bg-highlight"
    >
      {email ? (
        <Text variant="heading" color="accentText" maxFontSizeMultiplier={1}>
          {email[0].toUpperCase()}
        </Text>
      ) : (
        <Icon icon={HardHat} color="accentText" />
      )}
    </View>
  );
}

export function AccountCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isGuest, email } = useSelector(selectSession);

  return (
    <Card isHighlighted={isGuest} contentClassName="gap-4 p-4">
      <View accessible className="flex-row items-center gap-3">
        <Avatar email={email} />
        <View className="flex-1">
          <Text variant="label">{isGuest ? t('settings.account.guest') : email}</Text>
          <Text variant="caption" color="muted">
            {t(isGuest ? 'settings.account.guestMessage' : 'settings.account.signedIn')}
          </Text>
        </View>
      </View>
      {isGuest && (
        <Button
          label={t('common.signIn')}
          size="small"
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </Card>
  );
}
