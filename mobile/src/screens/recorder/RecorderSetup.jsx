import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Pressable, View } from 'react-native';
import { Banner } from '../../components/Banner.jsx';
import { Button } from '../../components/Button.jsx';
import { CreditBanner } from '../../components/CreditBanner.jsx';
import { OfflineNotice } from '../../components/OfflineNotice.jsx';
import { QueryScreen } from '../../components/QueryScreen.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useMessages } from '../../components/useMessages.js';
import { useGetCreditQuery } from '../../store/credit.js';
import { useStartRecordingMutation } from '../../store/recorder.js';
import { DictationPrompts } from '../sections/DictationPrompts.jsx';
import { ConsentCheckbox } from './ConsentCheckbox.jsx';
import { CreditPill } from './CreditStatus.jsx';
import { LowStorageBanner } from './LowStorageBanner.jsx';
import { MicrophoneOrb } from './MicrophoneOrb.jsx';
import { SpokenCommands } from './SpokenCommands.jsx';
import { SpokenLanguageField } from './SpokenLanguageField.jsx';
import { useMicrophonePermission } from './useMicrophonePermission.js';
import { useSpokenLanguage } from './useSpokenLanguage.js';

export function RecorderSetup({ projectId, type, heldAt }) {
  const { t } = useTranslation();
  const { showError, showWarning } = useMessages();
  const { projectQuery, language, setLanguage } = useSpokenLanguage(projectId);
  const { isDenied, refreshPermission } = useMicrophonePermission();
  const { data: credit } = useGetCreditQuery();
  const [startRecording, { isLoading }] = useStartRecordingMutation();
  const [consentConfirmedAt, setConsentConfirmedAt] = useState(null);
  const [isConsentRequested, setIsConsentRequested] = useState(false);
  // A balance that was never fetched is not 0.
  const hasCredit = !credit || credit.minutesRemaining > 0;
  const canStart = hasCredit && !isDenied;

  const settingsAction = {
    label: t('recorder.openSettings'),
    onPress: () => Linking.openSettings(),
  };

  // Android asks again after one refusal, so Start stays enabled and the banner stays hidden.
  async function reportRefusal() {
    const { data: isBlocked } = await refreshPermission();
    if (!isBlocked) showWarning(t('recorder.microphoneDenied.message'), settingsAction);
  }

  async function handleStart() {
    if (!consentConfirmedAt) {
      setIsConsentRequested(true);
      return;
    }
    const notificationTexts = t('recorder.notifications', { returnObjects: true });
    const request = { projectId, type, language, heldAt, consentConfirmedAt, notificationTexts };
    const { data: hasStarted, error } = await startRecording(request);
    if (error) showError(error.code === 'INTERNAL_ERROR' ? t('recorder.startFailed') : error);
    else if (!hasStarted) await reportRefusal();
  }

  const title = t(`minutesTypes.${type}.name`);
  if (!projectQuery.data) return <QueryScreen title={title} query={projectQuery} shape="form" />;

  const footer = (
    <>
      <ConsentCheckbox
        isRequested={isConsentRequested}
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
        disabled={!canStart}
        onPress={handleStart}
      />
    </>
  );

  return (
    <Screen title={title} subtitle={projectQuery.data.name} footer={footer}>
      {isDenied && (
        <Banner
          tone="warning"
          icon={MicOff}
          title={t('recorder.microphoneDenied.title')}
          message={t('recorder.microphoneDenied.message')}
          action={settingsAction}
        />
      )}
      <CreditBanner />
      <LowStorageBanner />
      <View className="items-center gap-2">
        {/* The orb looks like a button, so it repeats Start. Screen readers need only one. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={!canStart || isLoading}
          onPress={handleStart}
          className="active:opacity-70"
        >
          <MicrophoneOrb state={canStart ? 'ready' : 'off'} />
        </Pressable>
        <CreditPill />
      </View>
      <SpokenLanguageField value={language} onValueChange={setLanguage} />
      <OfflineNotice message={t('recorder.offline')} />
      <DictationPrompts type={type} language={language} />
      <SpokenCommands language={language} />
    </Screen>
  );
}
