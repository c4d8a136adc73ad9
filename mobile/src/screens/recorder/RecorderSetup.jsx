import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Pressable, View } from 'react-native';
import { Banner } from '../../components/Banner.jsx';
import { Button } from '../../components/Button.jsx';
import { CreditBanner } from '../../components/CreditBanner.jsx';
import { LanguageField } from '../../components/LanguageField.jsx';
import { OfflineNotice } from '../../components/OfflineNotice.jsx';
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
import { useMicrophonePermission } from './useMicrophonePermission.js';
import { useSpokenLanguage } from './useSpokenLanguage.js';

export function RecorderSetup({ projectId, type, heldAt }) {
  const { t } = useTranslation();
  const { showError, showWarning } = useMessages();
  const { project, language, setLanguage } = useSpokenLanguage(projectId);
  const { isDenied, refreshPermission } = useMicrophonePermission();
  const { data: credit } = useGetCreditQuery();
  const [startRecording, { isLoading }] = useStartRecordingMutation();
  const [consentConfirmedAt, setConsentConfirmedAt] = useState(null);
  const [isConsentRequested, setIsConsentRequested] = useState(false);
  // A balance that was never fetched is not 0.
  const hasCredit = !credit || credit.minutesRemaining > 0;
  const canStart = Boolean(project) && hasCredit && !isDenied;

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
    <Screen title={t(`minutesTypes.${type}.name`)} subtitle={project?.name} footer={footer}>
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
          <MicrophoneOrb state={hasCredit && !isDenied ? 'ready' : 'off'} />
        </Pressable>
        <CreditPill />
      </View>
      {language && (
        <LanguageField
          label={t('recorder.language')}
          unavailableWarning={t('recorder.languageUnavailable')}
          value={language}
          onValueChange={setLanguage}
        />
      )}
      <OfflineNotice message={t('recorder.offline')} />
      {language && <DictationPrompts type={type} language={language} />}
      {language && <SpokenCommands language={language} />}
    </Screen>
  );
}
