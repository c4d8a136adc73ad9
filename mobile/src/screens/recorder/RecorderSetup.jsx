import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Banner } from '../../components/Banner.jsx';
import { Button } from '../../components/Button.jsx';
import { Checkbox } from '../../components/Checkbox.jsx';
import { CreditBanner } from '../../components/CreditBanner.jsx';
import { OfflineNotice } from '../../components/OfflineNotice.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useMessages } from '../../components/useMessages.js';
import { useGetCreditQuery } from '../../store/credit.js';
import { useStartRecordingMutation } from '../../store/recorder.js';
import { CreditPill } from './CreditStatus.jsx';
import { LanguageField } from './LanguageField.jsx';
import { LowStorageBanner } from './LowStorageBanner.jsx';
import { MicrophoneOrb } from './MicrophoneOrb.jsx';
import { SpokenCommands } from './SpokenCommands.jsx';
import { useMicrophonePermission } from './useMicrophonePermission.js';
import { useSpokenLanguage } from './useSpokenLanguage.js';

export function RecorderSetup({ projectId, type }) {
  const { t } = useTranslation();
  const { showError } = useMessages();
  const { project, language, setLanguage } = useSpokenLanguage(projectId);
  const { isDenied, refreshPermission } = useMicrophonePermission();
  const { data: credit } = useGetCreditQuery();
  const [startRecording, { isLoading }] = useStartRecordingMutation();
  const [consentConfirmedAt, setConsentConfirmedAt] = useState(null);
  // A balance that was never fetched is not 0.
  const hasCredit = !credit || credit.minutesRemaining > 0;

  async function handleStart() {
    const notificationTexts = t('recorder.notifications', { returnObjects: true });
    const request = { projectId, type, language, consentConfirmedAt, notificationTexts };
    const { data: hasStarted, error } = await startRecording(request);
    if (error) showError(error.code === 'INTERNAL_ERROR' ? t('recorder.startFailed') : error);
    else if (!hasStarted) refreshPermission();
  }

  const footer = (
    <>
      <Checkbox
        label={t('recorder.consent')}
        value={consentConfirmedAt !== null}
        onValueChange={(isChecked) =>
          setConsentConfirmedAt(isChecked ? new Date().toISOString() : null)
        }
      />
      <Button
        label={t('recorder.start')}
        icon={Mic}
        size="large"
        isLoading={isLoading}
        disabled={!project || !consentConfirmedAt || !hasCredit || isDenied}
        onPress={handleStart}
      />
    </>
  );

  return (
    <Screen title={t(`minutesTypes.${type}.name`)} subtitle={project?.name} footer={footer}>
      {isDenied && (
        <Banner
          tone="warning"
          icon={MicOff}
          title={t('recorder.microphoneDenied.title')}
          message={t('recorder.microphoneDenied.message')}
          action={{ label: t('recorder.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
      <CreditBanner />
      <LowStorageBanner />
      <View className="items-center gap-2">
        <MicrophoneOrb icon={isDenied ? MicOff : Mic} />
        <CreditPill />
      </View>
      {language && <LanguageField value={language} onValueChange={setLanguage} />}
      <OfflineNotice message={t('recorder.offline')} />
      {language && <SpokenCommands language={language} />}
    </Screen>
  );
}
