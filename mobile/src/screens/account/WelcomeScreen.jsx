import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { IllustratedPage } from '../../components/IllustratedPage.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useMessages } from '../../components/useMessages.js';
import { Wordmark } from '../../components/Wordmark.jsx';
import { selectSession, useContinueAsGuestMutation } from '../../store/session.js';
import { ProjectDrawing } from '../tour/TourDrawings.jsx';

function getTextKey({ status, isGuest }) {
  if (status !== 'expired') return 'account.welcome.signedOut';
  // A guest's session expires only when a sign-in merged it and the response was lost.
  return isGuest ? 'account.welcome.interrupted' : 'account.welcome.expired';
}

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { reportFailure } = useMessages();
  const session = useSelector(selectSession);
  const [continueAsGuest, { isLoading }] = useContinueAsGuestMutation();
  const textKey = getTextKey(session);

  const footer = (
    <>
      <Button label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
      <Button
        label={t('account.welcome.continueAsGuest')}
        variant="secondary"
        isLoading={isLoading}
        onPress={() => reportFailure(continueAsGuest())}
      />
    </>
  );

  return (
    <Screen hasHeader={false} layout="fixed" footer={footer}>
      <View className="-mr-2 flex-row items-center justify-between">
        <Wordmark />
        <IconButton
          icon={Server}
          color="muted"
          label={t('settings.server.title')}
          onPress={() => navigation.navigate('ServerAddress')}
        />
      </View>
      <View className="-m-4 flex-1">
        <IllustratedPage
          drawing={ProjectDrawing}
          titleKey={`${textKey}.title`}
          message={t(`${textKey}.message`, { email: session.email })}
        />
      </View>
    </Screen>
  );
}
